import { createSqlJsDatabase } from '../../dev/stand-ins/sql-js-database'
import initSqlJs from 'sql.js'
import { prepareDatabase } from '../../src/services/data/prepare-database'

/** Without `fileBytes` the database is empty, as before the first launch. */
export async function createUnpreparedDatabase(fileBytes) {
    return createSqlJsDatabase(await initSqlJs(), fileBytes)
}

export async function createTestDatabase() {
    const database = await createUnpreparedDatabase()
    await prepareDatabase(database)
    return database
}
