import {
    addMonths,
    listMonthWeeks,
    listWeekDates,
} from '../../src/utils/calendar'

describe('listWeekDates', () => {
    it.each(['2025-12-29', '2026-01-01', '2026-01-04'])(
        'runs from Monday to Sunday around %s',
        localDate => {
            const dates = listWeekDates(localDate)

            expect([dates[0], dates.at(-1)]).toEqual([
                '2025-12-29',
                '2026-01-04',
            ])
        },
    )
})

describe('listMonthWeeks', () => {
    it('leaves the weekdays before the first of the month empty', () => {
        expect(listMonthWeeks('2026-05')[0].indexOf('2026-05-01')).toBe(4)
    })

    it.each([
        ['2027-02', 4],
        ['2026-05', 5],
        ['2026-03', 6],
    ])('gives %s %i rows', (month, expectedRowCount) => {
        expect(listMonthWeeks(month)).toHaveLength(expectedRowCount)
    })

    it('lists the 29 days of a leap February and no others', () => {
        expect(listMonthWeeks('2024-02').flat().filter(Boolean)).toHaveLength(
            29,
        )
    })
})

describe('addMonths', () => {
    it('crosses a new year', () => {
        expect(addMonths('2026-01', -1)).toBe('2025-12')
    })
})
