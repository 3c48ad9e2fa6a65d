import { validateSiteswap } from '../../src/siteswap/validate-siteswap'
import { cross, range } from 'd3-array'

/** Every sequence of `length` throw values that add up to `sum`. */
function listSequences(length: number, sum: number): string[] {
    if (length === 1) {
        return [sum.toString(36)]
    }
    return range(sum + 1).flatMap(value =>
        listSequences(length - 1, sum - value).map(
            suffix => value.toString(36) + suffix,
        ),
    )
}

describe('validateSiteswap', () => {
    it.each([
        ['1', 1],
        ['531', 3],
        ['534', 4],
        ['9', 9],
    ])('accepts %s with %i props', (siteswap, propCount) => {
        expect(validateSiteswap(siteswap)).toEqual({
            status: 'valid',
            propCount,
        })
    })

    it('ignores spaces', () => {
        expect(validateSiteswap('5 3 1')).toEqual({
            status: 'valid',
            propCount: 3,
        })
    })

    it('ignores letter case', () => {
        expect(validateSiteswap('DB97531')).toEqual({
            status: 'valid',
            propCount: 7,
        })
    })

    it.each([
        [' ', { reason: 'empty' }],
        ['5-3', { reason: 'badCharacter', character: '-' }],
        ['3🤹', { reason: 'badCharacter', character: '🤹' }],
        ['54', { reason: 'fractionalAverage', average: 4.5 }],
        [
            '543',
            {
                reason: 'collision',
                collidingThrows: ['5', '4'],
                reordering: '534',
            },
        ],
        [
            'cba',
            {
                reason: 'collision',
                collidingThrows: ['c', 'b'],
                reordering: null,
            },
        ],
        ['0', { reason: 'propCountOutOfRange', propCount: 0 }],
        ['cake', { reason: 'propCountOutOfRange', propCount: 14 }],
    ])('rejects "%s" with %j', (siteswap, expectedError) => {
        expect(validateSiteswap(siteswap)).toEqual({
            status: 'invalid',
            ...expectedError,
        })
    })

    it.each([
        ['(4,2x)*', 3],
        ['[54]24', 5],
        ['(4x,4)', null],
        ['[99]', null],
        ['3 (under the leg)', null],
    ])(
        'leaves "%s" unvalidated and suggests %p props',
        (siteswap, suggestedPropCount) => {
            expect(validateSiteswap(siteswap)).toEqual({
                status: 'unvalidated',
                suggestedPropCount,
            })
        },
    )

    it.each(cross([1, 2, 3, 4, 5], [1, 2, 3, 4]))(
        'accepts (b+1)^n - b^n sequences for n = %i and b = %i',
        (length, propCount) => {
            const validSequences = listSequences(
                length,
                length * propCount,
            ).filter(siteswap => validateSiteswap(siteswap).status === 'valid')

            expect(validSequences).toHaveLength(
                (propCount + 1) ** length - propCount ** length,
            )
        },
    )
})
