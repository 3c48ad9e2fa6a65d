import { drawDiagram } from '../../../src/siteswap/drawing/draw-diagram'
import { parsePattern } from '../pattern-helpers'

function drawNodes(siteswap: string) {
    return drawDiagram(parsePattern(siteswap)).nodes
}

describe('drawDiagram', () => {
    it('labels the beats with the siteswap, zeros included', () => {
        expect(
            drawNodes('330')
                .map(({ label }) => label)
                .join(''),
        ).toBe('3303303303')
    })

    it('marks a synchronous crossing throw with x', () => {
        expect(
            drawNodes('(4,2x)*')
                .slice(0, 2)
                .map(({ label }) => label),
        ).toEqual(['4', '2x'])
    })

    it('assigns each throw to its prop', () => {
        expect(drawNodes('441').map(({ propIndex }) => propIndex)).toEqual([
            0, 1, 2, 2, 0, 1, 1, 2, 0, 0,
        ])
    })

    it('shows the first 24 beats of a longer pattern', () => {
        expect(drawNodes('531'.repeat(20))).toHaveLength(24)
    })
})
