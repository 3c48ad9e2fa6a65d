import type { Attempt } from '../../src/models/attempt'
import { Factory } from 'fishery'
import type { Session } from '../../src/models/session'
import type { Trick } from '../../src/models/trick'
import { faker } from '@faker-js/faker/locale/en'

faker.seed(1)

export const customTrickFactory = Factory.define<Trick>(({ sequence }) => ({
    id: `trick-${sequence}`,
    name: faker.lorem.words(2),
    nameKey: null,
    siteswap: null,
    propCount: 3,
    difficulty: 'intermediate',
    hasAnimation: false,
    builtIn: false,
    notes: faker.lorem.sentence(),
    createdAt: new Date('2026-05-01T12:00').getTime(),
    deleted: false,
}))

/** A session starts at 10:00 on its `localDate` and lasts ten minutes. */
export const sessionFactory = Factory.define<Session>(
    ({ sequence, params }) => {
        const localDate = params.localDate ?? '2026-05-21'
        const startedAt =
            params.startedAt ?? new Date(`${localDate}T10:00`).getTime()
        return {
            id: `session-${sequence}`,
            trickId: 'cascade-3',
            propId: 'balls',
            startedAt,
            endedAt: startedAt + 600_000,
            localDate,
        }
    },
)

export const attemptFactory = Factory.define<Attempt>(({ sequence }) => ({
    id: `attempt-${sequence}`,
    sessionId: 'session-1',
    trickId: 'cascade-3',
    catches: 10,
    durationMs: 3000,
    endedBy: 'drop',
    createdAt: new Date('2026-05-21T10:01').getTime(),
}))
