import { PROP_DIMENSIONS } from './prop-dimensions'
import type {
    Flight,
    HandKeyframe,
    HandPose,
    Timeline,
    Track,
} from './timeline'
import { HAND_SIGNS, type Hand } from '../pattern'
import { type Point, type Pose, interpolate } from './geometry'

export interface PropPose extends Pose {
    /** Null in flight. */
    hand: Hand | null
    isBehindBody: boolean
}

export interface JugglerPose extends Record<Hand, HandPose> {
    gazeTarget: Point
}

/** Finds the entry that is active on `beat`, which may be any number, by binary search. */
function locateEntry(
    { entries, durationBeats }: Track<{ beat: number }>,
    beat: number,
): { index: number; elapsedBeats: number } {
    'worklet'
    const cycleIndex = Math.floor((beat - entries[0].beat) / durationBeats)
    const trackBeat = beat - cycleIndex * durationBeats
    let index = 0
    let endIndex = entries.length
    while (endIndex - index > 1) {
        const middleIndex = Math.floor((index + endIndex) / 2)
        if (entries[middleIndex].beat <= trackBeat) {
            index = middleIndex
        } else {
            endIndex = middleIndex
        }
    }
    return { index, elapsedBeats: trackBeat - entries[index].beat }
}

/** Evaluates the cubic Hermite spline through the keyframes of `track`. */
export function getHandPose(
    track: Track<HandKeyframe>,
    beat: number,
): HandPose {
    'worklet'
    const { index, elapsedBeats } = locateEntry(track, beat)
    const isLast = index === track.entries.length - 1
    const start = track.entries[index]
    const end = track.entries[isLast ? 0 : index + 1]
    const spanBeats = end.beat - start.beat + (isLast ? track.durationBeats : 0)
    const progress = elapsedBeats / spanBeats
    const poseWeight = progress * progress * (3 - 2 * progress)
    const startWeight = elapsedBeats * (1 - progress) * (1 - progress)
    const endWeight = elapsedBeats * progress * (progress - 1)
    const getField = (field: keyof HandPose): number =>
        interpolate(start.pose[field], end.pose[field], poseWeight) +
        start.velocity[field] * startWeight +
        end.velocity[field] * endWeight
    return {
        x: getField('x'),
        y: getField('y'),
        depth: getField('depth'),
        tilt: getField('tilt'),
        roll: getField('roll'),
        grip: getField('grip'),
    }
}

/** The pose of a prop that `hand` holds in `slot`. */
export function getHeldPose(
    { hands, propId }: Pick<Timeline, 'hands' | 'propId'>,
    hand: Hand,
    slot: number,
    beat: number,
): PropPose {
    'worklet'
    const { x, y, depth, tilt } = getHandPose(hands[hand], beat)
    const { gripDistanceCm, tiltFactor, slotSpacingCm, slotAngleRadians } =
        PROP_DIMENSIONS[propId]
    const angle = HAND_SIGNS[hand] * tilt * tiltFactor + slot * slotAngleRadians
    return {
        x: x + slot * slotSpacingCm + gripDistanceCm * Math.sin(angle),
        y: y + gripDistanceCm * Math.cos(angle),
        angle,
        hand,
        isBehindBody: depth < 0,
    }
}

/** `progress` runs from 0 at the release to 1 at the catch. */
export function getFlightPose(
    { start, end, arcHeightCm }: Flight,
    progress: number,
): Pose {
    'worklet'
    return {
        x: interpolate(start.x, end.x, progress),
        y:
            interpolate(start.y, end.y, progress) +
            4 * arcHeightCm * progress * (1 - progress),
        angle: interpolate(start.angle, end.angle, progress),
    }
}

/** The pose of a prop's centre of mass. */
export function getPropPose(
    timeline: Timeline,
    propIndex: number,
    beat: number,
): PropPose {
    'worklet'
    const track = timeline.props[propIndex]
    const { index, elapsedBeats } = locateEntry(track, beat)
    const { flight, flightBeats, targetHand, startSlot, endSlot } =
        track.entries[index]
    const progress = Math.min(elapsedBeats / flightBeats, 1)
    if (flight && progress < 1) {
        const { x, y, angle } = getFlightPose(flight, progress)
        return {
            x,
            y,
            angle,
            hand: null,
            isBehindBody: timeline.isBehindBack && progress < 0.5,
        }
    }
    return getHeldPose(
        timeline,
        targetHand,
        interpolate(startSlot, endSlot, progress),
        beat,
    )
}

export function getPropPoses(timeline: Timeline, beat: number): PropPose[] {
    'worklet'
    return timeline.props.map((_, index) => getPropPose(timeline, index, beat))
}

/** The mean position of the props, weighted toward the highest, so that it moves smoothly. */
function getGazeTarget(timeline: Timeline, beat: number): Point {
    'worklet'
    const sum = { x: 0, y: 0, weight: 0 }
    for (const { x, y } of getPropPoses(timeline, beat)) {
        const weight = 1 + y * y
        sum.x += x * weight
        sum.y += y * weight
        sum.weight += weight
    }
    return { x: sum.x / sum.weight, y: sum.y / sum.weight }
}

export function getJugglerPose(timeline: Timeline, beat: number): JugglerPose {
    'worklet'
    return {
        left: getHandPose(timeline.hands.left, beat),
        right: getHandPose(timeline.hands.right, beat),
        gazeTarget: getGazeTarget(timeline, beat),
    }
}
