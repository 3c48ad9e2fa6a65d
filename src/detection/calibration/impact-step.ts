import type { FrameAnalysis } from '../frame-analyzer'
import type { Onset } from '../onsets/onset'
import type { SilenceMeasurement } from './silence-step'
import { calculateExcessDb } from '../features/frequency-bands'
import {
    type CalibrationFailure,
    type CalibrationStep,
    type StepOutcome,
    type StepStatus,
    createCalibrationStep,
} from './calibration-step'

/** The least level of an impact over the room's noise. Higher misses the soft catches of a usable run. */
const MIN_AUDIBLE_DB = 4.5
/** The least rise of an impact. Steady noise fluctuates by up to 3 dB. */
const MIN_IMPACT_RISE_DB = 3.5
/** The wait for the first impact: long enough to pick up the props. */
const START_TIMEOUT_MS = 12_000
/** The silence that ends a step whose target is reached. Shorter lets its last sounds into the next step. */
const COMPLETION_DELAY_MS = 2000
/** Ends a step in a room that never falls silent. */
const MAX_DURATION_MS = 45_000

export interface ImpactMeasurement {
    onsets: Onset[]
}

interface ImpactStepOptions {
    silence: SilenceMeasurement
    targetCount: number
    minCount: number
    /** The silence that ends the step before its target is reached. */
    idleTimeoutMs: number
    failure: CalibrationFailure
    /** Picks the impacts that the step asks for from all audible onsets so far. */
    selectImpacts(onsets: Onset[]): Onset[]
}

/** A step that listens for a number of catches or drops, and ends when they stop. */
export function createImpactStep(
    options: ImpactStepOptions,
): CalibrationStep<ImpactMeasurement> {
    const audibleOnsets: Onset[] = []
    let impacts: Onset[] = []

    function isAudible({ attackPowers, riseDb }: Onset): boolean {
        return (
            riseDb >= MIN_IMPACT_RISE_DB &&
            calculateExcessDb(attackPowers, options.silence.noisePowers) >=
                MIN_AUDIBLE_DB
        )
    }

    function getDeadlineMs(): number {
        if (impacts.length === 0) {
            return START_TIMEOUT_MS
        }
        const delayMs =
            impacts.length >= options.targetCount
                ? COMPLETION_DELAY_MS
                : options.idleTimeoutMs
        return Math.min(
            MAX_DURATION_MS,
            impacts[impacts.length - 1].timeMs + delayMs,
        )
    }

    function recordFrame({ onset, timeMs }: FrameAnalysis): StepStatus {
        if (onset && isAudible(onset)) {
            audibleOnsets.push(onset)
            impacts = options.selectImpacts(audibleOnsets)
        }
        // A stray sound before the first catch must not shorten the wait for it.
        const mayEnd =
            impacts.length >= options.minCount || timeMs >= START_TIMEOUT_MS
        return {
            progress: Math.min(impacts.length, options.targetCount),
            isComplete: mayEnd && timeMs >= getDeadlineMs(),
        }
    }

    function evaluateOutcome(): StepOutcome<ImpactMeasurement> {
        return impacts.length >= options.minCount
            ? { status: 'ok', result: { onsets: impacts } }
            : { status: 'failed', reason: options.failure }
    }

    return createCalibrationStep(recordFrame, evaluateOutcome)
}
