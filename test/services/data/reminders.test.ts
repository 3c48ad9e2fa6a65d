/** @jest-environment ./test/setup/time-zone-environment.js */

import { createFakeServices } from '../../fakes/fake-services'
import { createReminders } from '../../../src/services/data/reminders'
import { seedSession } from '../../helpers/seed-database'
import { getReminderTimes, seedReminder } from '../../helpers/reminders'
import {
    loadSettings,
    updateSettings,
} from '../../../src/services/data/settings'

let services
let reminders
let onFailure

beforeEach(async () => {
    setTimeZone('Europe/Warsaw')
    services = await createFakeServices()
    reminders = createReminders(services)
    onFailure = jest.fn()
    reminders.subscribeToFailures(onFailure)
})

function getReminderInstants() {
    return services.notificationScheduler
        .getPendingNotifications()
        .map(({ timeMs }) => new Date(timeMs).toISOString())
}

function failSchedulerOnce(methodName) {
    jest.spyOn(
        services.notificationScheduler,
        methodName,
    ).mockRejectedValueOnce(new Error(`${methodName} failed`))
}

describe('schedule', () => {
    it('covers today and the next 30 days', async () => {
        await reminders.schedule('20:00')

        const times = getReminderTimes(services)
        expect(times).toHaveLength(31)
        expect([times[0], times.at(-1)]).toEqual([
            '2026-05-21 20:00',
            '2026-06-20 20:00',
        ])
    })

    it('stores the time and the enabled state', async () => {
        expect(await reminders.schedule('07:15')).toBe('scheduled')

        expect(await loadSettings(services)).toMatchObject({
            reminderOn: true,
            reminderTime: '07:15',
        })
    })

    it.each(['17:59', '18:00'])(
        'starts tomorrow for %s when it is 18:00',
        async time => {
            await reminders.schedule(time)

            expect(getReminderTimes(services)[0]).toBe(`2026-05-22 ${time}`)
        },
    )

    it('returns denied and stays off without the permission', async () => {
        services.permissions.statuses.notifications = 'denied'

        expect(await reminders.schedule('20:00')).toBe('denied')

        expect(await loadSettings(services)).toMatchObject({
            reminderOn: false,
        })
    })

    it.each([
        [
            '2026-03-28',
            ['2026-03-28T19:00:00.000Z', '2026-03-29T18:00:00.000Z'],
        ],
        [
            '2026-10-24',
            ['2026-10-24T18:00:00.000Z', '2026-10-25T19:00:00.000Z'],
        ],
    ])(
        'keeps the local time across the daylight-saving change after %s',
        async (date, expectedInstants) => {
            services.clock.setDateTime(`${date}T12:00`)

            await reminders.schedule('20:00')

            expect(getReminderInstants().slice(0, 2)).toEqual(expectedInstants)
        },
    )

    it('moves a time that daylight saving skips by one hour on that day', async () => {
        services.clock.setDateTime('2026-03-28T12:00')

        await reminders.schedule('02:30')

        expect(getReminderTimes(services).slice(0, 2)).toEqual([
            '2026-03-29 03:30',
            '2026-03-30 02:30',
        ])
    })
})

it('reports no failure while the reminder has never been on', async () => {
    failSchedulerOnce('cancelPendingNotifications')

    await reminders.rebuild()

    expect(onFailure).not.toHaveBeenCalled()
})

describe('cancel', () => {
    beforeEach(() => reminders.schedule('20:00'))

    it('removes only the given date', async () => {
        await reminders.cancel('2026-05-22')

        expect(getReminderTimes(services).slice(0, 2)).toEqual([
            '2026-05-21 20:00',
            '2026-05-23 20:00',
        ])
    })

    it('reports a scheduler failure without rejecting', async () => {
        failSchedulerOnce('cancelNotification')

        await reminders.cancel('2026-05-21')

        expect(onFailure.mock.calls).toEqual([['updateFailed']])
    })

    it('reports a database failure without rejecting', async () => {
        jest.spyOn(services.database, 'query').mockRejectedValue(
            new Error('disk I/O error'),
        )

        await reminders.cancel('2026-05-21')

        expect(onFailure.mock.calls).toEqual([['updateFailed']])
    })
})

describe('rebuild', () => {
    beforeEach(async () => {
        await seedReminder(services)
        await reminders.rebuild()
    })

    it('skips a day with training', async () => {
        await seedSession(services, { localDate: '2026-05-21' })

        await reminders.rebuild()

        expect(getReminderTimes(services)[0]).toBe('2026-05-22 20:00')
    })

    it.each([
        'scheduleNotification',
        'cancelNotification',
        'cancelPendingNotifications',
    ])('does not call %s when nothing has changed', async methodName => {
        const schedulerMethod = jest.spyOn(
            services.notificationScheduler,
            methodName,
        )

        await reminders.rebuild()

        expect(schedulerMethod).not.toHaveBeenCalled()
    })

    it('covers 30 days again at a launch after three days', async () => {
        services.clock.setDateTime('2026-05-24T21:00')

        await createReminders(services).rebuild()

        const times = getReminderTimes(services)
        expect([times[0], times.at(-1)]).toEqual([
            '2026-05-25 20:00',
            '2026-06-23 20:00',
        ])
    })

    it('follows a change of time zone', async () => {
        setTimeZone('America/New_York')

        await reminders.rebuild()

        expect(getReminderInstants()[0]).toBe('2026-05-22T00:00:00.000Z')
    })

    it('cancels everything when the reminder is off', async () => {
        await updateSettings(services, { reminderOn: false })

        await reminders.rebuild()

        expect(getReminderTimes(services)).toEqual([])
    })

    it('cancels everything when the permission is lost', async () => {
        services.permissions.statuses.notifications = 'denied'

        await reminders.rebuild()

        expect(getReminderTimes(services)).toEqual([])
    })

    it('reports a lost permission once for concurrent calls', async () => {
        services.permissions.statuses.notifications = 'denied'

        await Promise.all([reminders.rebuild(), reminders.rebuild()])

        expect(onFailure.mock.calls).toEqual([['permissionLost']])
    })

    it('recovers from a failed rebuild', async () => {
        await updateSettings(services, { reminderTime: '21:00' })
        failSchedulerOnce('scheduleNotification')
        await reminders.rebuild()

        await reminders.rebuild()

        expect(
            getReminderTimes(services).filter(time => time.endsWith('21:00')),
        ).toHaveLength(31)
    })
})
