import { createAudioSource } from '../../../src/services/device/audio-source'
import { DeviceEventEmitter, NativeModules } from 'react-native'

// The library's patched JavaScript runs over a mock of its native module.
jest.mock('react-native-live-audio-stream', () => {
    require('react-native').NativeModules.RNLiveAudioStream = {
        init: jest.fn(),
        start: jest.fn(),
        stop: jest.fn(),
        addListener: jest.fn(),
        removeListeners: jest.fn(),
    }
    return jest.requireActual('react-native-live-audio-stream')
})

const nativeModule = NativeModules.RNLiveAudioStream
const audioSource = createAudioSource()

function startListening() {
    const frames: Int16Array[] = []
    const onInterrupted = jest.fn()
    audioSource.start({
        onFrame: frame => frames.push(frame.slice()),
        onInterrupted,
    })
    return { frames, onInterrupted }
}

function emitChunk(sampleCount: number, sampleValue = 0): void {
    const samples = new Int16Array(sampleCount).fill(sampleValue)
    DeviceEventEmitter.emit(
        'data',
        Buffer.from(samples.buffer).toString('base64'),
    )
}

function emitInterruption(reason = 'system_interruption'): void {
    DeviceEventEmitter.emit('RNLiveAudioStreamInterrupted', reason)
}

beforeEach(() => {
    jest.useFakeTimers()
    jest.clearAllMocks()
})

afterEach(() => audioSource.stop())

describe('start', () => {
    it('requests unprocessed mono 16-bit PCM at 16 kHz', () => {
        startListening()

        expect(nativeModule.init).toHaveBeenCalledWith({
            sampleRate: 16_000,
            channels: 1,
            bitsPerSample: 16,
            audioSource: 6,
            bufferSize: 2048,
        })
    })

    it('regroups chunks of any length into frames', () => {
        const { frames } = startListening()

        emitChunk(640, -300)
        emitChunk(640, -300)

        expect(frames).toEqual([new Int16Array(1024).fill(-300)])
    })

    it('discards the incomplete frame of the previous capture', () => {
        startListening()
        emitChunk(1000, 1)

        const { frames } = startListening()
        emitChunk(1024, 2)

        expect(frames).toEqual([new Int16Array(1024).fill(2)])
    })

    it('detaches the previous listener', () => {
        const previous = startListening()

        startListening()
        emitChunk(1024)
        jest.runAllTimers()

        expect(previous.frames).toEqual([])
        expect(previous.onInterrupted).not.toHaveBeenCalled()
    })
})

describe('stop', () => {
    it('releases the microphone once', () => {
        startListening()

        audioSource.stop()
        audioSource.stop()

        expect(nativeModule.stop).toHaveBeenCalledTimes(1)
    })

    it('ignores a chunk that arrives afterwards', () => {
        const { frames } = startListening()

        audioSource.stop()
        emitChunk(1024)

        expect(frames).toEqual([])
    })

    it('skips the rest of the chunk when called from onFrame', () => {
        const onFrame = jest.fn(() => audioSource.stop())
        audioSource.start({ onFrame, onInterrupted: jest.fn() })

        emitChunk(3072)

        expect(onFrame).toHaveBeenCalledTimes(1)
    })

    it('cancels the stall timeout when called from onFrame', () => {
        const onInterrupted = jest.fn()
        audioSource.start({ onFrame: audioSource.stop, onInterrupted })

        emitChunk(1024)
        jest.runAllTimers()

        expect(onInterrupted).not.toHaveBeenCalled()
    })
})

describe('interruption', () => {
    it('is reported once', () => {
        const { onInterrupted } = startListening()

        emitInterruption()
        emitInterruption()
        jest.runAllTimers()

        expect(onInterrupted).toHaveBeenCalledTimes(1)
    })

    it('releases the microphone', () => {
        startListening()

        emitInterruption()

        expect(nativeModule.stop).toHaveBeenCalledTimes(1)
    })

    it('is reported when the microphone fails to start', () => {
        nativeModule.start.mockImplementationOnce(() =>
            emitInterruption('start_failed'),
        )

        const { onInterrupted } = startListening()

        expect(onInterrupted).toHaveBeenCalledTimes(1)
    })

    it.each([
        [4999, 0],
        [5000, 1],
    ])(
        'after %i ms without a first chunk is reported %i times',
        (delayMs, expectedCallCount) => {
            const { onInterrupted } = startListening()

            jest.advanceTimersByTime(delayMs)

            expect(onInterrupted).toHaveBeenCalledTimes(expectedCallCount)
        },
    )

    it.each([
        [1499, 0],
        [1500, 1],
    ])(
        '%i ms after the last chunk is reported %i times',
        (delayMs, expectedCallCount) => {
            const { onInterrupted } = startListening()
            jest.advanceTimersByTime(4000)
            emitChunk(1024)

            jest.advanceTimersByTime(delayMs)

            expect(onInterrupted).toHaveBeenCalledTimes(expectedCallCount)
        },
    )

    it('is reported when only empty chunks arrive', () => {
        const { onInterrupted } = startListening()
        emitChunk(1024)

        jest.advanceTimersByTime(1000)
        emitChunk(0)
        jest.advanceTimersByTime(500)

        expect(onInterrupted).toHaveBeenCalledTimes(1)
    })
})
