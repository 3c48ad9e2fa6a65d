import { haptics } from '../../../src/services/device/haptics'
import { trigger } from 'react-native-haptic-feedback'

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }))

describe('haptics', () => {
    it('triggers a light impact without overriding the system settings', () => {
        haptics.triggerTap()

        expect(trigger).toHaveBeenCalledWith('impactLight')
    })
})
