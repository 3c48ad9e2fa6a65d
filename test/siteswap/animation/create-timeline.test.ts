import fc from 'fast-check'
import { getDistance } from '../../../src/siteswap/animation/geometry'
import { range } from 'd3-array'
import {
    PROPERTY_SEED,
    createDefaultTimeline,
    jugglableSiteswapArbitrary,
    measureLargestJump,
    parsePattern,
} from '../pattern-helpers'
import {
    getHandPose,
    getPropPose,
    getPropPoses,
} from '../../../src/siteswap/animation/poses'

describe('createTimeline', () => {
    it.each([0.5, 1.8, 3.2])(
        'accelerates a prop in flight at 981 cm/s² on beat %d',
        beat => {
            const timeline = createDefaultTimeline('5')
            const stepBeats = 0.1
            const stepSeconds = (stepBeats * timeline.beatMs) / 1000
            const [before, current, after] = [
                beat - stepBeats,
                beat,
                beat + stepBeats,
            ].map(sampleBeat => getPropPose(timeline, 0, sampleBeat).y)

            expect(
                (before - 2 * current + after) / stepSeconds ** 2,
            ).toBeCloseTo(-981)
        },
    )

    it('limits the highest throw to 260 cm', () => {
        const timeline = createDefaultTimeline('h1')
        const heights = range(0, 17, 0.05).map(
            beat => getPropPose(timeline, 0, beat).y,
        )

        expect(Math.max(...heights)).toBeCloseTo(260)
    })

    it('scoops about 8 cm below the resting hands', () => {
        const { hands } = createDefaultTimeline('3')
        const heights = range(0, 2, 0.05).map(
            beat => getHandPose(hands.right, beat).y,
        )

        expect(Math.min(...heights)).toBeGreaterThan(-10)
        expect(Math.min(...heights)).toBeLessThan(-7)
    })

    it('keeps a 2 in the hand', () => {
        expect(getPropPose(createDefaultTimeline('(2,0)'), 0, 0.3).hand).toBe(
            'left',
        )
    })

    it('throws a 2x', () => {
        expect(
            getPropPose(createDefaultTimeline('(2x,0)*'), 0, 0.3).hand,
        ).toBeNull()
    })

    it.each([
        ['1', 0],
        ['3', 1],
        ['4', 2],
        ['5', 2],
        ['6', 3],
        ['7', 3],
    ])(
        'turns a club thrown as a %s %i times',
        (siteswap, expectedSpinCount) => {
            const { start, end } = createDefaultTimeline(siteswap, 'clubs')
                .props[0].entries[0].flight!

            expect(
                Math.round(Math.abs(end.angle - start.angle) / (2 * Math.PI)),
            ).toBe(expectedSpinCount)
        },
    )

    it.each(['[33]', '(4x,4x)'])(
        'keeps the simultaneous throws of %s apart',
        siteswap => {
            const timeline = createDefaultTimeline(siteswap)
            const distances = range(0, 3, 0.02).map(beat => {
                const [first, second] = getPropPoses(timeline, beat)
                return getDistance(first, second)
            })

            expect(Math.min(...distances)).toBeGreaterThan(8)
        },
    )

    it('has one track for each prop of any pattern', () => {
        fc.assert(
            fc.property(jugglableSiteswapArbitrary, siteswap => {
                expect(createDefaultTimeline(siteswap).props).toHaveLength(
                    parsePattern(siteswap).propCount,
                )
            }),
            { seed: PROPERTY_SEED },
        )
    })

    it('lets no prop of any pattern jump', () => {
        fc.assert(
            fc.property(jugglableSiteswapArbitrary, siteswap => {
                expect(
                    measureLargestJump(
                        createDefaultTimeline(siteswap, 'clubs'),
                    ),
                ).toBeCloseTo(0)
            }),
            { seed: PROPERTY_SEED, numRuns: 300 },
        )
    })
})
