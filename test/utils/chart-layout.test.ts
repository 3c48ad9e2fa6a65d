import { addDays } from '../../src/utils/local-dates'
import { buildDailyResults } from '../factories/daily-results'
import { createProgressSeries } from '../../src/utils/progress-series'
import fc from 'fast-check'
import {
    createChartLayout,
    findNearestPoint,
} from '../../src/utils/chart-layout'
import { min, pairs, range } from 'd3-array'

const TODAY = '2026-05-21'

function createLayout(bestCatchesByDate) {
    const series = createProgressSeries(
        buildDailyResults(bestCatchesByDate),
        'all',
        TODAY,
    )
    return createChartLayout(series, 300, 170)
}

/** Lays out one count per day, from 1 January 2016 on. */
function createDailyLayout(counts) {
    return createLayout(
        Object.fromEntries(
            counts.map((catches, index) => [
                addDays('2016-01-01', index),
                catches,
            ]),
        ),
    )
}

describe('createChartLayout', () => {
    it('spaces points by date, not by index', () => {
        const { points, plot } = createLayout({
            '2026-05-01': 5,
            '2026-05-02': 5,
            '2026-05-11': 5,
        })

        expect(
            (points[1].x - plot.left) / (plot.right - plot.left),
        ).toBeCloseTo(0.1)
    })

    it('centres a single point', () => {
        const { points, plot } = createLayout({ [TODAY]: 7 })

        expect(points[0].x).toBe((plot.left + plot.right) / 2)
    })

    it.each([
        [0, [0, 1, 2]],
        [3, [0, 2, 4]],
        [20, [0, 12, 24]],
        [104, [0, 60, 120]],
    ])(
        'labels the value axis for a maximum of %i as %j',
        (catches, expectedValues) => {
            const { valueTicks } = createLayout({ [TODAY]: catches })

            expect(valueTicks.map(tick => tick.value)).toEqual(expectedValues)
        },
    )

    it.each([
        [1, ['2016-01-01']],
        [2, ['2016-01-01', '2016-01-02']],
        [31, ['2016-01-01', '2016-01-16', '2016-01-31']],
    ])('labels the date axis for %i days as %j', (dayCount, expectedDates) => {
        const { dateTicks } = createDailyLayout(range(dayCount))

        expect(dateTicks.map(tick => tick.localDate)).toEqual(expectedDates)
    })

    it('marks every record of a month', () => {
        expect(createDailyLayout(range(31)).markedRecords).toHaveLength(31)
    })

    it('draws ten years with fewer than 100 points', () => {
        expect(createDailyLayout(range(3653)).points.length).toBeLessThan(100)
    })

    it('keeps the record markers of ten years apart', () => {
        const { markedRecords } = createDailyLayout(range(3653))

        const distances = pairs(
            markedRecords,
            (left, right) => right.x - left.x,
        )

        expect(min(distances)).toBeGreaterThan(6)
    })
})

describe('the layout of any series', () => {
    const countsArbitrary = fc.array(fc.nat(1_000_000), {
        minLength: 1,
        maxLength: 400,
        size: 'max',
    })

    function assertForAnyCounts(checkLayout) {
        fc.assert(
            fc.property(countsArbitrary, counts =>
                checkLayout(createDailyLayout(counts), counts),
            ),
            { seed: 1, numRuns: 25 },
        )
    }

    it('keeps the first, the highest and the last count', () => {
        assertForAnyCounts(({ points }, counts) => {
            const drawnCounts = points.map(point => point.bestCatches)

            expect([
                drawnCounts[0],
                Math.max(...drawnCounts),
                drawnCounts.at(-1),
            ]).toEqual([counts[0], Math.max(...counts), counts.at(-1)])
        })
    })

    it('has no point outside the plot', () => {
        assertForAnyCounts(({ points, plot }) => {
            const insidePoints = points.filter(
                ({ x, bestY }) =>
                    x >= plot.left &&
                    x <= plot.right &&
                    bestY >= plot.top &&
                    bestY <= plot.bottom,
            )

            expect(insidePoints).toHaveLength(points.length)
        })
    })
})

describe('findNearestPoint', () => {
    it.each([
        [-50, 5],
        [170, 6],
        [999, 7],
    ])('returns for x = %i the point with %i catches', (x, expectedCatches) => {
        const layout = createDailyLayout([5, 6, 7])

        expect(findNearestPoint(layout, x).bestCatches).toBe(expectedCatches)
    })
})
