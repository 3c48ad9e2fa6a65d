import type { Database } from '../../types/database'

/** Returns each local date that has an attempt, oldest first. */
export async function selectPracticeDates(
    database: Database,
): Promise<string[]> {
    const rows = await database.query<{ localDate: string }>(
        `SELECT DISTINCT local_date AS localDate FROM sessions
         WHERE EXISTS (SELECT 1 FROM attempts WHERE session_id = sessions.id)
         ORDER BY local_date`,
    )
    return rows.map(row => row.localDate)
}
