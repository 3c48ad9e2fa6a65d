import { calculateMean } from '../statistics'
import { convertToDb } from '../decibels'
import { range } from 'd3-array'
import {
    type BandPowers,
    averagePowers,
    calculateExcessDb,
    calculateLevelDb,
} from '../features/frequency-bands'
import { HOP_MS, type Spectrum } from '../features/spectrum-analyzer'

/** The start of any sudden sound, with what is needed to identify it. */
export interface Onset {
    timeMs: number
    /** The powers just before the sound. */
    backgroundPowers: BandPowers
    /** The powers as the sound starts, background included. */
    attackPowers: BandPowers
    riseDb: number
    /** How far the level has fallen about 60 ms later: an impact decays, a voice does not. */
    decayDb: number
    /** The mean level difference between nearby frequencies: low for an impact, high for a pitch. */
    tonalityDb: number
    /** The time that the sound stays near its peak, up to `LOOKAHEAD_MS`. */
    durationMs: number
}

/** Hops relative to the onset; the end is exclusive. */
type HopRange = readonly [start: number, end: number]

/** The audio that is awaited after an onset. More identifies the sound better and delays the count. */
export const LOOKAHEAD_MS = 88
export const LOOKAHEAD_HOPS = LOOKAHEAD_MS / HOP_MS

// Hop -1 overlaps the onset, so it belongs to neither side.
export const BACKGROUND_HOPS: HopRange = [-4, -1]
export const RISE_HOPS: HopRange = [0, 2]
const ATTACK_HOPS: HopRange = [0, 3]
const SECOND_IMPACT_HOPS: HopRange = [3, LOOKAHEAD_HOPS - 1]
const MIN_SECOND_IMPACT_DB = 4
const SECOND_W = 1
const SECOND_B = 3
const DECAY_HOPS: HopRange = [6, LOOKAHEAD_HOPS]

/** A sound lasts while it is this near its peak. A wider range reaches the noise in a loud room. */
const DURATION_RANGE_DB = 15

function averageBandPowers(
    spectra: Spectrum[],
    index: number,
    hops: HopRange,
): BandPowers {
    return averagePowers(
        spectra
            .slice(index + hops[0], index + hops[1])
            .map(spectrum => spectrum.bandPowers),
    )
}

function measureTonalityDb(spectra: Spectrum[]): number {
    const levelsDb = averagePowers(
        spectra.map(spectrum => spectrum.binPowers),
    ).map(convertToDb)
    // The window spreads a pitch over adjacent bins, so each bin is compared with the next but one.
    return calculateMean(
        levelsDb
            .slice(2)
            .map((levelDb, bin) => Math.abs(levelDb - levelsDb[bin])),
    )
}

function measureDurationMs(spectra: Spectrum[]): number {
    const levelsDb = spectra.map(spectrum =>
        calculateLevelDb(spectrum.bandPowers),
    )
    const minLevelDb = Math.max(...levelsDb) - DURATION_RANGE_DB
    return HOP_MS * levelsDb.filter(levelDb => levelDb >= minLevelDb).length
}

export function measureRiseDb(spectra: Spectrum[], index: number): number {
    return calculateExcessDb(
        averageBandPowers(spectra, index, RISE_HOPS),
        averageBandPowers(spectra, index, BACKGROUND_HOPS),
    )
}

/** The rise of a second impact within the refractory period, which would hide the decay of the first. */
function measureSecondImpactDb(spectra: Spectrum[], index: number): number {
    const riseDb = Math.max(
        ...range(...SECOND_IMPACT_HOPS).map(hop =>
            measureRiseDb(spectra, index + hop),
        ),
    )
    return riseDb >= MIN_SECOND_IMPACT_DB ? SECOND_W * riseDb + SECOND_B : 0
}

/** Describes the sound that starts at `spectra[index]`. */
export function measureOnset(
    spectra: Spectrum[],
    index: number,
    timeMs: number,
): Onset {
    const attackPowers = averageBandPowers(spectra, index, ATTACK_HOPS)
    const decayPowers = averageBandPowers(spectra, index, DECAY_HOPS)
    const soundSpectra = spectra.slice(index, index + LOOKAHEAD_HOPS)
    return {
        timeMs,
        backgroundPowers: averageBandPowers(spectra, index, BACKGROUND_HOPS),
        attackPowers,
        riseDb: measureRiseDb(spectra, index),
        decayDb:
            calculateExcessDb(attackPowers, decayPowers) -
            calculateExcessDb(decayPowers, attackPowers) +
            measureSecondImpactDb(spectra, index),
        tonalityDb: measureTonalityDb(soundSpectra),
        durationMs: measureDurationMs(soundSpectra),
    }
}
