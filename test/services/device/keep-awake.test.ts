import { keepAwake } from '../../../src/services/device/keep-awake'

const mockScreen = { isKeptAwake: false }

jest.mock('@sayem314/react-native-keep-awake', () => ({
    activateKeepAwake: () => {
        mockScreen.isKeptAwake = true
    },
    deactivateKeepAwake: () => {
        mockScreen.isKeptAwake = false
    },
}))

describe('keepAwake', () => {
    it('keeps the screen on after activate', () => {
        keepAwake.activate()

        expect(mockScreen.isKeptAwake).toBe(true)
    })

    it('lets the screen turn off after deactivate', () => {
        keepAwake.activate()

        keepAwake.deactivate()

        expect(mockScreen.isKeptAwake).toBe(false)
    })
})
