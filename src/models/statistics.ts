import type { AttemptResult } from './attempt'
import type { PropId } from './prop'
import type { Session } from './session'
import type { Streaks } from '../utils/streaks'
import type { Trick } from './trick'

/** Selects the attempts of one trick. */
export interface AttemptFilter {
    trickId: string
    /** Null matches every prop. */
    propId: PropId | null
}

/** An attempt with the prop and the date of its session. */
export interface DatedAttempt extends AttemptResult {
    id: string
    sessionId: string
    propId: PropId
    localDate: string
}

export interface AttemptAggregate {
    attemptCount: number
    totalCatches: number
    bestCatches: number
    longestDurationMs: number
}

export interface DailyResult extends AttemptAggregate {
    localDate: string
}

export interface PropDailyResult extends DailyResult {
    propId: PropId
}

/** The figures of the attempts that match one filter. There is at least one such attempt. */
export interface TrickResults {
    /** Null for the results of all props together. */
    propId: PropId | null
    /** Oldest first. */
    dailyResults: DailyResult[]
    countRecord: DatedAttempt
    /** Null while every duration is 0, as for attempts that were logged without one. */
    durationRecord: DatedAttempt | null
    /** Newest first. */
    recentAttempts: DatedAttempt[]
}

export interface TrickHistory {
    trick: Trick
    overallResults: TrickResults
    /** One entry per trained prop. Empty until the trick has been trained with more than one. */
    propResults: TrickResults[]
}

export interface TrickSession extends Session {
    trick: Trick
}

export interface ProgressOverview {
    /** Oldest first. */
    practiceDates: string[]
    streaks: Streaks
    weekTrainingTimeMs: number
    /** The latest session of each trained trick, hidden or not, newest first. */
    latestSessions: TrickSession[]
}

export type DaySession = TrickSession & AttemptAggregate
