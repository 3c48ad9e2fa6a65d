import { DIFFICULTIES } from '../../../../src/models/trick'
import { PROP_IDS } from '../../../../src/models/prop'
import { canAnimateSiteswap } from '../../../../src/siteswap/can-animate'
import { createFakeServices } from '../../../fakes/fake-services'
import { createGeneratedCalibration } from '../../../../dev/audio/generated-calibration'
import { deleteAllData } from '../../../../src/services/data/stored-history'
import fc from 'fast-check'
import { importHistory } from '../../../../src/services/data/transfer/import-history'
import { pickImportFile } from '../../../../src/services/data/transfer/pick-import-file'
import { saveCalibration } from '../../../../src/services/data/props'
import { translateRejection } from '../../../../src/locales/transfer-messages'
import { translators } from '../../../../src/locales/translators'
import { trickFormSchema } from '../../../../src/models/trick-form'
import {
    buildFileText,
    createTextPicker,
    exportText,
    importText,
    readAllTables,
} from '../../../helpers/history-files'
import { seedCustomTrick, seedSession } from '../../../helpers/seed-database'

const calibration = createGeneratedCalibration('balls')

const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 10 })
const timeMsArbitrary = fc.integer({ min: 0, max: Date.UTC(2100, 0) })

const trickArbitrary = fc.record({
    name: textArbitrary.map(text => `"${text}\\`),
    notes: textArbitrary.map(text => `${text}\n${text}`),
    siteswap: fc.constantFrom('', '5 3 1', '(4,4)', '[free text]'),
    difficulty: fc.constantFrom(...DIFFICULTIES),
    propCount: fc.integer({ min: 1, max: 9 }),
    createdAt: timeMsArbitrary,
    deleted: fc.boolean(),
})

const attemptArbitrary = fc.record({
    catches: fc.nat(1_000_000),
    durationMs: fc.nat(86_400_000),
    endedBy: fc.constantFrom('drop', 'timeout', 'stop', 'manual'),
    createdAt: timeMsArbitrary,
})

const historyArbitrary = fc.record({
    calibratedPropIds: fc.subarray([...PROP_IDS]),
    tricks: fc.array(trickArbitrary, { maxLength: 3 }),
    sessions: fc.array(
        fc.record({
            trickIndex: fc.nat(3),
            propId: fc.constantFrom(...PROP_IDS),
            startedAt: timeMsArbitrary,
            attempts: fc.array(attemptArbitrary, {
                minLength: 1,
                maxLength: 4,
            }),
        }),
        { maxLength: 4 },
    ),
})

async function createSeededServices({ calibratedPropIds, tricks, sessions }) {
    const services = await createFakeServices()
    const trickIds = []
    for (const propId of calibratedPropIds) {
        await saveCalibration(services, { propId, calibration })
    }
    for (const fields of tricks) {
        const trick = await seedCustomTrick(services, {
            ...fields,
            ...trickFormSchema.parse(fields),
            hasAnimation: canAnimateSiteswap(fields.siteswap),
        })
        trickIds.push(trick.id)
    }
    for (const { trickIndex, attempts, ...fields } of sessions) {
        await seedSession(
            services,
            { ...fields, trickId: trickIds[trickIndex] ?? 'shower' },
            attempts,
        )
    }
    return services
}

/** Returns the path of every value in `json`, such as `attempts.0.catches`. */
function listPaths(json) {
    if (typeof json !== 'object' || json === null) {
        return []
    }
    return Object.entries(json).flatMap(([key, value]) => [
        key,
        ...listPaths(value).map(path => `${key}.${path}`),
    ])
}

/** True if `text` is rejected with a complete message, or imports into a history that exports and imports again. */
async function isHandledCleanly(services, text) {
    const file = await pickImportFile(createTextPicker(text))
    if (file.status === 'rejected') {
        return /^[A-Z].{10,200}\.(\nField .+)?$/s.test(
            translateRejection(translators.en.t, file.rejection),
        )
    }
    await importHistory(services, { history: file.history, mode: 'replace' })
    const exportedFile = await pickImportFile(
        createTextPicker(await exportText(services)),
    )
    return exportedFile.status === 'accepted'
}

it('restores every table with export, deletion and Replace', async () => {
    await fc.assert(
        fc.asyncProperty(historyArbitrary, async history => {
            const services = await createSeededServices(history)
            const expectedTables = await readAllTables(services)
            const text = await exportText(services)
            await deleteAllData(services)

            await importText(services, text, 'replace')

            expect(await readAllTables(services)).toEqual(expectedTables)
        }),
        { seed: 1, numRuns: 30 },
    )
})

it('changes nothing with a second Merge', async () => {
    await fc.assert(
        fc.asyncProperty(
            historyArbitrary,
            historyArbitrary,
            async (storedHistory, fileHistory) => {
                const text = await exportText(
                    await createSeededServices(fileHistory),
                )
                const services = await createSeededServices(storedHistory)
                await importText(services, text, 'merge')
                const expectedTables = await readAllTables(services)

                await importText(services, text, 'merge')

                expect(await readAllTables(services)).toEqual(expectedTables)
            },
        ),
        { seed: 2, numRuns: 20 },
    )
})

describe('a mutated file', () => {
    const cleanText = buildFileText()
    const valueArbitrary = fc.oneof(
        fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
        fc.integer(),
        fc.constantFrom(
            undefined,
            '',
            's1',
            't1',
            'a1',
            'shower',
            '__proto__',
            '2026-03-29T17:10:00Z',
        ),
    )
    const changedValueArbitrary = fc
        .tuple(
            fc.constantFrom(...listPaths(JSON.parse(cleanText))),
            valueArbitrary,
        )
        .map(([path, value]) => buildFileText({ [path]: value }))
    const changedTextArbitrary = fc
        .tuple(fc.nat(cleanText.length), fc.nat(3), fc.string({ maxLength: 2 }))
        .map(
            ([index, deletedLength, insertedText]) =>
                cleanText.slice(0, index) +
                insertedText +
                cleanText.slice(index + deletedLength),
        )

    it.each([
        ['value', changedValueArbitrary],
        ['character', changedTextArbitrary],
    ])(
        'is imported or rejected with a message after any changed %s',
        async (_unit, fileTextArbitrary) => {
            const services = await createFakeServices()

            await fc.assert(
                fc.asyncProperty(fileTextArbitrary, async text => {
                    expect(await isHandledCleanly(services, text)).toBe(true)
                }),
                { seed: 3, numRuns: 300 },
            )
        },
    )
})
