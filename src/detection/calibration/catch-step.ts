import type { CalibrationStep } from './calibration-step'
import type { Onset } from '../onsets/onset'
import type { SilenceMeasurement } from './silence-step'
import { calculateMedian } from '../statistics'
import { descending } from 'd3-array'
import { type ImpactMeasurement, createImpactStep } from './impact-step'

export const CALIBRATION_CATCH_COUNT = 10

const MIN_CATCH_COUNT = 8
/** A little over the 3 s that catches of one attempt may be apart. */
const IDLE_TIMEOUT_MS = 4000
/** The share of the typical rise that a catch reaches. Lower admits the rustle of throws. */
const MIN_RISE_SHARE = 0.45

export type CatchMeasurement = ImpactMeasurement

function selectCatches(onsets: Onset[]): Onset[] {
    const risesDb = onsets.map(onset => onset.riseDb).sort(descending)
    const typicalRiseDb = calculateMedian(
        risesDb.slice(0, CALIBRATION_CATCH_COUNT),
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
        selectImpacts: selectCatches,
    })
}
