import { PROP_DIMENSIONS } from './prop-dimensions'
import type { PropId } from '../../models/prop'
import { createPropTrack } from './prop-track'
import { getPropPose } from './poses'
import { traceOrbits } from '../trace-orbits'
import type { HandKeyframe, Timeline, Track } from './timeline'
import { type MotionPlan, createHandTrack } from './hand-track'
import { type MotionStyle, getFlightBeats } from './motion-style'
import { NEUTRAL_POSE, connectWaypoints } from './waypoints'
import { type Pattern, getMaxThrowValue, listThrows } from '../pattern'

const GRAVITY_CM_PER_S2 = 981

/** Gravity is reduced for a higher pattern, in which the juggler would be too small to see. */
const MAX_ARC_HEIGHT_CM = 260

/** Clubs and rings need more room than balls, so they are juggled slower and higher. */
const BEAT_FACTORS: Record<PropId, number> = {
    balls: 1,
    clubs: 1.18,
    rings: 1.15,
}

const YO_YO_CLEARANCE_CM = 5
const YO_YO_SAMPLES_PER_BEAT = 10

/** Repeats `pattern` until its period is a multiple of `stepCount`. */
function extendPattern(pattern: Pattern, stepCount: number): Pattern {
    const beats = [...pattern.beats]
    while (beats.length % stepCount !== 0) {
        beats.push(...pattern.beats)
    }
    return { ...pattern, beats, period: beats.length }
}

function createMotionPlan(pattern: Pattern, style: MotionStyle): MotionPlan {
    const maxFlightBeats = getFlightBeats(
        style,
        getMaxThrowValue(listThrows(pattern)),
    )
    const gravity = Math.min(
        GRAVITY_CM_PER_S2 * (style.beatMs / 1000) ** 2,
        (8 * MAX_ARC_HEIGHT_CM) / maxFlightBeats ** 2,
    )
    return {
        pattern: extendPattern(pattern, style.steps.length),
        style,
        gravity,
    }
}

/** The track of a hand that holds its prop, palm down, above the first prop. */
function createYoYoTrack(timeline: Timeline): Track<HandKeyframe> {
    const { durationBeats } = timeline.props[0]
    const { x } = timeline.hands.right.entries[0].pose
    const { radiusCm, gripDistanceCm } = PROP_DIMENSIONS[timeline.propId]
    const offsetCm = 2 * radiusCm + YO_YO_CLEARANCE_CM - gripDistanceCm
    const waypoints = Array.from(
        { length: durationBeats * YO_YO_SAMPLES_PER_BEAT },
        (_, index) => {
            const beat = index / YO_YO_SAMPLES_PER_BEAT
            const y = getPropPose(timeline, 0, beat).y + offsetCm
            return {
                beat,
                pose: { ...NEUTRAL_POSE, x, y, tilt: 0, roll: 1, grip: 1 },
            }
        },
    )
    return connectWaypoints(waypoints, durationBeats)
}

/** `pattern` must have at least one prop. */
export function createTimeline(
    pattern: Pattern,
    style: MotionStyle,
    propId: PropId,
): Timeline {
    const beatMs = style.beatMs * BEAT_FACTORS[propId]
    const plan = createMotionPlan(pattern, { ...style, beatMs })
    const hands = {
        left: createHandTrack(plan, 'left'),
        right: createHandTrack(plan, 'right'),
    }
    const timeline: Timeline = {
        propId,
        beatMs,
        period: plan.pattern.period,
        hands,
        props: traceOrbits(plan.pattern).map(orbit =>
            createPropTrack(plan, { hands, propId }, orbit),
        ),
        isBehindBack: style.isBehindBack ?? false,
    }
    return style.isYoYo
        ? { ...timeline, hands: { ...hands, left: createYoYoTrack(timeline) } }
        : timeline
}
