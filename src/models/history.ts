import type { Attempt } from './attempt'
import type { Prop } from './prop'
import type { Session } from './session'
import type { Trick } from './trick'

/** Everything that an export file carries. */
export interface History {
    props: Prop[]
    customTricks: Trick[]
    sessions: Session[]
    attempts: Attempt[]
}

export interface HistoryCounts {
    sessionCount: number
    attemptCount: number
    customTrickCount: number
}

export type ImportMode = 'merge' | 'replace'

export function countRecords(history: Omit<History, 'props'>): HistoryCounts {
    return {
        sessionCount: history.sessions.length,
        attemptCount: history.attempts.length,
        customTrickCount: history.customTricks.length,
    }
}
