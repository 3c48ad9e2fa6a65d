import { insertHistory } from '../../dev/sample-history'
import {
    attemptFactory,
    customTrickFactory,
    sessionFactory,
} from '../factories/history-factories'

/** Stores a session with its attempts: `seedSession(services, { localDate }, [{ catches: 30 }])`. */
export async function seedSession(
    { database },
    sessionFields = {},
    attemptFields = [{}],
) {
    const session = sessionFactory.build(sessionFields)
    const attempts = attemptFields.map((fields, index) =>
        attemptFactory.build({
            sessionId: session.id,
            trickId: session.trickId,
            createdAt: session.startedAt + index + 1,
            ...fields,
        }),
    )
    await insertHistory(database, { sessions: [session], attempts })
    return { session, attempts }
}

export async function seedCustomTrick({ database }, fields = {}) {
    const trick = customTrickFactory.build(fields)
    await insertHistory(database, { customTricks: [trick] })
    return trick
}
