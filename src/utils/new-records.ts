import type { AttemptResult } from '../models/attempt'
import type { PropBest } from '../models/prop-best'
import type { PropId } from '../models/prop'
import { max } from 'd3-array'

export type RecordMetric = keyof AttemptResult

export interface NewRecord {
    metric: RecordMetric
    /** `prop` is a best with one prop that stays below the trick's record. */
    scope: 'trick' | 'prop'
    value: number
    /** Null for a first record. */
    previousValue: number | null
}

/** Returns the best value with `propId`, or with any prop when `propId` is null. */
export function findBestValue(
    bests: PropBest[],
    metric: RecordMetric,
    propId: PropId | null,
): number | null {
    const candidates = bests.filter(
        best => propId === null || best.propId === propId,
    )
    return max(candidates, best => best[metric]) ?? null
}

/** Returns the prop whose best is the one to beat, or null while that is the trick's record. */
export function findTargetPropId(
    bests: PropBest[],
    selectedPropId: PropId,
): PropId | null {
    const trainedPropIds = new Set(bests.map(best => best.propId))
    return trainedPropIds.size > 1 ? selectedPropId : null
}

/** Returns the record that `result` set, unless a later result has beaten it. A tie sets none. */
export function findNewRecord(
    result: PropBest,
    metric: RecordMetric,
    earlierBests: PropBest[],
    laterBests: PropBest[] = [],
): NewRecord | null {
    const value = result[metric]
    for (const scope of ['trick', 'prop'] as const) {
        const propId = scope === 'prop' ? result.propId : null
        const previousValue = findBestValue(earlierBests, metric, propId)
        const laterValue = findBestValue(laterBests, metric, propId)
        if (value > (previousValue ?? 0) && value >= (laterValue ?? 0)) {
            return { metric, scope, value, previousValue }
        }
    }
    return null
}
