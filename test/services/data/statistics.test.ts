import { PROP_IDS } from '../../../src/models/prop'
import { createMemoryDatabase } from '../../../dev/stand-ins/memory-database'
import fc from 'fast-check'
import { seedSession } from '../../helpers/seed-database'
import { selectRecordCatchesByTrick } from '../../../src/services/local/records'
import {
    loadDaySessions,
    loadProgressOverview,
} from '../../../src/services/data/practice-days'
import {
    loadTrickHistories,
    loadTrickHistory,
} from '../../../src/services/data/trick-history'
import { sort, sum } from 'd3-array'

const TODAY = '2026-05-21'
const WEEK_DATES = ['2026-05-18', TODAY, '2026-05-24']
const LOCAL_DATES = ['2025-12-31', '2026-05-17', ...WEEK_DATES, '2026-05-25']

/** The ranges are narrow, so that ties and shared dates are frequent. */
const historyArbitrary = fc.uniqueArray(
    fc.record({
        trickId: fc.constantFrom('cascade-3', 'mills-mess'),
        propId: fc.constantFrom(...PROP_IDS),
        localDate: fc.constantFrom(...LOCAL_DATES),
        startOffsetMs: fc.nat(80_000_000),
        sessionDurationMs: fc.nat(3_600_000),
        results: fc.array(
            fc.record({ catches: fc.nat(6), durationMs: fc.nat(3) }),
            { minLength: 1, maxLength: 5 },
        ),
    }),
    {
        minLength: 1,
        maxLength: 20,
        size: 'max',
        selector: session => session.startOffsetMs,
    },
)

/** Calls `checkHistory` with the stored sessions and attempts of random histories, oldest first. */
async function assertForAnyHistory(checkHistory) {
    const services = { database: await createMemoryDatabase() }
    const property = fc.asyncProperty(historyArbitrary, async history => {
        await services.database.executeBatch([{ sql: 'DELETE FROM sessions' }])
        const sessions = []
        for (const {
            startOffsetMs,
            sessionDurationMs,
            results,
            ...fields
        } of history) {
            const startedAt = Date.parse(fields.localDate) + startOffsetMs
            const endedAt = startedAt + sessionDurationMs
            const { session, attempts } = await seedSession(
                services,
                { ...fields, startedAt, endedAt },
                results,
            )
            sessions.push({ ...session, attempts })
        }
        sessions.sort((first, second) => first.startedAt - second.startedAt)
        const sessionsByEndTime = sort(
            sessions,
            session => session.localDate,
            session => session.endedAt,
        )
        const attempts = sessionsByEndTime.flatMap(
            ({ propId, localDate, ...session }) =>
                session.attempts.map(attempt => ({
                    ...attempt,
                    propId,
                    localDate,
                })),
        )
        await checkHistory({ services, sessions, attempts })
    })
    await fc.assert(property, { seed: 1, numRuns: 30 })
}

/** Calls `checkResults` for each trick and prop filter, with the attempts that match it. */
function assertForAnyResults(checkResults) {
    return assertForAnyHistory(async ({ services, attempts }) => {
        for (const trickId of listDistinct(attempts, 'trickId')) {
            const trickAttempts = filterBy(attempts, 'trickId', trickId)
            const history = await loadTrickHistory(services, trickId)
            checkResults(history.overallResults, trickAttempts)
            for (const results of history.propResults) {
                checkResults(
                    results,
                    filterBy(trickAttempts, 'propId', results.propId),
                )
            }
        }
    })
}

function listDistinct(items, field) {
    return [...new Set(items.map(item => item[field]))]
}

function filterBy(items, field, value) {
    return items.filter(item => item[field] === value)
}

function findFirstMaximum(attempts, field) {
    const { id, sessionId, propId, localDate, catches, durationMs } =
        attempts.reduce((best, attempt) =>
            attempt[field] > best[field] ? attempt : best,
        )
    return { id, sessionId, propId, localDate, catches, durationMs }
}

function aggregateAttempts(attempts) {
    return {
        attemptCount: attempts.length,
        totalCatches: sum(attempts, attempt => attempt.catches),
        bestCatches: findFirstMaximum(attempts, 'catches').catches,
        longestDurationMs: findFirstMaximum(attempts, 'durationMs').durationMs,
    }
}

describe('the SQL figures equal a plain computation', () => {
    it('for the daily results', () =>
        assertForAnyResults(({ dailyResults }, attempts) => {
            expect(dailyResults).toMatchObject(
                listDistinct(attempts, 'localDate').map(localDate => ({
                    localDate,
                    ...aggregateAttempts(
                        filterBy(attempts, 'localDate', localDate),
                    ),
                })),
            )
        }))

    it('for the count record', () =>
        assertForAnyResults(({ countRecord }, attempts) => {
            expect(countRecord).toEqual(findFirstMaximum(attempts, 'catches'))
        }))

    it('for the duration record', () =>
        assertForAnyResults(({ durationRecord }, attempts) => {
            const longest = findFirstMaximum(attempts, 'durationMs')

            expect(durationRecord).toEqual(
                longest.durationMs > 0 ? longest : null,
            )
        }))

    it('for the recent attempts', () =>
        assertForAnyResults(({ recentAttempts }, attempts) => {
            expect(listDistinct(recentAttempts, 'id')).toEqual(
                listDistinct(attempts, 'id').slice(-10).reverse(),
            )
        }))

    it('for the props of the filter', () =>
        assertForAnyHistory(async ({ services, attempts }) => {
            const { trickId } = attempts[0]
            const propIds = listDistinct(
                filterBy(attempts, 'trickId', trickId),
                'propId',
            ).sort()

            const { propResults } = await loadTrickHistory(services, trickId)

            expect(listDistinct(propResults, 'propId')).toEqual(
                propIds.length > 1 ? propIds : [],
            )
        }))

    it('for the record of each trick', () =>
        assertForAnyHistory(async ({ services, attempts }) => {
            const expectedEntries = listDistinct(attempts, 'trickId').map(
                trickId => [
                    trickId,
                    aggregateAttempts(filterBy(attempts, 'trickId', trickId))
                        .bestCatches,
                ],
            )

            expect(await selectRecordCatchesByTrick(services.database)).toEqual(
                new Map(expectedEntries),
            )
        }))

    it('for the order of the record list', () =>
        assertForAnyHistory(async ({ services, attempts }) => {
            const recordDates = listDistinct(attempts, 'trickId').map(
                trickId =>
                    findFirstMaximum(
                        filterBy(attempts, 'trickId', trickId),
                        'catches',
                    ).localDate,
            )

            const histories = await loadTrickHistories(services)

            expect(
                histories.map(
                    history => history.overallResults.countRecord.localDate,
                ),
            ).toEqual(recordDates.sort().reverse())
        }))

    it('for the overview', () =>
        assertForAnyHistory(async ({ services, sessions }) => {
            const weekSessions = sessions.filter(session =>
                WEEK_DATES.includes(session.localDate),
            )
            const newestSessions = [...sessions].reverse()

            expect(await loadProgressOverview(services, TODAY)).toMatchObject({
                practiceDates: listDistinct(sessions, 'localDate'),
                weekTrainingTimeMs: sum(
                    weekSessions,
                    session => session.endedAt - session.startedAt,
                ),
                latestSessions: listDistinct(newestSessions, 'trickId').map(
                    trickId => ({
                        id: filterBy(newestSessions, 'trickId', trickId)[0].id,
                    }),
                ),
            })
        }))

    it('for the sessions of a day', () =>
        assertForAnyHistory(async ({ services, sessions }) => {
            expect(await loadDaySessions(services, TODAY)).toMatchObject(
                filterBy(sessions, 'localDate', TODAY).map(
                    ({ attempts, ...session }) => ({
                        ...session,
                        ...aggregateAttempts(attempts),
                        trick: { id: session.trickId },
                    }),
                ),
            )
        }))
})
