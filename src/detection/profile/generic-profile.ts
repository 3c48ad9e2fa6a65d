import type { Calibration } from '../../models/calibration'
import { clampValue } from '../statistics'
import {
    BANDS_HZ,
    type FrequencyRange,
    WIDEST_CATCH_BAND_HZ,
    calculateLevelDb,
    hasOverlap,
} from '../features/frequency-bands'
import { MIN_LEVEL_DB, convertToPower } from '../decibels'
import type { SoundProfile, SoundTemplate } from '../../models/sound-profile'

/** Relative band levels that are typical of recorded balls. */
const CATCH_SHAPE_DB = [-3, -3, -4, 0, 0, 0, 0, -1]
const DROP_SHAPE_DB = [12, 4, -2, 0, -2, -1, -3, -9]

/** How far a typical sound is assumed to exceed its threshold. More rejects more noise and more soft catches. */
const THRESHOLD_HEADROOM_DB = 10

/** An imported `catchBandHz` may cover none of the detector's bands. */
export function getUsableCatchBand({
    catchBandHz,
}: Calibration): FrequencyRange {
    return BANDS_HZ.some(bandHz => hasOverlap(bandHz, catchBandHz))
        ? catchBandHz
        : WIDEST_CATCH_BAND_HZ
}

/** Derives a profile for a calibration that was imported without one. */
export function createGenericProfile(calibration: Calibration): SoundProfile {
    function createTemplate(
        shapeDb: number[],
        thresholdDb: number,
    ): SoundTemplate {
        const levelDb = clampValue(
            thresholdDb + THRESHOLD_HEADROOM_DB,
            MIN_LEVEL_DB,
            0,
        )
        const gainDb =
            levelDb -
            calculateLevelDb(
                shapeDb.map(convertToPower),
                getUsableCatchBand(calibration),
            )
        return {
            bandLevelsDb: shapeDb.map(bandDb => bandDb + gainDb),
            riseDb: 18,
            decayDb: 8,
            tonalityDb: 3,
        }
    }

    return {
        catch: createTemplate(CATCH_SHAPE_DB, calibration.catchThresholdDb),
        drop: createTemplate(DROP_SHAPE_DB, calibration.dropThresholdDb),
    }
}
