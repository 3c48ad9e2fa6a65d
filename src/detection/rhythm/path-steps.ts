import type { CatchCycle } from '../../siteswap/catch-cycle'
import { clampValue } from '../statistics'
import {
    type CatchPath,
    type Rhythm,
    STEADY_SOUND_COUNT,
    type Step,
} from './catch-path'

const RHYTHM_BONUS = 1.5
const TIMING_TOLERANCE_BEATS = 0.25
const TIMING_W = 2
const SILENT_PENALTY = 4
const QUIET_PENALTY = 1.2
const MAX_SILENT = 2
const LEAVE_PENALTY = 3
const FIRST_PENALTY = 2
const REENTER_PENALTY = 1
const LEAVE_COUNT = 2
const UNEVEN_PENALTY = 1
const ENTER_PENALTY = 0.5
const CYCLE_PENALTY = 0.05
const TEMPO_RATE = 0.25
const PHASE_RATE = 1
const MAX_PAIR_SPREAD_MS = 150
const MIN_UNEVEN_MS = 150

function followRhythm(path: CatchPath, rhythm: Rhythm, timeMs: number): Step[] {
    const { cycle, cycleIndex, beatMs } = rhythm
    const elapsedBeats = (timeMs - rhythm.soundMs) / beatMs
    const steps: Step[] = []
    let expectedBeats = 0
    let catchCount = 0
    const meanBeats =
        cycle.sounds.reduce((a, s) => a + s.intervalBeats, 0) /
        cycle.sounds.length
    let score = path.score + RHYTHM_BONUS - CYCLE_PENALTY * cycleIndex
    for (let silentCount = 0; silentCount <= MAX_SILENT; silentCount++) {
        const soundIndex =
            (rhythm.soundIndex + silentCount + 1) % cycle.sounds.length
        const sound = cycle.sounds[soundIndex]
        expectedBeats += sound.intervalBeats
        catchCount += sound.catchCount
        const errorBeats = elapsedBeats - expectedBeats
        const error =
            errorBeats /
            Math.sqrt(meanBeats * Math.max(meanBeats, expectedBeats))
        if (Math.abs(error) < 0.6) {
            steps.push({
                path,
                catchCount,
                score:
                    score -
                    TIMING_W *
                        Math.log1p((error / TIMING_TOLERANCE_BEATS) ** 2),
                rhythm: {
                    cycle,
                    cycleIndex,
                    soundIndex,
                    soundCount: rhythm.soundCount + 1,
                    soundMs: timeMs - (1 - PHASE_RATE) * errorBeats * beatMs,
                    beatMs: clampValue(
                        beatMs *
                            (1 +
                                (TEMPO_RATE * errorBeats) /
                                    Math.max(1, expectedBeats)),
                        cycle.minBeatMs,
                        cycle.maxBeatMs,
                    ),
                },
            })
        }
        if (!sound.isQuiet && rhythm.soundCount < STEADY_SOUND_COUNT) {
            break
        }
        score -= sound.isQuiet ? QUIET_PENALTY : SILENT_PENALTY
    }
    if (
        cycle.sounds[rhythm.soundIndex].catchCount > 1 &&
        timeMs - rhythm.soundMs <= MAX_PAIR_SPREAD_MS
    ) {
        steps.push({
            path,
            catchCount: 0,
            score: path.score + RHYTHM_BONUS,
            rhythm,
        })
    }
    return steps
}

function enterRhythm(
    path: CatchPath,
    cycles: CatchCycle[],
    timeMs: number,
): Step[] {
    return cycles.flatMap((cycle, cycleIndex) =>
        cycle.sounds.flatMap((previousSound, previousIndex) => {
            const soundIndex = (previousIndex + 1) % cycle.sounds.length
            const sound = cycle.sounds[soundIndex]
            const beatMs = (timeMs - path.endMs) / sound.intervalBeats
            if (beatMs < cycle.minBeatMs || beatMs > cycle.maxBeatMs) {
                return []
            }
            return {
                path,
                score:
                    path.score -
                    (path.soundCount > 1 ? REENTER_PENALTY : ENTER_PENALTY) -
                    CYCLE_PENALTY * cycleIndex,
                catchCount: previousSound.catchCount - 1 + sound.catchCount,
                rhythm: {
                    cycle,
                    cycleIndex,
                    soundIndex,
                    beatMs,
                    soundMs: timeMs,
                    soundCount: 2,
                },
            }
        }),
    )
}

export function listSteps(
    path: CatchPath,
    cycles: CatchCycle[],
    timeMs: number,
): Step[] {
    const steps = path.rhythm
        ? followRhythm(path, path.rhythm, timeMs)
        : enterRhythm(path, cycles, timeMs)
    if (timeMs - path.endMs >= MIN_UNEVEN_MS) {
        steps.push({
            path,
            catchCount: 1,
            rhythm: null,
            score:
                path.score -
                (path.soundCount === 1
                    ? FIRST_PENALTY
                    : path.rhythm && path.rhythm.soundCount >= LEAVE_COUNT
                      ? LEAVE_PENALTY
                      : UNEVEN_PENALTY),
        })
    }
    return steps
}
