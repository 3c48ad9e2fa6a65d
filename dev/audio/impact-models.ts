import type { ImpactModel } from './impact'
import type { PropId } from '../../src/models/prop'

interface PropModel {
    catch: ImpactModel
    drop: ImpactModel
    /** The times of the impacts that follow a drop, each quieter than the last. */
    bounceTimesMs: number[]
}

/** Balls follow measurements of recordings. Clubs and rings are estimates. */
export const PROP_MODELS: Record<PropId, PropModel> = {
    balls: {
        catch: {
            levelDb: -42,
            cutoffHz: 3500,
            attackMs: 2,
            decayMs: 55,
            resonances: [],
        },
        drop: {
            levelDb: -33,
            cutoffHz: 900,
            attackMs: 1,
            decayMs: 30,
            resonances: [{ frequencyHz: 140, gainDb: 3 }],
        },
        bounceTimesMs: [260, 450, 590],
    },
    clubs: {
        catch: {
            levelDb: -32,
            cutoffHz: 2500,
            attackMs: 1,
            decayMs: 85,
            resonances: [
                { frequencyHz: 620, gainDb: -3 },
                { frequencyHz: 1850, gainDb: -5 },
                { frequencyHz: 3100, gainDb: -8 },
            ],
        },
        drop: {
            levelDb: -22,
            cutoffHz: 1200,
            attackMs: 1,
            decayMs: 60,
            resonances: [
                { frequencyHz: 170, gainDb: 3 },
                { frequencyHz: 410, gainDb: 0 },
                { frequencyHz: 1850, gainDb: -6 },
            ],
        },
        bounceTimesMs: [70, 190, 260, 410, 480, 620],
    },
    rings: {
        catch: {
            levelDb: -46,
            cutoffHz: 5000,
            attackMs: 1,
            decayMs: 30,
            resonances: [{ frequencyHz: 2400, gainDb: -6 }],
        },
        drop: {
            levelDb: -34,
            cutoffHz: 1500,
            attackMs: 1,
            decayMs: 50,
            resonances: [
                { frequencyHz: 210, gainDb: 0 },
                { frequencyHz: 560, gainDb: -3 },
            ],
        },
        bounceTimesMs: [180, 330, 450, 550, 630],
    },
}

export const THROW_RUSTLE: ImpactModel = {
    levelDb: -66,
    cutoffHz: 6000,
    attackMs: 45,
    decayMs: 40,
    resonances: [],
}

export const FOOTSTEP: ImpactModel = {
    levelDb: -48,
    cutoffHz: 120,
    attackMs: 12,
    decayMs: 90,
    resonances: [
        { frequencyHz: 110, gainDb: 6 },
        { frequencyHz: 290, gainDb: -2 },
    ],
}

/** A vibration motor that rattles the phone on a table. */
export const HAPTIC_TAP: ImpactModel = {
    levelDb: -46,
    cutoffHz: 2000,
    attackMs: 3,
    decayMs: 15,
    resonances: [{ frequencyHz: 170, gainDb: 6 }],
}
