import { parseSiteswapInput } from '../../src/models/trick-form'
import { translateSiteswapError } from '../../src/locales/siteswap-error'
import { translators } from '../../src/locales/translators'

function getErrorMessage(language, text) {
    return translateSiteswapError(
        translators[language].t,
        parseSiteswapInput(text),
    )
}

describe('translateSiteswapError', () => {
    it.each([
        ['en', '5-3-1', '“-” is not a throw'],
        ['en', '5$', '“$” is not a throw'],
        ['en', '3🤹', '“🤹” is not a throw'],
        ['en', '54', 'the throws average 4.5,'],
        ['en', '433', 'the throws average 3.333,'],
        ['en', '543', 'the 5 and the 4 land on the same beat'],
        ['en', 'cake', 'a pattern for 14 props, and a trick can have 1 to 9'],
        ['pl', '54', 'wynosi 4,5,'],
        ['pl', 'cake', 'wzór na 14 rekwizytów'],
        ['pl', 'm', 'wzór na 22 rekwizyty'],
    ])('names the cause in %s for %p', (language, text, expectedCause) => {
        expect(getErrorMessage(language, text)).toContain(expectedCause)
    })

    it('names the length limit', () => {
        expect(getErrorMessage('en', '3'.repeat(201))).toBe(
            'Too long: use at most 200 characters.',
        )
    })
})
