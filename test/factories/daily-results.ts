/** Builds one single-attempt result for each entry: `buildDailyResults({ '2026-05-21': 30 })`. */
export function buildDailyResults(bestCatchesByDate) {
    return Object.entries(bestCatchesByDate).map(
        ([localDate, bestCatches]) => ({
            localDate,
            bestCatches,
            totalCatches: bestCatches,
            attemptCount: 1,
            longestDurationMs: 0,
        }),
    )
}
