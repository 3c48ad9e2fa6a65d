export type Hand = 'left' | 'right'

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
