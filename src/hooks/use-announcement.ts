import { useEffect } from 'react'
import { useServices } from './use-services'

/** Has an active screen reader speak `text` when it appears or changes. */
export function useAnnouncement(text: string): void {
    const { screenReader } = useServices()

    useEffect(() => {
        screenReader.announceText(text)
    }, [screenReader, text])
}
