import { SAMPLE_RATE_HZ } from '../../src/detection/audio-format'
import { WaveFile } from 'wavefile'
import { readFileSync, writeFileSync } from 'node:fs'

/** Returns the first channel, converted to the detector's sample rate and bit depth. */
export function readWavFile(path: string): Int16Array {
    const file = new WaveFile(readFileSync(path))
    if (file.bitDepth !== '16') {
        file.toBitDepth('16')
    }
    if ('sampleRate' in file.fmt && file.fmt.sampleRate !== SAMPLE_RATE_HZ) {
        file.toSampleRate(SAMPLE_RATE_HZ)
    }
    const samples: Float64Array | Float64Array[] = file.getSamples()
    return new Int16Array(Array.isArray(samples) ? samples[0] : samples)
}

export function writeWavFile(path: string, samples: Int16Array): void {
    const file = new WaveFile()
    file.fromScratch(1, SAMPLE_RATE_HZ, '16', samples)
    writeFileSync(path, file.toBuffer())
}
