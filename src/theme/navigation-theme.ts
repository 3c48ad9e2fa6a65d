import type { AppTheme } from './paper-theme'
import type { Theme } from '@react-navigation/native'
import { fontFamilies } from './typography'

export function createNavigationTheme({ dark, colors }: AppTheme): Theme {
    return {
        dark,
        colors: {
            primary: colors.primary,
            background: colors.background,
            card: colors.surface,
            text: colors.onSurface,
            border: colors.outlineVariant,
            notification: colors.tertiary,
        },
        fonts: {
            regular: { fontFamily: fontFamilies.regular, fontWeight: '400' },
            medium: { fontFamily: fontFamilies.semiBold, fontWeight: '400' },
            bold: { fontFamily: fontFamilies.semiBold, fontWeight: '400' },
            heavy: { fontFamily: fontFamilies.condensed, fontWeight: '400' },
        },
    }
}
