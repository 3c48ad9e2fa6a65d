import type { Beat, Hand, Pattern } from './pattern'
import {
    normalizeSiteswap,
    readAsynchronousBeats,
    readSynchronousBeats,
} from './notation'

export type ParseFailureReason = 'syntax' | 'fractionalAverage' | 'collision'

export type ParseResult =
    | { success: true; pattern: Pattern }
    | { success: false; reason: ParseFailureReason }

/** True if a hand receives, on some beat, a different number of props than it throws. */
function hasCollision(beats: Beat[]): boolean {
    const balances = beats.map((): Record<Hand, number> => ({
        left: 0,
        right: 0,
    }))
    beats.forEach(({ throws }, beatIndex) => {
        for (const { hand, value, targetHand } of throws) {
            balances[beatIndex][hand] -= 1
            balances[(beatIndex + value) % beats.length][targetHand] += 1
        }
    })
    return balances.some(({ left, right }) => left !== 0 || right !== 0)
}

/**
 * Parses vanilla (`531`), multiplex (`[54]24`) and synchronous (`(4,2x)*`)
 * notation, ignoring white space and letter case. It never throws.
 */
export function parseSiteswap(text: string): ParseResult {
    const siteswap = normalizeSiteswap(text)
    const isSynchronous = siteswap.startsWith('(')
    const beats = isSynchronous
        ? readSynchronousBeats(siteswap)
        : readAsynchronousBeats(siteswap)
    if (!beats) {
        return { success: false, reason: 'syntax' }
    }
    const period = beats.length
    const valueSum = beats
        .flatMap(({ throws }) => throws)
        .reduce((sum, { value }) => sum + value, 0)
    if (valueSum % period !== 0) {
        return { success: false, reason: 'fractionalAverage' }
    }
    if (hasCollision(beats)) {
        return { success: false, reason: 'collision' }
    }
    return {
        success: true,
        pattern: { beats, period, propCount: valueSum / period, isSynchronous },
    }
}
