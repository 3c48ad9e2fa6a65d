import { createFakeServices } from '../../fakes/fake-services'
import { logAttempt } from '../../../src/services/data/history-edits'
import { readSessions } from '../../helpers/read-database'
import { seedSession } from '../../helpers/seed-database'

describe('logAttempt', () => {
    it.each([
        [
            'ends now for today',
            '2026-05-21T18:00',
            '2026-05-21',
            '17:58',
            '18:00',
        ],
        [
            'starts no earlier than midnight',
            '2026-05-21T00:01',
            '2026-05-21',
            '00:00',
            '00:02',
        ],
        [
            'starts at noon on an earlier day',
            '2026-05-21T18:00',
            '2026-05-14',
            '12:00',
            '12:02',
        ],
    ])(
        'creates a session that %s',
        async (_, now, localDate, expectedStart, expectedEnd) => {
            const services = await createFakeServices()
            services.clock.setDateTime(now)

            await logAttempt(services, {
                trickId: 'cascade-3',
                propId: 'balls',
                localDate,
                result: { catches: 300, durationMs: 120_000 },
            })

            expect(await readSessions(services)).toMatchObject([
                {
                    startedAt: Date.parse(`${localDate}T${expectedStart}`),
                    endedAt: Date.parse(`${localDate}T${expectedEnd}`),
                },
            ])
        },
    )

    it('starts a session on its date when the previous one ran past midnight', async () => {
        const services = await createFakeServices()
        await seedSession(services, {
            localDate: '2026-05-14',
            startedAt: Date.parse('2026-05-14T23:55'),
        })

        await logAttempt(services, {
            trickId: 'cascade-3',
            propId: 'balls',
            localDate: '2026-05-14',
            result: { catches: 30, durationMs: 0 },
        })

        const [, loggedSession] = await readSessions(services)
        expect(loggedSession.startedAt).toBe(Date.parse('2026-05-14T23:59'))
    })
})
