import type { Calibration } from '../../src/models/calibration'
import { createCatchStep } from '../../src/detection/calibration/catch-step'
import { createDropStep } from '../../src/detection/calibration/drop-step'
import { createSilenceStep } from '../../src/detection/calibration/silence-step'
import { deriveCalibration } from '../../src/detection/calibration/derive-calibration'
import { splitIntoFrames } from './samples'
import type {
    CalibrationStep,
    StepOutcome,
} from '../../src/detection/calibration/calibration-step'

export interface CalibrationSamples {
    silence: Int16Array
    catches: Int16Array
    drops: Int16Array
}

export function runStep<Result>(
    step: CalibrationStep<Result>,
    samples: Int16Array,
): StepOutcome<Result> {
    splitIntoFrames(samples).forEach(step.processFrame)
    return step.finish()
}

/** Runs the app's three steps. If the drops are not heard it finishes without them, as the user may. */
export function calibrateSamples(
    samples: CalibrationSamples,
): StepOutcome<Calibration> {
    const silence = runStep(createSilenceStep(), samples.silence)
    if (silence.status === 'failed') {
        return silence
    }
    const catches = runStep(createCatchStep(silence.result), samples.catches)
    if (catches.status === 'failed') {
        return catches
    }
    const drops = runStep(
        createDropStep(silence.result, catches.result),
        samples.drops,
    )
    return {
        status: 'ok',
        result: deriveCalibration({
            silence: silence.result,
            catches: catches.result,
            drops: drops.status === 'ok' ? drops.result : null,
        }),
    }
}
