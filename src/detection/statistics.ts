import { mean, quantileSorted, sort } from 'd3-array'

/** Returns 0 for no values. */
export function calculateMean(values: number[]): number {
    return mean(values) ?? 0
}

/** Returns 0 for no values. The `median` of d3-array returns undefined on Hermes. */
export function calculateMedian(values: number[]): number {
    return quantileSorted(sort(values), 0.5) ?? 0
}

export function clampValue(value: number, min: number, max: number): number {
    return Math.min(max, Math.max(min, value))
}
