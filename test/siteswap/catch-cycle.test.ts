import { EVEN_CYCLE, createCatchCycles } from '../../src/siteswap/catch-cycle'

function getLikeliestSounds(siteswap: string) {
    return createCatchCycles(siteswap)[0].sounds
}

describe('createCatchCycles', () => {
    it.each([
        ['3', [1]],
        ['40', [2]],
        ['42', [2]],
        ['55500', [1, 1, 3]],
    ])(
        'leaves a gap for each 0 and held 2 of %s',
        (siteswap, expectedIntervals) => {
            const intervals = getLikeliestSounds(siteswap).map(
                sound => sound.intervalBeats,
            )

            expect(intervals.sort()).toEqual(expectedIntervals)
        },
    )

    it.each([
        ['(4,4)', [2]],
        ['(4,2x)(2x,4)', [2]],
        ['(4,4)(0,4)', [1, 2]],
        ['51', [2]],
    ])(
        'has a timing of %s with two catches in one sound',
        (siteswap, expectedCounts) => {
            const countsByCycle = createCatchCycles(siteswap).map(
                ({ sounds }) => sounds.map(sound => sound.catchCount).sort(),
            )

            expect(countsByCycle).toContainEqual(expectedCounts)
        },
    )

    it('lands the quiet 3 of 534 shortly before the 5', () => {
        expect(getLikeliestSounds('534')).toMatchObject([
            { intervalBeats: 1.25, isQuiet: false },
            { intervalBeats: 1.25, isQuiet: true },
            { intervalBeats: 0.5, isQuiet: false },
        ])
    })

    it('rules out a beat of 367 ms for 71', () => {
        expect(createCatchCycles('71')[0].maxBeatMs).toBeLessThan(367)
    })

    it('offers one catch a beat as the last cycle', () => {
        expect(createCatchCycles('441').at(-1)).toBe(EVEN_CYCLE)
    })

    it.each([null, '', '54', '(not validated', '2', '5313333333333'])(
        'offers only one catch a beat for %p',
        siteswap => {
            expect(createCatchCycles(siteswap)).toEqual([EVEN_CYCLE])
        },
    )
})
