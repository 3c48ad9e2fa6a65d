import { parsePattern } from './pattern-helpers'
import { parseSiteswap } from '../../src/siteswap/parse-siteswap'

describe('parseSiteswap', () => {
    it('alternates the hands, starting with the right', () => {
        expect(parsePattern('51').beats).toEqual([
            { throws: [{ hand: 'right', value: 5, targetHand: 'left' }] },
            { throws: [{ hand: 'left', value: 1, targetHand: 'right' }] },
        ])
    })

    it('mirrors a siteswap of odd length', () => {
        expect(parsePattern('531')).toEqual(parsePattern('531531'))
    })

    it('reads a 0 as a beat without throws', () => {
        expect(parsePattern('40').beats[1].throws).toEqual([])
    })

    it('reads a multiplex as several throws from one hand', () => {
        expect(parsePattern('[54]24').beats[0].throws).toEqual([
            { hand: 'right', value: 5, targetHand: 'left' },
            { hand: 'right', value: 4, targetHand: 'right' },
        ])
    })

    it('reads a synchronous pair as left, right and an empty beat', () => {
        expect(parsePattern('(4x,2x)').beats).toEqual([
            {
                throws: [
                    { hand: 'left', value: 4, targetHand: 'right' },
                    { hand: 'right', value: 2, targetHand: 'left' },
                ],
            },
            { throws: [] },
        ])
    })

    it('expands * to the mirror image', () => {
        expect(parsePattern('(6x,0)*')).toEqual(parsePattern('(6x,0)(0,6x)'))
    })

    it.each([
        ['0', 0],
        ['3', 3],
        ['x', 33],
        ['[33]', 6],
        ['[303]', 6],
        ['(4,4)(0,4)', 3],
        [' ( [6 6X], 2 ) * ', 7],
    ])('finds that "%s" has %i props', (siteswap, expectedPropCount) => {
        expect(parsePattern(siteswap).propCount).toBe(expectedPropCount)
    })

    it.each([
        '',
        '3*',
        '[]',
        '[3',
        '[[3]]',
        '(4)',
        '(4,4',
        '(4,4)3',
        '(3,3)',
        '(44,4)',
        '([],4)',
        '(0x,0x)',
        '(4,4)**',
    ])('reports a syntax error in "%s"', siteswap => {
        expect(parseSiteswap(siteswap)).toEqual({
            success: false,
            reason: 'syntax',
        })
    })

    it('reports an average that is not whole', () => {
        expect(parseSiteswap('[64]3')).toEqual({
            success: false,
            reason: 'fractionalAverage',
        })
    })

    it.each(['432', '[75]2', '(4x,4)'])(
        'reports the collision in %s',
        siteswap => {
            expect(parseSiteswap(siteswap)).toEqual({
                success: false,
                reason: 'collision',
            })
        },
    )
})
