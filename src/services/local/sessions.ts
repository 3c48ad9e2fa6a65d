import type { Session } from '../../models/session'
import type { Database, SqlStatement } from '../../types/database'
import { type Table, buildInserts, buildSelect } from './table'

export const SESSIONS_TABLE: Table<keyof Session> = {
    name: 'sessions',
    columns: {
        id: 'id',
        trickId: 'trick_id',
        propId: 'prop_id',
        startedAt: 'started_at',
        endedAt: 'ended_at',
        localDate: 'local_date',
    },
}

export async function selectSession(
    database: Database,
    sessionId: string,
): Promise<Session | null> {
    const [session] = await database.query<Session>(
        `${buildSelect(SESSIONS_TABLE)} WHERE id = ?`,
        [sessionId],
    )
    return session ?? null
}

/** Returns the latest `endedAt` of the sessions of `localDate`, or null if there is none. */
export async function selectLastEndTimeMs(
    database: Database,
    localDate: string,
): Promise<number | null> {
    const [{ endedAt }] = await database.query<{ endedAt: number | null }>(
        'SELECT MAX(ended_at) AS endedAt FROM sessions WHERE local_date = ?',
        [localDate],
    )
    return endedAt
}

/** For a session that is already stored, only `endedAt` changes. */
export function buildSessionUpserts(sessions: Session[]): SqlStatement[] {
    return buildInserts(
        SESSIONS_TABLE,
        sessions,
        'ON CONFLICT (id) DO UPDATE SET ended_at = excluded.ended_at',
    )
}

/** The foreign key deletes the session's attempts. */
export function buildSessionDelete(sessionId: string): SqlStatement {
    return { sql: 'DELETE FROM sessions WHERE id = ?', parameters: [sessionId] }
}

export function buildEmptySessionDelete(sessionId: string): SqlStatement {
    return {
        sql: `DELETE FROM sessions WHERE id = ?
              AND NOT EXISTS (SELECT 1 FROM attempts WHERE session_id = sessions.id)`,
        parameters: [sessionId],
    }
}
