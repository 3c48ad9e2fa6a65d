import { appInfo } from '../../../src/services/device/app-info'

jest.mock('react-native-device-info', () => ({
    getVersion: () => '1.2.0',
    getBuildNumber: () => '7',
}))

describe('appInfo', () => {
    it('returns the native version', () => {
        expect(appInfo.getVersion()).toBe('1.2.0')
    })

    it('returns the native build number', () => {
        expect(appInfo.getBuildNumber()).toBe('7')
    })
})
