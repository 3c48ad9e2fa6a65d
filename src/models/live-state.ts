import type { AttemptResult } from './attempt'
import type { NewRecord } from '../utils/new-records'

export type PauseReason = 'interrupted' | 'background' | 'idle' | 'stopped'

export interface LiveAttempt extends AttemptResult {
    newRecord: NewRecord | null
}

/** What the live screen shows. Fields that audio changes are primitives, so most frames change nothing. */
export interface LiveState {
    /** Null while the microphone is open. */
    pauseReason: PauseReason | null
    elapsedSeconds: number
    /** Null between attempts. */
    runningCatches: number | null
    runningDurationMs: number
    /** The completed attempts of the current session, oldest first. */
    attempts: LiveAttempt[]
    /** The count to beat, or null if there is none yet. */
    targetCatches: number | null
    isRoomTooLoud: boolean
    isTapAudible: boolean
    hasUnsavedAttempts: boolean
}
