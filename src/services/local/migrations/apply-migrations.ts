import { CREATE_SCHEMA } from './001-create-schema'
import type { Database } from '../../../types/database'

/** The entry at index N upgrades version N to N + 1. A released entry never changes. */
const MIGRATIONS: string[][] = [CREATE_SCHEMA]

export const SCHEMA_VERSION = MIGRATIONS.length

/** Applies each missing migration in a transaction of its own. A newer database stays untouched. */
export async function applyMigrations(
    database: Database,
): Promise<'ready' | 'newerVersion'> {
    const [{ user_version: storedVersion }] = await database.query<{
        user_version: number
    }>('PRAGMA user_version')
    if (storedVersion > SCHEMA_VERSION) {
        return 'newerVersion'
    }
    for (let version = storedVersion; version < SCHEMA_VERSION; version++) {
        await database.executeBatch([
            ...MIGRATIONS[version].map(sql => ({ sql })),
            { sql: `PRAGMA user_version = ${version + 1}` },
        ])
    }
    return 'ready'
}
