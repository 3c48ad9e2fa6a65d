import { buildDailyResults } from '../factories/daily-results'
import { convertFromEpochDay } from '../../src/utils/local-dates'
import {
    calculateChange,
    createProgressSeries,
    findInitialRange,
} from '../../src/utils/progress-series'

const TODAY = '2026-05-21'

function createSeries(bestCatchesByDate, range = 'month') {
    return createProgressSeries(
        buildDailyResults(bestCatchesByDate),
        range,
        TODAY,
    )
}

describe('createProgressSeries', () => {
    it('marks the first day and each higher day as a record, but not a tie', () => {
        const { points } = createSeries({
            '2026-05-01': 10,
            '2026-05-02': 10,
            '2026-05-03': 11,
        })

        expect(points.map(point => point.isRecord)).toEqual([true, false, true])
    })

    it('compares with the records before the range', () => {
        const { points } = createSeries({ '2026-04-20': 50, '2026-04-21': 40 })

        expect(points).toMatchObject([{ bestCatches: 40, isRecord: false }])
    })

    it.each([
        ['month', '2026-04-21', TODAY],
        ['year', '2025-05-21', TODAY],
        ['all', '2020-01-01', '2026-05-10'],
    ])('spans the range %s from %s to %s', (range, startDate, endDate) => {
        const series = createSeries({ '2020-01-01': 5, '2026-05-10': 9 }, range)

        expect(
            [series.startDay, series.endDay].map(convertFromEpochDay),
        ).toEqual([startDate, endDate])
    })

    it('starts no earlier than the first result', () => {
        const series = createSeries({ '2026-05-10': 9 }, 'year')

        expect(convertFromEpochDay(series.startDay)).toBe('2026-05-10')
    })

    it('extends to a result after today', () => {
        const series = createSeries({ '2026-05-22': 9 })

        expect(convertFromEpochDay(series.endDay)).toBe('2026-05-22')
    })

    it('returns null for a range without results', () => {
        expect(createSeries({ '2026-04-20': 9 })).toBeNull()
    })
})

describe('calculateChange', () => {
    it('subtracts the first day from the last', () => {
        const series = createSeries({
            '2026-05-01': 14,
            '2026-05-02': 200,
            '2026-05-03': 104,
        })

        expect(calculateChange(series)).toBe(90)
    })

    it('returns null for a single day', () => {
        expect(calculateChange(createSeries({ [TODAY]: 14 }))).toBeNull()
    })
})

describe('findInitialRange', () => {
    it.each([
        ['month', { [TODAY]: 5 }],
        ['month', { '2020-01-01': 5, '2026-04-21': 5, [TODAY]: 5 }],
        ['year', { '2026-04-20': 5, [TODAY]: 5 }],
        ['all', { '2020-01-01': 5 }],
    ])('returns %s for %j', (expectedRange, bestCatchesByDate) => {
        expect(
            findInitialRange(buildDailyResults(bestCatchesByDate), TODAY),
        ).toBe(expectedRange)
    })
})
