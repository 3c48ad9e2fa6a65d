import type { PropBest } from '../../models/prop-best'
import type { Session } from '../../models/session'
import type { Database, SqlValue } from '../../types/database'

function selectBestsWhere(
    database: Database,
    sessionCondition: string,
    parameters: SqlValue[],
): Promise<PropBest[]> {
    return database.query<PropBest>(
        `SELECT prop_id AS propId, MAX(catches) AS catches, MAX(duration_ms) AS durationMs
         FROM sessions JOIN attempts ON session_id = sessions.id
         WHERE sessions.trick_id = ? AND ${sessionCondition}
         GROUP BY prop_id`,
        parameters,
    )
}

/** Returns one entry for each prop with which the trick has been trained. */
export function selectPropBests(
    database: Database,
    trickId: string,
): Promise<PropBest[]> {
    return selectBestsWhere(database, 'TRUE', [trickId])
}

export function selectPropBestsOnDate(
    database: Database,
    trickId: string,
    localDate: string,
): Promise<PropBest[]> {
    return selectBestsWhere(database, 'local_date = ?', [trickId, localDate])
}

export function selectPropBestsBefore(
    database: Database,
    { id, trickId, endedAt }: Session,
): Promise<PropBest[]> {
    return selectBestsWhere(database, 'ended_at <= ? AND sessions.id <> ?', [
        trickId,
        endedAt,
        id,
    ])
}

export function selectPropBestsAfter(
    database: Database,
    { trickId, endedAt }: Session,
): Promise<PropBest[]> {
    return selectBestsWhere(database, 'ended_at > ?', [trickId, endedAt])
}
