import {
    BACKGROUND_HOPS,
    LOOKAHEAD_HOPS,
    type Onset,
    RISE_HOPS,
    measureOnset,
    measureRiseDb,
} from './onset'
import { HOP_MS, type Spectrum } from '../features/spectrum-analyzer'

const REFRACTORY_PERIOD_MS = 80

/** Lower finds fainter catches, and more fluctuations of the noise for the later stages to reject. */
const MIN_RISE_DB = 2.5

const CANDIDATE_INDEX = -BACKGROUND_HOPS[0]
const HISTORY_LENGTH = CANDIDATE_INDEX + LOOKAHEAD_HOPS

export interface OnsetDetector {
    /** Returns the onset that started `LOOKAHEAD_MS` before the end of `spectrum`, if there is one. */
    detectOnset(spectrum: Spectrum): Onset | null
}

/** An onset is a rise in level that no later rise within the refractory period exceeds. */
export function createOnsetDetector(): OnsetDetector {
    const spectra: Spectrum[] = []
    // Parallel to `spectra`, but shorter, because a rise needs the hops after it.
    const risesDb = new Array<number>(CANDIDATE_INDEX).fill(0)
    let hopCount = 0
    let previousOnsetMs = -Infinity

    function isPeak(): boolean {
        const riseDb = risesDb[CANDIDATE_INDEX]
        return riseDb >= MIN_RISE_DB && riseDb === Math.max(...risesDb)
    }

    function detectOnset(spectrum: Spectrum): Onset | null {
        hopCount++
        spectra.push(spectrum)
        if (spectra.length === risesDb.length + RISE_HOPS[1]) {
            risesDb.push(measureRiseDb(spectra, risesDb.length))
        }
        if (spectra.length < HISTORY_LENGTH) {
            return null
        }

        const timeMs = (hopCount - LOOKAHEAD_HOPS) * HOP_MS
        let onset: Onset | null = null
        if (timeMs - previousOnsetMs >= REFRACTORY_PERIOD_MS && isPeak()) {
            onset = measureOnset(spectra, CANDIDATE_INDEX, timeMs)
            previousOnsetMs = timeMs
        }
        spectra.shift()
        risesDb.shift()
        return onset
    }

    return { detectOnset }
}
