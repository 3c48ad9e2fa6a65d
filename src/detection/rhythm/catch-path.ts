import type { CatchCycle } from '../../siteswap/catch-cycle'
import type { Sound } from '../profile/sound-classifier'

export interface Rhythm {
    cycle: CatchCycle
    cycleIndex: number
    soundIndex: number
    beatMs: number
    soundMs: number
    soundCount: number
}

export interface CatchPath {
    score: number
    startMs: number
    endMs: number
    catchCount: number
    rhythm: Rhythm | null
    longestIntervalMs: number | null
    soundCount: number
    evidence: number
    confirmed: {
        catchCount: number
        endMs: number
        evidence: number
        soundCount: number
    }
}

export const CLEAR_SCORE = 0
export const STEADY_SOUND_COUNT = 3

export function startPath({ timeMs, catchScore }: Sound): CatchPath {
    return {
        score: catchScore,
        startMs: timeMs,
        endMs: timeMs,
        catchCount: 1,
        rhythm: null,
        longestIntervalMs: null,
        soundCount: 1,
        evidence: catchScore,
        confirmed: {
            catchCount: 1,
            endMs: timeMs,
            evidence: catchScore,
            soundCount: 1,
        },
    }
}

export interface Step {
    path: CatchPath
    score: number
    catchCount: number
    rhythm: Rhythm | null
}

export function applyStep(
    { path, score, catchCount: added, rhythm }: Step,
    sound: Sound,
): CatchPath {
    const catchCount = path.catchCount + added
    const evidence = path.evidence + Math.max(0, sound.catchScore)
    const soundCount = path.soundCount + 1
    return {
        score: score + sound.catchScore,
        startMs: path.startMs,
        endMs: sound.timeMs,
        catchCount,
        rhythm,
        evidence,
        soundCount,
        longestIntervalMs:
            rhythm && rhythm.soundCount >= STEADY_SOUND_COUNT
                ? rhythm.beatMs *
                  Math.max(...rhythm.cycle.sounds.map(s => s.intervalBeats))
                : path.longestIntervalMs,
        confirmed:
            sound.catchScore > CLEAR_SCORE
                ? { catchCount, endMs: sound.timeMs, evidence, soundCount }
                : path.confirmed,
    }
}
