import initSqlJs from 'sql.js'
import { prepareDatabase } from '../../src/services/data/prepare-database'
import { type SqlJsDatabase, createSqlJsDatabase } from './sql-js-database'

/** The database of a fresh install, for Node. */
export async function createMemoryDatabase(): Promise<SqlJsDatabase> {
    const database = createSqlJsDatabase(await initSqlJs())
    await prepareDatabase(database)
    return database
}
