import type { CalibrationStep } from './calibration-step'
import type { CatchMeasurement } from './catch-step'
import type { Onset } from '../onsets/onset'
import type { SilenceMeasurement } from './silence-step'
import { calculateLevelDb } from '../features/frequency-bands'
import { calculateMedian } from '../statistics'
import { type ImpactMeasurement, createImpactStep } from './impact-step'

export const CALIBRATION_DROP_COUNT = 3

/** Long enough to fetch a prop that has rolled away. */
const IDLE_TIMEOUT_MS = 10_000
/** A weaker sound this near a stronger one is its bounce. Longer merges drops in quick succession. */
const BOUNCE_WINDOW_MS = 900
/** A sound this far below the strongest drop is a footstep or a pick-up. Less rejects soft drops. */
const DROP_RANGE_DB = 12
/** A drop this far below the catches cannot be told from handling noise. */
const MAX_BELOW_CATCHES_DB = 12

export type DropMeasurement = ImpactMeasurement

function isStrongestNearby(onset: Onset, onsets: Onset[]): boolean {
    return onsets.every(
        other =>
            Math.abs(other.timeMs - onset.timeMs) > BOUNCE_WINDOW_MS ||
            other.riseDb <= onset.riseDb,
    )
}

export function createDropStep(
    silence: SilenceMeasurement,
    catches: CatchMeasurement,
): CalibrationStep<DropMeasurement> {
    const getLevelDb = (onset: Onset): number =>
        calculateLevelDb(onset.peakPowers)
    const minLevelDb =
        calculateMedian(catches.onsets.map(getLevelDb)) - MAX_BELOW_CATCHES_DB

    function selectDrops(onsets: Onset[]): Onset[] {
        const minRiseDb =
            Math.max(...onsets.map(onset => onset.riseDb)) - DROP_RANGE_DB
        return onsets.filter(
            onset =>
                onset.riseDb >= minRiseDb &&
                getLevelDb(onset) >= minLevelDb &&
                isStrongestNearby(onset, onsets),
        )
    }

    return createImpactStep({
        silence,
        targetCount: CALIBRATION_DROP_COUNT,
        minCount: CALIBRATION_DROP_COUNT,
        idleTimeoutMs: IDLE_TIMEOUT_MS,
        failure: 'dropsNotHeard',
        selectImpacts: selectDrops,
    })
}
