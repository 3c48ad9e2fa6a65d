import {
    type BandPowers,
    averagePowers,
    calculateExcessDb,
    calculateLevelDb,
} from '../features/frequency-bands'
import { HOP_MS, type Spectrum } from '../features/spectrum-analyzer'
import { maxIndex, range } from 'd3-array'
import { measureCrestDb, measureTonalityDb } from './timbre'

/** The start of any sudden sound, with what is needed to identify it. */
export interface Onset {
    timeMs: number
    /** The powers just before the sound. */
    backgroundPowers: BandPowers
    /** The powers as the sound starts, background included. */
    attackPowers: BandPowers
    /** The powers of its loudest hop. */
    peakPowers: BandPowers
    riseDb: number
    /** How far the level has fallen about 50 ms after the attack: an impact decays, a voice does not. */
    decayDb: number
    tonalityDb: number
    crestDb: number
    /** The time that the sound stays near its peak, up to `LOOKAHEAD_MS`. */
    durationMs: number
}

/** Hops relative to the onset; the end is exclusive. */
type HopRange = readonly [start: number, end: number]

/** The audio that is awaited after an onset. More identifies the sound better and delays the count. */
export const LOOKAHEAD_MS = 88
export const LOOKAHEAD_HOPS = LOOKAHEAD_MS / HOP_MS

// Hop -1 overlaps the onset, so it belongs to neither side of the rise.
export const BACKGROUND_HOPS: HopRange = [-6, -1]
export const RISE_HOPS: HopRange = [0, 2]
const ATTACK_HOPS: HopRange = [0, 3]
const CREST_HOPS: HopRange = [-1, 3]
const DECAY_HOPS: HopRange = [7, LOOKAHEAD_HOPS]
const SOUND_HOPS: HopRange = [0, LOOKAHEAD_HOPS]
const SECOND_IMPACT_HOPS: HopRange = [3, LOOKAHEAD_HOPS - 1]

/** The least rise of a second impact. Lower takes the swell of a voice for one. */
const MIN_SECOND_IMPACT_DB = 6
/** A sound lasts while it is this near its peak. A wider range reaches the noise in a loud room. */
const DURATION_RANGE_DB = 15

function sliceHops(
    spectra: Spectrum[],
    index: number,
    hops: HopRange,
): Spectrum[] {
    return spectra.slice(index + hops[0], index + hops[1])
}

function averageHops(
    spectra: Spectrum[],
    index: number,
    hops: HopRange,
): BandPowers {
    return averagePowers(
        sliceHops(spectra, index, hops).map(spectrum => spectrum.bandPowers),
    )
}

export function measureRiseDb(spectra: Spectrum[], index: number): number {
    return calculateExcessDb(
        averageHops(spectra, index, RISE_HOPS),
        averageHops(spectra, index, BACKGROUND_HOPS),
    )
}

function measureDecayDb(
    spectra: Spectrum[],
    index: number,
    attackPowers: BandPowers,
): number {
    const decayPowers = averageHops(spectra, index, DECAY_HOPS)
    const decayDb =
        calculateExcessDb(attackPowers, decayPowers) -
        calculateExcessDb(decayPowers, attackPowers)
    // When the other hand catches a moment later, its rise hides the decay of the first catch.
    const laterRiseDb = Math.max(
        ...range(...SECOND_IMPACT_HOPS).map(hop =>
            measureRiseDb(spectra, index + hop),
        ),
    )
    return laterRiseDb >= MIN_SECOND_IMPACT_DB ? decayDb + laterRiseDb : decayDb
}

/** Describes the sound that starts at `spectra[index]`. */
export function measureOnset(
    spectra: Spectrum[],
    index: number,
    timeMs: number,
): Onset {
    const attackPowers = averageHops(spectra, index, ATTACK_HOPS)
    const soundSpectra = sliceHops(spectra, index, SOUND_HOPS)
    const levelsDb = soundSpectra.map(spectrum =>
        calculateLevelDb(spectrum.bandPowers),
    )
    const peakIndex = maxIndex(levelsDb)
    const minLevelDb = levelsDb[peakIndex] - DURATION_RANGE_DB
    return {
        timeMs,
        backgroundPowers: averageHops(spectra, index, BACKGROUND_HOPS),
        attackPowers,
        peakPowers: soundSpectra[peakIndex].bandPowers,
        riseDb: measureRiseDb(spectra, index),
        decayDb: measureDecayDb(spectra, index, attackPowers),
        tonalityDb: measureTonalityDb(soundSpectra),
        crestDb: measureCrestDb(sliceHops(spectra, index, CREST_HOPS)),
        durationMs:
            HOP_MS * levelsDb.filter(levelDb => levelDb >= minLevelDb).length,
    }
}
