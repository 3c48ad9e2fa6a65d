import { BUILT_IN_TRICKS } from '../../src/catalogue/built-in-tricks'
import { customTrickFactory } from '../factories/history-factories'
import {
    EMPTY_FILTER,
    buildTrickSections,
    listPropCountOptions,
} from '../../src/catalogue/trick-sections'

function createItems(customTricks = []) {
    return [...BUILT_IN_TRICKS, ...customTricks].map(trick => ({
        trick,
        recordCatches: null,
    }))
}

function getTrickIdsBySection(items, filterFields) {
    const sections = buildTrickSections(items, {
        ...EMPTY_FILTER,
        ...filterFields,
    })
    return Object.fromEntries(
        sections.map(({ key, data }) => [
            key,
            data.map(({ trick }) => trick.id),
        ]),
    )
}

describe('buildTrickSections', () => {
    it('puts custom tricks before the built-in ones of each difficulty', () => {
        const items = createItems([customTrickFactory.build()])

        const sections = buildTrickSections(items, EMPTY_FILTER)

        expect(sections.map(({ key, data }) => [key, data.length])).toEqual([
            ['custom', 1],
            ['beginner', 10],
            ['intermediate', 11],
            ['advanced', 9],
        ])
    })

    it('lists the newest custom trick first', () => {
        const items = createItems([
            customTrickFactory.build({ id: 'older', createdAt: 1 }),
            customTrickFactory.build({ id: 'newer', createdAt: 2 }),
        ])

        expect(getTrickIdsBySection(items).custom).toEqual(['newer', 'older'])
    })

    it('applies difficulty and prop count to custom and built-in tricks', () => {
        const items = createItems([
            customTrickFactory.build({
                id: 'match',
                difficulty: 'advanced',
                propCount: 4,
            }),
            customTrickFactory.build({ difficulty: 'beginner', propCount: 4 }),
        ])

        expect(
            getTrickIdsBySection(items, {
                difficulty: 'advanced',
                propCount: 4,
            }),
        ).toEqual({
            custom: ['match'],
            advanced: ['siteswap-5551', 'siteswap-534'],
        })
    })

    it('combines the query with the other filters', () => {
        expect(
            getTrickIdsBySection(createItems(), {
                query: 'fountain',
                difficulty: 'advanced',
            }),
        ).toEqual({ advanced: ['fountain-6'] })
    })
})

describe('listPropCountOptions', () => {
    it('includes the prop count of a custom trick', () => {
        const items = createItems([customTrickFactory.build({ propCount: 1 })])

        expect(listPropCountOptions(items, EMPTY_FILTER)).toEqual([
            1, 2, 3, 4, 5, 6, 7,
        ])
    })

    it('keeps a selected prop count that no trick has', () => {
        expect(
            listPropCountOptions(createItems(), {
                ...EMPTY_FILTER,
                propCount: 9,
            }),
        ).toEqual([2, 3, 4, 5, 6, 7, 9])
    })
})
