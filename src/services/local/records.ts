import type { Database } from '../../types/database'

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
