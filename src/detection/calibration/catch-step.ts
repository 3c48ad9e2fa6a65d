import type { CalibrationStep } from './calibration-step'
import type { Onset } from '../onsets/onset'
import type { SilenceMeasurement } from './silence-step'
import { calculateExcessDb } from '../features/frequency-bands'
import { calculateMedian } from '../statistics'
import { sort } from 'd3-array'
import { type ImpactMeasurement, createImpactStep } from './impact-step'

export const CALIBRATION_CATCH_COUNT = 10

const MIN_CATCH_COUNT = 8
/** A little over the 3 s that catches of one attempt may be apart. */
const IDLE_TIMEOUT_MS = 4000
/** The share of the typical rise that a catch reaches. Lower admits the rustle of throws. */
const MIN_RISE_SHARE = 0.35
/** The typical catch over the room's noise. Lower accepts rooms in which counts are unreliable. */
const MIN_NOISE_MARGIN_DB = 8

export type CatchMeasurement = ImpactMeasurement

function selectCatches(
    onsets: Onset[],
    { noisePowers }: SilenceMeasurement,
): Onset[] {
    const strongestOnsets = sort(onsets, onset => -onset.riseDb).slice(
        0,
        CALIBRATION_CATCH_COUNT,
    )
    const marginsDb = strongestOnsets.map(onset =>
        calculateExcessDb(onset.attackPowers, noisePowers),
    )
    if (calculateMedian(marginsDb) < MIN_NOISE_MARGIN_DB) {
        return []
    }
    const typicalRiseDb = calculateMedian(
        strongestOnsets.map(onset => onset.riseDb),
    )
    return onsets.filter(
        onset => onset.riseDb >= MIN_RISE_SHARE * typicalRiseDb,
    )
}

export function createCatchStep(
    silence: SilenceMeasurement,
): CalibrationStep<CatchMeasurement> {
    return createImpactStep({
        silence,
        targetCount: CALIBRATION_CATCH_COUNT,
        minCount: MIN_CATCH_COUNT,
        idleTimeoutMs: IDLE_TIMEOUT_MS,
        failure: 'tooQuiet',
        selectImpacts: onsets => selectCatches(onsets, silence),
    })
}
