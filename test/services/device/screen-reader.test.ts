import { AccessibilityInfo } from 'react-native'
import { screenReader } from '../../../src/services/device/screen-reader'

describe('screenReader', () => {
    it.each([true, false])('reports the system setting %s', async isEnabled => {
        jest.mocked(
            AccessibilityInfo.isScreenReaderEnabled,
        ).mockResolvedValueOnce(isEnabled)

        expect(await screenReader.isEnabled()).toBe(isEnabled)
    })

    it('announces the text', () => {
        screenReader.announceText('31 catches')

        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
            '31 catches',
        )
    })
})
