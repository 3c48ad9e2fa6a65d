import type { Database } from '../../types/database'
import { SESSIONS_TABLE } from './sessions'
import type { Session } from '../../models/session'
import { buildSelect } from './table'
import type { AttemptAggregate, PropDailyResult } from '../../models/statistics'

type SessionResult = Session & AttemptAggregate

/** The index `attempts_by_session` covers these columns, so the table itself is not read. */
const AGGREGATE_COLUMNS = `COUNT(*) AS attemptCount,
    SUM(catches) AS totalCatches,
    MAX(catches) AS bestCatches,
    MAX(duration_ms) AS longestDurationMs`

/** Returns one row per date and prop, oldest first. */
export function selectDailyResults(
    database: Database,
    trickId: string,
): Promise<PropDailyResult[]> {
    // The grouping follows the index `sessions_by_trick_and_date`, so SQLite does not sort.
    return database.query<PropDailyResult>(
        `SELECT local_date AS localDate, prop_id AS propId, ${AGGREGATE_COLUMNS}
         FROM sessions JOIN attempts ON session_id = sessions.id
         WHERE sessions.trick_id = ?
         GROUP BY local_date, prop_id
         ORDER BY local_date, prop_id`,
        [trickId],
    )
}

/** Returns the sessions of `localDate`, oldest first. */
export function selectSessionResults(
    database: Database,
    localDate: string,
): Promise<SessionResult[]> {
    return database.query<SessionResult>(
        `SELECT day_sessions.*, ${AGGREGATE_COLUMNS}
         FROM (${buildSelect(SESSIONS_TABLE)} WHERE local_date = ?) AS day_sessions
         JOIN attempts ON session_id = day_sessions.id
         GROUP BY day_sessions.id
         ORDER BY startedAt`,
        [localDate],
    )
}
