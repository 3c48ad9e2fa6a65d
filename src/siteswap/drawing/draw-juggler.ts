import { FACE_CENTER } from '../animation/framing'
import type { JugglerPose } from '../animation/poses'
import type { PropId } from '../../models/prop'
import { drawFingers } from './draw-hand'
import { type ArmJoints, getArmJoints } from '../animation/arm-joints'
import {
    EMPTY_PATH,
    type Layer,
    createPointFormatter,
    drawCapsule,
    drawHalfCircleTo,
} from './svg-path'
import {
    type Point,
    clamp,
    createPoseToward,
    getDistance,
} from '../animation/geometry'

/** In drawing order. Where the arms cross, the forearm of the higher hand is the near one. */
export type ArmPaths = Record<
    | 'upperArms'
    | 'sleeves'
    | 'cuffs'
    | 'farForearm'
    | 'nearForearm'
    | 'fingers',
    string
>

const SHOULDER_RADIUS_CM = 4.5
const ELBOW_RADIUS_CM = 3.6

/** The eyes and the mouth shift by this fraction of the distance to the gaze target. */
const GAZE_FACTOR = 0.05
const MAX_GAZE_SHIFT_CM = 1.2

function drawSleeve({
    shoulder,
    elbow,
}: ArmJoints): Record<'sleeve' | 'cuff', string> {
    'worklet'
    const format = createPointFormatter(createPoseToward(shoulder, elbow))
    const length = getDistance(shoulder, elbow) / 2
    const cuff = `M${format(-4.6, length)}Q${format(0, length + 1.5)} ${format(4.6, length)}`
    return {
        sleeve: `${cuff}L${format(5.5, 0)}${drawHalfCircleTo(format(-5.5, 0))}Z`,
        cuff,
    }
}

/** The path is open at the elbow, so that its outline does not cut across the joint. */
function drawForearm({ elbow, palm }: ArmJoints): string {
    'worklet'
    const format = createPointFormatter(createPoseToward(elbow, palm))
    const length = getDistance(elbow, palm)
    return (
        `M${format(-ELBOW_RADIUS_CM, 0)}` +
        `C${format(-4.2, 0.3 * length)} ${format(-2.2, 0.7 * length)} ${format(-2.4, length)}` +
        drawHalfCircleTo(format(2.4, length)) +
        `C${format(2.2, 0.7 * length)} ${format(4.2, 0.3 * length)} ${format(ELBOW_RADIUS_CM, 0)}`
    )
}

/** The path data of the arms whose hands are in `layer`. */
export function drawArms(
    pose: JugglerPose,
    propId: PropId,
    layer: Layer,
): ArmPaths {
    'worklet'
    const paths = {
        upperArms: EMPTY_PATH,
        sleeves: EMPTY_PATH,
        cuffs: EMPTY_PATH,
        farForearm: EMPTY_PATH,
        nearForearm: EMPTY_PATH,
        fingers: EMPTY_PATH,
    }
    const nearHand = pose.left.y > pose.right.y ? 'left' : 'right'
    for (const hand of ['left', 'right'] as const) {
        const handLayer = pose[hand].depth < 0 ? 'back' : 'front'
        if (handLayer === layer) {
            const joints = getArmJoints(hand, pose[hand], propId)
            const { sleeve, cuff } = drawSleeve(joints)
            paths.upperArms += drawCapsule(
                joints.shoulder,
                SHOULDER_RADIUS_CM,
                joints.elbow,
                ELBOW_RADIUS_CM,
            )
            paths.sleeves += sleeve
            paths.cuffs += cuff
            paths[hand === nearHand ? 'nearForearm' : 'farForearm'] =
                drawForearm(joints)
            paths.fingers += drawFingers(hand, joints, pose[hand].grip, propId)
        }
    }
    return paths
}

/** Lines to be stroked with round caps. */
export function drawFace(gazeTarget: Point): Record<'eyes' | 'mouth', string> {
    'worklet'
    const getShift = (distance: number): number =>
        clamp(distance * GAZE_FACTOR, -MAX_GAZE_SHIFT_CM, MAX_GAZE_SHIFT_CM)
    const format = createPointFormatter({
        x: getShift(gazeTarget.x),
        y: FACE_CENTER.y + getShift(gazeTarget.y - FACE_CENTER.y),
        angle: 0,
    })
    return {
        eyes: `M${format(-3.2, 1.4)}L${format(-3.2, 0.7)}M${format(3.2, 1.4)}L${format(3.2, 0.7)}`,
        mouth: `M${format(-2.2, -3.8)}Q${format(0, -5.6)} ${format(2.2, -3.8)}`,
    }
}
