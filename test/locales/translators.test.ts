import { en } from '../../src/locales/en'
import { pl } from '../../src/locales/pl'
import { translateTrickName } from '../../src/locales/trick-name'
import { translators } from '../../src/locales/translators'

/** Lists each placeholder as `key {{name}}`. `count` is optional, since a singular may spell it out. */
function listPlaceholders(messages, prefix = '') {
    return Object.entries(messages).flatMap(([key, value]) => {
        const path = `${prefix}${key.replace(/_(one|few|many|other)$/, '')}`
        return typeof value === 'string'
            ? (value.match(/{{(?!count\b)\w+}}/g) ?? []).map(
                  placeholder => `${path} ${placeholder}`,
              )
            : listPlaceholders(value, `${path}.`)
    })
}

it.each([
    [1, '1 złapanie'],
    [2, '2 złapania'],
    [5, '5 złapań'],
    [12, '12 złapań'],
    [22, '22 złapania'],
])('uses the Polish plural for %i', (count, expectedText) => {
    expect(translators.pl.t('common.catchCount', { count })).toBe(expectedText)
})

it('has the same placeholders in both languages', () => {
    expect(new Set(listPlaceholders(pl))).toEqual(new Set(listPlaceholders(en)))
})

it('does not interpret a custom name as a translation', () => {
    const name = '{{count}} <b>$t(common.save)</b>'

    expect(
        translateTrickName(translators.en.t, { name, nameKey: null }, 'balls'),
    ).toBe(name)
})
