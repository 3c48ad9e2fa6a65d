import FFT from 'fft.js'
import { BANDS_HZ, type BandPowers } from './frequency-bands'
import {
    FRAME_SIZE,
    FULL_SCALE,
    SAMPLE_RATE_HZ,
    convertMsToSamples,
} from '../audio-format'

/** The time between spectra. Shorter locates onsets better and costs more transforms. */
export const HOP_MS = 8

const HOP_SIZE = convertMsToSamples(HOP_MS)
const WINDOW_SIZE = 2 * HOP_SIZE
const BIN_WIDTH_HZ = SAMPLE_RATE_HZ / WINDOW_SIZE
const BAND_BINS = BANDS_HZ.map(([lowHz, highHz]) => ({
    startBin: Math.round(lowHz / BIN_WIDTH_HZ),
    endBin: Math.round(highHz / BIN_WIDTH_HZ),
}))

/** Makes the powers of all bins sum to the signal's mean square, with full scale at 1. */
const WINDOW_SCALE = Math.sqrt(16 / 3) / (WINDOW_SIZE * FULL_SCALE)
const HANN_WINDOW = Array.from(
    { length: WINDOW_SIZE },
    (_, index) => WINDOW_SCALE * Math.sin((Math.PI * index) / WINDOW_SIZE) ** 2,
)

export interface Spectrum {
    bandPowers: BandPowers
    /** The power of every FFT bin inside a band, from low to high. */
    binPowers: number[]
    /** The later half of the window. */
    hopSamples: Int16Array
}

export interface SpectrumAnalyzer {
    /** Returns one spectrum for each hop of `frame`. */
    calculateSpectra(frame: Int16Array): Spectrum[]
}

/** `complexBins` alternates real and imaginary parts. */
function groupBins(complexBins: number[]): Omit<Spectrum, 'hopSamples'> {
    const binPowers: number[] = []
    const bandPowers = BAND_BINS.map(({ startBin, endBin }) => {
        let bandPower = 0
        for (let bin = startBin; bin < endBin; bin++) {
            const real = complexBins[2 * bin]
            const imaginary = complexBins[2 * bin + 1]
            const power = real * real + imaginary * imaginary
            binPowers.push(power)
            bandPower += power
        }
        return bandPower
    })
    return { bandPowers, binPowers }
}

export function createSpectrumAnalyzer(): SpectrumAnalyzer {
    const fft = new FFT(WINDOW_SIZE)
    const windowedSamples = new Array<number>(WINDOW_SIZE).fill(0)
    const complexBins: number[] = fft.createComplexArray()
    // Windows overlap, so the last hop of the previous frame precedes the current frame.
    const samples = new Int16Array(HOP_SIZE + FRAME_SIZE)

    function calculateSpectra(frame: Int16Array): Spectrum[] {
        if (frame.length !== FRAME_SIZE) {
            throw new RangeError(
                `frame.length must be ${FRAME_SIZE}, got ${frame.length}`,
            )
        }
        samples.copyWithin(0, FRAME_SIZE)
        samples.set(frame, HOP_SIZE)

        const spectra: Spectrum[] = []
        for (let offset = 0; offset < FRAME_SIZE; offset += HOP_SIZE) {
            for (let index = 0; index < WINDOW_SIZE; index++) {
                windowedSamples[index] =
                    samples[offset + index] * HANN_WINDOW[index]
            }
            fft.realTransform(complexBins, windowedSamples)
            spectra.push({
                ...groupBins(complexBins),
                hopSamples: samples.slice(
                    offset + HOP_SIZE,
                    offset + WINDOW_SIZE,
                ),
            })
        }
        return spectra
    }

    return { calculateSpectra }
}
