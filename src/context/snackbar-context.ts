import { type Dispatch, type SetStateAction, createContext } from 'react'

export interface SnackbarMessage {
    text: string
    /** A message with an action stays until the user responds. */
    action?: { label: string; onPress: () => void }
}

/** Null hides the current message. */
export type ShowSnackbar = Dispatch<SetStateAction<SnackbarMessage | null>>

export const SnackbarContext = createContext<ShowSnackbar | null>(null)
SnackbarContext.displayName = 'SnackbarContext'
