import type { DailyResult } from '../models/statistics'

export interface Milestone {
    name: 'flash' | 'qualify' | 'hundred' | 'thousand'
    catches: number
    /** The first date with at least `catches`; null until then. */
    reachedDate: string | null
}

/** Returns the milestones in ascending order. `dailyResults` must be sorted by date. */
export function calculateMilestones(
    propCount: number,
    dailyResults: DailyResult[],
): Milestone[] {
    function createMilestone(
        name: Milestone['name'],
        catches: number,
    ): Milestone {
        const firstResult = dailyResults.find(
            result => result.bestCatches >= catches,
        )
        return { name, catches, reachedDate: firstResult?.localDate ?? null }
    }

    return [
        createMilestone('flash', propCount),
        createMilestone('qualify', 2 * propCount),
        createMilestone('hundred', 100),
        createMilestone('thousand', 1000),
    ]
}
