import { SAMPLE_RATE_HZ } from '../audio-format'
import type { Spectrum } from '../features/spectrum-analyzer'
import { TONE_BAND_HZ } from '../tone-band'
import { averagePowers } from '../features/frequency-bands'
import { calculateMean } from '../statistics'
import { convertToDb } from '../decibels'

/** The middle tap of a three-tap filter that removes the app's tones and most of the rumble below them. */
const NOTCH_COEFFICIENT =
    -2 *
    Math.cos((2 * Math.PI * calculateMean([...TONE_BAND_HZ])) / SAMPLE_RATE_HZ)

/** The mean level difference between nearby frequencies: low for an impact, high for a pitch. */
export function measureTonalityDb(spectra: Spectrum[]): number {
    const levelsDb = averagePowers(
        spectra.map(spectrum => spectrum.binPowers),
    ).map(convertToDb)
    // The window spreads a pitch over adjacent bins, so each bin is compared with the next but one.
    return calculateMean(
        levelsDb
            .slice(2)
            .map((levelDb, bin) => Math.abs(levelDb - levelsDb[bin])),
    )
}

/** The loudest sample over the mean power: low for a scuff, high for a click. */
export function measureCrestDb(spectra: Spectrum[]): number {
    let peakPower = 0
    let totalPower = 0
    let sampleCount = 0
    for (const { hopSamples } of spectra) {
        for (let index = 2; index < hopSamples.length; index++) {
            const value =
                hopSamples[index] +
                NOTCH_COEFFICIENT * hopSamples[index - 1] +
                hopSamples[index - 2]
            const power = value * value
            peakPower = power > peakPower ? power : peakPower
            totalPower += power
            sampleCount++
        }
    }
    return convertToDb(peakPower) - convertToDb(totalPower / sampleCount)
}
