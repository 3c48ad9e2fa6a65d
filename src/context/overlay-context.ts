import { createContext } from 'react'

/** Each method returns the function that undoes the registration. */
export interface OverlayRegistry {
    registerDialog(): () => void
    /** `offset` is the distance from the bottom of the safe area to the top of the anchor. */
    registerSnackbarAnchor(offset: number): () => void
}

export const OverlayContext = createContext<OverlayRegistry | null>(null)
OverlayContext.displayName = 'OverlayContext'
