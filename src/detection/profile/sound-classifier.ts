import type { Calibration } from '../../models/calibration'
import type { Sensitivity } from '../../models/settings'
import {
    type BandPowers,
    calculateExcessDb,
    calculateLevelDb,
} from '../features/frequency-bands'
import { LOOKAHEAD_MS, type Onset } from '../onsets/onset'
import { createGenericProfile, getUsableCatchBand } from './generic-profile'
import { getTemplatePowers, matchTemplate } from './sound-template'

const SENSITIVITY_SHIFTS_DB: Record<Sensitivity, number> = {
    low: 3,
    normal: 0,
    high: -3,
}

const MAX_SCORE = 4
const MIN_SCORE = -4
const RISE_TOL = 0.2
const RISE_W = 5
const LEVEL_TOL = 5
const LEVEL_W = 0.3
const SHAPE_TOL = 3.5
const SHAPE_W = 0.8
const DECAY_TOL = 3
const DECAY_W = 0.3
const TON_TOL = 0.8
const TON_W = 1.5
const MIN_EXPECTED_RISE_DB = 8
const DROP_DECAY_W = 0.4
const DROP_MARGIN_DB = 1
const BG_MIX = 0.5
const LOUD_SHAPE = 0.1
const LOUD_FAST = 0.1
const FAST_W = 0.4
const FAST_TOL = 4
const BOUNCE_M = 0.5
const ISDROP_M = 1
const DROP_W = 1

export interface Sound {
    timeMs: number
    catchScore: number
    isDropLike: boolean
    isBounce: boolean
}

export interface SoundClassifier {
    classifyOnset(onset: Onset, noiseFloorPowers: BandPowers): Sound | null
    calculateCatchMarginDb(noiseFloorPowers: BandPowers): number
}

export function createSoundClassifier(
    calibration: Calibration,
    sensitivity: Sensitivity,
): SoundClassifier {
    const profile =
        calibration.soundProfile ?? createGenericProfile(calibration)
    const catchBandHz = getUsableCatchBand(calibration)
    const shiftDb = SENSITIVITY_SHIFTS_DB[sensitivity]
    const catchPowers = getTemplatePowers(profile.catch)

    function calculateCatchMarginDb(noiseFloorPowers: BandPowers): number {
        return calculateExcessDb(
            catchPowers.map((power, band) => power + noiseFloorPowers[band]),
            noiseFloorPowers,
        )
    }

    function classifyOnset(
        onset: Onset,
        noiseFloorPowers: BandPowers,
    ): Sound | null {
        const levelDb =
            calculateLevelDb(onset.attackPowers, catchBandHz) - shiftDb
        if (levelDb < calibration.catchThresholdDb) {
            return null
        }
        const t = profile.catch
        const m = matchTemplate(onset, t)
        const expectedRiseDb = Math.min(
            t.riseDb,
            Math.max(
                MIN_EXPECTED_RISE_DB,
                BG_MIX * calculateCatchMarginDb(onset.backgroundPowers) +
                    (1 - BG_MIX) * calculateCatchMarginDb(noiseFloorPowers),
            ),
        )
        const loud = Math.max(0, m.gainDb)
        let score =
            MAX_SCORE -
            RISE_W *
                Math.max(
                    0,
                    Math.log(expectedRiseDb / onset.riseDb) - RISE_TOL,
                ) -
            LEVEL_W * Math.max(0, shiftDb - m.gainDb - LEVEL_TOL) -
            SHAPE_W *
                Math.max(0, m.shapeErrorDb - SHAPE_TOL - LOUD_SHAPE * loud) -
            FAST_W *
                Math.max(
                    0,
                    onset.decayDb - t.decayDb - FAST_TOL - LOUD_FAST * loud,
                ) -
            DECAY_W * Math.max(0, t.decayDb - onset.decayDb - DECAY_TOL) -
            TON_W * Math.max(0, onset.tonalityDb - t.tonalityDb - TON_TOL)
        let isDropLike = false,
            isBounce = false
        if (profile.drop) {
            const d =
                Math.hypot(
                    m.shapeErrorDb,
                    DROP_DECAY_W * (onset.decayDb - t.decayDb),
                ) -
                Math.hypot(
                    matchTemplate(onset, profile.drop).shapeErrorDb,
                    DROP_DECAY_W * (onset.decayDb - profile.drop.decayDb),
                )
            score -= DROP_W * Math.max(0, d - DROP_MARGIN_DB)
            isBounce =
                m.shapeErrorDb -
                    matchTemplate(onset, profile.drop).shapeErrorDb >
                BOUNCE_M
            isDropLike =
                d > ISDROP_M &&
                levelDb >= calibration.dropThresholdDb &&
                onset.durationMs >=
                    Math.min(calibration.dropMinMs, LOOKAHEAD_MS / 3)
        }
        return {
            timeMs: onset.timeMs,
            catchScore: Math.max(MIN_SCORE, score),
            isDropLike,
            isBounce,
        }
    }

    return { classifyOnset, calculateCatchMarginDb }
}
