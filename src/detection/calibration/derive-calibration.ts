import type { Calibration } from '../../models/calibration'
import type { CatchMeasurement } from './catch-step'
import type { DropMeasurement } from './drop-step'
import type { SilenceMeasurement } from './silence-step'
import {
    BANDS_HZ,
    type BandPowers,
    type FrequencyRange,
    WIDEST_CATCH_BAND_HZ,
    calculateLevelDb,
    hasOverlap,
} from '../features/frequency-bands'
import {
    createSoundTemplate,
    getTemplatePowers,
} from '../profile/sound-template'

/** How far the quietest catch of a run lies below the median. More admits more handling noise. */
const CATCH_RANGE_DB = 22
/** How far a drop may lie below the quietest calibration drop. More admits more footsteps. */
const DROP_MARGIN_DB = 10
/** The share of the shortest calibration drop's duration that a drop must last. */
const DROP_DURATION_SHARE = 0.5

/** No sound exceeds full scale, so attempts end on silence. */
const NO_DROP_LIMITS = { dropThresholdDb: 0, dropMinMs: 0 }

interface Measurements {
    silence: SilenceMeasurement
    catches: CatchMeasurement
    /** Null if the drops were not heard. */
    drops: DropMeasurement | null
}

function findCatchBand(
    catchPowers: BandPowers,
    noisePowers: BandPowers,
): [number, number] {
    const bandsHz = BANDS_HZ.filter(
        (bandHz, band) =>
            hasOverlap(bandHz, WIDEST_CATCH_BAND_HZ) &&
            catchPowers[band] > noisePowers[band],
    )
    return bandsHz.length > 0
        ? [bandsHz[0][0], bandsHz[bandsHz.length - 1][1]]
        : [...WIDEST_CATCH_BAND_HZ]
}

function deriveDropLimits(
    { onsets }: DropMeasurement,
    catchBandHz: FrequencyRange,
): typeof NO_DROP_LIMITS {
    const levelsDb = onsets.map(onset =>
        calculateLevelDb(onset.peakPowers, catchBandHz),
    )
    const durationsMs = onsets.map(onset => onset.durationMs)
    return {
        dropThresholdDb: Math.min(...levelsDb) - DROP_MARGIN_DB,
        dropMinMs: Math.floor(DROP_DURATION_SHARE * Math.min(...durationsMs)),
    }
}

/** Every level in the result is in dBFS within `catchBandHz`. */
export function deriveCalibration({
    silence,
    catches,
    drops,
}: Measurements): Calibration {
    const catchTemplate = createSoundTemplate(catches.onsets)
    const catchPowers = getTemplatePowers(catchTemplate)
    const catchBandHz = findCatchBand(catchPowers, silence.noisePowers)
    const noiseFloorDb = calculateLevelDb(silence.noisePowers, catchBandHz)
    return {
        noiseFloorDb,
        catchThresholdDb: Math.max(
            noiseFloorDb,
            calculateLevelDb(catchPowers, catchBandHz) - CATCH_RANGE_DB,
        ),
        catchBandHz,
        ...(drops ? deriveDropLimits(drops, catchBandHz) : NO_DROP_LIMITS),
        soundProfile: {
            catch: catchTemplate,
            drop: drops && createSoundTemplate(drops.onsets),
        },
    }
}
