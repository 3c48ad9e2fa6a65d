/** The level of digital silence, below the quantization noise of 16-bit audio in any band. */
export const MIN_LEVEL_DB = -130

const MIN_POWER = 10 ** (MIN_LEVEL_DB / 10)

export function convertToDb(power: number): number {
    return 10 * Math.log10(power + MIN_POWER)
}

export function convertToPower(levelDb: number): number {
    return 10 ** (levelDb / 10)
}
