import { createFakeServices } from '../fakes/fake-services'
import { onlineManager } from '@tanstack/react-query'
import { screen } from '@testing-library/react-native'
import {
    buildFileText,
    createFixturePicker,
    createTextPicker,
    importText,
    readAllTables,
} from '../helpers/history-files'
import {
    chooseImportFile,
    pressControls,
    renderSettings,
} from '../helpers/settings-screens'
import { getReminderTimes, seedReminder } from '../helpers/reminders'
import {
    playAttempt,
    seedCalibration,
    startLiveSession,
} from '../helpers/juggle'
import { pressControl, renderApp } from '../helpers/render-app'

let services

beforeEach(async () => {
    services = await createFakeServices()
})

describe('acceptance check 7: export and Replace import', () => {
    it('restores the 3 sessions and their records after all data is deleted', async () => {
        await importText(services, buildFileText())
        const expectedTables = await readAllTables(services)
        await renderSettings(services)
        await pressControls(
            'Export history',
            'Share file',
            'Delete all data',
            'Delete all',
        )
        const [file] = services.shareService.shareFile.mock.lastCall
        expect((await readAllTables(services)).sessions).toEqual([])

        await chooseImportFile(services, createTextPicker(file.chunks.join('')))
        await pressControls('Replace', 'Replace history', 'Done', 'Train')

        expect(await readAllTables(services)).toEqual(expectedTables)
        expect(screen.getByLabelText('Record: 30')).toBeVisible()
    })
})

describe('acceptance check 8: bad import file', () => {
    it('rejects a file that is not JSON and leaves the data unchanged', async () => {
        await importText(services, buildFileText())
        const expectedTables = await readAllTables(services)
        await renderSettings(services)

        await chooseImportFile(
            services,
            createFixturePicker('rejected-spreadsheet.csv'),
        )

        expect(screen.getByText(/not in JSON format/)).toBeVisible()
        expect(await readAllTables(services)).toEqual(expectedTables)
    })
})

describe('acceptance check 9: reminder skips trained days', () => {
    it('moves the next reminder from 20:00 today to tomorrow after training at 18:00', async () => {
        services.clock.setDateTime('2026-05-21T18:00')
        await seedCalibration(services)
        await renderSettings(services)
        await pressControls('Daily reminder', 'Train')
        expect(getReminderTimes(services)[0]).toBe('2026-05-21 20:00')

        await startLiveSession(services)
        await playAttempt(services, 10)

        expect(getReminderTimes(services)[0]).toBe('2026-05-22 20:00')
    })
})

describe('acceptance check 10: airplane mode', () => {
    beforeEach(() => onlineManager.setOnline(false))
    afterEach(() => onlineManager.setOnline(true))

    it('uses every tab without a request', async () => {
        const fetchSpy = jest
            .spyOn(globalThis, 'fetch')
            .mockRejectedValue(new TypeError('Network request failed'))
        await seedCalibration(services)
        await renderApp(services)

        await startLiveSession(services)
        await playAttempt(services, 10)
        await pressControls('Stop', 'Done')
        expect(screen.getByLabelText('Record: 10')).toBeVisible()

        await pressControls('Tricks', 'Three-ball cascade')
        expect(screen.getByText('Recent attempts')).toBeVisible()

        await pressControls('Back', 'Progress')
        expect(screen.getByLabelText(/^Streak: 1 /)).toBeVisible()

        await pressControls('Settings', 'Export history', 'Save to files')
        expect(
            screen.getByText('Your history has been saved.'),
        ).toBeOnTheScreen()
        expect(fetchSpy).not.toHaveBeenCalled()
    })
})

describe('acceptance check 11: language switch', () => {
    it('translates every open tab, with trick names, dates and plurals', async () => {
        await importText(
            services,
            buildFileText({ 'sessions.0.localDate': '2026-05-21' }),
        )
        await renderApp(services)
        await pressControls('Tricks', 'Progress', 'Settings')

        await pressControls('Language', 'Polski')

        expect(screen.getByText('Codzienne przypomnienie')).toBeVisible()
        await pressControl('Trening')
        expect(screen.getByText('Kaskada na trzy piłki')).toBeVisible()
        await pressControl('Triki')
        expect(
            screen.getByLabelText('Kaskada na trzy piłki'),
        ).toHaveTextContent(/3 rekwizyty/)
        await pressControl('Postępy')
        expect(screen.getByText(/^maj 2026$/i)).toBeVisible()
    })

    it('translates the pending reminders', async () => {
        await seedReminder(services)
        await renderSettings(services)

        await pressControls('Language', 'Polski')

        const titles = services.notificationScheduler
            .getPendingNotifications()
            .map(({ title }) => title)
        expect(titles).toEqual(Array(31).fill('Czas pożonglować'))
    })
})
