import { PROP_DIMENSIONS } from './prop-dimensions'
import type { PropId } from '../../models/prop'
import { HAND_DEPTH_CM, type HandPose } from './timeline'
import { HAND_SIGNS, type Hand } from '../pattern'
import {
    type Point,
    type Pose,
    clamp,
    interpolate,
    transformPoint,
} from './geometry'

export interface ArmJoints {
    shoulder: Point
    elbow: Point
    /** The centre of the palm. Its y axis points at the prop. */
    palm: Pose
}

/** These describe the right arm; the left arm is its mirror image. */
const SHOULDER = { x: 16.5, y: 36 }
const RESTING_ELBOW = { x: 27, y: 6, depth: -6 }

/** From the shoulder to the elbow, and from the elbow to the palm. */
const LIMB_LENGTH_CM = 29.5

/** An elbow snaps as the arm locks straight, so a long reach stretches the arm instead. */
const MIN_ELBOW_BEND_CM = 6

/** How close to the midline the torso lets the elbow come. */
const MIN_ELBOW_X_BESIDE_BODY = 21
const MIN_ELBOW_X_IN_FRONT = 8

const PALM_DISTANCE_CM: Record<PropId, number> = {
    balls: 4.6,
    clubs: 2.2,
    rings: 2.6,
}

/** A ball lies in the palm. The fingers cross a club's handle or a ring's rim at a right angle. */
function getPalmAngle({ tilt, roll }: HandPose, propId: PropId): number {
    'worklet'
    switch (propId) {
        case 'balls':
            return -roll * Math.PI
        case 'clubs':
            return tilt - Math.PI / 2
        case 'rings':
            return tilt * PROP_DIMENSIONS.rings.tiltFactor
    }
}

/**
 * Two-bone inverse kinematics in three dimensions, so that a forearm that
 * points at the viewer is foreshortened. The possible elbows form a circle
 * around the axis from shoulder to palm; this takes the one nearest to rest.
 */
function solveElbow(palm: Point, depth: number): Point {
    'worklet'
    const axis = { x: palm.x - SHOULDER.x, y: palm.y - SHOULDER.y, depth }
    const rest = {
        x: RESTING_ELBOW.x - SHOULDER.x,
        y: RESTING_ELBOW.y - SHOULDER.y,
        depth: RESTING_ELBOW.depth,
    }
    const squaredLength = axis.x ** 2 + axis.y ** 2 + axis.depth ** 2
    const projection =
        (rest.x * axis.x + rest.y * axis.y + rest.depth * axis.depth) /
        squaredLength
    const bend = {
        x: rest.x - projection * axis.x,
        y: rest.y - projection * axis.y,
        depth: rest.depth - projection * axis.depth,
    }
    const circleRadius = Math.sqrt(
        Math.max(
            LIMB_LENGTH_CM ** 2 - squaredLength / 4,
            MIN_ELBOW_BEND_CM ** 2,
        ),
    )
    const scale = circleRadius / Math.hypot(bend.x, bend.y, bend.depth)
    const minX = interpolate(
        MIN_ELBOW_X_BESIDE_BODY,
        MIN_ELBOW_X_IN_FRONT,
        clamp(depth / HAND_DEPTH_CM, 0, 1),
    )
    return {
        x: Math.max(SHOULDER.x + axis.x / 2 + bend.x * scale, minX),
        y: SHOULDER.y + axis.y / 2 + bend.y * scale,
    }
}

export function getArmJoints(
    hand: Hand,
    pose: HandPose,
    propId: PropId,
): ArmJoints {
    'worklet'
    const sign = HAND_SIGNS[hand]
    const angle = getPalmAngle(pose, propId)
    const palm = transformPoint(
        { x: sign * pose.x, y: pose.y, angle },
        0,
        -PALM_DISTANCE_CM[propId],
    )
    const elbow = solveElbow(palm, pose.depth)
    return {
        shoulder: { x: sign * SHOULDER.x, y: SHOULDER.y },
        elbow: { x: sign * elbow.x, y: elbow.y },
        palm: { x: sign * palm.x, y: palm.y, angle: sign * angle },
    }
}
