import type { CatchCycle } from '../../siteswap/catch-cycle'
import type { Sound } from '../profile/sound-classifier'
import { listSteps } from './path-steps'
import {
    type CatchPath,
    type PathStep,
    extendPath,
    getStepScore,
    isClearCatch,
    startPath,
} from './catch-path'
import { greatest, groups } from 'd3-array'

export const ATTEMPT_TIMEOUT_MS = 3000

/** More paths for each sound find a long cycle's position sooner, and take longer. */
const MAX_PATHS_PER_SOUND = 12
/** A path this many points behind the best is dropped. More recovers from longer confusion, and takes longer. */
const MAX_SCORE_DEFICIT = 16
/** Tempos within this share of each other are one state. Finer keeps more near-duplicates. */
const TEMPO_RESOLUTION = 0.15

export interface RhythmTracker {
    /** Returns the best path through all sounds so far, or null if none of them is a clear catch. */
    addSound(sound: Sound): CatchPath | null
}

/** A forward Viterbi search: of the paths that reach the same state, only the best can win. */
export function createRhythmTracker(cycles: CatchCycle[]): RhythmTracker {
    let paths: CatchPath[] = []

    function getStateKey({ rhythm }: PathStep): string {
        if (!rhythm) {
            return 'uneven'
        }
        const tempoIndex = Math.round(
            Math.log(rhythm.beatMs) / TEMPO_RESOLUTION,
        )
        return `${cycles.indexOf(rhythm.cycle)} ${rhythm.soundIndex} ${rhythm.soundTimeMs} ${tempoIndex}`
    }

    function listExtendedPaths(sound: Sound): CatchPath[] {
        const steps = paths
            .flatMap(path => listSteps(path, cycles, sound.timeMs))
            .filter(step => step.rhythm || isClearCatch(sound))
            .sort((first, second) => getStepScore(second) - getStepScore(first))
        return groups(steps, getStateKey)
            .slice(0, MAX_PATHS_PER_SOUND)
            .map(([, [bestStep]]) => extendPath(bestStep, sound))
    }

    function addSound(sound: Sound): CatchPath | null {
        // The existing paths stay, as the readings in which this sound is not a catch.
        paths = paths.filter(
            path => sound.timeMs - path.tally.endMs < ATTEMPT_TIMEOUT_MS,
        )
        paths.push(...listExtendedPaths(sound))
        if (isClearCatch(sound)) {
            paths.push(startPath(sound))
        }
        const bestPath = greatest(paths, path => path.score)
        if (!bestPath) {
            return null
        }
        paths = paths.filter(
            path => bestPath.score - path.score <= MAX_SCORE_DEFICIT,
        )
        return bestPath
    }

    return { addSound }
}
