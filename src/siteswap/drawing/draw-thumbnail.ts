import type { Timeline } from '../animation/timeline'
import { extent } from 'd3-array'
import { findStillBeat } from '../animation/framing'
import { formatPoint } from './svg-path'
import { type Point, interpolate } from '../animation/geometry'
import { getPropPose, getPropPoses } from '../animation/poses'

export interface ThumbnailDrawing {
    /** Path data of the props in the air. */
    flights: string
    /** Path data of the props in the hands. */
    carries: string
    /** The trail shows which way a prop moves, which alone tells a cascade from its reverse. */
    props: { center: Point; trail: string }[]
}

/** A thumbnail is a square around the origin. */
export const THUMBNAIL_BOUNDS = { halfWidth: 24, top: 24, bottom: -24 }

const CONTENT_SIZE = 34
/** The extents that fill the thumbnail. A smaller pattern stays smaller, and a larger one is compressed. */
const FULL_WIDTH_CM = 66
const FULL_HEIGHT_CM = 54

const CURVE_SEGMENT_COUNT = 12
const TRAIL_BEATS = 0.8

function sampleCurve(
    timeline: Timeline,
    propIndex: number,
    startBeat: number,
    endBeat: number,
): Point[] {
    return Array.from({ length: CURVE_SEGMENT_COUNT + 1 }, (_, index) =>
        getPropPose(
            timeline,
            propIndex,
            interpolate(startBeat, endBeat, index / CURVE_SEGMENT_COUNT),
        ),
    )
}

/** Samples each throw of the period once, although several props may make it. */
function sampleThrows(
    timeline: Timeline,
): Record<'flights' | 'carries', Point[][]> {
    const { period } = timeline
    const flights: Point[][] = []
    const carries: Point[][] = []
    timeline.props.forEach(({ entries }, propIndex) => {
        for (const {
            beat,
            flight,
            flightBeats,
            durationBeats,
        } of entries.filter(entry => entry.beat < period)) {
            const catchBeat = flight ? beat + flightBeats : beat
            if (flight) {
                flights.push(sampleCurve(timeline, propIndex, beat, catchBeat))
            }
            carries.push(
                sampleCurve(
                    timeline,
                    propIndex,
                    catchBeat,
                    beat + durationBeats,
                ),
            )
        }
    })
    return { flights, carries }
}

/** Returns a function that centres `values` on 0 and fits them into the thumbnail. */
function createAxisScale(
    values: number[],
    fullExtent: number,
): (value: number) => number {
    const [minimum = 0, maximum = 0] = extent(values)
    const scale = CONTENT_SIZE / Math.max(maximum - minimum, fullExtent)
    return value => (value - (minimum + maximum) / 2) * scale
}

export function drawThumbnail(timeline: Timeline): ThumbnailDrawing {
    const { flights, carries } = sampleThrows(timeline)
    const points = [...flights, ...carries].flat()
    const scaleX = createAxisScale(
        points.map(({ x }) => x),
        FULL_WIDTH_CM,
    )
    const scaleY = createAxisScale(
        points.map(({ y }) => y),
        FULL_HEIGHT_CM,
    )
    const scalePoint = ({ x, y }: Point): Point => ({
        x: scaleX(x),
        y: scaleY(y),
    })
    const drawCurves = (curves: Point[][]): string =>
        curves
            .map(
                curve => `M${curve.map(scalePoint).map(formatPoint).join('L')}`,
            )
            .join('')
    const stillBeat = findStillBeat(timeline)
    const props = getPropPoses(timeline, stillBeat).map((pose, propIndex) => ({
        center: scalePoint(pose),
        trail: drawCurves([
            sampleCurve(
                timeline,
                propIndex,
                stillBeat - TRAIL_BEATS,
                stillBeat,
            ),
        ]),
    }))
    return { flights: drawCurves(flights), carries: drawCurves(carries), props }
}
