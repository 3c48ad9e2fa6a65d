import type { Hand } from '../pattern'
import type { PropId } from '../../models/prop'
import type { Point, Pose } from './geometry'

/** The usual distance of the hands in front of the body, in centimetres. */
export const HAND_DEPTH_CM = 26

/** x and y are the point at which the hand grips a prop. */
export interface HandPose extends Point {
    /** Centimetres in front of the body; negative behind the back. */
    depth: number
    /** Radians by which a club in this hand leans outward. */
    tilt: number
    /** From 0 (palm up) to 1 (palm down). */
    roll: number
    /** From 0 (fingers open) to 1 (closed). */
    grip: number
}

export interface HandKeyframe {
    beat: number
    pose: HandPose
    /** The change of each field of `pose` per beat. */
    velocity: HandPose
}

export interface Flight {
    start: Pose
    end: Pose
    /** How far the middle of the parabola lies above the line from `start` to `end`. */
    arcHeightCm: number
}

/** One throw of a prop, and the carry that follows until its next throw. */
export interface PropSegment {
    beat: number
    durationBeats: number
    /** Null for a held 2. */
    flight: Flight | null
    flightBeats: number
    targetHand: Hand
    /** The prop's offset to the right among the props that share its hand; 0 when it is alone. */
    startSlot: number
    endSlot: number
}

/** Entries in ascending order of `beat` that repeat every `durationBeats`. */
export interface Track<Entry extends { beat: number }> {
    entries: Entry[]
    durationBeats: number
}

/** Everything that positions depend on. It is plain data, so worklets can capture it. */
export interface Timeline {
    propId: PropId
    beatMs: number
    /** The number of beats after which the motion repeats, apart from which prop is where. */
    period: number
    hands: Record<Hand, Track<HandKeyframe>>
    props: Track<PropSegment>[]
    isBehindBack: boolean
}
