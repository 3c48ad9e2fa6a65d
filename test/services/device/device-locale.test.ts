import { deviceLocale } from '../../../src/services/device/device-locale'
import { getLocales } from 'react-native-localize'

jest.mock('react-native-localize', () => ({ getLocales: jest.fn() }))

function mockPreferredLanguages(...languageCodes: string[]): void {
    jest.mocked(getLocales).mockReturnValue(
        languageCodes.map(languageCode => ({ languageCode })),
    )
}

describe('deviceLocale', () => {
    it('returns the first preferred language, even if Polish is second', () => {
        mockPreferredLanguages('de', 'pl')

        expect(deviceLocale.getLanguageCode()).toBe('de')
    })

    it('follows a change of the system language', () => {
        mockPreferredLanguages('en')
        deviceLocale.getLanguageCode()

        mockPreferredLanguages('pl')

        expect(deviceLocale.getLanguageCode()).toBe('pl')
    })
})
