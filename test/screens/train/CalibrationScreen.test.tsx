import { SAMPLE_RATE_HZ } from '../../../src/detection/audio-format'
import { createFakeServices } from '../../fakes/fake-services'
import { loadProps } from '../../../src/services/data/props'
import { loadSettings } from '../../../src/services/data/settings'
import { screen } from '@testing-library/react-native'
import { generateDrops, generateNoise } from '../../../dev/audio/juggling-sound'
import {
    playCatches,
    playSilence,
    playSound,
    seedCalibration,
} from '../../helpers/juggle'
import {
    pressAndroidBackButton,
    pressControl,
    renderApp,
    runEvent,
} from '../../helpers/render-app'

let services

beforeEach(async () => {
    services = await createFakeServices()
})

async function openCalibration() {
    await renderApp(services)
    await pressControl('Start')
}

async function advanceToCatchStep() {
    await pressControl('Begin')
    await playSilence(services, 18_500)
}

async function advanceToDropStep() {
    await advanceToCatchStep()
    await playCatches(services, 10)
    await playSilence(services, 7000)
}

async function completeDropStep() {
    await playSound(services, generateDrops({ dropCount: 3 }))
    await playSilence(services, 2000)
}

describe('the silence step', () => {
    beforeEach(async () => {
        await openCalibration()
        await pressControl('Begin')
    })

    it('ignores noise during the countdown', async () => {
        await playSound(services, generateNoise({ durationMs: 3000 }))
        await playSilence(services, 11_500)

        expect(screen.getByLabelText('Silence: done')).toBeVisible()
    })

    it('repeats after noise', async () => {
        await playSound(services, generateNoise({ durationMs: 14_500 }))

        expect(screen.getByText('That was not quiet enough')).toBeVisible()
        expect(screen.getByLabelText('Silence: current step')).toBeVisible()
    })

    it('reports a microphone that delivers only zeros', async () => {
        await playSound(services, new Int16Array(15 * SAMPLE_RATE_HZ))

        expect(screen.getByText('The microphone is silent')).toBeVisible()
    })

    it('stops listening after three failures', async () => {
        await playSound(services, new Int16Array(55 * SAMPLE_RATE_HZ))

        expect(services.audioSource.isListening()).toBe(false)
    })

    it("releases the microphone for Android's back button", async () => {
        await pressAndroidBackButton()

        expect(services.audioSource.isListening()).toBe(false)
    })
})

describe('the catch step', () => {
    beforeEach(async () => {
        await openCalibration()
        await advanceToCatchStep()
    })

    it('shows the number of catches heard', async () => {
        await playCatches(services, 7)

        expect(screen.getByLabelText('7 of 10')).toBeVisible()
    })

    it('repeats after fewer than 8 catches', async () => {
        await playCatches(services, 5)
        await playSilence(services, 12_000)

        expect(screen.getByText('Too quiet, move phone closer')).toBeVisible()
        expect(screen.getByLabelText('Catches: current step')).toBeVisible()
    })

    it('can be completed after a call, without repeating the silence step', async () => {
        await runEvent(services.audioSource.simulateInterruption)

        await pressControl('Restart this step')
        await playSilence(services, 4500)
        await playCatches(services, 10)
        await playSilence(services, 3000)

        expect(screen.getByLabelText('Catches: done')).toBeVisible()
    })
})

describe('the result', () => {
    it('can be saved without audible drops', async () => {
        await openCalibration()
        await advanceToDropStep()
        await playSilence(services, 25_000)

        await pressControl('Finish anyway')

        expect(screen.getByText('Listening')).toBeVisible()
    })

    it('selects the prop that was chosen in the first step', async () => {
        await openCalibration()
        await pressControl('Rings, Not calibrated')

        await advanceToDropStep()
        await completeDropStep()

        expect(await loadSettings(services)).toMatchObject({
            selectedPropId: 'rings',
        })
    })

    it('is saved by a retry after a failed write', async () => {
        await openCalibration()
        await advanceToDropStep()
        jest.spyOn(services.database, 'executeBatch').mockRejectedValueOnce(
            new Error('database or disk is full'),
        )
        await completeDropStep()

        await pressControl('Try again')

        expect(screen.getByText('Listening')).toBeVisible()
    })

    it('does not replace the previous calibration when the user cancels', async () => {
        await seedCalibration(services)
        const expectedProps = await loadProps(services)
        await renderApp(services)
        await pressControl('Start')
        await pressControl('Stop')
        await pressControl('Recalibrate')
        await advanceToDropStep()

        await pressControl('Close')

        expect(await loadProps(services)).toEqual(expectedProps)
    })
})
