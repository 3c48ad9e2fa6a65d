import {
    FRAME_SIZE,
    FULL_SCALE,
    convertMsToSamples,
} from '../../src/detection/audio-format'
import { range, sum } from 'd3-array'

/** Samples on the 16-bit scale that are not yet rounded or clipped. */
export type Signal = Float32Array

export function createSignal(durationMs: number): Signal {
    return new Float32Array(convertMsToSamples(durationMs))
}

/** Adds `source` to `target` in place, as far as `target` reaches. */
export function addSignal(
    target: Signal,
    source: Signal | Int16Array,
    startMs: number,
    gainDb = 0,
): void {
    const offset = convertMsToSamples(startMs)
    const gain = 10 ** (gainDb / 20)
    const sampleCount = Math.min(source.length, target.length - offset)
    for (let index = 0; index < sampleCount; index++) {
        target[offset + index] += source[index] * gain
    }
}

/** Rounds and clips, as a microphone's converter does. */
export function quantizeSignal(signal: Signal): Int16Array {
    const { max, min, round } = Math
    const samples = new Int16Array(signal.length)
    for (let index = 0; index < signal.length; index++) {
        samples[index] = max(
            -FULL_SCALE,
            min(FULL_SCALE - 1, round(signal[index])),
        )
    }
    return samples
}

export function concatenateSamples(...parts: Int16Array[]): Int16Array {
    const samples = new Int16Array(sum(parts, part => part.length))
    let offset = 0
    for (const part of parts) {
        samples.set(part, offset)
        offset += part.length
    }
    return samples
}

/** Returns views of the whole frames in `samples`; a partial last frame is left out. */
export function splitIntoFrames(samples: Int16Array): Int16Array[] {
    return range(FRAME_SIZE, samples.length + 1, FRAME_SIZE).map(end =>
        samples.subarray(end - FRAME_SIZE, end),
    )
}
