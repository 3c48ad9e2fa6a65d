import { BUILT_IN_TRICKS } from '../../src/catalogue/built-in-tricks'
import { type RunOptions, generateRun } from '../../dev/audio/juggling-sound'
import { countCatches, getCalibration } from '../helpers/detection'

const BOX = '(4,2x)(2x,4)'

/** The distance of the first attempt from a run of 100 catches. */
function measureCountError(options: Omit<RunOptions, 'catchCount'>): number {
    const samples = generateRun({ catchCount: 100, ...options })
    const [catchCount] = countCatches(samples, {
        siteswap: options.siteswap,
        calibration: getCalibration(options.propId),
    })
    return Math.abs(catchCount - 100)
}

describe('counting tricks', () => {
    it.each(
        BUILT_IN_TRICKS.map(({ id, siteswap }, index) => ({
            id,
            siteswap,
            seed: index + 1,
        })),
    )('counts 100 catches of $id to within 2', ({ siteswap, seed }) => {
        expect(measureCountError({ siteswap, seed })).toBeLessThanOrEqual(2)
    })

    it.each([BOX, '(4,4)(0,4)', '(4,4)', '51'])(
        'counts 100 catches of %s to within 2 when one hand is 100 ms late',
        siteswap => {
            expect(
                measureCountError({ siteswap, handOffsetMs: 100 }),
            ).toBeLessThanOrEqual(2)
        },
    )

    it.each([
        { propId: 'clubs', siteswap: '3', beatMs: 420 },
        { propId: 'clubs', siteswap: '(4,4)', beatMs: 360 },
        { propId: 'rings', siteswap: '5', beatMs: 280 },
    ] as const)(
        'counts 100 catches of $siteswap with $propId to within 2',
        options => {
            expect(measureCountError(options)).toBeLessThanOrEqual(2)
        },
    )

    it('does not count a cascade double with Box selected', () => {
        expect(
            countCatches(generateRun({ catchCount: 100, siteswap: '3' }), {
                siteswap: BOX,
            }),
        ).toEqual([100])
    })
})
