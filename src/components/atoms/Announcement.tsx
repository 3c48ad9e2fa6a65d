import { useAnnouncement } from '../../hooks/use-announcement'

interface AnnouncementProps {
    text: string
}

/** `useAnnouncement` for a message that is rendered conditionally. */
export function Announcement({ text }: AnnouncementProps): null {
    useAnnouncement(text)
    return null
}
