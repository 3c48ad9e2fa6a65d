import { getDistance } from './geometry'
import {
    HAND_DEPTH_CM,
    type HandKeyframe,
    type HandPose,
    type Track,
} from './timeline'

/** A keyframe whose velocity may be left to `connectWaypoints`. */
export type Waypoint = Omit<HandKeyframe, 'velocity'> & { velocity?: HandPose }

export const ZERO_VELOCITY: HandPose = {
    x: 0,
    y: 0,
    depth: 0,
    tilt: 0,
    roll: 0,
    grip: 0,
}

/** An open hand with its palm up, in front of the navel. */
export const NEUTRAL_POSE: HandPose = {
    x: 0,
    y: 0,
    depth: HAND_DEPTH_CM,
    tilt: 0.5,
    roll: 0,
    grip: 0,
}

/**
 * Gives each waypoint without a velocity the mean velocity between its two
 * neighbours (Catmull-Rom). A hand that stays in one position is at rest.
 */
export function connectWaypoints(
    waypoints: Waypoint[],
    durationBeats: number,
): Track<HandKeyframe> {
    const sorted = [...waypoints].sort((a, b) => a.beat - b.beat)
    const first = sorted[0]
    const last = sorted[sorted.length - 1]
    const entries = sorted.map(({ beat, pose, velocity }, index) => {
        const previous = sorted[index - 1] ?? {
            ...last,
            beat: last.beat - durationBeats,
        }
        const next = sorted[index + 1] ?? {
            ...first,
            beat: first.beat + durationBeats,
        }
        const isAtRest = [previous, next].some(
            neighbour => getDistance(neighbour.pose, pose) === 0,
        )
        const spanBeats = next.beat - previous.beat
        const getSlope = (field: keyof HandPose): number =>
            isAtRest ? 0 : (next.pose[field] - previous.pose[field]) / spanBeats
        return {
            beat,
            pose,
            velocity: velocity ?? {
                ...ZERO_VELOCITY,
                x: getSlope('x'),
                y: getSlope('y'),
                depth: getSlope('depth'),
            },
        }
    })
    return { entries, durationBeats }
}
