import type { Database } from '../../types/database'
import { SESSIONS_TABLE } from './sessions'
import type { Session } from '../../models/session'
import { buildSelect } from './table'

/** Returns the dates from `startDate` on that have a session, and so an attempt, oldest first. */
export async function selectPracticeDates(
    database: Database,
    startDate = '',
): Promise<string[]> {
    const rows = await database.query<{ localDate: string }>(
        'SELECT DISTINCT local_date AS localDate FROM sessions WHERE local_date >= ? ORDER BY local_date',
        [startDate],
    )
    return rows.map(row => row.localDate)
}

/** Sums the durations of the sessions that belong to one of `localDates`. */
export async function selectTrainingTimeMs(
    database: Database,
    localDates: string[],
): Promise<number> {
    const [{ durationMs }] = await database.query<{ durationMs: number }>(
        `SELECT TOTAL(ended_at - started_at) AS durationMs FROM sessions
         WHERE local_date IN (${localDates.map(() => '?').join(', ')})`,
        localDates,
    )
    return durationMs
}

/** Returns the latest session of each trained trick, newest first. */
export function selectLatestSessions(database: Database): Promise<Session[]> {
    return database.query<Session>(
        `${buildSelect(SESSIONS_TABLE)} WHERE id IN (
             SELECT (
                 SELECT id FROM sessions WHERE trick_id = tricks.id
                 ORDER BY local_date DESC, started_at DESC LIMIT 1
             ) FROM tricks
         )
         ORDER BY local_date DESC, started_at DESC`,
    )
}
