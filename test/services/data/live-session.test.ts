import { createFakeReminders } from '../../fakes/fake-reminders'
import { createFakeServices } from '../../fakes/fake-services'
import { createGeneratedCalibration } from '../../../dev/audio/generated-calibration'
import { createLiveSession } from '../../../src/services/data/live-session'
import { playFrames } from '../../helpers/play-frames'
import { splitIntoFrames } from '../../../dev/audio/samples'
import {
    generateRun,
    generateSilence,
    generateTapEcho,
} from '../../../dev/audio/juggling-sound'

const calibration = createGeneratedCalibration('balls')

let services
let reminders

beforeEach(async () => {
    services = await createFakeServices()
    reminders = createFakeReminders()
})

async function startSession(setupOverrides = {}) {
    const session = createLiveSession(services, {
        setup: {
            trick: { id: 'cascade-3', siteswap: '3' },
            propId: 'balls',
            calibration,
            sensitivity: 'normal',
            hapticsOn: false,
            bests: [],
            ...setupOverrides,
        },
        reminders,
        describeAttempt: ({ catches }) => `${catches} catches`,
        onSaved: jest.fn(),
    })
    session.startListening()
    await services.screenReader.isEnabled()
    return session
}

function playSilence(durationMs) {
    playFrames(services, generateSilence({ durationMs }))
}

function playAttempt(catchCount) {
    playSilence(1000)
    playFrames(services, generateRun({ catchCount, endsWithDrop: true }))
    playSilence(1000)
}

/** Plays a quiet room in which the microphone hears every haptic tap. */
function playRoomWithTapEcho(durationMs) {
    let echoFrames = []
    services.haptics.triggerTap.mockImplementation(() => {
        echoFrames = splitIntoFrames(generateTapEcho())
    })
    for (const roomFrame of splitIntoFrames(generateSilence({ durationMs }))) {
        playFrames(services, echoFrames.shift() ?? roomFrame)
    }
}

describe('the tone', () => {
    it('differs for a record, which a tie is not', async () => {
        await startSession({
            bests: [{ propId: 'balls', catches: 8, durationMs: 3000 }],
        })

        playAttempt(8)
        playAttempt(9)
        playAttempt(9)

        expect(services.tonePlayer.playTone.mock.calls.flat()).toEqual([
            'attempt_end',
            'new_record',
            'attempt_end',
        ])
    })
})

describe('the haptic tap', () => {
    it('follows each change of the live count', async () => {
        const { stateStore } = await startSession({ hapticsOn: true })
        playSilence(2000)
        services.haptics.triggerTap.mockClear()
        const shownCounts = new Set()
        stateStore.subscribe(() =>
            shownCounts.add(stateStore.getState().runningCatches),
        )

        playAttempt(12)

        shownCounts.delete(null)
        expect(shownCounts).toContain(12)
        expect(services.haptics.triggerTap).toHaveBeenCalledTimes(
            shownCounts.size,
        )
    })

    it('never fires when it is switched off', async () => {
        await startSession({ hapticsOn: false })

        playAttempt(12)

        expect(services.haptics.triggerTap).not.toHaveBeenCalled()
    })

    it('stays off when the microphone hears the test taps', async () => {
        await startSession({ hapticsOn: true })
        playRoomWithTapEcho(3000)
        services.haptics.triggerTap.mockClear()

        playAttempt(12)

        expect(services.haptics.triggerTap).not.toHaveBeenCalled()
    })

    it('starts no attempt with audible test taps', async () => {
        const session = await startSession({ hapticsOn: true })

        playRoomWithTapEcho(6000)

        expect(session.stateStore.getState()).toMatchObject({
            isTapAudible: true,
            attempts: [],
        })
    })
})

describe('a screen reader', () => {
    beforeEach(() => {
        services.screenReader.isEnabled.mockResolvedValue(true)
    })

    it('announces the result of an attempt', async () => {
        await startSession()

        playAttempt(8)

        expect(services.screenReader.announceText.mock.calls).toEqual([
            ['8 catches'],
        ])
    })

    it('is not counted, even if its speech sounds like catches', async () => {
        const session = await startSession()
        playFrames(services, generateRun({ catchCount: 8 }))
        for (
            let step = 0;
            step < 40 && session.stateStore.getState().attempts.length === 0;
            step++
        ) {
            playSilence(128)
        }

        playFrames(services, generateRun({ catchCount: 5 }))
        playSilence(4000)

        expect(session.stateStore.getState().attempts).toMatchObject([
            { catches: 8 },
        ])
    })
})

describe("the day's reminder", () => {
    it('is cancelled once, at the first saved attempt', async () => {
        const session = await startSession()
        playAttempt(6)
        await session.saveAttempts()
        expect(reminders.cancel.mock.calls).toEqual([['2026-05-21']])

        playAttempt(6)
        await session.stopSession()

        expect(reminders.cancel).toHaveBeenCalledTimes(1)
    })

    it('stays after a session without attempts', async () => {
        const session = await startSession()

        await session.stopSession()

        expect(reminders.cancel).not.toHaveBeenCalled()
    })
})

describe('the state', () => {
    it('changes once a second in silence, not once a frame', async () => {
        const session = await startSession()
        const listener = jest.fn()
        session.stateStore.subscribe(listener)

        playSilence(5100)

        expect(listener).toHaveBeenCalledTimes(5)
    })
})
