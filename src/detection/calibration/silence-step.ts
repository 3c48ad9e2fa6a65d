import type { FrameAnalysis } from '../frame-analyzer'
import { calculateMedian } from '../statistics'
import {
    BANDS_HZ,
    type BandPowers,
    calculateLevelDb,
} from '../features/frequency-bands'
import {
    type CalibrationStep,
    type StepOutcome,
    type StepStatus,
    createCalibrationStep,
} from './calibration-step'

export const SILENCE_DURATION_S = 10

/** Below the quantization noise of 16-bit audio, so only a muted or dead microphone reaches it. */
const NO_SIGNAL_DB = -110
/** The level of the loudest catches. A room a little quieter is left for the catch step to judge. */
const MAX_NOISE_FLOOR_DB = -38
/** A frame this far from the median is a disturbance. Less would take a fan's flutter for one. */
const DISTURBANCE_DB = 8
/** One second of the ten: a creak passes, and a conversation does not. */
const MAX_OUTLIER_SHARE = 0.1

export interface SilenceMeasurement {
    noisePowers: BandPowers
}

export function createSilenceStep(): CalibrationStep<SilenceMeasurement> {
    const frames: BandPowers[] = []

    function recordFrame({ framePowers, timeMs }: FrameAnalysis): StepStatus {
        frames.push(framePowers)
        const progress = Math.floor(timeMs / 1000)
        return { progress, isComplete: progress >= SILENCE_DURATION_S }
    }

    function evaluateOutcome(): StepOutcome<SilenceMeasurement> {
        const levelsDb = frames.map(powers => calculateLevelDb(powers))
        const maxOutlierCount = MAX_OUTLIER_SHARE * levelsDb.length
        const emptyCount = levelsDb.filter(
            levelDb => levelDb < NO_SIGNAL_DB,
        ).length
        if (emptyCount >= maxOutlierCount) {
            return { status: 'failed', reason: 'noSignal' }
        }
        const medianDb = calculateMedian(levelsDb)
        const disturbedCount = levelsDb.filter(
            levelDb => Math.abs(levelDb - medianDb) > DISTURBANCE_DB,
        ).length
        if (medianDb > MAX_NOISE_FLOOR_DB || disturbedCount > maxOutlierCount) {
            return { status: 'failed', reason: 'noisy' }
        }
        const noisePowers = BANDS_HZ.map((_, band) =>
            calculateMedian(frames.map(powers => powers[band])),
        )
        return { status: 'ok', result: { noisePowers } }
    }

    return createCalibrationStep(recordFrame, evaluateOutcome)
}
