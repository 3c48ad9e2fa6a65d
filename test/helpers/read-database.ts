import { ATTEMPTS_TABLE } from '../../src/services/local/attempts'
import { SESSIONS_TABLE } from '../../src/services/local/sessions'
import { buildSelect } from '../../src/services/local/table'

export function readAttempts({ database }) {
    return database.query(`${buildSelect(ATTEMPTS_TABLE)} ORDER BY rowid`)
}

export function readSessions({ database }) {
    return database.query(`${buildSelect(SESSIONS_TABLE)} ORDER BY started_at`)
}
