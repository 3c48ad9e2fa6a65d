import { FRAME_DURATION_MS } from './audio-format'
import type { Onset } from './onsets/onset'
import { clampValue } from './statistics'
import { createNoiseFloorTracker } from './features/noise-floor'
import { createOnsetDetector } from './onsets/onset-detector'
import { createSpectrumAnalyzer } from './features/spectrum-analyzer'
import {
    type BandPowers,
    averagePowers,
    calculateLevelDb,
} from './features/frequency-bands'

/** The meter spans a quiet room to a loud catch. */
const METER_MIN_DB = -80
const METER_MAX_DB = -30

export interface FrameAnalysis {
    /** The audio time at the end of the frame. */
    timeMs: number
    /** From 0 to 1, for the level meter. */
    level: number
    framePowers: BandPowers
    noiseFloorPowers: BandPowers
    /** A frame is shorter than the refractory period, so it completes at most one onset. */
    onset: Onset | null
}

export interface FrameAnalyzer {
    analyzeFrame(frame: Int16Array): FrameAnalysis
}

/** The stages that need no calibration: features and onsets. */
export function createFrameAnalyzer(): FrameAnalyzer {
    const { calculateSpectra } = createSpectrumAnalyzer()
    const { updateNoiseFloor } = createNoiseFloorTracker()
    const { detectOnset } = createOnsetDetector()
    let timeMs = 0

    function analyzeFrame(frame: Int16Array): FrameAnalysis {
        const spectra = calculateSpectra(frame)
        const framePowers = averagePowers(
            spectra.map(spectrum => spectrum.bandPowers),
        )
        const level =
            (calculateLevelDb(framePowers) - METER_MIN_DB) /
            (METER_MAX_DB - METER_MIN_DB)
        timeMs += FRAME_DURATION_MS
        return {
            timeMs,
            level: clampValue(level, 0, 1),
            framePowers,
            noiseFloorPowers: updateNoiseFloor(framePowers),
            onset:
                spectra.map(detectOnset).find(onset => onset !== null) ?? null,
        }
    }

    return { analyzeFrame }
}
