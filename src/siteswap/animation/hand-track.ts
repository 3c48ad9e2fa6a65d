import type { Point } from './geometry'
import {
    HAND_CYCLE_BEATS,
    HAND_SIGNS,
    type Hand,
    type HandBeat,
    type Pattern,
    type ScheduledThrow,
    getHandThrows,
    isHeldThrow,
    listHandBeats,
    listThrows,
} from '../pattern'
import type { HandKeyframe, HandPose, Track } from './timeline'
import {
    type HandStep,
    type MotionStyle,
    getDwellBeats,
    getFlightBeats,
} from './motion-style'
import {
    NEUTRAL_POSE,
    type Waypoint,
    ZERO_VELOCITY,
    connectWaypoints,
} from './waypoints'

export interface MotionPlan {
    /** Its period is a multiple of the number of steps in `style`. */
    pattern: Pattern
    style: MotionStyle
    /** Centimetres per beat squared. */
    gravity: number
}

/** The hand moves with the prop up to these speeds, in centimetres per beat. Higher ones deepen the scoop. */
const MAX_RELEASE_SPEED = 36
const MAX_CATCH_SPEED = 18
const MAX_CLAW_SPEED = 70

/** The wrist and the fingers yield at this rate per beat after a catch, and reverse it for a release. */
const TILT_SPEED = 1.6
const GRIP_SPEED = 2.5
const CONTACT_GRIP = 0.5

/** A hand passes the hip on its way behind the back, and again on its way out. */
const HIP_POSITION: Point = { x: 31, y: -6 }
const HIP_OFFSETS_BEATS = [-0.55, 0.45]
const BEHIND_BACK_DEPTH_CM = -14

function getStepPose(
    { pattern, style }: MotionPlan,
    { beat, hand }: HandBeat,
    event: keyof HandStep,
): HandPose {
    const stepIndex =
        pattern.isSynchronous && hand === 'right' ? beat + 1 : beat
    const [x, y, palm] = style.steps[stepIndex % style.steps.length][event]
    const pose = {
        ...NEUTRAL_POSE,
        x: HAND_SIGNS[hand] * x,
        y,
        roll: palm === 'palmDown' ? 1 : 0,
    }
    return style.isBehindBack && event === 'release'
        ? { ...pose, depth: BEHIND_BACK_DEPTH_CM }
        : pose
}

/** The step that ends with the catch of a throw. */
function getCatchingStep(
    { pattern }: MotionPlan,
    { beat, value, targetHand }: ScheduledThrow,
): HandBeat {
    return {
        beat:
            (beat + value - HAND_CYCLE_BEATS + pattern.period) % pattern.period,
        hand: targetHand,
    }
}

function getCatchBeat(
    { style }: MotionPlan,
    step: HandBeat,
    value: number,
): number {
    return step.beat + HAND_CYCLE_BEATS - getDwellBeats(style, value)
}

/** The velocity of a thrown prop at one end of its flight, reduced to `maxSpeed`. */
function getContactVelocity(
    plan: MotionPlan,
    entry: ScheduledThrow,
    event: keyof HandStep,
    maxSpeed: number,
): HandPose {
    const start = getStepPose(plan, entry, 'release')
    const end = getStepPose(plan, getCatchingStep(plan, entry), 'catch')
    const flightBeats = getFlightBeats(plan.style, entry.value)
    const direction = event === 'catch' ? 1 : -1
    const x = (end.x - start.x) / flightBeats
    const y =
        (end.y - start.y) / flightBeats -
        (direction * plan.gravity * flightBeats) / 2
    const scale = Math.min(1, maxSpeed / Math.hypot(x, y))
    return {
        ...ZERO_VELOCITY,
        x: x * scale,
        y: y * scale,
        tilt: direction * TILT_SPEED,
        grip: direction * GRIP_SPEED,
    }
}

function createReleaseWaypoint(
    plan: MotionPlan,
    entry: ScheduledThrow,
): Waypoint {
    return {
        beat: entry.beat,
        pose: { ...getStepPose(plan, entry, 'release'), grip: CONTACT_GRIP },
        velocity: getContactVelocity(plan, entry, 'release', MAX_RELEASE_SPEED),
    }
}

function createCatchWaypoint(
    plan: MotionPlan,
    entry: ScheduledThrow,
): Waypoint {
    const step = getCatchingStep(plan, entry)
    const pose = getStepPose(plan, step, 'catch')
    const maxSpeed = pose.roll === 1 ? MAX_CLAW_SPEED : MAX_CATCH_SPEED
    return {
        beat: getCatchBeat(plan, step, entry.value),
        pose: { ...pose, grip: CONTACT_GRIP },
        velocity: getContactVelocity(plan, entry, 'catch', maxSpeed),
    }
}

/** The path of a step without a release or a catch. An empty hand waits where it catches next. */
function createCarryWaypoints(plan: MotionPlan, step: HandBeat): Waypoint[] {
    const isEmpty = getHandThrows(plan.pattern, step).length === 0
    const grip = isEmpty ? 0 : 1
    const nextStep = { ...step, beat: step.beat + HAND_CYCLE_BEATS }
    const nextGrip = getHandThrows(plan.pattern, nextStep).length === 0 ? 0 : 1
    return [
        {
            beat: step.beat,
            pose: {
                ...getStepPose(plan, step, isEmpty ? 'catch' : 'release'),
                grip,
            },
        },
        {
            beat: getCatchBeat(plan, step, HAND_CYCLE_BEATS),
            pose: { ...getStepPose(plan, step, 'catch'), grip: nextGrip },
        },
    ]
}

function createHipWaypoints({ beat, hand }: HandBeat): Waypoint[] {
    return HIP_OFFSETS_BEATS.map(offsetBeats => ({
        beat: beat + offsetBeats,
        pose: {
            ...NEUTRAL_POSE,
            x: HAND_SIGNS[hand] * HIP_POSITION.x,
            y: HIP_POSITION.y,
            depth: 0,
            tilt: Math.PI / 2,
            grip: offsetBeats < 0 ? 1 : 0,
        },
    }))
}

export function createHandTrack(
    plan: MotionPlan,
    hand: Hand,
): Track<HandKeyframe> {
    const steps = listHandBeats(plan.pattern).filter(step => step.hand === hand)
    const flights = listThrows(plan.pattern).filter(
        entry => !isHeldThrow(entry),
    )
    const waypoints = [
        ...steps.flatMap(step => createCarryWaypoints(plan, step)),
        ...(plan.style.isBehindBack ? steps.flatMap(createHipWaypoints) : []),
        ...flights
            .filter(entry => entry.hand === hand)
            .map(entry => createReleaseWaypoint(plan, entry)),
        ...flights
            .filter(entry => entry.targetHand === hand)
            .map(entry => createCatchWaypoint(plan, entry)),
    ]
    // A release or a catch replaces the carry waypoint on its beat.
    const waypointsByBeat = new Map(
        waypoints.map(waypoint => [waypoint.beat, waypoint]),
    )
    return connectWaypoints([...waypointsByBeat.values()], plan.pattern.period)
}
