import { PROPERTY_SEED } from './pattern-helpers'
import fc from 'fast-check'
import { reorderThrows } from '../../src/siteswap/reorder-throws'
import { sort, sum } from 'd3-array'

/** Up to 200 values. The last one makes the average an integer. */
const valuesArbitrary = fc
    .array(fc.nat(35), { maxLength: 199, size: 'max' })
    .map(values => {
        const length = values.length + 1
        return [...values, length - (sum(values) % length)]
    })

describe('reorderThrows', () => {
    it('starts with the first value', () => {
        expect(reorderThrows([4, 3, 2])).toEqual([4, 2, 3])
    })

    it('keeps every value', () => {
        fc.assert(
            fc.property(valuesArbitrary, values => {
                expect(sort(reorderThrows(values))).toEqual(sort(values))
            }),
            { seed: PROPERTY_SEED },
        )
    })

    it('lands every throw on a beat of its own', () => {
        fc.assert(
            fc.property(valuesArbitrary, values => {
                const landingBeats = reorderThrows(values).map(
                    (value, index) => (index + value) % values.length,
                )

                expect(new Set(landingBeats).size).toBe(values.length)
            }),
            { seed: PROPERTY_SEED },
        )
    })
})
