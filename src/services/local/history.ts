import { ATTEMPTS_TABLE } from './attempts'
import type { Attempt } from '../../models/attempt'
import type { HistoryCounts } from '../../models/history'
import { SESSIONS_TABLE } from './sessions'
import type { Session } from '../../models/session'
import { buildSelect } from './table'
import type { Database, SqlStatement } from '../../types/database'

const DEFAULT_CACHE_SIZE_KIB = 2000

/** Trades memory for fewer page writes. SQLite allocates only the pages that it uses. */
const BULK_CACHE_SIZE_KIB = 64 * 1024

export async function selectHistoryCounts(
    database: Database,
): Promise<HistoryCounts> {
    const [counts] = await database.query<HistoryCounts>(
        `SELECT (SELECT COUNT(*) FROM sessions) AS sessionCount,
                (SELECT COUNT(*) FROM attempts) AS attemptCount,
                (SELECT COUNT(*) FROM tricks WHERE built_in = 0) AS customTrickCount`,
    )
    return counts
}

export function selectAllSessions(database: Database): Promise<Session[]> {
    return database.query<Session>(
        `${buildSelect(SESSIONS_TABLE)} ORDER BY started_at, id`,
    )
}

/**
 * Returns at most `limit` attempts that follow `previousId`, or the first ones for null.
 * They are in insertion order, which decides between attempts with the same `createdAt`.
 */
export function selectAttemptPage(
    database: Database,
    previousId: string | null,
    limit: number,
): Promise<Attempt[]> {
    return database.query<Attempt>(
        `${buildSelect(ATTEMPTS_TABLE)}
         WHERE rowid > COALESCE((SELECT rowid FROM attempts WHERE id = ?), 0)
         ORDER BY rowid LIMIT ?`,
        [previousId, limit],
    )
}

/** Returns those of `attemptIds` that are stored. */
export async function selectStoredAttemptIds(
    database: Database,
    attemptIds: string[],
): Promise<Set<string>> {
    const rows = await database.query<{ id: string }>(
        'SELECT id FROM attempts WHERE id IN (SELECT value FROM json_each(?))',
        [JSON.stringify(attemptIds)],
    )
    return new Set(rows.map(row => row.id))
}

/** Deletes all attempts, sessions and custom tricks. A foreign key clears a selected custom trick. */
export function buildHistoryDeletes(): SqlStatement[] {
    return [
        { sql: 'DELETE FROM attempts' },
        { sql: 'DELETE FROM sessions' },
        { sql: 'DELETE FROM tricks WHERE built_in = 0' },
    ]
}

/** Random ids touch index pages in random order, so a large transaction needs a larger page cache. */
export function executeBulkBatch(
    database: Database,
    statements: SqlStatement[],
): Promise<void> {
    return database.executeBatch([
        { sql: `PRAGMA cache_size = -${BULK_CACHE_SIZE_KIB}` },
        ...statements,
        { sql: `PRAGMA cache_size = -${DEFAULT_CACHE_SIZE_KIB}` },
    ])
}
