import { createFakeServices } from '../../../fakes/fake-services'
import { createMemoryDatabase } from '../../../../dev/stand-ins/memory-database'
import { prepareDatabase } from '../../../../src/services/data/prepare-database'
import { restoreVersion1Database } from '../../../helpers/restore-database'
import {
    exportText,
    importText,
    readFixture,
} from '../../../helpers/history-files'

const exportFileText = readFixture('version-1/export.json')
const { props, customTricks, sessions, attempts } = JSON.parse(exportFileText)
const expectedLists = { props, customTricks, sessions, attempts }

function readSchema(database) {
    return database.query('SELECT name, sql FROM sqlite_schema ORDER BY name')
}

it('imports every record of a version 1 export file', async () => {
    const services = await createFakeServices()

    await importText(services, exportFileText)

    expect(JSON.parse(await exportText(services))).toMatchObject(expectedLists)
})

it('reads every record of a version 1 database', async () => {
    const services = await createFakeServices({
        database: await restoreVersion1Database(),
    })

    await prepareDatabase(services.database)

    expect(JSON.parse(await exportText(services))).toMatchObject(expectedLists)
})

it('migrates a version 1 database to the schema of a fresh install', async () => {
    const database = await restoreVersion1Database()

    await prepareDatabase(database)

    expect(await readSchema(database)).toEqual(
        await readSchema(await createMemoryDatabase()),
    )
})
