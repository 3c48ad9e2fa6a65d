import { createUnpreparedDatabase } from '../fakes/test-database'
import initSqlJs from 'sql.js'
import { readFixture } from './history-files'

/** Returns the database file of version 1, as the system's backup restores it before the first launch. */
export async function restoreVersion1Database() {
    const sqlJs = await initSqlJs()
    const connection = new sqlJs.Database()
    connection.exec(readFixture('version-1/database.sql'))
    return createUnpreparedDatabase(connection.export())
}
