import { createFakeServices } from '../../../fakes/fake-services'
import { loadProps } from '../../../../src/services/data/props'
import { selectTrick } from '../../../../src/services/local/tricks'
import {
    buildFileText,
    importText,
    readAllTables,
} from '../../../helpers/history-files'
import {
    loadSettings,
    updateSettings,
} from '../../../../src/services/data/settings'
import { readAttempts, readSessions } from '../../../helpers/read-database'
import { seedCustomTrick, seedSession } from '../../../helpers/seed-database'

const FAILING_STATEMENT = { sql: "INSERT INTO props (id) VALUES ('balls')" }

let services

beforeEach(async () => {
    services = await createFakeServices()
})

async function readBallsNoiseFloorDb() {
    const [balls] = await loadProps(services)
    return balls.calibration.noiseFloorDb
}

/** Counts statements across batches, and replaces the one at `failingIndex` with one that fails. */
function createFailingDatabase(database, failingIndex) {
    let statementCount = 0
    return {
        ...database,
        getStatementCount: () => statementCount,
        executeBatch: statements =>
            database.executeBatch(
                statements.map(statement =>
                    statementCount++ === failingIndex
                        ? FAILING_STATEMENT
                        : statement,
                ),
            ),
    }
}

async function countImportStatements(mode) {
    const database = createFailingDatabase(
        (await createFakeServices()).database,
        null,
    )
    await importText({ database }, buildFileText(), mode)
    return database.getStatementCount()
}

describe.each(['merge', 'replace'])('%s', mode => {
    it('leaves the database unchanged when any one write fails', async () => {
        const trick = await seedCustomTrick(services)
        await seedSession(services, { trickId: trick.id })
        await updateSettings(services, { selectedTrickId: trick.id })
        const expectedTables = await readAllTables(services)
        const statementCount = await countImportStatements(mode)
        expect.hasAssertions()

        for (let index = 0; index < statementCount; index++) {
            const database = createFailingDatabase(services.database, index)
            await expect(
                importText({ database }, buildFileText(), mode),
            ).rejects.toThrow('UNIQUE constraint failed')
            expect(await readAllTables(services)).toEqual(expectedTables)
        }
    })

    it('stores names and notes as text', async () => {
        await importText(services, buildFileText(), mode)

        expect(await selectTrick(services.database, 't1')).toMatchObject({
            name: 'Żółty wąż 🤹',
            notes: "Keep the 3s low'); DROP TABLE attempts; --",
        })
    })

    it('calibrates an uncalibrated prop', async () => {
        await importText(services, buildFileText(), mode)

        expect(await readBallsNoiseFloorDb()).toBe(-72)
    })

    it('keeps a calibration that the file lacks', async () => {
        await importText(services, buildFileText())

        await importText(
            services,
            buildFileText({ 'props.0.calibrated': false }),
            mode,
        )

        expect(await readBallsNoiseFloorDb()).toBe(-72)
    })

    it('skips sessions without attempts', async () => {
        const { skippedCounts } = await importText(
            services,
            buildFileText({ attempts: [] }),
            mode,
        )

        expect(skippedCounts.sessionCount).toBe(3)
        expect(await readSessions(services)).toEqual([])
    })

    it('keeps the built-in tricks and the settings', async () => {
        await updateSettings(services, {
            language: 'pl',
            selectedTrickId: 'shower',
        })
        const { tricks, settings } = await readAllTables(services)

        await importText(services, buildFileText(), mode)

        const tables = await readAllTables(services)
        expect(tables.tricks.slice(0, 30)).toEqual(tricks)
        expect(tables.settings).toEqual(settings)
    })
})

describe('merge into a stored history', () => {
    beforeEach(() => importText(services, buildFileText()))

    it('keeps the stored values of an existing id', async () => {
        const expectedTables = await readAllTables(services)
        const text = buildFileText({
            'props.0.noiseFloorDb': -60,
            'customTricks.0.name': 'Renamed',
            'sessions.0.endedAt': '2026-03-28T18:00:00Z',
            'attempts.0.catches': 99,
        })

        await importText(services, text, 'merge')

        expect(await readAllTables(services)).toEqual(expectedTables)
    })

    it('counts added and skipped records', async () => {
        const result = await importText(
            services,
            buildFileText({ 'attempts.0.id': 'a6' }),
            'merge',
        )

        expect(result).toEqual({
            addedCounts: {
                sessionCount: 0,
                attemptCount: 1,
                customTrickCount: 0,
            },
            skippedCounts: {
                sessionCount: 3,
                attemptCount: 4,
                customTrickCount: 2,
            },
        })
    })

    it('adds no attempt to a stored session of another trick', async () => {
        const text = buildFileText({
            'sessions.1.trickId': 'shower',
            'attempts.2.trickId': 'shower',
            'attempts.2.id': 'a6',
        })

        await importText(services, text, 'merge')

        expect(await readAttempts(services)).toHaveLength(5)
    })
})

describe('replace of a stored history', () => {
    it('deletes sessions that the file lacks', async () => {
        await seedSession(services)

        await importText(services, buildFileText())

        const sessions = await readSessions(services)
        expect(sessions.map(session => session.id)).toEqual(['s1', 's2', 's3'])
    })

    it("takes the file's calibration", async () => {
        await importText(services, buildFileText())

        await importText(
            services,
            buildFileText({ 'props.0.noiseFloorDb': -60 }),
        )

        expect(await readBallsNoiseFloorDb()).toBe(-60)
    })

    it.each([
        ['keeps a selected trick that the file has', 't1', 't1'],
        ['clears a selected trick that the file hides', 't2', null],
        ['clears a selected trick that the file lacks', 't3', null],
    ])('%s', async (_description, trickId, expectedTrickId) => {
        await seedCustomTrick(services, { id: trickId })
        await updateSettings(services, { selectedTrickId: trickId })

        await importText(services, buildFileText())

        expect(await loadSettings(services)).toMatchObject({
            selectedTrickId: expectedTrickId,
        })
    })
})
