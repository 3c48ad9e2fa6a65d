import { parseSupportedPattern } from './supported-pattern'
import { sum } from 'd3-array'
import { type Pattern, isHeldThrow } from './pattern'

export interface CatchSound {
    /** The time since the previous sound of the cycle. */
    intervalBeats: number
    /** More than 1 when props land together. */
    catchCount: number
    /** True for a throw lower than the pattern's average, whose catch can be silent. */
    isQuiet: boolean
}

/** The sounds that repeat while a trick is juggled with one particular timing. */
export interface CatchCycle {
    sounds: CatchSound[]
    meanIntervalBeats: number
    longestIntervalBeats: number
    /** The range of tempos at which the highest throw has a plausible height. */
    minBeatMs: number
    maxBeatMs: number
}

interface Timing {
    /** How early a throw lands for each unit of its value above the average; a low throw lands late. */
    compressionBeats: number
    /** How late a 1 lands. */
    passDelayBeats: number
}

interface Landing {
    beat: number
    value: number
}

/** One catch a beat at any tempo: a trick without a siteswap, or not the selected trick. */
export const EVEN_CYCLE: CatchCycle = {
    sounds: [{ intervalBeats: 1, catchCount: 1, isQuiet: false }],
    meanIntervalBeats: 1,
    longestIntervalBeats: 1,
    minBeatMs: 160,
    maxBeatMs: 800,
}

/** Jugglers even out a pattern's heights, and a 1 cannot cross as fast as the notation says. */
const TIMINGS: Timing[] = [
    { compressionBeats: 0.25, passDelayBeats: 0.5 },
    { compressionBeats: 0.125, passDelayBeats: 0.25 },
    { compressionBeats: 0, passDelayBeats: 0 },
    { compressionBeats: 0, passDelayBeats: 0.75 },
]
/** A prop that lands any earlier or later meets a hand that is still full. */
const MAX_SHIFT_BEATS = 0.5
/** The refractory period at a usual tempo: landings closer than this make one sound. */
const SIMULTANEOUS_BEATS = 0.3
/** Longer cycles are counted as even, because the cost of finding the position grows with the length. */
const MAX_SOUND_COUNT = 8

/** The beats that a prop rests in the hand. */
const DWELL_BEATS = 1.3
/** The fastest hands. Lower lets the rustle between slow catches pass for catches. */
const MIN_BEAT_MS = 150
/** The least height of a pattern's highest throw. Lower counts a cascade double with Box selected. */
const MIN_HEIGHT_M = 0.36
/** The greatest height per unit of throw value. Higher counts a shower's pairs as single catches. */
const MAX_HEIGHT_PER_VALUE_M = 0.45
const GRAVITY_M_PER_S2 = 9.81

function calculateBeatMs(value: number, heightM: number): number {
    const flightMs = 1000 * Math.sqrt((8 * heightM) / GRAVITY_M_PER_S2)
    return Math.max(MIN_BEAT_MS, flightMs / Math.max(1, value - DWELL_BEATS))
}

function limitShift(shiftBeats: number): number {
    return (
        Math.sign(shiftBeats) * Math.min(MAX_SHIFT_BEATS, Math.abs(shiftBeats))
    )
}

function listLandings(
    { beats, period, propCount }: Pattern,
    timing: Timing,
): Landing[] {
    return beats
        .flatMap(({ throws }, throwBeat) =>
            throws
                .filter(propThrow => !isHeldThrow(propThrow))
                .map(({ value }) => {
                    const delayBeats =
                        value === 1
                            ? timing.passDelayBeats
                            : limitShift(
                                  timing.compressionBeats * (propCount - value),
                              )
                    return {
                        beat: (throwBeat + value + delayBeats) % period,
                        value,
                    }
                }),
        )
        .sort((first, second) => first.beat - second.beat)
}

function groupIntoSounds(
    landings: Landing[],
    { period, propCount }: Pattern,
): CatchSound[] {
    const getBeatsBetween = (from: number, to: number): number =>
        (to - from + period) % period
    const getInterval = (
        beat: number,
        index: number,
        beats: number[],
    ): number =>
        getBeatsBetween(
            beats[(index + beats.length - 1) % beats.length],
            beat,
        ) || period

    const soundBeats = [...new Set(landings.map(({ beat }) => beat))].filter(
        (beat, index, beats) =>
            getInterval(beat, index, beats) >= SIMULTANEOUS_BEATS,
    )
    const intervals = soundBeats.map(getInterval)
    return soundBeats.map((soundBeat, index) => {
        const nextInterval = intervals[(index + 1) % intervals.length]
        const group = landings.filter(
            ({ beat }) => getBeatsBetween(soundBeat, beat) < nextInterval,
        )
        return {
            intervalBeats: intervals[index],
            catchCount: group.length,
            isQuiet: group.every(({ value }) => value < propCount),
        }
    })
}

/** The shortest prefix that repeats to give `sounds`: both sides of a symmetric trick sound alike. */
function removeRepetitions(sounds: CatchSound[]): CatchSound[] {
    const keys = sounds.map(sound => JSON.stringify(sound))
    const lastIndex = keys.findIndex((_, offset) =>
        keys.every(
            (key, index) => key === keys[(index + offset + 1) % keys.length],
        ),
    )
    return sounds.slice(0, lastIndex + 1)
}

/** Returns the ways that `siteswap` can sound, likeliest first. The last is always one catch a beat. */
export function createCatchCycles(siteswap: string | null): CatchCycle[] {
    const pattern = parseSupportedPattern(siteswap)
    if (!pattern) {
        return [EVEN_CYCLE]
    }
    const cyclesByKey = new Map<string, CatchCycle>()
    for (const timing of TIMINGS) {
        const landings = listLandings(pattern, timing)
        const sounds = removeRepetitions(groupIntoSounds(landings, pattern))
        if (sounds.length > 0 && sounds.length <= MAX_SOUND_COUNT) {
            const maxValue = Math.max(...landings.map(({ value }) => value))
            const intervals = sounds.map(sound => sound.intervalBeats)
            cyclesByKey.set(JSON.stringify(sounds), {
                sounds,
                meanIntervalBeats: sum(intervals) / intervals.length,
                longestIntervalBeats: Math.max(...intervals),
                minBeatMs: calculateBeatMs(maxValue, MIN_HEIGHT_M),
                maxBeatMs: calculateBeatMs(
                    maxValue,
                    maxValue * MAX_HEIGHT_PER_VALUE_M,
                ),
            })
        }
    }
    return [...cyclesByKey.values(), EVEN_CYCLE]
}
