import type { DailyResult } from '../models/statistics'
import { convertToEpochDay } from './local-dates'
import { maxIndex } from 'd3-array'

export const CHART_RANGES = ['month', 'year', 'all'] as const

export type ChartRange = (typeof CHART_RANGES)[number]

const RANGE_DAYS: Record<ChartRange, number> = {
    month: 30,
    year: 365,
    all: Infinity,
}

export interface SeriesPoint {
    localDate: string
    epochDay: number
    bestCatches: number
    averageCatches: number
    /** True if `bestCatches` exceeds that of every earlier day, also of those before the range. */
    isRecord: boolean
}

export interface ProgressSeries {
    /** The epoch days at the two ends of the date axis. */
    startDay: number
    endDay: number
    /** Oldest first, and never empty. */
    points: SeriesPoint[]
    firstPoint: SeriesPoint
    lastPoint: SeriesPoint
    highestPoint: SeriesPoint
}

function createPoints(dailyResults: DailyResult[]): SeriesPoint[] {
    let recordCatches = -Infinity
    return dailyResults.map(
        ({ localDate, bestCatches, totalCatches, attemptCount }) => {
            const isRecord = bestCatches > recordCatches
            recordCatches = Math.max(recordCatches, bestCatches)
            return {
                localDate,
                epochDay: convertToEpochDay(localDate),
                bestCatches,
                averageCatches: totalCatches / attemptCount,
                isRecord,
            }
        },
    )
}

/**
 * Returns null if no result lies in `range`. The axis never starts before the first result. It ends
 * on `today` for a month and a year, and on the last result for the whole history.
 */
export function createProgressSeries(
    dailyResults: DailyResult[],
    range: ChartRange,
    today: string,
): ProgressSeries | null {
    const currentDay = convertToEpochDay(today)
    const rangeStartDay = currentDay - RANGE_DAYS[range]
    const allPoints = createPoints(dailyResults)
    const points = allPoints.filter(point => point.epochDay >= rangeStartDay)
    if (points.length === 0) {
        return null
    }
    const lastPoint = points[points.length - 1]
    return {
        startDay: Math.max(rangeStartDay, allPoints[0].epochDay),
        endDay:
            range === 'all'
                ? lastPoint.epochDay
                : Math.max(currentDay, lastPoint.epochDay),
        points,
        firstPoint: points[0],
        lastPoint,
        highestPoint: points[maxIndex(points, point => point.bestCatches)],
    }
}

/** Returns the last day's best minus the first day's, or null for a single day. */
export function calculateChange({
    points,
    firstPoint,
    lastPoint,
}: ProgressSeries): number | null {
    return points.length > 1
        ? lastPoint.bestCatches - firstPoint.bestCatches
        : null
}

/** Returns the shortest range that contains the last two results, or the only one. */
export function findInitialRange(
    dailyResults: DailyResult[],
    today: string,
): ChartRange {
    const [earlierResult] = dailyResults.slice(-2)
    const ageDays =
        convertToEpochDay(today) - convertToEpochDay(earlierResult.localDate)
    return CHART_RANGES.find(range => ageDays <= RANGE_DAYS[range]) ?? 'all'
}
