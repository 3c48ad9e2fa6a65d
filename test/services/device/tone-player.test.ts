import { NativeModules } from 'react-native'
import { createTonePlayer } from '../../../src/services/device/tone-player'
import { listFileNames } from '../../native/project-files'

// The library's JavaScript runs over a mock of its native module. The mock lacks the methods that
// reconfigure the audio session, so a call to one of them fails the test.
jest.mock('react-native-sound', () => {
    require('react-native').NativeModules.RNSound = {
        getDirectories: () => ({ MainBundlePath: '/bundle' }),
        prepare: jest.fn(),
        play: jest.fn(),
        release: jest.fn(),
        addListener: jest.fn(),
        removeListeners: jest.fn(),
    }
    return jest.requireActual('react-native-sound')
})

const nativeModule = NativeModules.RNSound

/** Returns the file of each native player that `method` was called for. */
function getCalledPaths(method: jest.Mock): string[] {
    const pathByKey = new Map(
        nativeModule.prepare.mock.calls.map(([path, key]) => [key, path]),
    )
    return method.mock.calls.map(([key]) => pathByKey.get(key))
}

function mockLoadResult(error: object | null, properties?: object): void {
    nativeModule.prepare.mockImplementation((_path, _key, _options, callback) =>
        setTimeout(() => callback(error, properties)),
    )
}

function createLoadedPlayer() {
    const tonePlayer = createTonePlayer()
    tonePlayer.loadTones()
    jest.runAllTimers()
    return tonePlayer
}

beforeEach(() => {
    jest.useFakeTimers()
    jest.clearAllTimers()
    jest.clearAllMocks()
    mockLoadResult(null, { duration: 0.4 })
})

describe('loadTones', () => {
    it('loads every file of assets/sounds from the main bundle', () => {
        createLoadedPlayer()

        expect(nativeModule.prepare.mock.calls.map(([path]) => path)).toEqual(
            listFileNames('assets/sounds', '.wav').map(
                name => `/bundle/${name}`,
            ),
        )
    })

    it('releases the tones of an earlier call', () => {
        createLoadedPlayer().loadTones()

        expect(nativeModule.release).toHaveBeenCalledTimes(2)
    })
})

describe('playTone', () => {
    it('plays the named tone', () => {
        createLoadedPlayer().playTone('new_record')

        expect(getCalledPaths(nativeModule.play)).toEqual([
            '/bundle/new_record.wav',
        ])
    })

    it('keeps the tone loaded while it plays', () => {
        createLoadedPlayer().playTone('attempt_end')

        jest.advanceTimersByTime(899)

        expect(nativeModule.release).not.toHaveBeenCalled()
    })

    it('releases the played tone without a completion callback', () => {
        createLoadedPlayer().playTone('attempt_end')

        jest.advanceTimersByTime(900)

        expect(getCalledPaths(nativeModule.release)).toEqual([
            '/bundle/attempt_end.wav',
        ])
    })

    it('plays the tone again after its release', () => {
        const tonePlayer = createLoadedPlayer()
        tonePlayer.playTone('attempt_end')
        jest.runAllTimers()

        tonePlayer.playTone('attempt_end')

        expect(nativeModule.play).toHaveBeenCalledTimes(2)
    })

    it('stays silent for a tone that failed to load', () => {
        mockLoadResult({ message: 'resource not found' })

        createLoadedPlayer().playTone('attempt_end')

        expect(nativeModule.play).not.toHaveBeenCalled()
    })
})

describe('releaseTones', () => {
    it('releases both tones', () => {
        createLoadedPlayer().releaseTones()

        expect(getCalledPaths(nativeModule.release)).toEqual([
            '/bundle/attempt_end.wav',
            '/bundle/new_record.wav',
        ])
    })

    it('releases tones that were still loading', () => {
        const tonePlayer = createTonePlayer()
        tonePlayer.loadTones()

        tonePlayer.releaseTones()
        jest.runAllTimers()

        expect(nativeModule.release).toHaveBeenCalledTimes(2)
    })

    it('cancels the reload of a playing tone', () => {
        const tonePlayer = createLoadedPlayer()
        tonePlayer.playTone('attempt_end')
        nativeModule.prepare.mockClear()

        tonePlayer.releaseTones()
        jest.runAllTimers()

        expect(nativeModule.prepare).not.toHaveBeenCalled()
    })
})
