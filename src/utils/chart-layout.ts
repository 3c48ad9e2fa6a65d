import { convertFromEpochDay } from './local-dates'
import { scaleLinear } from 'd3-scale'
import type { ProgressSeries, SeriesPoint } from './progress-series'
import { area, line } from 'd3-shape'
import { groups, maxIndex, minIndex, sum, tickStep } from 'd3-array'

/** Keeps the largest marker inside the picture. */
const MARKER_MARGIN = 9
/** The width of one day in a month on a 320-point screen, where every record is still marked. */
const MIN_MARKER_DISTANCE = 6.5
const DATE_AXIS_HEIGHT = 24
const AXIS_DIGIT_WIDTH = 7
/** The width from which one day is drawn. Narrower buckets show more days and more noise. */
const BUCKET_WIDTH = 4
/** Keeps the highest point below the top grid line. */
const VALUE_AXIS_HEADROOM = 1.05
/** On a shorter axis with an odd length, the middle label is so far off centre that labels overlap. */
const MIN_ODD_SPAN_DAYS = 11
const PATH_FRACTION_DIGITS = 1

export interface ChartPoint extends SeriesPoint {
    x: number
    bestY: number
    /** The mean of the daily averages in the bucket of this point. */
    averageY: number
}

/** All coordinates are points from the top left corner of the chart. */
export interface ChartLayout {
    width: number
    height: number
    plot: { left: number; right: number; top: number; bottom: number }
    points: ChartPoint[]
    markedRecords: ChartPoint[]
    valueTicks: { value: number; y: number }[]
    dateTicks: { localDate: string; x: number }[]
    spanDays: number
    bestLinePath: string
    bestAreaPath: string
    averageLinePath: string
}

/** Returns 0, a round whole number and its double, which is above `maxValue`. */
function calculateValueTicks(maxValue: number): number[] {
    const minTopValue = Math.max(1, maxValue * VALUE_AXIS_HEADROOM)
    const roundingStep = Math.max(1, tickStep(0, minTopValue, 10))
    const middleValue = Math.ceil(minTopValue / 2 / roundingStep) * roundingStep
    return [0, middleValue, 2 * middleValue]
}

function calculateDayTicks({ startDay, endDay }: ProgressSeries): number[] {
    const spanDays = endDay - startDay
    if (spanDays === 0) {
        return [startDay]
    }
    return spanDays % 2 === 0 || spanDays >= MIN_ODD_SPAN_DAYS
        ? [startDay, startDay + Math.floor(spanDays / 2), endDay]
        : [startDay, endDay]
}

/** Groups adjacent days. The first and the last day have a bucket each, so that both are drawn. */
function groupIntoBuckets(
    { startDay, endDay, points, firstPoint, lastPoint }: ProgressSeries,
    plotWidth: number,
): SeriesPoint[][] {
    const bucketDays = Math.ceil(
        ((endDay - startDay + 1) * BUCKET_WIDTH) / plotWidth,
    )
    return groups(points, point =>
        point === firstPoint || point === lastPoint
            ? point.localDate
            : Math.floor((point.epochDay - startDay) / bucketDays),
    ).map(([, bucket]) => bucket)
}

/** Of records whose markers would overlap, the latest is kept. */
function findMarkedRecords(points: ChartPoint[]): ChartPoint[] {
    const markedPoints: ChartPoint[] = []
    for (const point of points.filter(({ isRecord }) => isRecord).reverse()) {
        if (
            markedPoints.length === 0 ||
            markedPoints[0].x - point.x >= MIN_MARKER_DISTANCE
        ) {
            markedPoints.unshift(point)
        }
    }
    return markedPoints
}

export function createChartLayout(
    series: ProgressSeries,
    width: number,
    height: number,
): ChartLayout {
    const tickValues = calculateValueTicks(series.highestPoint.bestCatches)
    const topValue = Math.max(...tickValues)
    const plot = {
        left: String(topValue).length * AXIS_DIGIT_WIDTH + MARKER_MARGIN,
        right: width - MARKER_MARGIN,
        top: MARKER_MARGIN,
        bottom: height - DATE_AXIS_HEIGHT,
    }
    // A domain of one day maps to the centre of the range.
    const getX = scaleLinear(
        [series.startDay, series.endDay],
        [plot.left, plot.right],
    )
    const getY = scaleLinear([0, topValue], [plot.bottom, plot.top])
    const points = groupIntoBuckets(series, plot.right - plot.left).map(
        bucket => {
            // The best day stands for its bucket, so that no peak is lost.
            const point = bucket[maxIndex(bucket, day => day.bestCatches)]
            return {
                ...point,
                x: getX(point.epochDay),
                bestY: getY(point.bestCatches),
                averageY: getY(
                    sum(bucket, day => day.averageCatches) / bucket.length,
                ),
            }
        },
    )
    const bestCoordinates = points.map((point): [number, number] => [
        point.x,
        point.bestY,
    ])
    const drawLine = line().digits(PATH_FRACTION_DIGITS)
    const drawArea = area().y0(plot.bottom).digits(PATH_FRACTION_DIGITS)

    return {
        width,
        height,
        plot,
        points,
        markedRecords: findMarkedRecords(points),
        valueTicks: tickValues.map(value => ({ value, y: getY(value) })),
        dateTicks: calculateDayTicks(series).map(epochDay => ({
            localDate: convertFromEpochDay(epochDay),
            x: getX(epochDay),
        })),
        spanDays: series.endDay - series.startDay,
        bestLinePath: drawLine(bestCoordinates) ?? '',
        bestAreaPath: drawArea(bestCoordinates) ?? '',
        averageLinePath:
            drawLine(points.map(point => [point.x, point.averageY])) ?? '',
    }
}

export function findNearestPoint(
    { points }: ChartLayout,
    x: number,
): ChartPoint {
    return points[minIndex(points, point => Math.abs(point.x - x))]
}
