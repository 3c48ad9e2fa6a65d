import { TONE_BAND_HZ } from '../tone-band'
import { convertToDb } from '../decibels'
import { sum } from 'd3-array'

export type FrequencyRange = readonly [lowHz: number, highHz: number]

/** One power for each of `BANDS_HZ`, where full scale is 1. */
export type BandPowers = number[]

/** No band covers `TONE_BAND_HZ`, which masks the app's own tones. */
export const BANDS_HZ: FrequencyRange[] = [
    [60, 250],
    [250, 500],
    [500, TONE_BAND_HZ[0]],
    [TONE_BAND_HZ[1], 2000],
    [2000, 2875],
    [2875, 4000],
    [4000, 5500],
    [5500, 7500],
]

/** Leaves out the lowest band, which identifies drops and footsteps but is mostly rumble. */
export const WIDEST_CATCH_BAND_HZ: FrequencyRange = [250, 7500]

/** Sums to 1. The narrow low bands fluctuate most in steady noise, so they weigh less. */
const BAND_WEIGHTS = [0, 0.1, 0.1, 0.16, 0.16, 0.16, 0.16, 0.16]

export function hasOverlap(
    first: FrequencyRange,
    second: FrequencyRange,
): boolean {
    return first[0] < second[1] && second[0] < first[1]
}

/** The level of the bands that overlap `rangeHz`, in dBFS. */
export function calculateLevelDb(
    powers: BandPowers,
    rangeHz = WIDEST_CATCH_BAND_HZ,
): number {
    return convertToDb(
        sum(powers.filter((_, band) => hasOverlap(BANDS_HZ[band], rangeHz))),
    )
}

/**
 * The mean number of decibels by which the bands of `powers` exceed `reference`.
 * A mean of decibels is high only for a broadband sound, however loud a tonal one is.
 */
export function calculateExcessDb(
    powers: BandPowers,
    reference: BandPowers,
): number {
    let excessDb = 0
    for (let band = 0; band < powers.length; band++) {
        if (powers[band] > reference[band]) {
            excessDb +=
                BAND_WEIGHTS[band] *
                (convertToDb(powers[band]) - convertToDb(reference[band]))
        }
    }
    return excessDb
}

/** The element-wise mean of `rows`, which must not be empty. */
export function averagePowers(rows: number[][]): number[] {
    return rows[0].map((_, column) => {
        let total = 0
        for (let row = 0; row < rows.length; row++) {
            total += rows[row][column]
        }
        return total / rows.length
    })
}
