import type { Calibration } from '../../src/models/calibration'
import type { CatchCounterOptions } from '../../src/detection/catch-counter'
import type { PropId } from '../../src/models/prop'
import type { Sound } from '../../src/detection/profile/sound-classifier'
import { createGeneratedCalibration } from '../../dev/audio/generated-calibration'
import { type CountResult, countSamples } from '../../dev/audio/count-samples'
import {
    type FrameAnalysis,
    createFrameAnalyzer,
} from '../../src/detection/frame-analyzer'
import {
    addSignal,
    quantizeSignal,
    splitIntoFrames,
} from '../../dev/audio/samples'

const calibrations: Partial<Record<PropId, Calibration>> = {}

export function getCalibration(propId: PropId = 'balls'): Calibration {
    return (calibrations[propId] ??= createGeneratedCalibration(propId))
}

/** Calibrated balls, normal sensitivity and the cascade. */
export function buildCounterOptions(
    overrides?: Partial<CatchCounterOptions>,
): CatchCounterOptions {
    return {
        calibration: getCalibration(),
        sensitivity: 'normal',
        siteswap: '3',
        ...overrides,
    }
}

export function runCounter(
    samples: Int16Array,
    overrides?: Partial<CatchCounterOptions>,
): CountResult {
    return countSamples(samples, buildCounterOptions(overrides))
}

/** Returns the catches of each attempt. */
export function countCatches(
    samples: Int16Array,
    overrides?: Partial<CatchCounterOptions>,
): number[] {
    return runCounter(samples, overrides).attempts.map(
        attempt => attempt.catches,
    )
}

export function analyzeSamples(samples: Int16Array): FrameAnalysis[] {
    return splitIntoFrames(samples).map(createFrameAnalyzer().analyzeFrame)
}

export function mixSamples(
    base: Int16Array,
    overlay: Int16Array,
    startMs: number,
    gainDb = 0,
): Int16Array {
    const signal = new Float32Array(base)
    addSignal(signal, overlay, startMs, gainDb)
    return quantizeSignal(signal)
}

/** Clear catches, unless `overrides` says otherwise. */
export function buildSounds(
    timesMs: number[],
    overrides?: Partial<Sound>,
): Sound[] {
    return timesMs.map(timeMs => ({
        timeMs,
        catchScore: 4,
        isDropLike: false,
        ...overrides,
    }))
}
