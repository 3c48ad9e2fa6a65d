import { BUILT_IN_TRICKS } from '../../src/catalogue/built-in-tricks'
import { DIFFICULTIES } from '../../src/models/trick'
import { catalogue as englishCatalogue } from '../../src/locales/en/catalogue'
import { parsePattern } from '../siteswap/pattern-helpers'
import { catalogue as polishCatalogue } from '../../src/locales/pl/catalogue'

describe('BUILT_IN_TRICKS', () => {
    it('has 10 beginner, 11 intermediate and 9 advanced tricks', () => {
        const trickCounts = DIFFICULTIES.map(
            difficulty =>
                BUILT_IN_TRICKS.filter(trick => trick.difficulty === difficulty)
                    .length,
        )

        expect(trickCounts).toEqual([10, 11, 9])
    })

    it.each(BUILT_IN_TRICKS)(
        'gives $id the prop count of its siteswap',
        ({ siteswap, propCount }) => {
            expect(parsePattern(siteswap!).propCount).toBe(propCount)
        },
    )
})

describe.each([
    {
        language: 'English',
        catalogue: englishCatalogue,
        stems: { balls: '-ball', clubs: '-club', rings: '-ring' },
    },
    {
        language: 'Polish',
        catalogue: polishCatalogue,
        stems: { balls: 'pił', clubs: 'maczug', rings: 'obręcz' },
    },
])('the $language catalogue', ({ catalogue, stems }) => {
    const entries = Object.values(catalogue)

    it('has an entry for each built-in trick', () => {
        expect(Object.keys(catalogue)).toEqual(
            BUILT_IN_TRICKS.map(({ nameKey }) => nameKey),
        )
    })

    it.each(['name', 'description', 'tip'] as const)(
        'gives each trick its own %s',
        field => {
            expect(new Set(entries.map(entry => entry[field])).size).toBe(30)
        },
    )

    it.each(entries.filter(({ name }) => name.includes(stems.balls)))(
        'has $name for clubs and rings too',
        entry => {
            expect(entry).toMatchObject({
                name_clubs: expect.stringContaining(stems.clubs),
                name_rings: expect.stringContaining(stems.rings),
            })
        },
    )
})
