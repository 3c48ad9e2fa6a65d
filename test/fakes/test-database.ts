import { createSqlJsDatabase } from '../../dev/stand-ins/sql-js-database'
import initSqlJs from 'sql.js'

/** Without `fileBytes` the database is empty, as before the first launch. */
export async function createUnpreparedDatabase(fileBytes) {
    return createSqlJsDatabase(await initSqlJs(), fileBytes)
}
