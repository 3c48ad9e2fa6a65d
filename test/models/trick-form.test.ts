import { customTrickRecordSchema } from '../../src/models/export-file'
import fc from 'fast-check'
import {
    getTrickFormValues,
    trickFormSchema,
} from '../../src/models/trick-form'

function parseForm(values) {
    return trickFormSchema.safeParse({
        ...getTrickFormValues(),
        name: 'Routine',
        ...values,
    })
}

const texts = fc.string({
    unit: fc.constantFrom(...'aŻ🤹 \n\0\u200b', '\ud83e'),
})

const acceptedFields = fc
    .record({
        name: texts,
        notes: texts,
        siteswap: fc.string({
            unit: fc.constantFrom(...'03459B([ \u200b', '(4,4)', '[54]24'),
            maxLength: 4,
        }),
    })
    .map(values => parseForm(values).data)
    .filter(fields => fields !== undefined)

describe('trickFormSchema', () => {
    it.each([
        ['5 3 1', '531'],
        ['DB97531', 'db97531'],
        ['\u200b441\u00a0\n', '441'],
        [' (6X, 4)* ', '(6x,4)*'],
        [' (4,4)  with a Pirouette', '(4,4) with a Pirouette'],
        ['  ', null],
    ])('stores the siteswap %p as %p', (siteswap, expectedSiteswap) => {
        expect(parseForm({ siteswap }).data.siteswap).toBe(expectedSiteswap)
    })

    it.each(['54', '543', 'cake', '0', '5,3,1'])(
        'rejects the siteswap %p',
        siteswap => {
            expect(parseForm({ siteswap }).error.issues).toMatchObject([
                { path: ['siteswap'] },
            ])
        },
    )

    it('takes the prop count from a valid siteswap', () => {
        expect(
            parseForm({ siteswap: '744', propCount: 2 }).data.propCount,
        ).toBe(5)
    })

    it('keeps the chosen prop count for an unvalidated siteswap', () => {
        expect(
            parseForm({ siteswap: '(4,4)', propCount: 5 }).data.propCount,
        ).toBe(5)
    })

    it('puts a pasted name on one line', () => {
        expect(parseForm({ name: ' Neck\n\tstall ' }).data.name).toBe(
            'Neck stall',
        )
    })

    it.each(['', ' \n', '\u200b'])('rejects the blank name %j', name => {
        expect(parseForm({ name }).error.issues).toMatchObject([
            { path: ['name'], code: 'too_small' },
        ])
    })

    it('keeps the joiner of an emoji in a name', () => {
        expect(parseForm({ name: '🤹\u200d♀️' }).data.name).toBe('🤹\u200d♀️')
    })

    it('keeps the line breaks inside notes', () => {
        expect(parseForm({ notes: 'One\n\nTwo\n' }).data.notes).toBe(
            'One\n\nTwo',
        )
    })

    it('removes a NUL character, at which the phone would truncate the notes', () => {
        expect(parseForm({ notes: 'One\0 two' }).data.notes).toBe('One two')
    })

    describe.each([
        ['name', 80],
        ['siteswap', 200],
        ['notes', 2000],
    ])('length of %s', (field, maxLength) => {
        it(`accepts ${maxLength} characters`, () => {
            expect(parseForm({ [field]: '3'.repeat(maxLength) }).success).toBe(
                true,
            )
        })

        it('rejects one more', () => {
            expect(
                parseForm({ [field]: '3'.repeat(maxLength + 1) }).success,
            ).toBe(false)
        })
    })

    it('produces only fields that the import accepts unchanged', () => {
        fc.assert(
            fc.property(acceptedFields, fields => {
                const record = {
                    ...fields,
                    id: 't1',
                    createdAt: '2026-05-21T18:00:00Z',
                    deleted: false,
                }

                expect(customTrickRecordSchema.parse(record)).toMatchObject(
                    fields,
                )
            }),
            { seed: 1, numRuns: 300 },
        )
    })

    it('changes nothing when a stored trick is saved again', () => {
        fc.assert(
            fc.property(acceptedFields, fields => {
                expect(parseForm(getTrickFormValues(fields)).data).toEqual(
                    fields,
                )
            }),
            { seed: 1, numRuns: 300 },
        )
    })
})
