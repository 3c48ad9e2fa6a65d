import type { PropId } from '../models/prop'
import type {
    DailyResult,
    TrickHistory,
    TrickResults,
} from '../models/statistics'

/** Merges the entries that share a date. `dailyResults` must be sorted by date. */
export function mergeDailyResults(dailyResults: DailyResult[]): DailyResult[] {
    const resultsByDate = new Map<string, DailyResult>()
    for (const result of dailyResults) {
        const previous = resultsByDate.get(result.localDate)
        resultsByDate.set(
            result.localDate,
            previous ? mergeResultPair(previous, result) : result,
        )
    }
    return Array.from(resultsByDate.values())
}

function mergeResultPair(first: DailyResult, second: DailyResult): DailyResult {
    return {
        localDate: first.localDate,
        attemptCount: first.attemptCount + second.attemptCount,
        totalCatches: first.totalCatches + second.totalCatches,
        bestCatches: Math.max(first.bestCatches, second.bestCatches),
        longestDurationMs: Math.max(
            first.longestDurationMs,
            second.longestDurationMs,
        ),
    }
}

/** Returns the results of `propId`, or the overall results if it has none of its own. */
export function getFilteredResults(
    { overallResults, propResults }: TrickHistory,
    propId: PropId | null,
): TrickResults {
    return (
        propResults.find(results => results.propId === propId) ?? overallResults
    )
}
