import { AccessibilityInfo } from 'react-native'
import type { ScreenReader } from '../../types/app-services'

export const screenReader: ScreenReader = {
    isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    announceText: text => AccessibilityInfo.announceForAccessibility(text),
}
