import { createFakeServices } from '../../fakes/fake-services'
import { restoreVersion1Database } from '../../helpers/restore-database'
import {
    buildFileText,
    importText,
    readAllTables,
} from '../../helpers/history-files'
import {
    doublePressControl,
    enterText,
    pressAndroidBackButton,
    pressControl,
    renderApp,
    runEvent,
} from '../../helpers/render-app'
import { fireEvent, screen } from '@testing-library/react-native'
import { getReminderTimes, seedReminder } from '../../helpers/reminders'
import {
    loadSettings,
    updateSettings,
} from '../../../src/services/data/settings'
import { pressControls, renderSettings } from '../../helpers/settings-screens'

let services

beforeEach(async () => {
    services = await createFakeServices()
})

async function logAttemptByHand() {
    await pressControl('Log an attempt by hand')
    await enterText('Catches', '12')
    await pressControl('Save')
}

describe('turning the reminder on', () => {
    it('asks for the permission once on a double tap', async () => {
        await renderSettings(services)

        await doublePressControl('Daily reminder')

        expect(services.permissions.requestPermission.mock.calls).toEqual([
            ['notifications'],
        ])
        expect(screen.getByLabelText('Daily reminder')).toBeChecked()
    })

    it('puts the toggle back with a message after a refusal', async () => {
        services.permissions.statuses.notifications = 'denied'
        await renderSettings(services)

        await pressControl('Daily reminder')

        expect(screen.getByLabelText('Daily reminder')).not.toBeChecked()
        expect(screen.getByText(/needs notifications/)).toBeOnTheScreen()
    })

    it('reports a failure of the scheduler', async () => {
        jest.spyOn(
            services.notificationScheduler,
            'scheduleNotification',
        ).mockRejectedValue(new Error('Too many alarms'))
        await renderSettings(services)

        await pressControl('Daily reminder')

        expect(screen.getByText(/could not be updated/)).toBeOnTheScreen()
    })
})

describe('an enabled reminder', () => {
    beforeEach(() => seedReminder(services))

    it('is cancelled by the toggle', async () => {
        await renderSettings(services)

        await pressControl('Daily reminder')

        expect(getReminderTimes(services)).toEqual([])
    })

    it.each([
        ['Save', '2026-05-22 07:30'],
        ['Cancel', '2026-05-21 20:00'],
    ])(
        'after %s in the time dialog is next due at %s',
        async (label, expectedTime) => {
            await renderSettings(services)
            await pressControl('Time')
            await enterText('Reminder time', '07:30')

            await pressControl(label)

            expect(getReminderTimes(services)[0]).toBe(expectedTime)
        },
    )

    it('turns off with a message when its permission is revoked', async () => {
        await renderSettings(services)
        services.permissions.statuses.notifications = 'denied'

        await runEvent(() => services.appLifecycle.setInForeground(true))

        expect(screen.getByLabelText('Daily reminder')).not.toBeChecked()
        expect(screen.getByText(/reminder was turned off/)).toBeOnTheScreen()
    })

    it('skips today after an attempt logged by hand', async () => {
        await renderApp(services)

        await logAttemptByHand()

        expect(getReminderTimes(services)[0]).toBe('2026-05-22 20:00')
    })

    it("returns today when today's only training is deleted", async () => {
        await renderApp(services)
        await logAttemptByHand()

        await pressControls('Delete session', 'Delete')

        expect(getReminderTimes(services)[0]).toBe('2026-05-21 20:00')
    })
})

describe('counting and appearance', () => {
    it('shows the date of a calibration', async () => {
        await importText(
            services,
            buildFileText({
                'props.0.calibratedAt': new Date('2026-03-28T12:00'),
            }),
        )

        await renderSettings(services)

        expect(
            screen.getByLabelText('Recalibrate: Balls'),
        ).toHaveAccessibilityValue({ text: /^Calibrated 28\sMar$/ })
    })

    it('opens the calibration of the chosen prop', async () => {
        await renderSettings(services)

        await pressControl('Calibrate: Rings')

        expect(screen.getByText('Calibrate rings')).toBeVisible()
    })

    it.each([
        [['High'], { sensitivity: 'high' }],
        [['Tap on each catch'], { hapticsOn: false }],
    ])('stores the choice %j', async (labels, expectedSettings) => {
        await renderSettings(services)

        await pressControls(...labels)

        expect(await loadSettings(services)).toMatchObject(expectedSettings)
    })

    it('applies the light theme at once', async () => {
        await renderSettings(services)

        await pressControls('Theme', 'Light')

        expect(screen.getByText('Daily reminder')).toHaveStyle({
            color: '#1A1A1A',
        })
    })
})

describe('deleting all data', () => {
    it('leaves a fresh install with the same settings', async () => {
        await seedReminder(services)
        await updateSettings(services, { theme: 'light', language: 'en' })
        const expectedTables = await readAllTables(services)
        await importText(services, buildFileText())
        await renderSettings(services)

        await pressControls('Delete all data', 'Delete all')

        expect(await readAllTables(services)).toEqual(expectedTables)
    })

    it("is cancelled by Android's back button", async () => {
        await importText(services, buildFileText())
        await renderSettings(services)
        await pressControl('Delete all data')

        await pressAndroidBackButton()

        expect(screen.queryByText('Delete all data?')).toBeNull()
        expect((await readAllTables(services)).attempts).toHaveLength(5)
    })

    it('reports a failed write', async () => {
        await renderSettings(services)
        jest.spyOn(services.database, 'executeBatch').mockRejectedValue(
            new Error('disk I/O error'),
        )

        await pressControls('Delete all data', 'Delete all')

        expect(screen.getByText(/nothing has been deleted/)).toBeOnTheScreen()
    })
})

describe('about', () => {
    beforeEach(() => renderSettings(services))

    it('shows the version', () => {
        expect(screen.getByText('1.2.3 (45)')).toBeVisible()
    })

    it.each([
        [
            'Rate Dropless',
            /^https:\/\/apps\.apple\.com\/app\/id\d+\?action=write-review$/,
        ],
        [
            'Write to the author',
            /^mailto:.+@.+\?subject=Dropless%201\.2\.3%20\(45\)$/,
        ],
    ])('hands %s to another app', async (label, expectedUrl) => {
        await pressControl(label)

        expect(services.linkOpener.openUrl).toHaveBeenCalledWith(
            expect.stringMatching(expectedUrl),
        )
    })

    it.each([
        ['Rate Dropless', 'The app store could not be opened.'],
        ['Write to the author', 'No mail app found'],
    ])('reports that no app handles %s', async (label, expectedText) => {
        services.linkOpener.openUrl.mockRejectedValue(
            new Error('No activity found'),
        )

        await pressControl(label)

        expect(screen.getByText(expectedText)).toBeOnTheScreen()
    })
})

describe('a launch on a restored database', () => {
    beforeEach(async () => {
        services.database = await restoreVersion1Database()
        await renderApp(services)
    })

    it('shows the restored trick and its record', () => {
        expect(screen.getByText('Żółty wąż 🤹')).toBeVisible()
        expect(screen.getByLabelText('Record: 12')).toBeVisible()
    })

    it('offers to turn on the reminder that lacks its permission', async () => {
        await runEvent(() => fireEvent.press(screen.getByText('Turn on')))

        expect(getReminderTimes(services)[0]).toBe('2026-05-21 19:30')
    })

    it('deletes previously shared files', () => {
        expect(services.shareService.deleteSharedFiles).toHaveBeenCalledTimes(1)
    })
})
