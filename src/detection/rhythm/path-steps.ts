import { clampValue } from '../statistics'
import { type CatchCycle, EVEN_CYCLE } from '../../siteswap/catch-cycle'
import type { CatchPath, PathStep, Rhythm } from './catch-path'

// Scores and penalties are in the points of `Sound.catchScore`.
/** A sound exactly on time. Higher keeps fainter catches, and the throws before a run. */
const ON_TIME_SCORE = 1.5
/** Higher rejects more off-beat sounds, and more of a beginner's catches. */
const TIMING_WEIGHT = 2
/** A catch that was not heard. Lower bridges more gaps, and counts hesitations as catches. */
const SILENT_CATCH_PENALTY = 5
/** The same for a low throw. Lower credits the selected trick's quiet catches to other tricks. */
const SILENT_QUIET_CATCH_PENALTY = 0.5
/** Higher keeps more stray sounds out of a run, and loses more off-beat last catches. */
const LEAVE_RHYTHM_PENALTY = 4.5
/** Any two sounds fit some tempo. Higher keeps more stray sounds from starting a run. */
const ENTER_RHYTHM_PENALTY = 0.75
/** A catch with no rhythm. Higher rejects more noise, and more slow catches. */
const UNEVEN_CATCH_PENALTY = 1.75
/** Each sound that is not read as the selected trick. Higher forces the trick on other patterns. */
const OTHER_TRICK_PENALTY = 0.15

// Timing errors are shares of the cycle's mean interval.
/** The error of a catch that is still steady. Wider suits beginners and admits more noise. */
const STEADY_TIMING_ERROR = 0.25
/** Beyond this error a sound is nearer to another beat. */
const MAX_TIMING_ERROR = 0.6
/** The share of a timing error that changes the tempo. Higher follows drift faster, and jitter too. */
const TEMPO_ADAPTATION = 0.25

/** More in a row would turn a pause into catches. */
const MAX_SILENT_SOUND_COUNT = 2
/** A rhythm predicts silent catches only after this many sounds. */
const ESTABLISHED_SOUND_COUNT = 3
/** Sounds closer than this are two hands landing together, or one fumbled catch. */
const MAX_PAIR_SPREAD_MS = 150

function getCyclePenalty(cycle: CatchCycle): number {
    return cycle === EVEN_CYCLE ? OTHER_TRICK_PENALTY : 0
}

/** The logarithm keeps one badly timed catch from outweighing a long run. */
function scoreTiming(timingError: number): number {
    return (
        ON_TIME_SCORE -
        TIMING_WEIGHT * Math.log1p((timingError / STEADY_TIMING_ERROR) ** 2)
    )
}

/** The sound is the next of the cycle, or the next after one or two silent ones. */
function listRhythmSteps(
    path: CatchPath,
    rhythm: Rhythm,
    timeMs: number,
): PathStep[] {
    const { cycle } = rhythm
    const elapsedBeats = (timeMs - rhythm.soundTimeMs) / rhythm.beatMs
    // A tempo that rests on few intervals is itself uncertain.
    const tempoVariance = 1 + 1 / (rhythm.soundCount - 1)
    const steps: PathStep[] = []
    let expectedBeats = 0
    let addedCatchCount = 0
    let penalty = getCyclePenalty(cycle)

    for (let offset = 1; offset <= MAX_SILENT_SOUND_COUNT + 1; offset++) {
        const soundIndex = (rhythm.soundIndex + offset) % cycle.sounds.length
        const { intervalBeats, catchCount, isQuiet } = cycle.sounds[soundIndex]
        expectedBeats += intervalBeats
        addedCatchCount += catchCount

        // The errors of successive intervals add up like a random walk, hence the square root.
        const spanBeats = Math.max(expectedBeats, cycle.meanIntervalBeats)
        const errorBeats = elapsedBeats - expectedBeats
        const timingError =
            Math.abs(errorBeats) /
            Math.sqrt(spanBeats * cycle.meanIntervalBeats * tempoVariance)
        if (timingError < MAX_TIMING_ERROR) {
            const beatMs = clampValue(
                rhythm.beatMs *
                    (1 + (TEMPO_ADAPTATION * errorBeats) / spanBeats),
                cycle.minBeatMs,
                cycle.maxBeatMs,
            )
            steps.push({
                path,
                addedCatchCount,
                timingScore: scoreTiming(timingError) - penalty,
                rhythm: {
                    cycle,
                    soundIndex,
                    soundTimeMs: timeMs,
                    beatMs,
                    soundCount: rhythm.soundCount + 1,
                },
                longestIntervalMs: beatMs * cycle.longestIntervalBeats,
            })
        }
        if (!isQuiet && rhythm.soundCount < ESTABLISHED_SOUND_COUNT) {
            break
        }
        penalty += isQuiet ? SILENT_QUIET_CATCH_PENALTY : SILENT_CATCH_PENALTY
    }
    return steps
}

/** The path's last sound and this one are consecutive anywhere in `cycle`, if the tempo is plausible. */
function listEntrySteps(
    path: CatchPath,
    cycle: CatchCycle,
    timeMs: number,
): PathStep[] {
    return cycle.sounds.flatMap((previousSound, previousIndex) => {
        const soundIndex = (previousIndex + 1) % cycle.sounds.length
        const { intervalBeats, catchCount } = cycle.sounds[soundIndex]
        const beatMs = (timeMs - path.tally.endMs) / intervalBeats
        if (beatMs < cycle.minBeatMs || beatMs > cycle.maxBeatMs) {
            return []
        }
        return {
            path,
            // Without a rhythm, the previous sound was counted as one catch.
            addedCatchCount: previousSound.catchCount - 1 + catchCount,
            timingScore: -ENTER_RHYTHM_PENALTY - getCyclePenalty(cycle),
            rhythm: {
                cycle,
                soundIndex,
                soundTimeMs: timeMs,
                beatMs,
                soundCount: 2,
            },
            longestIntervalMs: path.longestIntervalMs,
        }
    })
}

/** The sound is the later hand of a pair that is already counted. */
function listPairSteps(
    path: CatchPath,
    rhythm: Rhythm,
    timeMs: number,
): PathStep[] {
    const isPair = rhythm.cycle.sounds[rhythm.soundIndex].catchCount > 1
    if (!isPair || timeMs - rhythm.soundTimeMs > MAX_PAIR_SPREAD_MS) {
        return []
    }
    return [
        {
            path,
            addedCatchCount: 0,
            timingScore: 0,
            rhythm,
            longestIntervalMs: path.longestIntervalMs,
        },
    ]
}

/** The sound is one catch that follows no rhythm. */
function listUnevenSteps(path: CatchPath, timeMs: number): PathStep[] {
    if (timeMs - path.tally.endMs <= MAX_PAIR_SPREAD_MS) {
        return []
    }
    return [
        {
            path,
            addedCatchCount: 1,
            timingScore: path.rhythm
                ? -LEAVE_RHYTHM_PENALTY
                : -UNEVEN_CATCH_PENALTY,
            rhythm: null,
            // A steady run may end on one off-beat catch; a second one makes the run uneven.
            longestIntervalMs: path.rhythm && path.longestIntervalMs,
        },
    ]
}

/** Lists every way to extend `path` to a sound at `timeMs`. */
export function listSteps(
    path: CatchPath,
    cycles: CatchCycle[],
    timeMs: number,
): PathStep[] {
    const steps = path.rhythm
        ? listRhythmSteps(path, path.rhythm, timeMs).concat(
              listPairSteps(path, path.rhythm, timeMs),
          )
        : cycles.flatMap(cycle => listEntrySteps(path, cycle, timeMs))
    return steps.concat(listUnevenSteps(path, timeMs))
}
