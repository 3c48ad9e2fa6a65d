/** @jest-environment ./test/setup/time-zone-environment.js */

import { convertFromEpochDay } from '../../../src/utils/local-dates'
import { createFakeServices } from '../../fakes/fake-services'
import { createProgressSeries } from '../../../src/utils/progress-series'
import { createSessionRecorder } from '../../../src/services/data/session-recorder'
import { listMonthWeeks } from '../../../src/utils/calendar'
import { loadProgressOverview } from '../../../src/services/data/practice-days'
import { loadTrickHistory } from '../../../src/services/data/trick-history'

const MINUTE_MS = 60_000
const HOUR_MS = 60 * MINUTE_MS

/** The time zone, the Saturday, Sunday and Monday of a clock change, and the hours of that Sunday. */
const CLOCK_CHANGES = [
    ['Europe/Warsaw', '2026-03-28', '2026-03-29', '2026-03-30', 23],
    ['Europe/Warsaw', '2026-10-24', '2026-10-25', '2026-10-26', 25],
    ['America/Los_Angeles', '2026-03-07', '2026-03-08', '2026-03-09', 23],
    ['America/Los_Angeles', '2026-10-31', '2026-11-01', '2026-11-02', 25],
    ['Pacific/Auckland', '2026-04-04', '2026-04-05', '2026-04-06', 25],
    ['Pacific/Auckland', '2026-09-26', '2026-09-27', '2026-09-28', 23],
]

let services

beforeEach(async () => {
    services = await createFakeServices()
})

function recordSession(startDateTime, durationMinutes = 10) {
    services.clock.setDateTime(startDateTime)
    const recorder = createSessionRecorder(services, {
        trickId: 'cascade-3',
        propId: 'balls',
    })
    services.clock.advanceTime(durationMinutes * MINUTE_MS)
    recorder.recordAttempt({ catches: 10, durationMs: 3000, endedBy: 'drop' })
    return recorder.writeQueue()
}

describe.each(CLOCK_CHANGES)(
    'in %s from %s',
    (timeZone, saturday, sunday, monday, sundayHourCount) => {
        beforeEach(() => global.setTimeZone(timeZone))

        it('runs across a clock change', () => {
            const sundayMs =
                new Date(`${monday}T00:00`) - new Date(`${sunday}T00:00`)

            expect(sundayMs / HOUR_MS).toBe(sundayHourCount)
        })

        it('counts three calendar dates as a streak of 3', async () => {
            await recordSession(`${saturday}T00:05`)
            await recordSession(`${sunday}T23:45`)
            await recordSession(`${monday}T00:05`)

            const { streaks } = await loadProgressOverview(services, monday)

            expect(streaks).toEqual({ currentDays: 3, longestDays: 3 })
        })

        it('assigns a session across midnight to the date on which it started', async () => {
            await recordSession(`${sunday}T23:50`, 30)

            const { practiceDates } = await loadProgressOverview(
                services,
                monday,
            )

            expect(practiceDates).toEqual([sunday])
        })

        it('adds the elapsed time of a session during the clock change to the week', async () => {
            await recordSession(`${saturday}T12:00`, 60)
            await recordSession(`${sunday}T00:30`, 240)

            const overview = await loadProgressOverview(services, sunday)

            expect(overview.weekTrainingTimeMs).toBe(5 * HOUR_MS)
        })

        it('starts the week on Monday at 00:00', async () => {
            await recordSession(`${sunday}T23:45`, 10)
            await recordSession(`${monday}T00:00`, 7)

            const overview = await loadProgressOverview(services, monday)

            expect(overview.weekTrainingTimeMs).toBe(7 * MINUTE_MS)
        })

        it('ends a calendar row on the Sunday and starts the next on the Monday', () => {
            const weeks = listMonthWeeks(sunday.slice(0, 7))

            const sundayRowIndex = weeks.findIndex(week =>
                week.includes(sunday),
            )

            expect([
                weeks[sundayRowIndex][6],
                weeks[sundayRowIndex + 1][0],
            ]).toEqual([sunday, monday])
        })

        it('puts Saturday and Monday exactly two days apart on the date axis', async () => {
            await recordSession(`${saturday}T23:45`)
            await recordSession(`${monday}T00:05`)
            const { overallResults } = await loadTrickHistory(
                services,
                'cascade-3',
            )

            const { startDay, endDay } = createProgressSeries(
                overallResults.dailyResults,
                'month',
                monday,
            )

            expect([convertFromEpochDay(startDay), endDay - startDay]).toEqual([
                saturday,
                2,
            ])
        })
    },
)

describe('after a flight from Auckland to Los Angeles', () => {
    beforeEach(async () => {
        global.setTimeZone('Pacific/Auckland')
        await recordSession('2026-05-20T08:00')
        await recordSession('2026-05-21T08:00')
        global.setTimeZone('America/Los_Angeles')
    })

    it('keeps the stored dates', async () => {
        const overview = await loadProgressOverview(services, '2026-05-20')

        expect(overview.practiceDates).toEqual(['2026-05-20', '2026-05-21'])
    })

    it('keeps the streak', async () => {
        const overview = await loadProgressOverview(services, '2026-05-20')

        expect(overview.streaks.currentDays).toBe(2)
    })
})
