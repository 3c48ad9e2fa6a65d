import { mean, median } from 'd3-array'

/** Returns 0 for no values. */
export function calculateMean(values: number[]): number {
    return mean(values) ?? 0
}

/** Returns 0 for no values. */
export function calculateMedian(values: number[]): number {
    return median(values) ?? 0
}

export function clampValue(value: number, min: number, max: number): number {
    return Math.min(max, Math.max(min, value))
}
