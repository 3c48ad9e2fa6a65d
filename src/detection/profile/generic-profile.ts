import type { Calibration } from '../../models/calibration'
import { MIN_LEVEL_DB } from '../decibels'
import { clampValue } from '../statistics'
import { getTemplatePowers } from './sound-template'
import {
    BANDS_HZ,
    type FrequencyRange,
    WIDEST_CATCH_BAND_HZ,
    calculateLevelDb,
    hasOverlap,
} from '../features/frequency-bands'
import type { SoundProfile, SoundTemplate } from '../../models/sound-profile'

// Typical of recorded balls. The band levels are relative until a threshold sets their gain.
const GENERIC_CATCH: SoundTemplate = {
    bandLevelsDb: [-3, -3, -4, 0, 0, 0, 0, 1],
    riseDb: 20,
    decayDb: 9,
    crestDb: 13,
    tonalityDb: 3,
}
const GENERIC_DROP: SoundTemplate = {
    bandLevelsDb: [14, 4, -2, 0, -3, -2, -3, -6],
    riseDb: 20,
    decayDb: 17,
    crestDb: 16,
    tonalityDb: 4,
}

/** How far a typical sound is assumed to exceed its threshold. More rejects more noise and more soft catches. */
const THRESHOLD_HEADROOM_DB = 12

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
    function scaleTemplate(
        template: SoundTemplate,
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
                getTemplatePowers(template),
                getUsableCatchBand(calibration),
            )
        return {
            ...template,
            bandLevelsDb: template.bandLevelsDb.map(bandDb => bandDb + gainDb),
        }
    }

    return {
        catch: scaleTemplate(GENERIC_CATCH, calibration.catchThresholdDb),
        drop: scaleTemplate(GENERIC_DROP, calibration.dropThresholdDb),
    }
}
