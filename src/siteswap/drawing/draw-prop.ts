import { PROP_DIMENSIONS } from '../animation/prop-dimensions'
import type { PropId } from '../../models/prop'
import type { Timeline } from '../animation/timeline'
import { getPropPose } from '../animation/poses'
import {
    EMPTY_PATH,
    type Layer,
    createPointFormatter,
    drawCapsule,
    drawCircle,
} from './svg-path'
import type { Point, Pose } from '../animation/geometry'

/** `body` takes the prop's colour. `accent` is a ball's highlight, a club's handle or a ring's tape. */
export type PropPaths = Record<'body' | 'accent', string>

/** A longer trail shows more of the path and clutters a pattern with many props. */
const TRAIL_MS = 210
const TRAIL_SEGMENT_COUNT = 6
const TRAIL_RADIUS_CM: Record<PropId, number> = {
    balls: 3.8,
    clubs: 1.6,
    rings: 1.1,
}

const RING_WIDTH_CM = 3.2

export function drawBall({ x, y }: Point): PropPaths {
    'worklet'
    return {
        body: drawCircle({ x, y }, PROP_DIMENSIONS.balls.radiusCm),
        accent: drawCapsule(
            { x: x - 2.7, y: y + 1.4 },
            0.6,
            { x: x - 1.3, y: y + 2.6 },
            0.9,
        ),
    }
}

function drawClub(pose: Pose): PropPaths {
    'worklet'
    const format = createPointFormatter(pose)
    const handle = `M${format(1.6, -5)}L${format(1.1, -19)}C${format(4, -22.8)} ${format(-4, -22.8)} ${format(-1.1, -19)}L${format(-1.6, -5)}`
    const bulb =
        `C${format(-2.1, -1)} ${format(-4, 3)} ${format(-4, 8)}Q${format(-4, 12)} ${format(-1.9, 18.5)}` +
        `Q${format(0, 20)} ${format(1.9, 18.5)}` +
        `Q${format(4, 12)} ${format(4, 8)}C${format(4, 3)} ${format(2.1, -1)} ${format(1.6, -5)}Z`
    const wrap = `M${format(-0.5, -18.4)}L${format(-0.9, -5)} ${format(0.9, -5)} ${format(0.5, -18.4)}Z`
    const band = `M${format(-3.4, 6.8)}L${format(-3.4, 8.8)} ${format(3.4, 8.8)} ${format(3.4, 6.8)}Z`
    return { body: handle + bulb, accent: wrap + band }
}

/** The hole needs the even-odd fill rule. */
function drawRing(pose: Pose): PropPaths {
    'worklet'
    const format = createPointFormatter(pose)
    const outer = PROP_DIMENSIONS.rings.radiusCm
    const inner = outer - RING_WIDTH_CM
    const drawTape = (sign: number): string =>
        `M${format(sign * inner, -1.2)}L${format(sign * inner, 1.2)} ${format(sign * (outer - 0.3), 1.6)} ${format(sign * (outer - 0.3), -1.6)}Z`
    return {
        body: drawCircle(pose, outer) + drawCircle(pose, inner),
        accent: drawTape(-1) + drawTape(1),
    }
}

function drawShape(propId: PropId, pose: Pose): PropPaths {
    'worklet'
    switch (propId) {
        case 'balls':
            return drawBall(pose)
        case 'clubs':
            return drawClub(pose)
        case 'rings':
            return drawRing(pose)
    }
}

function drawTrail(
    timeline: Timeline,
    propIndex: number,
    beat: number,
): string {
    'worklet'
    const segmentBeats = TRAIL_MS / timeline.beatMs / TRAIL_SEGMENT_COUNT
    const radiusStep =
        TRAIL_RADIUS_CM[timeline.propId] / (TRAIL_SEGMENT_COUNT + 0.5)
    let radius = TRAIL_RADIUS_CM[timeline.propId]
    let start = getPropPose(timeline, propIndex, beat)
    let path = ''
    for (let index = 1; index <= TRAIL_SEGMENT_COUNT; index++) {
        const end = getPropPose(
            timeline,
            propIndex,
            beat - index * segmentBeats,
        )
        path += drawCapsule(start, radius, end, radius - radiusStep)
        start = end
        radius -= radiusStep
    }
    return path
}

/** The path data of one prop on `beat`; empty while the prop is in the other layer. */
export function drawProp(
    timeline: Timeline,
    propIndex: number,
    beat: number,
    layer: Layer,
): PropPaths & { trail: string } {
    'worklet'
    const pose = getPropPose(timeline, propIndex, beat)
    if (pose.isBehindBody !== (layer === 'back')) {
        return { body: EMPTY_PATH, accent: EMPTY_PATH, trail: EMPTY_PATH }
    }
    const { body, accent } = drawShape(timeline.propId, pose)
    return { body, accent, trail: drawTrail(timeline, propIndex, beat) }
}
