import type { CatchCounterOptions } from './catch-counter'
import { FRAME_DURATION_MS } from './audio-format'
import { LOOKAHEAD_MS } from './onsets/onset'
import { createFrameAnalyzer } from './frame-analyzer'
import { createSoundClassifier } from './profile/sound-classifier'

/** Unevenly spaced, so that a steady beat in the room is unlikely to follow every tap. */
const TAP_TIMES_MS = [2, 7, 15].map(
    frameCount => frameCount * FRAME_DURATION_MS,
)
/** Buffering, dispatch and the motor's start. Longer takes more unrelated sounds for echoes. */
const MAX_ECHO_DELAY_MS = 280
const PROBE_DURATION_MS =
    Math.max(...TAP_TIMES_MS) + MAX_ECHO_DELAY_MS + LOOKAHEAD_MS
/** One sound may be chance, and one tap may be covered by noise. */
const MIN_ECHO_COUNT = 2
/** Above the fluctuation of steady noise. A weaker echo cannot pass for a catch. */
const MIN_ECHO_RISE_DB = 4

export interface TapProbeUpdate {
    /** True when the caller must trigger a haptic tap now. */
    shouldTap: boolean
    /** Constant once it is no longer `pending`. */
    verdict: 'pending' | 'audible' | 'inaudible'
}

export interface TapProbe {
    processFrame(frame: Int16Array): TapProbeUpdate
}

/** Finds out whether the phone's haptic tap makes a sound that passes the catch threshold. */
export function createTapProbe({
    calibration,
    sensitivity,
}: Omit<CatchCounterOptions, 'siteswap'>): TapProbe {
    const analyzer = createFrameAnalyzer()
    const classifier = createSoundClassifier(calibration, sensitivity)
    const soundTimesMs: number[] = []

    function hasEcho(tapMs: number): boolean {
        return soundTimesMs.some(
            timeMs => timeMs >= tapMs && timeMs <= tapMs + MAX_ECHO_DELAY_MS,
        )
    }

    function processFrame(frame: Int16Array): TapProbeUpdate {
        const { timeMs, onset, noiseFloorPowers } = analyzer.analyzeFrame(frame)
        if (
            onset &&
            onset.riseDb >= MIN_ECHO_RISE_DB &&
            classifier.classifyOnset(onset, noiseFloorPowers)
        ) {
            soundTimesMs.push(onset.timeMs)
        }
        if (timeMs < PROBE_DURATION_MS) {
            return {
                shouldTap: TAP_TIMES_MS.includes(timeMs),
                verdict: 'pending',
            }
        }
        const isAudible = TAP_TIMES_MS.filter(hasEcho).length >= MIN_ECHO_COUNT
        return {
            shouldTap: false,
            verdict: isAudible ? 'audible' : 'inaudible',
        }
    }

    return { processFrame }
}
