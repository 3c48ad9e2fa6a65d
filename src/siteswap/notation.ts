import { type Beat, type Hand, type Throw, getOppositeHand } from './pattern'

const THROW_VALUE_RADIX = 36

const ASYNCHRONOUS_BEAT = /[0-9a-z]|\[[0-9a-z]+\]/g
const SYNCHRONOUS_PAIR = /\([^(),]+,[^(),]+\)/g
/** An even value with an optional crossing mark. The letter x is odd (33), so it is never a value. */
const SYNCHRONOUS_THROW = /0|[2468acegikmoqsuwy]x?/g

/** Removes white space and converts letters to lower case. */
export function normalizeSiteswap(text: string): string {
    return text.replace(/\s/g, '').toLowerCase()
}

export function parseThrowValue(character: string): number {
    return parseInt(character, THROW_VALUE_RADIX)
}

export function formatThrowValue(value: number): string {
    return value.toString(THROW_VALUE_RADIX)
}

/** Returns null unless `text` consists of matches of `token` and nothing else. */
function splitTokens(text: string, token: RegExp): string[] | null {
    const tokens = text.match(token)
    return tokens?.join('') === text ? tokens : null
}

function createThrow(hand: Hand, value: number, isCrossing: boolean): Throw {
    return {
        hand,
        value,
        targetHand: isCrossing ? getOppositeHand(hand) : hand,
    }
}

function createBeat(throws: Throw[]): Beat {
    return { throws: throws.filter(({ value }) => value > 0) }
}

function appendMirrorImage(beats: Beat[]): Beat[] {
    const mirroredBeats = beats.map(({ throws }) => ({
        throws: throws.map(({ hand, value, targetHand }) => ({
            hand: getOppositeHand(hand),
            value,
            targetHand: getOppositeHand(targetHand),
        })),
    }))
    return [...beats, ...mirroredBeats]
}

/** Reads normalized text such as `531` or `[54]24`. Returns null for a syntax error. */
export function readAsynchronousBeats(siteswap: string): Beat[] | null {
    const tokens = splitTokens(siteswap, ASYNCHRONOUS_BEAT)
    if (!tokens) {
        return null
    }
    const beats = tokens.map((token, index) => {
        const hand = index % 2 === 0 ? 'right' : 'left'
        const values = [...token.replace(/[[\]]/g, '')].map(parseThrowValue)
        return createBeat(
            values.map(value => createThrow(hand, value, value % 2 === 1)),
        )
    })
    return beats.length % 2 === 0 ? beats : appendMirrorImage(beats)
}

/** Reads one side of a pair, such as `4x` or `[42x]`. */
function readSynchronousThrows(text: string, hand: Hand): Throw[] | null {
    const isMultiplex = text.startsWith('[') && text.endsWith(']')
    const tokens = splitTokens(
        isMultiplex ? text.slice(1, -1) : text,
        SYNCHRONOUS_THROW,
    )
    if (!tokens || (tokens.length > 1 && !isMultiplex)) {
        return null
    }
    return tokens.map(token =>
        createThrow(hand, parseThrowValue(token[0]), token.endsWith('x')),
    )
}

/** Reads normalized text such as `(4,2x)*`. Returns null for a syntax error. */
export function readSynchronousBeats(siteswap: string): Beat[] | null {
    const isMirrored = siteswap.endsWith('*')
    const pairs = splitTokens(
        isMirrored ? siteswap.slice(0, -1) : siteswap,
        SYNCHRONOUS_PAIR,
    )
    if (!pairs) {
        return null
    }
    const beats: Beat[] = []
    for (const pair of pairs) {
        const [leftText, rightText] = pair.slice(1, -1).split(',')
        const leftThrows = readSynchronousThrows(leftText, 'left')
        const rightThrows = readSynchronousThrows(rightText, 'right')
        if (!leftThrows || !rightThrows) {
            return null
        }
        beats.push(createBeat([...leftThrows, ...rightThrows]), createBeat([]))
    }
    return isMirrored ? appendMirrorImage(beats) : beats
}
