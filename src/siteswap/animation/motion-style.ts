/**
 * Centimetres. x runs from the body's midline toward the acting hand's own
 * side, so a negative x is a crossed arm. y is the height above the resting hands.
 */
export type HandPosition = [x: number, y: number, palm?: 'palmDown']

/** Where a hand releases on its beat, and where it makes its next catch. */
export interface HandStep {
    release: HandPosition
    catch: HandPosition
}

/** What a siteswap leaves open: the tempo and the paths of the hands. */
export interface MotionStyle {
    /** The duration of a beat with balls. */
    beatMs: number
    /** The time from a catch to the next throw; `DEFAULT_DWELL_BEATS` if absent. */
    dwellBeats?: number
    /** One step for each throw position of the notation, in its order. The list repeats. */
    steps: HandStep[]
    /** Every throw is released behind the back. */
    isBehindBack?: boolean
    /** The left hand ignores its steps and stays above the first prop. */
    isYoYo?: boolean
}

const DEFAULT_DWELL_BEATS = 1.3

/** A 1 is shorter than the usual dwell, so it has a dwell of its own. */
const PASS_DWELL_BEATS = 0.5

/** The time that a prop stays in the hand after a throw of `value`. */
export function getDwellBeats(style: MotionStyle, value: number): number {
    return value === 1
        ? PASS_DWELL_BEATS
        : (style.dwellBeats ?? DEFAULT_DWELL_BEATS)
}

export function getFlightBeats(style: MotionStyle, value: number): number {
    return value - getDwellBeats(style, value)
}
