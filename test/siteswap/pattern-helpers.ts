import type { Pattern } from '../../src/siteswap/pattern'
import type { PropId } from '../../src/models/prop'
import type { Timeline } from '../../src/siteswap/animation/timeline'
import { createDefaultStyle } from '../../src/siteswap/animation/default-style'
import { createTimeline } from '../../src/siteswap/animation/create-timeline'
import fc from 'fast-check'
import { getDistance } from '../../src/siteswap/animation/geometry'
import { getPropPose } from '../../src/siteswap/animation/poses'
import { parseSiteswap } from '../../src/siteswap/parse-siteswap'
import { range } from 'd3-array'

export const PROPERTY_SEED = 97531

export function parsePattern(siteswap: string): Pattern {
    const result = parseSiteswap(siteswap)
    if (!result.success) {
        throw new Error(`siteswap "${siteswap}" is invalid: ${result.reason}`)
    }
    return result.pattern
}

export function createDefaultTimeline(
    siteswap: string,
    propId: PropId = 'balls',
): Timeline {
    const pattern = parsePattern(siteswap)
    return createTimeline(pattern, createDefaultStyle(pattern), propId)
}

/** The largest distance, in centimetres, that a prop covers in an instant around a release or a catch. */
export function measureLargestJump(timeline: Timeline): number {
    const instantBeats = 1e-6
    const jumps = timeline.props.flatMap(({ entries }, propIndex) =>
        entries
            .flatMap(({ beat, flightBeats }) => [beat, beat + flightBeats])
            .map(beat =>
                getDistance(
                    getPropPose(timeline, propIndex, beat - instantBeats),
                    getPropPose(timeline, propIndex, beat + instantBeats),
                ),
            ),
    )
    return Math.max(...jumps)
}

function createPermutationArbitrary(length: number): fc.Arbitrary<number[]> {
    return fc.shuffledSubarray(range(length), { minLength: length })
}

/** Writes a throw from one position of the notation to another, in this round or the next. */
function formatThrow(
    start: number,
    end: number,
    length: number,
    isSynchronous: boolean,
): string {
    const getBeat = (index: number) =>
        isSynchronous ? index - (index % 2) : index
    const distance = getBeat(end) - getBeat(start)
    const value = distance > 0 || start === end ? distance : distance + length
    const isCrossing = isSynchronous && start % 2 !== end % 2
    return value.toString(36) + (isCrossing ? 'x' : '')
}

/** Each permutation of the throw positions is a pattern; several on top of each other form a multiplex. */
function formatPermutations(
    permutations: number[][],
    isSynchronous: boolean,
): string {
    const { length } = permutations[0]
    return range(length)
        .map(index => {
            const throws = permutations.map(targets =>
                formatThrow(index, targets[index], length, isSynchronous),
            )
            const text = throws.length > 1 ? `[${throws.join('')}]` : throws[0]
            if (!isSynchronous) {
                return text
            }
            return index % 2 === 0 ? `(${text},` : `${text})`
        })
        .join('')
}

/** Vanilla, multiplex and synchronous siteswaps that can be juggled with 1 to 9 props. */
export const jugglableSiteswapArbitrary = fc
    .tuple(fc.integer({ min: 2, max: 5 }), fc.boolean())
    .chain(([count, isSynchronous]) => {
        const length = isSynchronous ? 2 * (count - 1) : count
        return fc
            .array(createPermutationArbitrary(length), {
                minLength: 1,
                maxLength: Math.floor(9 / length),
            })
            .map(permutations =>
                formatPermutations(permutations, isSynchronous),
            )
    })
    .filter(siteswap => /[1-9]/.test(siteswap))
