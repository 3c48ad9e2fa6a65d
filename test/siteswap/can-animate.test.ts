import { canAnimateSiteswap } from '../../src/siteswap/can-animate'
import fc from 'fast-check'
import { PROPERTY_SEED, jugglableSiteswapArbitrary } from './pattern-helpers'

describe('canAnimateSiteswap', () => {
    it('is true for any siteswap that can be juggled with 1 to 9 props', () => {
        fc.assert(
            fc.property(jugglableSiteswapArbitrary, siteswap => {
                expect(canAnimateSiteswap(siteswap)).toBe(true)
            }),
            { seed: PROPERTY_SEED },
        )
    })

    it.each([null, '', '0', '543', 'a', '(under the leg)'])(
        'is false for %p',
        siteswap => {
            expect(canAnimateSiteswap(siteswap)).toBe(false)
        },
    )
})
