import { translators } from '../../src/locales/translators'
import {
    translateHistoryCounts,
    translateRejection,
} from '../../src/locales/transfer-messages'

const MARKUP = '{{count}} <b>$t(app)</b>'

function translateTrickRejection(language, id, value) {
    return translateRejection(translators[language].t, {
        cause: 'unknownTrick',
        field: 'trickId',
        value,
        record: { listName: 'sessions', index: 1, id },
    })
}

it.each([
    ['en', 1, '1 session, 1 attempt, 1 custom trick'],
    ['en', 0, '0 sessions, 0 attempts, 0 custom tricks'],
    ['pl', 1, '1 sesja, 1 próba, 1 własny trik'],
    ['pl', 22, '22 sesje, 22 próby, 22 własne triki'],
    ['pl', 12, '12 sesji, 12 prób, 12 własnych trików'],
])('uses the %s plural forms for %i', (language, count, expectedText) => {
    const text = translateHistoryCounts(translators[language].t, {
        sessionCount: count,
        attemptCount: count,
        customTrickCount: count,
    })

    expect(text.replaceAll('\u00A0', ' ')).toBe(expectedText)
})

it('quotes translation markup from the file literally', () => {
    expect(translateTrickRejection('pl', MARKUP, MARKUP)).toBe(
        `Sesja nr 2 (id "${MARKUP}") dotyczy nieznanego triku.\nPole trickId: "${MARKUP}"`,
    )
})

it('shortens a long value', () => {
    expect(translateTrickRejection('en', undefined, 'x'.repeat(5000))).toBe(
        `Session 2 refers to an unknown trick.\nField trickId: "${'x'.repeat(40)}…"`,
    )
})
