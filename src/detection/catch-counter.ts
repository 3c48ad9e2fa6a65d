import type { Calibration } from '../models/calibration'
import { LOOKAHEAD_MS } from './onsets/onset'
import type { Sensitivity } from '../models/settings'
import { createFrameAnalyzer } from './frame-analyzer'
import { createRoomMonitor } from './room-monitor'
import { createSoundClassifier } from './profile/sound-classifier'
import {
    type DetectedAttempt,
    type RunningAttempt,
    createAttemptTracker,
} from './attempt-tracker'

export type { DetectedAttempt, RunningAttempt }

export interface CatchCounterOptions {
    calibration: Calibration
    sensitivity: Sensitivity
    /** Null, or text that does not parse, counts one catch a sound. */
    siteswap: string | null
}

export interface CounterUpdate {
    /** The audio time at the end of the frame. */
    timeMs: number
    /** From 0 to 1, for the level meter. */
    level: number
    /** Its count never decreases. Null between attempts, and while the sounds may be noise. */
    runningAttempt: RunningAttempt | null
    /** Set in the one frame in which an attempt ends. Its count may correct the live count. */
    endedAttempt: DetectedAttempt | null
    isRoomTooLoud: boolean
}

export interface CatchCounter {
    processFrame(frame: Int16Array): CounterUpdate
    /** Ends the running attempt with `endedBy: 'stop'`. Null if it has fewer than 3 catches. */
    finishAttempt(): DetectedAttempt | null
    /** Ignores the sounds that start in the next `durationMs`. */
    muteInput(durationMs: number): void
}

export function createCatchCounter({
    calibration,
    sensitivity,
    siteswap,
}: CatchCounterOptions): CatchCounter {
    const analyzer = createFrameAnalyzer()
    const classifier = createSoundClassifier(calibration, sensitivity)
    const attemptTracker = createAttemptTracker(siteswap)
    const roomMonitor = createRoomMonitor()
    let currentTimeMs = 0
    let muteEndMs = 0

    function processFrame(frame: Int16Array): CounterUpdate {
        const { timeMs, level, onset, noiseFloorPowers } =
            analyzer.analyzeFrame(frame)
        currentTimeMs = timeMs

        const sound = onset && classifier.classifyOnset(onset, noiseFloorPowers)
        // An attempt that ended before the sound must not receive it.
        const endedAttempt = attemptTracker.advanceTime(
            sound?.timeMs ?? timeMs - LOOKAHEAD_MS,
        )
        if (sound && sound.timeMs >= muteEndMs) {
            attemptTracker.addSound(sound)
        }
        return {
            timeMs,
            level,
            runningAttempt: attemptTracker.getRunningAttempt(),
            endedAttempt,
            isRoomTooLoud: roomMonitor.checkIsTooLoud(
                classifier.calculateCatchMarginDb(noiseFloorPowers),
            ),
        }
    }

    function muteInput(durationMs: number): void {
        muteEndMs = Math.max(muteEndMs, currentTimeMs + durationMs)
    }

    return {
        processFrame,
        finishAttempt: attemptTracker.finishAttempt,
        muteInput,
    }
}
