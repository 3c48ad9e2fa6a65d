import type { Calibration } from '../../models/calibration'
import type { Sensitivity } from '../../models/settings'
import { getTemplatePowers } from './sound-template'
import { type BandPowers, calculateLevelDb } from '../features/frequency-bands'
import { LOOKAHEAD_MS, type Onset } from '../onsets/onset'
import { calculateNoiseMarginDb, scoreOnset } from './template-score'
import { createGenericProfile, getUsableCatchBand } from './generic-profile'

const LEVEL_SHIFTS_DB: Record<Sensitivity, number> = {
    low: 3,
    normal: 0,
    high: -3,
}

/** Any sound may cover a catch. Lower makes the rhythm less willing to count one under it. */
const MIN_CATCH_SCORE = -2.5
/** The points by which a drop must fit better than a catch. Lower takes hard catches for drops. */
const MIN_DROP_ADVANTAGE = 1

export interface Sound {
    timeMs: number
    /** In points; above 0 if the sound, taken alone, is more likely a catch than not. */
    catchScore: number
    /** The sound is a drop if the rhythm also ends. */
    isDropLike: boolean
}

export interface SoundClassifier {
    /** Returns null for an onset under the catch threshold. */
    classifyOnset(onset: Onset, noiseFloorPowers: BandPowers): Sound | null
    /** How far the calibrated catch stands above the noise floor. */
    calculateCatchMarginDb(noiseFloorPowers: BandPowers): number
}

export function createSoundClassifier(
    calibration: Calibration,
    sensitivity: Sensitivity,
): SoundClassifier {
    const profile =
        calibration.soundProfile ?? createGenericProfile(calibration)
    const catchBandHz = getUsableCatchBand(calibration)
    const catchPowers = getTemplatePowers(profile.catch)
    const levelShiftDb = LEVEL_SHIFTS_DB[sensitivity]
    // An imported dropMinMs may exceed the longest duration that an onset reports.
    const dropMinMs = Math.min(calibration.dropMinMs, LOOKAHEAD_MS)

    function classifyOnset(
        onset: Onset,
        noiseFloorPowers: BandPowers,
    ): Sound | null {
        const levelDb = calculateLevelDb(onset.peakPowers, catchBandHz)
        if (levelDb < calibration.catchThresholdDb + levelShiftDb) {
            return null
        }
        const context = { noiseFloorPowers, levelShiftDb }
        const asCatch = scoreOnset(onset, profile.catch, context)
        const asDrop = profile.drop && scoreOnset(onset, profile.drop, context)
        // Timbre alone decides, so that a quiet bounce also loses points as a catch.
        const dropAdvantage = asDrop
            ? Math.max(
                  0,
                  asCatch.timbrePenalty -
                      asDrop.timbrePenalty -
                      MIN_DROP_ADVANTAGE,
              )
            : 0
        return {
            timeMs: onset.timeMs,
            catchScore: Math.max(
                MIN_CATCH_SCORE,
                asCatch.score - dropAdvantage,
            ),
            isDropLike:
                asDrop !== null &&
                asDrop.score > 0 &&
                dropAdvantage > 0 &&
                levelDb >= calibration.dropThresholdDb + levelShiftDb &&
                onset.durationMs >= dropMinMs,
        }
    }

    return {
        classifyOnset,
        calculateCatchMarginDb: noiseFloorPowers =>
            calculateNoiseMarginDb(catchPowers, noiseFloorPowers),
    }
}
