import { createFakeServices } from '../../fakes/fake-services'
import { screen } from '@testing-library/react-native'
import { seedCalibration } from '../../helpers/juggle'
import { seedSession } from '../../helpers/seed-database'
import { updateSettings } from '../../../src/services/data/settings'
import {
    doublePressControl,
    enterText,
    pressAndroidBackButton,
    pressControl,
    renderApp,
    runEvent,
} from '../../helpers/render-app'
import { readAttempts, readSessions } from '../../helpers/read-database'

let services

beforeEach(async () => {
    services = await createFakeServices()
})

async function fillLogDialog(catchesText) {
    await renderApp(services)
    await pressControl('Log an attempt by hand')
    await enterText('Catches', catchesText)
}

describe('the selected trick', () => {
    it('is named after the selected prop', async () => {
        await renderApp(services)

        await pressControl('Clubs, Not calibrated')

        expect(screen.getByText('Three-club cascade')).toBeVisible()
    })

    it("shows its record beside today's best", async () => {
        await seedSession(services, { localDate: '2026-05-20' }, [
            { catches: 86 },
        ])
        await seedSession(services, { localDate: '2026-05-21' }, [
            { catches: 52 },
        ])

        await renderApp(services)

        expect(screen.getByLabelText('Record: 86')).toBeVisible()
        expect(screen.getByLabelText('Best today: 52')).toBeVisible()
    })

    it('is replaced by a link to Tricks when there is none', async () => {
        await updateSettings(services, { selectedTrickId: null })
        await renderApp(services)

        await pressControl('Browse tricks')

        expect(screen.getByRole('heading', { name: 'Tricks' })).toBeVisible()
    })
})

describe('the microphone permission', () => {
    beforeEach(async () => {
        services.permissions.statuses.microphone = 'requestable'
        await seedCalibration(services)
        await renderApp(services)
        await pressControl('Start')
    })

    it('is explained before it is requested', () => {
        expect(screen.getByText('Dropless counts by ear')).toBeVisible()
        expect(services.permissions.requestPermission).not.toHaveBeenCalled()
    })

    it('offers the system settings after a refusal', async () => {
        services.permissions.statuses.microphone = 'denied'

        await pressControl('Allow microphone')

        expect(screen.getByLabelText('Open settings')).toBeVisible()
    })

    it('starts the session after a grant in the system settings', async () => {
        services.permissions.statuses.microphone = 'granted'

        await runEvent(() => services.appLifecycle.setInForeground(true))

        expect(services.audioSource.isListening()).toBe(true)
    })

    it("starts listening only after Android's permission dialog has closed", async () => {
        await runEvent(() => services.appLifecycle.setInForeground(false))
        await pressControl('Allow microphone')
        expect(services.audioSource.isListening()).toBe(false)

        await runEvent(() => services.appLifecycle.setInForeground(true))

        expect(services.audioSource.isListening()).toBe(true)
    })
})

describe('logging an attempt by hand', () => {
    it('accepts fewer than 3 catches and a decimal comma', async () => {
        await fillLogDialog('2')
        await enterText('Seconds (optional)', '12,5')

        await pressControl('Save')

        expect(await readAttempts(services)).toMatchObject([
            { catches: 2, durationMs: 12_500, endedBy: 'manual' },
        ])
    })

    it('stores an earlier day', async () => {
        await fillLogDialog('20')
        await pressControl('Previous day')

        await pressControl('Save')

        expect(await readSessions(services)).toMatchObject([
            { localDate: '2026-05-20' },
        ])
    })

    it('offers no day after today', async () => {
        await fillLogDialog('20')

        expect(screen.getByLabelText('Next day')).toBeDisabled()
    })

    it('names the cause of an invalid count', async () => {
        await fillLogDialog('12.5')

        await pressControl('Save')

        expect(screen.getByText(/Enter a whole number/)).toBeVisible()
    })

    it('announces an invalid count to a screen reader', async () => {
        await fillLogDialog('12.5')

        await pressControl('Save')

        expect(services.screenReader.announceText).toHaveBeenLastCalledWith(
            'Enter a whole number from 0 to 1,000,000.',
        )
    })

    it('hides the screen behind the dialog from a screen reader', async () => {
        await fillLogDialog('20')

        expect(screen.queryByLabelText('Start')).toBeNull()
    })

    it('exposes the screen again when the dialog closes', async () => {
        await fillLogDialog('20')

        await pressControl('Cancel')

        expect(screen.getByLabelText('Start')).toBeVisible()
    })

    it('announces a failed write to a screen reader', async () => {
        await fillLogDialog('20')
        jest.spyOn(services.database, 'executeBatch').mockRejectedValueOnce(
            new Error('database or disk is full'),
        )

        await pressControl('Save')

        expect(services.screenReader.announceText).toHaveBeenLastCalledWith(
            'That could not be saved. Check that your phone has free space.',
        )
    })

    it("asks before Android's back button discards the typed count", async () => {
        await fillLogDialog('20')

        await pressAndroidBackButton()
        await pressControl('Keep editing')

        expect(screen.getByLabelText('Catches')).toHaveDisplayValue('20')
    })

    it('saves once for a double tap', async () => {
        await fillLogDialog('20')

        await doublePressControl('Save')

        expect(await readAttempts(services)).toHaveLength(1)
    })

    it('is saved by a retry after a failed write', async () => {
        await fillLogDialog('20')
        jest.spyOn(services.database, 'executeBatch').mockRejectedValueOnce(
            new Error('database or disk is full'),
        )
        await pressControl('Save')

        await pressControl('Try again')

        expect(screen.getByLabelText('Best: 20')).toBeVisible()
    })
})
