import type { Haptics } from '../../types/app-services'
import { trigger } from 'react-native-haptic-feedback'

export const haptics: Haptics = {
    // A light impact is the least likely to reach the microphone.
    triggerTap: () => trigger('impactLight'),
}
