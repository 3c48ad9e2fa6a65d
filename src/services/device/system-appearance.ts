import { Appearance } from 'react-native'
import type { SystemAppearance } from '../../types/app-services'

export const systemAppearance: SystemAppearance = {
    setTheme: theme =>
        Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
}
