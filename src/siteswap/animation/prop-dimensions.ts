import type { PropId } from '../../models/prop'

interface PropDimensions {
    /** From the centre of mass to the furthest point. */
    radiusCm: number
    /** From the hand's grip to the centre of mass. */
    gripDistanceCm: number
    /** The fraction of the hand's tilt that the prop follows. */
    tiltFactor: number
    /** The distance and the angle between two props in one hand. */
    slotSpacingCm: number
    slotAngleRadians: number
}

/** Balls are larger than life, and clubs and rings smaller, so that all read well on a phone. */
export const PROP_DIMENSIONS: Record<PropId, PropDimensions> = {
    balls: {
        radiusCm: 5,
        gripDistanceCm: 0,
        tiltFactor: 0,
        slotSpacingCm: 9,
        slotAngleRadians: 0,
    },
    clubs: {
        radiusCm: 22,
        gripDistanceCm: 13,
        tiltFactor: 1,
        slotSpacingCm: 1,
        slotAngleRadians: 0.5,
    },
    rings: {
        radiusCm: 13,
        gripDistanceCm: 11.5,
        tiltFactor: 0.5,
        slotSpacingCm: 1,
        slotAngleRadians: 0.6,
    },
}
