import type { CatchCycle } from '../../siteswap/catch-cycle'
import type { Sound } from '../profile/sound-classifier'

/** A position in a trick's cycle, at a tempo. */
export interface Rhythm {
    cycle: CatchCycle
    /** The index in `cycle.sounds` of the latest sound. */
    soundIndex: number
    soundTimeMs: number
    beatMs: number
    /** The number of sounds that have followed this rhythm. */
    soundCount: number
}

export interface Tally {
    catchCount: number
    soundCount: number
    /** The sum of the positive catch scores, in points. */
    evidence: number
    startMs: number
    endMs: number
}

/** One reading of the sounds so far: which of them were catches, and in what rhythm. */
export interface CatchPath {
    /** The points of its sounds and of the steps between them. */
    score: number
    /** Null after a catch that followed no rhythm. */
    rhythm: Rhythm | null
    /** The pattern's longest interval at the latest steady tempo; null while the catches are uneven. */
    longestIntervalMs: number | null
    tally: Tally
    /** The tally at the latest clear catch: a doubtful sound counts only once a clear one follows. */
    confirmedTally: Tally
}

/** A way to extend `path` to the next sound. */
export interface PathStep extends Pick<
    CatchPath,
    'rhythm' | 'longestIntervalMs'
> {
    path: CatchPath
    /** The points for the timing alone. */
    timingScore: number
    addedCatchCount: number
}

export function isClearCatch(sound: Sound): boolean {
    return sound.catchScore > 0
}

export function startPath({ timeMs, catchScore }: Sound): CatchPath {
    const tally = {
        catchCount: 1,
        soundCount: 1,
        evidence: catchScore,
        startMs: timeMs,
        endMs: timeMs,
    }
    return {
        score: catchScore,
        rhythm: null,
        longestIntervalMs: null,
        tally,
        confirmedTally: tally,
    }
}

export function getStepScore({ path, timingScore }: PathStep): number {
    return path.score + timingScore
}

export function extendPath(step: PathStep, sound: Sound): CatchPath {
    const previous = step.path.tally
    const tally = {
        catchCount: previous.catchCount + step.addedCatchCount,
        soundCount: previous.soundCount + 1,
        evidence: previous.evidence + Math.max(0, sound.catchScore),
        startMs: previous.startMs,
        endMs: sound.timeMs,
    }
    return {
        score: getStepScore(step) + sound.catchScore,
        rhythm: step.rhythm,
        longestIntervalMs: step.longestIntervalMs,
        tally,
        confirmedTally: isClearCatch(sound) ? tally : step.path.confirmedTally,
    }
}
