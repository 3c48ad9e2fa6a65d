import { buildDailyResults } from '../factories/daily-results'
import { calculateMilestones } from '../../src/utils/milestones'

describe('calculateMilestones', () => {
    it('derives the flash and the qualify from the number of props', () => {
        const milestones = calculateMilestones(5, [])

        expect(milestones.map(({ catches }) => catches)).toEqual([
            5, 10, 100, 1000,
        ])
    })

    it('dates a milestone to the first day that reaches it', () => {
        const results = buildDailyResults({
            '2026-05-01': 5,
            '2026-05-02': 6,
            '2026-05-03': 99,
        })

        const milestones = calculateMilestones(3, results)

        expect(milestones.map(({ reachedDate }) => reachedDate)).toEqual([
            '2026-05-01',
            '2026-05-02',
            null,
            null,
        ])
    })
})
