import type { AppTheme } from '../theme/paper-theme'
import { useTheme } from 'react-native-paper'

export function useAppTheme(): AppTheme {
    return useTheme<AppTheme>()
}
