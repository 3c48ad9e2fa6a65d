import type { PropId } from './prop'

export interface Session {
    id: string
    trickId: string
    propId: PropId
    /** Milliseconds since the Unix epoch. */
    startedAt: number
    /** Milliseconds since the Unix epoch. */
    endedAt: number
    /** YYYY-MM-DD of `startedAt` in the time zone of that moment. It never changes afterwards. */
    localDate: string
}
