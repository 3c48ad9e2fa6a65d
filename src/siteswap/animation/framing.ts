import { PROP_DIMENSIONS } from './prop-dimensions'
import type { Flight, Timeline } from './timeline'
import { type Point, clamp, getDistance } from './geometry'
import { getFlightPose, getPropPoses } from './poses'

/** The visible part of the scene, in centimetres. It is symmetric about the body's midline. */
export interface SceneBounds {
    halfWidth: number
    top: number
    bottom: number
}

/** The juggler from the thighs up. */
export const JUGGLER_BOUNDS: SceneBounds = {
    halfWidth: 45,
    top: 76,
    bottom: -30,
}

export const FACE_CENTER: Point = { x: 0, y: 55 }

const PROP_MARGIN_CM = 4
/** Covers the fingers, and the swing of a hand beyond its keyframes. */
const HAND_MARGIN_CM = 10

const STILL_SEARCH_BEATS = 6
const STILL_SAMPLES_PER_BEAT = 6
/** Props that are further apart than this do not make a still picture any clearer. */
const CLEAR_DISTANCE_CM = 24
/** The centimetres of mean height that one centimetre of distance is worth. */
const DISTANCE_WEIGHT = 2

function getApex(flight: Flight): Point {
    const progress =
        0.5 + (flight.end.y - flight.start.y) / (8 * flight.arcHeightCm)
    return getFlightPose(flight, clamp(progress, 0, 1))
}

/** Bounds that contain the juggler and every prop at all times. */
export function getSceneBounds({
    hands,
    props,
    propId,
}: Timeline): SceneBounds {
    const { radiusCm, gripDistanceCm } = PROP_DIMENSIONS[propId]
    const bounds = { ...JUGGLER_BOUNDS }
    function includeCircle({ x, y }: Point, radius: number): void {
        bounds.halfWidth = Math.max(bounds.halfWidth, Math.abs(x) + radius)
        bounds.top = Math.max(bounds.top, y + radius)
    }
    for (const { pose } of [...hands.left.entries, ...hands.right.entries]) {
        includeCircle(pose, gripDistanceCm + radiusCm + HAND_MARGIN_CM)
    }
    for (const { flight } of props.flatMap(({ entries }) => entries)) {
        if (flight) {
            includeCircle(getApex(flight), radiusCm + PROP_MARGIN_CM)
        }
    }
    return bounds
}

function scoreStillPicture(positions: Point[]): number {
    let minDistance = CLEAR_DISTANCE_CM
    let heightSum = 0
    positions.forEach((position, index) => {
        heightSum += position.y
        for (const other of [...positions.slice(index + 1), FACE_CENTER]) {
            minDistance = Math.min(minDistance, getDistance(position, other))
        }
    })
    return DISTANCE_WEIGHT * minDistance + heightSum / positions.length
}

/** The beat that shows the pattern best in one picture: the props are high, apart and clear of the face. */
export function findStillBeat(timeline: Timeline): number {
    const searchBeats = Math.min(timeline.period, STILL_SEARCH_BEATS)
    const scores = Array.from(
        { length: searchBeats * STILL_SAMPLES_PER_BEAT },
        (_, index) =>
            scoreStillPicture(
                getPropPoses(timeline, index / STILL_SAMPLES_PER_BEAT),
            ),
    )
    return scores.indexOf(Math.max(...scores)) / STILL_SAMPLES_PER_BEAT
}
