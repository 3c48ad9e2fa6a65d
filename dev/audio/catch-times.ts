import type { RandomSource } from './impact'
import { isHeldThrow } from '../../src/siteswap/pattern'
import { parseSupportedPattern } from '../../src/siteswap/supported-pattern'
import { randomNormal } from 'd3-random'

export interface TimingOptions {
    catchCount: number
    /** Null, or text that does not parse, gives a cascade. */
    siteswap?: string | null
    /** Defaults to a usual tempo for the highest throw. */
    beatMs?: number
    /** How much later than the right hand the left hand catches. */
    handOffsetMs?: number
}

export interface TimedCatch {
    timeMs: number
    /** Below 0 for a throw that is lower than the pattern's highest. */
    gainDb: number
}

const DWELL_BEATS = 1.3
const MIN_FLIGHT_BEATS = 0.5
const CASCADE_BEAT_MS = 330
/** The standard deviation of a catch's time; the recorded cascades have 10 to 30 ms. */
const JITTER_MS = 15
/** The tempo swings by this share of itself over `DRIFT_PERIOD_BEATS`. */
const DRIFT_SHARE = 0.07
const DRIFT_PERIOD_BEATS = 70

const CASCADE_THROWS = [
    [{ value: 3, targetHand: 'left' }],
    [{ value: 3, targetHand: 'right' }],
]

function listThrowsByBeat(siteswap: string | null): typeof CASCADE_THROWS {
    const throwsByBeat = parseSupportedPattern(siteswap)?.beats.map(
        ({ throws }) => throws.filter(propThrow => !isHeldThrow(propThrow)),
    )
    return throwsByBeat?.some(throws => throws.length > 0)
        ? throwsByBeat
        : CASCADE_THROWS
}

function getFlightBeats(value: number): number {
    return Math.max(MIN_FLIGHT_BEATS, value - DWELL_BEATS)
}

function applyDrift(beat: number): number {
    const radiansPerBeat = (2 * Math.PI) / DRIFT_PERIOD_BEATS
    return (
        beat +
        (DRIFT_SHARE / radiansPerBeat) * (1 - Math.cos(radiansPerBeat * beat))
    )
}

/**
 * Times the catches from the flight of each throw, with the first at 0 ms.
 * It does not use the detector's catch cycles, so that tests compare two separate models.
 */
export function generateCatchTimes(
    { catchCount, siteswap = null, beatMs, handOffsetMs = 0 }: TimingOptions,
    random: RandomSource,
): TimedCatch[] {
    const throwsByBeat = listThrowsByBeat(siteswap)
    const maxValue = Math.max(...throwsByBeat.flat().map(({ value }) => value))
    const meanBeatMs = beatMs ?? CASCADE_BEAT_MS * Math.sqrt(3 / maxValue)
    const getJitterMs = randomNormal.source(random)(0, JITTER_MS)

    const catches: TimedCatch[] = []
    // The run is an excerpt of the steady pattern, so it begins after the earliest throws have landed.
    for (let beat = 0; catches.length < catchCount + maxValue; beat++) {
        for (const { value, targetHand } of throwsByBeat[
            beat % throwsByBeat.length
        ]) {
            if (
                Math.round(beat + getFlightBeats(value) + DWELL_BEATS) >=
                maxValue
            ) {
                const offsetMs = targetHand === 'left' ? handOffsetMs : 0
                catches.push({
                    timeMs:
                        applyDrift(beat + getFlightBeats(value)) * meanBeatMs +
                        offsetMs +
                        getJitterMs(),
                    gainDb:
                        10 *
                        Math.log10(
                            getFlightBeats(value) / getFlightBeats(maxValue),
                        ),
                })
            }
        }
    }
    catches.sort((first, second) => first.timeMs - second.timeMs)
    return catches.slice(0, catchCount).map(({ timeMs, gainDb }) => ({
        timeMs: timeMs - catches[0].timeMs,
        gainDb,
    }))
}
