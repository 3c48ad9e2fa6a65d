import type { CatchPath } from './rhythm/catch-path'
import type { Sound } from './profile/sound-classifier'
import { createCatchCycles } from '../siteswap/catch-cycle'
import {
    ATTEMPT_TIMEOUT_MS,
    createRhythmTracker,
} from './rhythm/rhythm-tracker'

export interface RunningAttempt {
    catches: number
    startMs: number
    durationMs: number
}
export interface DetectedAttempt extends RunningAttempt {
    endedBy: 'drop' | 'timeout' | 'stop'
}

const MIN_EVIDENCE = 3
const SURE_EVIDENCE = 30
const MEAN_EVIDENCE = 1.2
const DROP_CANCEL_MS = 600
const DROP_CONFIRM_MS = 950
const BOUNCE_SCORE = -2
const LOCKOUT_MS = 1500

export interface AttemptTracker {
    addSound(sound: Sound): void
    advanceTime(timeMs: number): DetectedAttempt | null
    finishAttempt(): DetectedAttempt | null
    getRunningAttempt(): RunningAttempt | null
}

export function createAttemptTracker(siteswap: string | null): AttemptTracker {
    const cycles = createCatchCycles(siteswap)
    let tracker = createRhythmTracker(cycles)
    let path: CatchPath | null = null
    let drops: { timeMs: number; path: CatchPath | null }[] = []
    let ignoreUntil = 0
    let live = 0
    function end(
        p: CatchPath | null,
        endedBy: DetectedAttempt['endedBy'],
    ): DetectedAttempt | null {
        tracker = createRhythmTracker(cycles)
        path = null
        drops = []
        live = 0
        if (
            !p ||
            p.confirmed.catchCount < 3 ||
            p.confirmed.evidence <
                Math.min(
                    SURE_EVIDENCE,
                    MIN_EVIDENCE + MEAN_EVIDENCE * p.confirmed.soundCount,
                )
        )
            return null
        return {
            catches: p.confirmed.catchCount,
            startMs: p.startMs,
            durationMs: p.confirmed.endMs - p.startMs,
            endedBy,
        }
    }
    return {
        addSound(sound: Sound): void {
            if (sound.timeMs < ignoreUntil) return
            if (drops.length && sound.isBounce)
                sound = {
                    ...sound,
                    catchScore: Math.min(sound.catchScore, BOUNCE_SCORE),
                }
            const before = path
            path = tracker.addSound(sound)
            if (path?.confirmed.endMs === sound.timeMs)
                drops = drops.filter(
                    d => sound.timeMs - d.timeMs < DROP_CANCEL_MS,
                )
            else if (sound.isDropLike)
                drops.push({ timeMs: sound.timeMs, path: before })
        },
        advanceTime(timeMs: number): DetectedAttempt | null {
            const idle = timeMs - (path?.endMs ?? -Infinity)
            const d = drops[0]
            if (
                d &&
                timeMs - d.timeMs >= DROP_CONFIRM_MS &&
                timeMs - (path?.confirmed.endMs ?? -Infinity) >
                    1.5 * (path?.longestIntervalMs ?? 500)
            ) {
                const a = end(d.path, 'drop')
                if (a) ignoreUntil = d.timeMs + LOCKOUT_MS
                return a
            }
            if (
                path &&
                idle >
                    Math.min(
                        ATTEMPT_TIMEOUT_MS,
                        Math.max(
                            1500,
                            4 * (path.longestIntervalMs ?? Infinity),
                        ),
                    )
            )
                return d ? end(d.path, 'drop') : end(path, 'timeout')
            return null
        },
        finishAttempt: () => end(path, 'stop'),
        getRunningAttempt(): RunningAttempt | null {
            if (!path || path.score < 3) return null
            live = Math.max(live, path.confirmed.catchCount)
            return {
                catches: live,
                startMs: path.startMs,
                durationMs: path.confirmed.endMs - path.startMs,
            }
        },
    }
}
