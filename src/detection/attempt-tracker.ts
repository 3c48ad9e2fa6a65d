import type { Sound } from './profile/sound-classifier'
import { createCatchCycles } from '../siteswap/catch-cycle'
import {
    ATTEMPT_TIMEOUT_MS,
    createRhythmTracker,
} from './rhythm/rhythm-tracker'
import { type CatchPath, type Tally, isClearCatch } from './rhythm/catch-path'

const MIN_CATCH_COUNT = 3
const MIN_BREAK_MS = 1500
const BREAK_INTERVAL_COUNT = 4

/** The points of one good catch. Higher shows less noise as a count, and a soft first catch later. */
const MIN_LIVE_EVIDENCE = 3.5
/** The points per square root of the sound count. Higher saves less noise, and fewer short, faint runs. */
const MIN_SAVED_EVIDENCE = 5.25
/** The points that a heard drop adds. Higher saves more of a beginner's short runs, and more noise. */
const DROP_EVIDENCE = 2

/** Props that were in the air at a drop land within this time; a later catch means the run goes on. */
const AIRBORNE_MS = 600
/** The wait for such a catch. Longer survives more false drops and delays the result. */
const DROP_CONFIRMATION_MS = 960
/** The rhythm has ended after this many of its longest intervals without a clear catch. */
const OVERDUE_INTERVAL_COUNT = 1.5
/** Sounds this soon after a drop are bounces. Longer loses the first catches of a quick restart. */
const BOUNCE_DURATION_MS = 1500

export interface RunningAttempt {
    catches: number
    /** The audio time of the first catch. */
    startMs: number
    /** From the first catch to the last. */
    durationMs: number
}

export interface DetectedAttempt extends RunningAttempt {
    endedBy: 'drop' | 'timeout' | 'stop'
}

export interface AttemptTracker {
    addSound(sound: Sound): void
    /** Every sound before `timeMs` must have been added. Returns the attempt that ends then, if any. */
    advanceTime(timeMs: number): DetectedAttempt | null
    finishAttempt(): DetectedAttempt | null
    getRunningAttempt(): RunningAttempt | null
}

interface PendingDrop {
    timeMs: number
    /** The best path before the drop; catches after it do not count. */
    path: CatchPath | null
}

function convertToAttempt({
    catchCount,
    startMs,
    endMs,
}: Tally): RunningAttempt {
    return { catches: catchCount, startMs, durationMs: endMs - startMs }
}

/** Chance evidence grows with the square root of the number of sounds, and real evidence with the number. */
function isJuggling(
    { catchCount, soundCount, evidence }: Tally,
    endedBy: DetectedAttempt['endedBy'],
): boolean {
    const totalEvidence = evidence + (endedBy === 'drop' ? DROP_EVIDENCE : 0)
    return (
        catchCount >= MIN_CATCH_COUNT &&
        totalEvidence >= MIN_SAVED_EVIDENCE * Math.sqrt(soundCount)
    )
}

/** The audio time at which silence ends the attempt: after a break if it was steady, else after the timeout. */
function getDeadlineMs(
    { longestIntervalMs, tally }: CatchPath,
    lastClearSoundMs: number,
): number {
    const timeoutEndMs = tally.endMs + ATTEMPT_TIMEOUT_MS
    if (longestIntervalMs === null) {
        return timeoutEndMs
    }
    const breakEndMs =
        tally.endMs +
        Math.max(MIN_BREAK_MS, BREAK_INTERVAL_COUNT * longestIntervalMs)
    // The first catch after a pause may join the best path only together with the second.
    const resumptionEndMs =
        lastClearSoundMs + OVERDUE_INTERVAL_COUNT * longestIntervalMs
    return Math.min(timeoutEndMs, Math.max(breakEndMs, resumptionEndMs))
}

export function createAttemptTracker(siteswap: string | null): AttemptTracker {
    const cycles = createCatchCycles(siteswap)
    let rhythmTracker = createRhythmTracker(cycles)
    let bestPath: CatchPath | null = null
    let runningAttempt: RunningAttempt | null = null
    let pendingDrops: PendingDrop[] = []
    let bounceEndMs = 0
    let lastClearSoundMs = 0

    function updateRunningAttempt(tally: Tally): void {
        if (runningAttempt || tally.evidence >= MIN_LIVE_EVIDENCE) {
            const catches = Math.max(
                tally.catchCount,
                runningAttempt?.catches ?? 0,
            )
            runningAttempt = { ...convertToAttempt(tally), catches }
        }
    }

    function addSound(sound: Sound): void {
        if (sound.timeMs < bounceEndMs) {
            return
        }
        if (isClearCatch(sound)) {
            lastClearSoundMs = sound.timeMs
        }
        const previousPath = bestPath
        bestPath = rhythmTracker.addSound(sound)
        if (bestPath?.confirmedTally.endMs === sound.timeMs) {
            updateRunningAttempt(bestPath.confirmedTally)
            pendingDrops = pendingDrops.filter(
                drop => sound.timeMs - drop.timeMs < AIRBORNE_MS,
            )
        } else if (sound.isDropLike) {
            pendingDrops.push({ timeMs: sound.timeMs, path: previousPath })
        }
    }

    function endAttempt(
        path: CatchPath | null,
        endedBy: DetectedAttempt['endedBy'],
    ): DetectedAttempt | null {
        rhythmTracker = createRhythmTracker(cycles)
        bestPath = null
        runningAttempt = null
        pendingDrops = []
        return path && isJuggling(path.confirmedTally, endedBy)
            ? { ...convertToAttempt(path.confirmedTally), endedBy }
            : null
    }

    function isDropConfirmed(drop: PendingDrop, timeMs: number): boolean {
        const overdueMs = bestPath?.longestIntervalMs
            ? bestPath.confirmedTally.endMs +
              OVERDUE_INTERVAL_COUNT * bestPath.longestIntervalMs
            : 0
        return timeMs >= Math.max(overdueMs, drop.timeMs + DROP_CONFIRMATION_MS)
    }

    function advanceTime(timeMs: number): DetectedAttempt | null {
        const hasTimedOut =
            bestPath !== null &&
            timeMs >= getDeadlineMs(bestPath, lastClearSoundMs)
        const [drop] = pendingDrops
        if (drop && (hasTimedOut || isDropConfirmed(drop, timeMs))) {
            const attempt = endAttempt(drop.path, 'drop')
            if (attempt) {
                bounceEndMs = drop.timeMs + BOUNCE_DURATION_MS
            }
            return attempt
        }
        return hasTimedOut ? endAttempt(bestPath, 'timeout') : null
    }

    return {
        addSound,
        advanceTime,
        finishAttempt: () => endAttempt(bestPath, 'stop'),
        getRunningAttempt: () => runningAttempt,
    }
}
