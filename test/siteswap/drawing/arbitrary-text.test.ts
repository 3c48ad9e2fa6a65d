import { createTrickTimeline } from '../../../src/catalogue/trick-timeline'
import { drawDiagram } from '../../../src/siteswap/drawing/draw-diagram'
import { drawProp } from '../../../src/siteswap/drawing/draw-prop'
import { drawThumbnail } from '../../../src/siteswap/drawing/draw-thumbnail'
import fc from 'fast-check'
import { formatViewBox } from '../../../src/siteswap/drawing/svg-path'
import { getJugglerPose } from '../../../src/siteswap/animation/poses'
import { getSceneBounds } from '../../../src/siteswap/animation/framing'
import { validateSiteswap } from '../../../src/siteswap/validate-siteswap'
import {
    PROPERTY_SEED,
    jugglableSiteswapArbitrary,
    parsePattern,
} from '../pattern-helpers'
import { PROP_IDS, type PropId } from '../../../src/models/prop'
import { drawArms, drawFace } from '../../../src/siteswap/drawing/draw-juggler'

/** Android's path parser throws on anything else, such as `NaN`. */
const PATH_DATA = /^[MLQCAZ\d .-]*$/

const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
    fc.string({ unit: fc.constantFrom(...'0123456789azx[](),* ') }),
    fc.stringMatching(/^[0-9a-f]{1,4}$/),
    jugglableSiteswapArbitrary,
)

/** The path data of everything that the editor draws for `siteswap`. */
function drawEverything(
    siteswap: string,
    propId: PropId,
    beat: number,
): string {
    const timeline = createTrickTimeline({ id: 'custom', siteswap }, propId)
    if (!timeline) {
        return ''
    }
    const pose = getJugglerPose(timeline, beat)
    const { flights, carries } = drawThumbnail(timeline)
    return [
        formatViewBox(getSceneBounds(timeline)),
        ...Object.values(drawArms(pose, propId, 'front')),
        ...Object.values(drawFace(pose.gazeTarget)),
        ...timeline.props.flatMap((_, index) =>
            Object.values(drawProp(timeline, index, beat, 'front')),
        ),
        ...drawDiagram(parsePattern(siteswap)).propPaths,
        flights,
        carries,
    ].join('')
}

describe('arbitrary text', () => {
    it('never makes validation throw', () => {
        fc.assert(
            fc.property(textArbitrary, text => {
                expect(() => validateSiteswap(text)).not.toThrow()
            }),
            { seed: PROPERTY_SEED, numRuns: 1000 },
        )
    })

    it('never produces malformed path data', () => {
        fc.assert(
            fc.property(
                textArbitrary,
                fc.constantFrom(...PROP_IDS),
                fc.nat(1_000_000),
                (text, propId, beatTenths) => {
                    expect(
                        drawEverything(text, propId, beatTenths / 10),
                    ).toMatch(PATH_DATA)
                },
            ),
            { seed: PROPERTY_SEED, numRuns: 600 },
        )
    })

    it.each([
        ['no flight', '[222222222]0'],
        ['the highest throw', 'z0000'],
        ['199 characters', '9'.repeat(197) + 'a8'],
    ])('draws a pattern with %s', (_, siteswap) => {
        const pathData = drawEverything(siteswap, 'balls', 0.5)

        expect(pathData).toContain('M')
        expect(pathData).toMatch(PATH_DATA)
    })
})
