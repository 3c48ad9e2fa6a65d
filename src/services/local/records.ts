import { ATTEMPTS_TABLE } from './attempts'
import type { Database } from '../../types/database'
import type { RecordMetric } from '../../utils/new-records'
import type { AttemptFilter, DatedAttempt } from '../../models/statistics'

/** Its parameters are the trick id and the prop id or null. */
const SELECT_DATED_ATTEMPTS = `
    SELECT attempts.id, session_id AS sessionId, prop_id AS propId,
           local_date AS localDate, catches, duration_ms AS durationMs
    FROM sessions JOIN attempts ON session_id = sessions.id
    WHERE sessions.trick_id = ? AND prop_id = COALESCE(?, prop_id)`

/** Maps the id of each trick that has an attempt to its highest count with any prop. */
export async function selectRecordCatchesByTrick(
    database: Database,
): Promise<Map<string, number>> {
    const rows = await database.query<{ trickId: string; catches: number }>(
        `SELECT id AS trickId,
                (SELECT MAX(catches) FROM attempts WHERE trick_id = tricks.id) AS catches
         FROM tricks WHERE catches IS NOT NULL`,
    )
    return new Map(rows.map(row => [row.trickId, row.catches]))
}

/** Returns the first attempt with the highest `metric` on `localDate`, which must have an attempt. */
export async function selectBestAttemptOfDay(
    database: Database,
    { trickId, propId }: AttemptFilter,
    localDate: string,
    metric: RecordMetric,
): Promise<DatedAttempt> {
    const [attempt] = await database.query<DatedAttempt>(
        `${SELECT_DATED_ATTEMPTS} AND local_date = ?
         ORDER BY ${ATTEMPTS_TABLE.columns[metric]} DESC, ended_at, created_at, attempts.rowid
         LIMIT 1`,
        [trickId, propId, localDate],
    )
    if (!attempt) {
        throw new Error(
            `trickId ${trickId} has no attempt on localDate ${localDate}`,
        )
    }
    return attempt
}

/** Returns at most `limit` attempts from `startDate` on, newest first. */
export function selectRecentAttempts(
    database: Database,
    { trickId, propId }: AttemptFilter,
    startDate: string,
    limit: number,
): Promise<DatedAttempt[]> {
    return database.query<DatedAttempt>(
        `${SELECT_DATED_ATTEMPTS} AND local_date >= ?
         ORDER BY local_date DESC, ended_at DESC, created_at DESC, attempts.rowid DESC
         LIMIT ?`,
        [trickId, propId, startDate, limit],
    )
}
