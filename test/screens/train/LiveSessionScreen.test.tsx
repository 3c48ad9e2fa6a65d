import { createFakeServices } from '../../fakes/fake-services'
import { generateNoise } from '../../../dev/audio/juggling-sound'
import { screen } from '@testing-library/react-native'
import { seedSession } from '../../helpers/seed-database'
import { updateSettings } from '../../../src/services/data/settings'
import {
    playAttempt,
    playCatches,
    playSilence,
    playSound,
    seedCalibration,
    startLiveSession,
} from '../../helpers/juggle'
import {
    pressAndroidBackButton,
    pressControl,
    renderApp,
    runEvent,
} from '../../helpers/render-app'
import { readAttempts, readSessions } from '../../helpers/read-database'

let services

beforeEach(async () => {
    services = await createFakeServices()
    await seedCalibration(services)
})

async function openLiveSession() {
    await renderApp(services)
    await startLiveSession(services)
}

const WAYS_TO_STOP_LISTENING = [
    ['Stop', () => pressControl('Stop')],
    ["Android's back button", pressAndroidBackButton],
    ['a call', () => runEvent(services.audioSource.simulateInterruption)],
    [
        'backgrounding',
        () => runEvent(() => services.appLifecycle.setInForeground(false)),
    ],
    ['unmounting', () => runEvent(screen.unmount)],
]

describe('counting', () => {
    it('keeps the screen awake', async () => {
        await openLiveSession()

        expect(services.keepAwake.isActive()).toBe(true)
    })

    it('holds the result until the next attempt', async () => {
        await openLiveSession()

        await playAttempt(services, 8)

        expect(screen.getByLabelText('8 catches')).toBeVisible()
    })

    it('lists each completed attempt', async () => {
        await openLiveSession()

        await playAttempt(services, 8)
        await playAttempt(services, 6)

        expect(screen.getByLabelText(/^Attempt 1: 8 catches/)).toBeVisible()
        expect(screen.getByLabelText(/^Attempt 2: 6 catches/)).toBeVisible()
    })

    it('shows how many catches a new record needs', async () => {
        await seedSession(services, {}, [{ catches: 20 }])
        await openLiveSession()

        await playCatches(services, 7)

        expect(screen.getByText('14 more for a new record')).toBeVisible()
    })

    it("aims at the selected prop's best once the trick has two props", async () => {
        await seedSession(services, { propId: 'balls' }, [{ catches: 500 }])
        await seedSession(services, { propId: 'clubs' }, [{ catches: 40 }])
        await seedCalibration(services, 'clubs')
        await updateSettings(services, { selectedPropId: 'clubs' })

        await openLiveSession()

        expect(screen.getByLabelText('Record: 40')).toBeVisible()
    })

    it('offers recalibration in a loud room', async () => {
        await openLiveSession()
        await playSound(services, generateNoise({ durationMs: 10_000 }))

        await pressControl('Recalibrate')

        expect(screen.getByText('Calibrate balls')).toBeVisible()
    })
})

describe.each(WAYS_TO_STOP_LISTENING)('%s', (_, stopListening) => {
    beforeEach(async () => {
        await openLiveSession()
        await playCatches(services, 7)
        await stopListening()
    })

    it('saves the running attempt', async () => {
        expect(await readAttempts(services)).toMatchObject([
            { catches: 7, endedBy: 'stop' },
        ])
    })

    it('releases the microphone and keep-awake', () => {
        expect([
            services.audioSource.isListening(),
            services.keepAwake.isActive(),
        ]).toEqual([false, false])
    })
})

describe('pausing', () => {
    it('continues the session after a short call', async () => {
        await openLiveSession()
        await playAttempt(services, 6)
        await runEvent(services.audioSource.simulateInterruption)

        await pressControl('Resume')
        await playSilence(services, 2000)
        await playAttempt(services, 8)

        expect(screen.getByLabelText(/^Attempt 2: 8 catches/)).toBeVisible()
    })

    it('announces its reason to a screen reader', async () => {
        await openLiveSession()

        await runEvent(services.audioSource.simulateInterruption)

        expect(services.screenReader.announceText).toHaveBeenLastCalledWith(
            'The microphone was lost, perhaps to a call. Resume when you are ready.',
        )
    })

    it('stays paused on a return to the foreground', async () => {
        await openLiveSession()
        await runEvent(() => services.appLifecycle.setInForeground(false))

        await runEvent(() => services.appLifecycle.setInForeground(true))

        expect(services.audioSource.isListening()).toBe(false)
    })

    it('pauses after five minutes without an attempt', async () => {
        await openLiveSession()
        services.clock.advanceTime(300_000)

        await playSilence(services, 100)

        expect(screen.getByText(/Paused after 5 minutes/)).toBeVisible()
    })
})

describe('finishing', () => {
    it("opens the summary for Android's back button", async () => {
        await openLiveSession()
        await playAttempt(services, 6)

        await pressAndroidBackButton()

        expect(screen.getByLabelText('Best: 6')).toBeVisible()
    })

    it('stores no session without attempts', async () => {
        await openLiveSession()

        await pressControl('Stop')

        expect(screen.getByText('No attempts this time')).toBeVisible()
        expect(await readSessions(services)).toEqual([])
    })

    it('shows the new record on Train', async () => {
        await openLiveSession()
        await playAttempt(services, 9)

        await pressControl('Stop')
        await pressControl('Done')

        expect(screen.getByLabelText('Record: 9')).toBeVisible()
    })
})

describe('a failed write', () => {
    let executeBatch

    beforeEach(async () => {
        await openLiveSession()
        executeBatch = jest
            .spyOn(services.database, 'executeBatch')
            .mockRejectedValue(new Error('database or disk is full'))
        await playAttempt(services, 6)
    })

    it('is saved by a retry', async () => {
        executeBatch.mockRestore()

        await pressControl('Try again')

        expect(await readAttempts(services)).toMatchObject([{ catches: 6 }])
    })

    it('asks before Stop loses the attempt', async () => {
        await pressControl('Stop')

        expect(screen.getByText('Attempts not saved')).toBeVisible()
    })

    it('lets the user leave', async () => {
        await pressControl('Stop')

        await pressControl('Leave anyway')

        expect(screen.getByLabelText('Start')).toBeVisible()
    })
})
