import { CALIBRATION_CATCH_COUNT } from '../../src/detection/calibration/catch-step'
import { CALIBRATION_DROP_COUNT } from '../../src/detection/calibration/drop-step'
import type { Calibration } from '../../src/models/calibration'
import type { PropId } from '../../src/models/prop'
import { SILENCE_DURATION_S } from '../../src/detection/calibration/silence-step'
import { type CalibrationSamples, calibrateSamples } from './calibrate-samples'
import { generateDrops, generateRun, generateSilence } from './juggling-sound'

export function generateCalibrationSamples(propId: PropId): CalibrationSamples {
    return {
        silence: generateSilence({ durationMs: SILENCE_DURATION_S * 1000 }),
        catches: generateRun({ catchCount: CALIBRATION_CATCH_COUNT, propId }),
        drops: generateDrops({ dropCount: CALIBRATION_DROP_COUNT, propId }),
    }
}

export function createGeneratedCalibration(propId: PropId): Calibration {
    const outcome = calibrateSamples(generateCalibrationSamples(propId))
    if (outcome.status === 'failed') {
        throw new Error(
            `Calibration of generated ${propId} failed with reason ${outcome.reason}`,
        )
    }
    return outcome.result
}
