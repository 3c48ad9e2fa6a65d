import type { ArmJoints } from '../animation/arm-joints'
import type { PropId } from '../../models/prop'
import { createPointFormatter } from './svg-path'
import { HAND_SIGNS, type Hand } from '../pattern'
import { clamp, interpolate } from '../animation/geometry'

/** Centimetres from the centre of the palm, with y toward the prop. */
type Finger = [baseX: number, tipX: number, tipY: number]

/** Five digits in clockwise order, so that none cross while two shapes are blended. */
type HandShape = Finger[]

const FRONT_OPEN: HandShape = [
    [-1.6, -5.4, 2],
    [-0.8, -2.9, 3.4],
    [0, -0.2, 3.9],
    [0.8, 2.6, 3.5],
    [1.6, 6.2, 1.4],
]
const FRONT_CUPPED: HandShape = [
    [-1.6, -4.3, 2.4],
    [-0.8, -2.1, 2.4],
    [0, 0.2, 2.6],
    [0.8, 2.5, 2.4],
    [1.6, 5.3, 3.6],
]
const SIDE_OPEN: HandShape = [
    [-1, 0.6, 3.8],
    [0, 5.4, 3.2],
    [0.5, 7.4, 2.4],
    [1, 8.2, 1],
    [1, 7.4, -0.8],
]
const SIDE_CUPPED: HandShape = [
    [-1.5, -3.6, 3.2],
    [-0.5, 0.8, 1.8],
    [0, 2.8, 2.4],
    [0.5, 4.5, 3.2],
    [1, 5.6, 4.2],
]
const FIST: HandShape = [
    [-2, -3, 2.6],
    [-0.8, -1, 3.2],
    [0.8, 1.1, 3.4],
    [2, 3.1, 3.2],
    [2, 5.2, 1.4],
]

/** A hand this far to the side of its elbow is seen fully from the side. */
const SIDE_VIEW_DISTANCE_CM = 20

function interpolateShape(
    start: HandShape,
    end: HandShape,
    progress: number,
): HandShape {
    'worklet'
    return start.map(([baseX, tipX, tipY], index) => [
        interpolate(baseX, end[index][0], progress),
        interpolate(tipX, end[index][1], progress),
        interpolate(tipY, end[index][2], progress),
    ])
}

function orientShape(shape: HandShape, sign: number): HandShape {
    'worklet'
    const fingers = shape.map(([baseX, tipX, tipY]): Finger => [
        sign * baseX,
        sign * tipX,
        tipY,
    ])
    return sign < 0 ? fingers.reverse() : fingers
}

/** The fingers point at the viewer, and turn sideways with the forearm. */
function getHandShape(
    hand: Hand,
    { elbow, palm }: ArmJoints,
    grip: number,
    propId: PropId,
): HandShape {
    'worklet'
    const sideDistance =
        (palm.x - elbow.x) * Math.cos(palm.angle) -
        (palm.y - elbow.y) * Math.sin(palm.angle)
    const sideWeight = Math.min((sideDistance / SIDE_VIEW_DISTANCE_CM) ** 2, 1)
    const blendViews = (front: HandShape, side: HandShape): HandShape =>
        interpolateShape(
            orientShape(front, HAND_SIGNS[hand]),
            orientShape(side, Math.sign(sideDistance)),
            sideWeight,
        )
    const closedShape =
        propId === 'balls'
            ? blendViews(FRONT_CUPPED, SIDE_CUPPED)
            : orientShape(FIST, HAND_SIGNS[hand])
    return interpolateShape(
        blendViews(FRONT_OPEN, SIDE_OPEN),
        closedShape,
        clamp(grip, 0, 1),
    )
}

/** Lines to be stroked with round caps. */
export function drawFingers(
    hand: Hand,
    joints: ArmJoints,
    grip: number,
    propId: PropId,
): string {
    'worklet'
    const format = createPointFormatter(joints.palm)
    return getHandShape(hand, joints, grip, propId)
        .map(
            ([baseX, tipX, tipY]) =>
                `M${format(baseX, -1.8)}Q${format(0.85 * tipX, -1)} ${format(tipX, tipY)}`,
        )
        .join('')
}
