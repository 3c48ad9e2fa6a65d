import { parsePattern } from './pattern-helpers'
import { traceOrbits } from '../../src/siteswap/trace-orbits'

describe('traceOrbits', () => {
    it('follows each prop until its throws repeat', () => {
        const orbits = traceOrbits(parsePattern('531'))

        expect(
            orbits.map(({ throws }) => throws.map(({ value }) => value)),
        ).toEqual([
            [5, 1],
            [3, 3],
            [1, 5],
        ])
    })

    it('orders the props by their first throw', () => {
        const orbits = traceOrbits(parsePattern('[54]24'))

        expect(orbits.map(({ throws }) => throws[0].beat)).toEqual([
            0, 0, 1, 2, 3,
        ])
    })
})
