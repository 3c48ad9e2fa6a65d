import fc from 'fast-check'
import { findNewRecord, findTargetPropId } from '../../src/utils/new-records'

function buildBest(propId, catches) {
    return { propId, catches, durationMs: 0 }
}

describe('findNewRecord', () => {
    it('reports 41 with clubs as a best with that prop, beside 500 with balls', () => {
        const earlierBests = [buildBest('balls', 500), buildBest('clubs', 40)]

        expect(
            findNewRecord(buildBest('clubs', 41), 'catches', earlierBests),
        ).toEqual({
            metric: 'catches',
            scope: 'prop',
            value: 41,
            previousValue: 40,
        })
    })

    it('reports no first record for 0 catches', () => {
        expect(findNewRecord(buildBest('balls', 0), 'catches', [])).toBeNull()
    })

    it('reports no record that a later result has beaten', () => {
        expect(
            findNewRecord(
                buildBest('balls', 31),
                'catches',
                [buildBest('balls', 30)],
                [buildBest('balls', 32)],
            ),
        ).toBeNull()
    })

    it('keeps a record that a later result has only tied', () => {
        expect(
            findNewRecord(
                buildBest('balls', 31),
                'catches',
                [],
                [buildBest('balls', 31)],
            ),
        ).toMatchObject({ scope: 'trick' })
    })

    it("reports the trick's record exactly when the result exceeds every earlier one", () => {
        const bestArbitrary = fc.record({
            propId: fc.constantFrom('balls', 'clubs', 'rings'),
            catches: fc.integer({ min: 1, max: 8 }),
        })

        fc.assert(
            fc.property(
                bestArbitrary,
                fc.array(bestArbitrary),
                (result, earlierBests) => {
                    const record = findNewRecord(
                        result,
                        'catches',
                        earlierBests,
                    )

                    expect(record?.scope === 'trick').toBe(
                        earlierBests.every(
                            best => result.catches > best.catches,
                        ),
                    )
                },
            ),
            { seed: 1 },
        )
    })
})

describe('findTargetPropId', () => {
    it("aims at the trick's record while one prop has been trained", () => {
        expect(findTargetPropId([buildBest('balls', 500)], 'clubs')).toBeNull()
    })
})
