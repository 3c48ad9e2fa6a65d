import { createFakeServices } from '../../fakes/fake-services'
import { readSessions } from '../../helpers/read-database'
import { screen } from '@testing-library/react-native'
import { seedSession } from '../../helpers/seed-database'
import {
    buildFileText,
    createTextPicker,
    importText,
} from '../../helpers/history-files'
import {
    chooseImportFile,
    pressControls,
    renderSettings,
} from '../../helpers/settings-screens'
import {
    doublePressControl,
    pressAndroidBackButton,
    pressControl,
} from '../../helpers/render-app'
import { getReminderTimes, seedReminder } from '../../helpers/reminders'

const CLEAN_FILE_COUNTS = '3 sessions, 5 attempts, 2 custom tricks'
const MARKUP = '{{count}} <b>$t(app)</b>'

let services

beforeEach(async () => {
    services = await createFakeServices()
})

async function openPreview(changes, fileName) {
    await renderSettings(services)
    await chooseImportFile(
        services,
        createTextPicker(buildFileText(changes), fileName),
    )
}

describe('export', () => {
    beforeEach(async () => {
        await importText(services, buildFileText())
        await renderSettings(services)
    })

    it('saves the dated file once on a double tap', async () => {
        await pressControl('Export history')

        await doublePressControl('Save to files')

        expect(services.shareService.saveFile.mock.calls).toMatchObject([
            [
                {
                    fileName: 'juggling-history-2026-05-21.json',
                    mimeType: 'application/json',
                },
            ],
        ])
        expect(
            screen.getByText('Your history has been saved.'),
        ).toBeOnTheScreen()
    })

    it('stays open after a cancelled save', async () => {
        services.shareService.saveFile.mockResolvedValue('cancelled')

        await pressControls('Export history', 'Save to files')

        expect(screen.getByText(CLEAN_FILE_COUNTS)).toBeOnTheScreen()
        expect(screen.queryByText('Your history has been saved.')).toBeNull()
    })

    it('reports a file that cannot be written', async () => {
        services.shareService.shareFile.mockRejectedValue(new Error('ENOSPC'))

        await pressControls('Export history', 'Share file')

        expect(screen.getByText(/could not be written/)).toBeOnTheScreen()
    })

    it('retries a failed read', async () => {
        jest.spyOn(services.database, 'query').mockRejectedValueOnce(
            new Error('disk I/O error'),
        )

        await pressControls('Export history', 'Try again')

        expect(screen.getByText(CLEAN_FILE_COUNTS)).toBeOnTheScreen()
    })

    it('reads the history again each time', async () => {
        await pressControls('Export history', 'Cancel')
        await seedSession(services)

        await pressControl('Export history')

        expect(
            screen.getByText('4 sessions, 6 attempts, 2 custom tricks'),
        ).toBeOnTheScreen()
    })
})

describe('choosing a file', () => {
    it('opens one picker on a double tap', async () => {
        await renderSettings(services)
        await pressControl('Import history')

        await doublePressControl('Choose file')

        expect(services.filePicker.pickTextFile).toHaveBeenCalledTimes(1)
    })

    it('shows the counts and the literal file name', async () => {
        await openPreview({}, MARKUP)

        expect(screen.getByText(CLEAN_FILE_COUNTS)).toBeVisible()
        expect(screen.getByText(MARKUP)).toBeVisible()
    })

    it('announces a rejection to a screen reader', async () => {
        await openPreview({ version: 2 })

        expect(services.screenReader.announceText).toHaveBeenCalledWith(
            expect.stringContaining('from a newer version'),
        )
    })

    it('keeps the file when the next picker is cancelled', async () => {
        await openPreview()

        await pressControl('Choose another file')

        expect(screen.getByText(CLEAN_FILE_COUNTS)).toBeVisible()
    })
})

describe('importing', () => {
    it('keeps the history when Replace is not confirmed', async () => {
        const { session } = await seedSession(services)
        await openPreview()

        await pressControls('Replace', 'Cancel')

        expect(await readSessions(services)).toEqual([session])
    })

    it('reports what one Merge added and skipped after a double tap', async () => {
        await importText(services, buildFileText())
        await openPreview({ 'attempts.0.id': 'a6' })

        await doublePressControl('Merge')

        expect(
            screen.getByText('0 sessions, 1 attempt, 0 custom tricks'),
        ).toBeVisible()
        expect(
            screen.getByText('3 sessions, 4 attempts, 2 custom tricks'),
        ).toBeVisible()
    })

    it('says when the file has nothing new', async () => {
        await importText(services, buildFileText())
        await openPreview()

        await pressControl('Merge')

        expect(screen.getByText('Nothing new to add')).toBeVisible()
    })

    it('reports a failed write', async () => {
        await openPreview()
        jest.spyOn(services.database, 'executeBatch').mockRejectedValue(
            new Error('database or disk is full'),
        )

        await pressControl('Merge')

        expect(screen.getByText(/nothing has been changed/)).toBeVisible()
    })

    it("keeps showing progress after Android's back button", async () => {
        await openPreview()
        jest.spyOn(services.database, 'executeBatch').mockReturnValue(
            new Promise(() => undefined),
        )
        await pressControl('Merge')

        await pressAndroidBackButton()

        expect(
            screen.getByLabelText('Importing your history'),
        ).toHaveAccessibilityValue({ now: 60 })
    })

    it('returns to Settings on a double tap of Done', async () => {
        await openPreview()
        await pressControl('Merge')

        await doublePressControl('Done')

        expect(screen.getByLabelText('Recalibrate: Balls')).toBeVisible()
    })

    it("cancels today's reminder when the file has today's training", async () => {
        await seedReminder(services)
        await openPreview({ 'sessions.0.localDate': '2026-05-21' })

        await pressControl('Merge')

        expect(getReminderTimes(services)[0]).toBe('2026-05-22 20:00')
    })

    it('opens a trick with forged flags as a custom trick without an animation', async () => {
        await openPreview({
            'customTricks.1.deleted': false,
            'customTricks.1.builtIn': true,
            'customTricks.1.hasAnimation': true,
            'customTricks.1.nameKey': 'shower',
        })

        await pressControls('Merge', 'Done', 'Tricks', MARKUP)

        expect(
            screen.getByText('Without a siteswap there is no animation.'),
        ).toBeVisible()
    })
})
