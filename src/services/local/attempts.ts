import type { Attempt, AttemptResult } from '../../models/attempt'
import type { Database, SqlStatement } from '../../types/database'
import { type Table, buildInserts, buildSelect, buildUpdate } from './table'

export const ATTEMPTS_TABLE: Table<keyof Attempt> = {
    name: 'attempts',
    columns: {
        id: 'id',
        sessionId: 'session_id',
        trickId: 'trick_id',
        catches: 'catches',
        durationMs: 'duration_ms',
        endedBy: 'ended_by',
        createdAt: 'created_at',
    },
}

/** Returns the attempts of a session, oldest first. */
export function selectSessionAttempts(
    database: Database,
    sessionId: string,
): Promise<Attempt[]> {
    return database.query<Attempt>(
        `${buildSelect(ATTEMPTS_TABLE)} WHERE session_id = ? ORDER BY created_at, rowid`,
        [sessionId],
    )
}

export function buildAttemptInserts(attempts: Attempt[]): SqlStatement[] {
    return buildInserts(ATTEMPTS_TABLE, attempts)
}

export function buildAttemptUpdate(
    attemptId: string,
    { catches, durationMs }: AttemptResult,
): SqlStatement {
    return buildUpdate(ATTEMPTS_TABLE, attemptId, { catches, durationMs })
}

export function buildAttemptDelete(attemptId: string): SqlStatement {
    return { sql: 'DELETE FROM attempts WHERE id = ?', parameters: [attemptId] }
}
