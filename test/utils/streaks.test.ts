import { addDays } from '../../src/utils/local-dates'
import { calculateStreaks } from '../../src/utils/streaks'
import fc from 'fast-check'

const TODAY = '2026-05-21'

describe('calculateStreaks', () => {
    it.each([
        ['no dates', [], 0, 0],
        ['a streak that ends today', ['2026-05-20', '2026-05-21'], 2, 2],
        ['a streak that ends yesterday', ['2026-05-19', '2026-05-20'], 2, 2],
        ['a streak that ended two days ago', ['2026-05-19'], 0, 1],
        ['a missed day', ['2026-05-18', '2026-05-19', '2026-05-21'], 1, 2],
        ['unsorted and repeated dates', [TODAY, '2026-05-20', TODAY], 2, 2],
        ['a new year', ['2025-12-31', '2026-01-01'], 0, 2],
        ['a missed leap day', ['2024-02-28', '2024-03-01'], 0, 1],
        ['a streak that ends tomorrow', [TODAY, '2026-05-22'], 2, 2],
        ['only tomorrow', ['2026-05-22'], 1, 1],
        ['dates far in the future', [TODAY, '2030-01-01', '2030-01-02'], 1, 2],
    ])('counts %s', (_, practiceDates, currentDays, longestDays) => {
        expect(calculateStreaks(practiceDates, TODAY)).toEqual({
            currentDays,
            longestDays,
        })
    })

    it('equals the run lengths of any sequence of past days', () => {
        // The character at index N is x if the user trained N days ago.
        const daysArbitrary = fc.string({
            unit: fc.constantFrom('x', 'x', '-'),
            maxLength: 60,
            size: 'max',
        })

        fc.assert(
            fc.property(daysArbitrary, days => {
                const practiceDates = [...days].flatMap((day, daysAgo) =>
                    day === 'x' ? addDays(TODAY, -daysAgo) : [],
                )

                expect(calculateStreaks(practiceDates, TODAY)).toEqual({
                    currentDays: days.match(/^-?(x*)/)[1].length,
                    longestDays: Math.max(
                        ...days.split('-').map(run => run.length),
                    ),
                })
            }),
            { seed: 1 },
        )
    })
})
