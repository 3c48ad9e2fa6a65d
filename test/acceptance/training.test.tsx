import { createFakeServices } from '../fakes/fake-services'
import { generateDrops } from '../../dev/audio/juggling-sound'
import { readAttempts } from '../helpers/read-database'
import { screen } from '@testing-library/react-native'
import { seedSession } from '../helpers/seed-database'
import { enterText, pressControl, renderApp } from '../helpers/render-app'
import {
    playAttempt,
    playCatches,
    playSilence,
    playSound,
    seedCalibration,
    startLiveSession,
} from '../helpers/juggle'

let services

beforeEach(async () => {
    services = await createFakeServices()
})

describe('acceptance check 1: calibration and counting', () => {
    beforeEach(async () => {
        services.permissions.statuses.microphone = 'requestable'
        await renderApp(services)
        await pressControl('Start')
        await pressControl('Allow microphone')
    })

    it('opens the calibration on a fresh install', () => {
        expect(screen.getByText('Calibrate balls')).toBeVisible()
    })

    it('counts catches in the live session that follows', async () => {
        await pressControl('Begin')
        await playSilence(services, 18_500)
        await playCatches(services, 10)
        await playSilence(services, 7000)
        await playSound(services, generateDrops({ dropCount: 3 }))
        await playSilence(services, 2000)
        await playSilence(services, 2000)

        await playCatches(services, 12)

        expect(screen.getByLabelText('12 catches')).toBeVisible()
    })
})

describe('acceptance check 2: drop ends an attempt', () => {
    it('saves 20 catches that ended by a drop, with their duration', async () => {
        await seedCalibration(services)
        await renderApp(services)
        await startLiveSession(services)

        await playAttempt(services, 20)

        const attempts = await readAttempts(services)
        expect(attempts).toMatchObject([
            { trickId: 'cascade-3', catches: 20, endedBy: 'drop' },
        ])
        expect(attempts[0].durationMs).toBeGreaterThan(5000)
    })
})

describe('acceptance check 3: microphone refused', () => {
    beforeEach(async () => {
        services.permissions.statuses.microphone = 'denied'
        await renderApp(services)
        await pressControl('Start')
    })

    it('explains why the microphone is needed', () => {
        expect(
            screen.getByText(
                /Allow the microphone so it can hear your catches/,
            ),
        ).toBeVisible()
    })

    it('opens the system settings', async () => {
        await pressControl('Open settings')

        expect(services.permissions.openSettings).toHaveBeenCalledTimes(1)
    })
})

describe('acceptance check 4: new record sharing', () => {
    beforeEach(async () => {
        await seedSession(services, {}, [{ catches: 30 }])
        await renderApp(services)
        await pressControl('Log an attempt by hand')
        await enterText('Catches', '31')
        await pressControl('Save')
    })

    it('shows the new record in the summary', () => {
        expect(screen.getByText('New record')).toBeVisible()
        expect(screen.getByText('catches, 1 more than before')).toBeVisible()
    })

    it('opens the share sheet with an image', async () => {
        await pressControl('Share')
        await pressControl('Share image')

        expect(
            services.shareService.shareView.mock.calls.map(
                ([, fileName]) => fileName,
            ),
        ).toEqual([expect.stringMatching(/\.png$/)])
    })
})

describe('acceptance check 12: no audio files', () => {
    let initialSizeBytes

    beforeEach(async () => {
        await seedCalibration(services)
        initialSizeBytes = services.database.exportFile().length
        await renderApp(services)
        await startLiveSession(services)
        await playAttempt(services, 20)
        await pressControl('Stop')
    })

    it('stores the attempt without growing the database by a page', async () => {
        expect(await readAttempts(services)).toHaveLength(1)
        expect(services.database.exportFile()).toHaveLength(initialSizeBytes)
    })

    it('calls none of the services that write a file', () => {
        const { shareView, shareFile, saveFile } = services.shareService

        expect(
            [shareView, shareFile, saveFile].flatMap(
                method => method.mock.calls,
            ),
        ).toEqual([])
    })
})
