export type Hand = 'left' | 'right'

/** The direction of each hand from the body's midline. */
export const HAND_SIGNS: Record<Hand, number> = { left: -1, right: 1 }

/** A hand acts on every second beat. */
export const HAND_CYCLE_BEATS = 2

export interface Throw {
    hand: Hand
    /** The number of beats until the prop is thrown again; at least 1. */
    value: number
    targetHand: Hand
}

export interface Beat {
    /** Empty on a 0 and on the second beat of a synchronous pair. */
    throws: Throw[]
}

/** A siteswap that can be juggled. */
export interface Pattern {
    /**
     * One cycle of both hands. An asynchronous pattern starts with the right
     * hand, and one of odd length appears twice, because its second round is
     * the mirror image of the first: `531` has 6 beats. A synchronous pair
     * `(left,right)` lasts 2 beats, and `*` is expanded.
     */
    beats: Beat[]
    /** The length of `beats`; always even. */
    period: number
    /** Not limited to the range that the app supports: `0` gives 0 and `z` 35. */
    propCount: number
    isSynchronous: boolean
}

export function getOppositeHand(hand: Hand): Hand {
    return hand === 'left' ? 'right' : 'left'
}

/** A 2 that does not cross stays in the hand: it is neither released nor caught. */
export function isHeldThrow({ hand, value, targetHand }: Throw): boolean {
    return value === 2 && hand === targetHand
}

export interface ScheduledThrow extends Throw {
    beat: number
}

/** Every throw of one period, in order. */
export function listThrows({ beats }: Pattern): ScheduledThrow[] {
    return beats.flatMap(({ throws }, beat) =>
        throws.map(entry => ({ ...entry, beat })),
    )
}

/** A beat on which a hand throws, holds a 2 or is empty on a 0. */
export interface HandBeat {
    beat: number
    hand: Hand
}

/** One entry for each beat of the period, in the order of the notation. */
export function listHandBeats({ beats, isSynchronous }: Pattern): HandBeat[] {
    const hands: Hand[] = isSynchronous ? ['left', 'right'] : ['right', 'left']
    return beats.map((_, index) => ({
        beat: isSynchronous ? index - (index % 2) : index,
        hand: hands[index % 2],
    }))
}

/** `beat` may lie beyond the first period. */
export function getHandThrows(
    { beats, period }: Pattern,
    { beat, hand }: HandBeat,
): Throw[] {
    return beats[beat % period].throws.filter(entry => entry.hand === hand)
}

export function getMaxThrowValue(throws: Throw[]): number {
    return Math.max(0, ...throws.map(({ value }) => value))
}
