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

export interface ImportResult {
    addedCounts: HistoryCounts
    skippedCounts: HistoryCounts
}

export function countRecords(history: History): HistoryCounts {
    return {
        sessionCount: history.sessions.length,
        attemptCount: history.attempts.length,
        customTrickCount: history.customTricks.length,
    }
}

export function subtractCounts(
    first: HistoryCounts,
    second: HistoryCounts,
): HistoryCounts {
    return {
        sessionCount: first.sessionCount - second.sessionCount,
        attemptCount: first.attemptCount - second.attemptCount,
        customTrickCount: first.customTrickCount - second.customTrickCount,
    }
}

export function hasRecords(counts: HistoryCounts): boolean {
    return Object.values(counts).some(count => count > 0)
}
