import { createFakeServices } from '../../fakes/fake-services'
import { loadSessionSummary } from '../../../src/services/data/session-summary'
import { loadTrickHistory } from '../../../src/services/data/trick-history'
import { logAttempt } from '../../../src/services/data/history-edits'
import { seedSession } from '../../helpers/seed-database'

const TODAY = '2026-05-21'
const YESTERDAY = '2026-05-20'
const TYPING_DURATION_MS = 10_000

let services

beforeEach(async () => {
    services = await createFakeServices()
})

function logResult(localDate, catches, durationMs = 0) {
    services.clock.advanceTime(TYPING_DURATION_MS)
    return logAttempt(services, {
        trickId: 'cascade-3',
        propId: 'balls',
        localDate,
        result: { catches, durationMs },
    })
}

async function loadCountRecord(sessionId) {
    const { newRecords } = await loadSessionSummary(services, sessionId)
    return newRecords.find(record => record.metric === 'catches')
}

describe.each([TODAY, YESTERDAY])('two attempts logged for %s', localDate => {
    it('count the second as a gain over the first', async () => {
        await logResult(localDate, 30, 60_000)

        const sessionId = await logResult(localDate, 40)

        expect(await loadCountRecord(sessionId)).toMatchObject({
            previousValue: 30,
        })
    })

    describe.each([
        [0, 0],
        [60_000, 0],
        [0, 60_000],
    ])(
        'that tie and last %i and %i ms',
        (firstDurationMs, secondDurationMs) => {
            let firstSessionId
            let secondSessionId

            beforeEach(async () => {
                firstSessionId = await logResult(localDate, 30, firstDurationMs)
                secondSessionId = await logResult(
                    localDate,
                    30,
                    secondDurationMs,
                )
            })

            it('announce the record in the summary of the first', async () => {
                expect(await loadCountRecord(firstSessionId)).toMatchObject({
                    value: 30,
                })
            })

            it('announce no record in the summary of the second', async () => {
                expect(await loadCountRecord(secondSessionId)).toBeUndefined()
            })

            it("leave the first as the record in the trick's history", async () => {
                const history = await loadTrickHistory(services, 'cascade-3')

                expect(history.overallResults.countRecord.sessionId).toBe(
                    firstSessionId,
                )
            })
        },
    )
})

it("announces no record for a logged tie with yesterday evening's session", async () => {
    await seedSession(
        services,
        { localDate: YESTERDAY, startedAt: Date.parse(`${YESTERDAY}T19:00`) },
        [{ catches: 30 }],
    )

    const sessionId = await logResult(YESTERDAY, 30)

    expect(await loadCountRecord(sessionId)).toBeUndefined()
})

it("announces no record for an attempt logged for yesterday below today's best", async () => {
    await logResult(TODAY, 50)

    const sessionId = await logResult(YESTERDAY, 40)

    expect(await loadCountRecord(sessionId)).toBeUndefined()
})
