import type { Database } from '../../types/database'

/** Returns the local dates from `firstDate` on that have an attempt, and so need no reminder. */
export async function selectTrainedDatesFrom(
    database: Database,
    firstDate: string,
): Promise<string[]> {
    const rows = await database.query<{ localDate: string }>(
        'SELECT DISTINCT local_date AS localDate FROM sessions WHERE local_date >= ?',
        [firstDate],
    )
    return rows.map(row => row.localDate)
}
