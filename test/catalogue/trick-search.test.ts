import { BUILT_IN_TRICKS } from '../../src/catalogue/built-in-tricks'
import { customTrickFactory } from '../factories/history-factories'
import fc from 'fast-check'
import { matchesTrickQuery } from '../../src/catalogue/trick-search'

function findBuiltInTrickIds(query) {
    return BUILT_IN_TRICKS.filter(trick => matchesTrickQuery(trick, query)).map(
        trick => trick.id,
    )
}

describe('matchesTrickQuery', () => {
    it.each([
        ['SNAKE', ['snake']],
        ['waz', ['snake']],
        ['WĄŻ', ['snake']],
        ['trzy pilki', ['cascade-3']],
        ['TRZY PIŁKI', ['cascade-3']],
        ['three club', ['cascade-3']],
        ['  cascade  reverse ', ['reverse-cascade']],
        ["burke's", ['burkes-barrage']],
        ['mill’s mess', ['mills-mess']],
        ['yoyo', ['yo-yo']],
        ['5-ball cascade', ['cascade-5']],
        ['kaskada 7', ['cascade-7']],
    ])('finds the name for %p', (query, expectedIds) => {
        expect(findBuiltInTrickIds(query)).toEqual(expectedIds)
    })

    it.each([
        ['423', ['siteswap-423', 'burkes-barrage']],
        ['5 3 1', ['siteswap-531']],
        ['(4, 2X)', ['box']],
        ['[', ['multiplex-5']],
    ])('finds the siteswap for %p', (query, expectedIds) => {
        expect(findBuiltInTrickIds(query)).toEqual(expectedIds)
    })

    it.each(['.*', '%', '\\'])('treats %p as plain text', query => {
        expect(findBuiltInTrickIds(query)).toEqual([])
    })

    it('matches every trick for a blank query', () => {
        expect(findBuiltInTrickIds(' ')).toHaveLength(30)
    })

    it('finds any custom trick by any prefix of its name', () => {
        const characters = fc.oneof(
            fc.constantFrom(...'135 -Łż’'),
            fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
        )
        const texts = fc.string({ unit: characters })

        fc.assert(
            fc.property(texts, texts, (prefix, suffix) => {
                const trick = customTrickFactory.build({
                    name: prefix + suffix,
                })

                expect(matchesTrickQuery(trick, prefix)).toBe(true)
            }),
            { seed: 1, numRuns: 300 },
        )
    })
})
