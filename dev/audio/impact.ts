import {
    FULL_SCALE,
    SAMPLE_RATE_HZ,
    convertMsToSamples,
} from '../../src/detection/audio-format'
import { type Signal, createSignal } from './samples'

/** Returns uniform values from 0 to 1. */
export type RandomSource = () => number

interface Resonance {
    frequencyHz: number
    /** Relative to the impact's noise. */
    gainDb: number
}

/** A burst of noise and of resonances that rises and then decays exponentially. */
export interface ImpactModel {
    /** The peak level of the noise, in dBFS. */
    levelDb: number
    /** The noise falls by 6 dB an octave above this frequency. */
    cutoffHz: number
    attackMs: number
    /** The time to fall by 10 dB. */
    decayMs: number
    resonances: Resonance[]
}

/** An impact is synthesized until it has fallen by 60 dB. */
const DECAY_COUNT = 6

export function synthesizeNoise(
    durationMs: number,
    { levelDb, cutoffHz }: Pick<ImpactModel, 'levelDb' | 'cutoffHz'>,
    random: RandomSource,
): Signal {
    const feedback = Math.exp((-2 * Math.PI * cutoffHz) / SAMPLE_RATE_HZ)
    // Uniform noise has a variance of 1/12, which the low-pass filter divides by 1 - feedback².
    const gain =
        FULL_SCALE * 10 ** (levelDb / 20) * Math.sqrt(12 * (1 - feedback ** 2))
    const signal = createSignal(durationMs)
    let value = 0
    for (let index = 0; index < signal.length; index++) {
        value = feedback * value + gain * (random() - 0.5)
        signal[index] = value
    }
    return signal
}

export function synthesizeImpact(
    model: ImpactModel,
    random: RandomSource,
): Signal {
    const { PI, SQRT2, sin } = Math
    const signal = synthesizeNoise(
        model.attackMs + DECAY_COUNT * model.decayMs,
        model,
        random,
    )
    for (const { frequencyHz, gainDb } of model.resonances) {
        const amplitude =
            SQRT2 * FULL_SCALE * 10 ** ((model.levelDb + gainDb) / 20)
        const phaseStep = (2 * PI * frequencyHz) / SAMPLE_RATE_HZ
        for (let index = 0; index < signal.length; index++) {
            signal[index] += amplitude * sin(phaseStep * index)
        }
    }

    const attackLength = convertMsToSamples(model.attackMs)
    const decayFactor = 10 ** (-0.5 / convertMsToSamples(model.decayMs))
    let envelope = 0
    for (let index = 0; index < signal.length; index++) {
        envelope =
            index <= attackLength
                ? index / attackLength
                : envelope * decayFactor
        signal[index] *= envelope
    }
    return signal
}
