import { useEffect } from 'react'
import { useServices } from './use-services'

/** Deletes the exports and images that the previous launch left in the cache. */
export function useSharedFileCleanup(): void {
    const { shareService } = useServices()

    useEffect(() => {
        shareService.deleteSharedFiles().catch(() => {
            // The files stay in the app's private cache, and the next launch tries again.
        })
    }, [shareService])
}
