/**
 * Centimetres. x runs from the body's midline to the right, and y up from the
 * resting hands. The juggler is the user's mirror image: the right hand is on the right.
 */
export interface Point {
    x: number
    y: number
}

export interface Pose extends Point {
    /** Radians, clockwise from upright. */
    angle: number
}

export function clamp(value: number, minimum: number, maximum: number): number {
    'worklet'
    return Math.min(Math.max(value, minimum), maximum)
}

export function interpolate(
    start: number,
    end: number,
    progress: number,
): number {
    'worklet'
    return start + (end - start) * progress
}

export function getDistance(start: Point, end: Point): number {
    'worklet'
    return Math.hypot(end.x - start.x, end.y - start.y)
}

/** The pose at `origin` whose y axis points at `target`. */
export function createPoseToward(origin: Point, target: Point): Pose {
    'worklet'
    return {
        x: origin.x,
        y: origin.y,
        angle: Math.atan2(target.x - origin.x, target.y - origin.y),
    }
}

/** Converts (x, y) from the coordinates of `pose` to those of the scene. */
export function transformPoint(pose: Pose, x: number, y: number): Point {
    'worklet'
    const sine = Math.sin(pose.angle)
    const cosine = Math.cos(pose.angle)
    return {
        x: pose.x + x * cosine + y * sine,
        y: pose.y - x * sine + y * cosine,
    }
}
