import type { CalibrationStep } from '../../src/detection/calibration/calibration-step'
import { createCatchStep } from '../../src/detection/calibration/catch-step'
import { createSilenceStep } from '../../src/detection/calibration/silence-step'
import { runStep } from '../../dev/audio/calibrate-samples'
import { concatenateSamples, splitIntoFrames } from '../../dev/audio/samples'
import { generateRun, generateSilence } from '../../dev/audio/juggling-sound'

/** Returns the last update without calling `finish`, so an outcome shows that the step ended by itself. */
export function feedStep<Result>(
    step: CalibrationStep<Result>,
    ...parts: Int16Array[]
) {
    return splitIntoFrames(concatenateSamples(...parts))
        .map(step.processFrame)
        .at(-1)
}

function getStepResult<Result>(
    step: CalibrationStep<Result>,
    samples: Int16Array,
): Result {
    const outcome = runStep(step, samples)
    if (outcome.status === 'failed') {
        throw new Error(`The step failed with reason ${outcome.reason}`)
    }
    return outcome.result
}

export const SILENCE_MEASUREMENT = getStepResult(
    createSilenceStep(),
    generateSilence({ durationMs: 10_000 }),
)
export const CATCH_MEASUREMENT = getStepResult(
    createCatchStep(SILENCE_MEASUREMENT),
    generateRun({ catchCount: 10 }),
)
