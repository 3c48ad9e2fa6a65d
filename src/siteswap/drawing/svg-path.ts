import type { SceneBounds } from '../animation/framing'
import {
    type Point,
    type Pose,
    createPoseToward,
    getDistance,
    transformPoint,
} from '../animation/geometry'

/** Path data that draws nothing. */
export const EMPTY_PATH = 'M0 0'

/** The attributes of a path that is a line, not an area. */
export const ROUND_LINE = {
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
} as const

/** Shapes in the back layer are covered by the juggler's body. */
export type Layer = 'back' | 'front'

function roundCoordinate(value: number): number {
    'worklet'
    return Math.round(value * 100) / 100
}

/** Negates y, which points up in the scene and down in SVG. */
export function formatPoint({ x, y }: Point): string {
    'worklet'
    return `${roundCoordinate(x)} ${roundCoordinate(-y)}`
}

/** Returns a function that formats points given in the coordinates of `pose`. */
export function createPointFormatter(
    pose: Pose,
): (x: number, y: number) => string {
    'worklet'
    return (x, y) => formatPoint(transformPoint(pose, x, y))
}

/** A clockwise half circle to `end`. SVG enlarges the radius until the arc spans both points. */
export function drawHalfCircleTo(end: string): string {
    'worklet'
    return `A0.1 0.1 0 0 1 ${end}`
}

export function drawCircle({ x, y }: Point, radius: number): string {
    'worklet'
    const left = formatPoint({ x: x - radius, y })
    const right = formatPoint({ x: x + radius, y })
    return `M${left}${drawHalfCircleTo(right)}${drawHalfCircleTo(left)}Z`
}

/** A tapered line with round ends. Like a circle it runs clockwise, so overlapping shapes merge. */
export function drawCapsule(
    start: Point,
    startRadius: number,
    end: Point,
    endRadius: number,
): string {
    'worklet'
    const format = createPointFormatter(createPoseToward(start, end))
    const length = getDistance(start, end)
    return (
        `M${format(startRadius, 0)}${drawHalfCircleTo(format(-startRadius, 0))}` +
        `L${format(-endRadius, length)}${drawHalfCircleTo(format(endRadius, length))}Z`
    )
}

export function formatViewBox({ halfWidth, top, bottom }: SceneBounds): string {
    return `${-halfWidth} ${-top} ${2 * halfWidth} ${top - bottom}`
}
