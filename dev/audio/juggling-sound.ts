import type { PropId } from '../../src/models/prop'
import { range } from 'd3-array'
import {
    FOOTSTEP,
    HAPTIC_TAP,
    PROP_MODELS,
    THROW_RUSTLE,
} from './impact-models'
import { type ImpactModel, synthesizeImpact, synthesizeNoise } from './impact'
import { type TimingOptions, generateCatchTimes } from './catch-times'
import { addSignal, quantizeSignal } from './samples'
import { randomLcg, randomNormal } from 'd3-random'

export interface TimedImpact {
    model: ImpactModel
    timeMs: number
    gainDb?: number
}

interface NoiseOptions {
    durationMs: number
    seed?: number
}

export interface RunOptions extends TimingOptions {
    propId?: PropId
    endsWithDrop?: boolean
    /** Applies to the props and not to the room, like moving the phone. */
    gainDb?: number
    seed?: number
}

interface DropOptions {
    dropCount: number
    propId?: PropId
    seed?: number
}

const QUIET_ROOM = { levelDb: -70, cutoffHz: 600 }
const LOUD_ROOM = { levelDb: -24, cutoffHz: 3000 }

/** The time of a run's first catch. */
export const LEAD_IN_MS = 100
/** The standard deviation of a catch's level, which spreads 100 catches over about 20 dB. */
const CATCH_LEVEL_SPREAD_DB = 4
const CATCH_TO_THROW_MS = 130
/** A missed prop reaches the floor this long after it would have reached the hand. */
const FALL_MS = 170
const BOUNCE_LOSS_DB = 3
/** Long enough for the bounces to end and for the counter to confirm the drop. */
const DROP_DURATION_MS = 1600
const DROP_INTERVAL_MS = 3000
export const TAP_ECHO_DELAY_MS = 80

/** Places `impacts` in the noise of a quiet room. */
export function generateImpacts(
    impacts: TimedImpact[],
    { durationMs, seed = 1 }: NoiseOptions,
): Int16Array {
    const random = randomLcg(seed)
    const signal = synthesizeNoise(durationMs, QUIET_ROOM, random)
    for (const { model, timeMs, gainDb } of impacts) {
        addSignal(signal, synthesizeImpact(model, random), timeMs, gainDb)
    }
    return quantizeSignal(signal)
}

export function generateSilence(options: NoiseOptions): Int16Array {
    return generateImpacts([], options)
}

/** A room that is too loud to calibrate or count in. */
export function generateNoise({
    durationMs,
    seed = 1,
}: NoiseOptions): Int16Array {
    return quantizeSignal(
        synthesizeNoise(durationMs, LOUD_ROOM, randomLcg(seed)),
    )
}

function listDropImpacts(
    propId: PropId,
    timeMs: number,
    gainDb = 0,
): TimedImpact[] {
    const { drop, bounceTimesMs } = PROP_MODELS[propId]
    return [0, ...bounceTimesMs].map((delayMs, index) => ({
        model: drop,
        timeMs: timeMs + delayMs,
        gainDb: gainDb - BOUNCE_LOSS_DB * index,
    }))
}

/** Without a drop, the run ends `LEAD_IN_MS` before its next catch, so another run continues its rhythm. */
export function generateRun({
    propId = 'balls',
    endsWithDrop = false,
    gainDb = 0,
    seed = 1,
    ...timing
}: RunOptions): Int16Array {
    const random = randomLcg(seed)
    const getGainDb = randomNormal.source(random)(gainDb, CATCH_LEVEL_SPREAD_DB)
    const catches = generateCatchTimes(
        { ...timing, catchCount: timing.catchCount + 1 },
        random,
    )
    const nextCatchMs = catches[timing.catchCount].timeMs

    const impacts = catches
        .slice(0, -1)
        .flatMap((timedCatch): TimedImpact[] => {
            const timeMs = LEAD_IN_MS + timedCatch.timeMs
            return [
                {
                    model: PROP_MODELS[propId].catch,
                    timeMs,
                    gainDb: timedCatch.gainDb + getGainDb(),
                },
                {
                    model: THROW_RUSTLE,
                    timeMs: timeMs + CATCH_TO_THROW_MS,
                    gainDb: getGainDb(),
                },
            ]
        })
    if (endsWithDrop) {
        const dropMs = LEAD_IN_MS + nextCatchMs + FALL_MS
        return generateImpacts(
            [...impacts, ...listDropImpacts(propId, dropMs, gainDb)],
            { durationMs: dropMs + DROP_DURATION_MS, seed },
        )
    }
    // The next catch may coincide with the last one, which must still be heard.
    const durationMs = Math.max(nextCatchMs, impacts.at(-1)?.timeMs ?? 0)
    return generateImpacts(impacts, { durationMs, seed })
}

/** Drops with their bounces, each followed by a step to pick the prop up. */
export function generateDrops({
    dropCount,
    propId = 'balls',
    seed,
}: DropOptions): Int16Array {
    const impacts = range(dropCount).flatMap(index => {
        const timeMs = LEAD_IN_MS + index * DROP_INTERVAL_MS
        return [
            ...listDropImpacts(propId, timeMs),
            { model: FOOTSTEP, timeMs: timeMs + DROP_DURATION_MS },
        ]
    })
    return generateImpacts(impacts, {
        durationMs: dropCount * DROP_INTERVAL_MS,
        seed,
    })
}

/** Three frames in which the microphone hears the phone's haptic tap, after `TAP_ECHO_DELAY_MS`. */
export function generateTapEcho(): Int16Array {
    return generateImpacts([{ model: HAPTIC_TAP, timeMs: TAP_ECHO_DELAY_MS }], {
        durationMs: 192,
    })
}
