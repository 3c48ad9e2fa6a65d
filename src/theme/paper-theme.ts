import { fontFamilies } from './typography'
import {
    MD3DarkTheme,
    MD3LightTheme,
    type MD3Theme,
    configureFonts,
} from 'react-native-paper'
import { type Palette, darkPalette, lightPalette } from './colors'

export type AppTheme = MD3Theme & { colors: MD3Theme['colors'] & Palette }

// A font weight other than 400 makes Android synthesize a bolder face.
const regularFonts = configureFonts({
    config: {
        fontFamily: fontFamilies.regular,
        fontWeight: '400',
        letterSpacing: 0,
    },
})

/** Assigns every Material colour role, so that no default of Paper remains. */
function createTheme(baseTheme: MD3Theme, palette: Palette): AppTheme {
    return {
        ...baseTheme,
        fonts: {
            ...regularFonts,
            labelLarge: {
                ...regularFonts.labelLarge,
                fontFamily: fontFamilies.semiBold,
            },
        },
        colors: {
            ...palette,
            onBackground: palette.onSurface,
            onPrimaryContainer: palette.primary,
            onSecondary: palette.onPrimary,
            onSecondaryContainer: palette.secondary,
            onTertiary: palette.onPrimary,
            tertiaryContainer: palette.surfaceVariant,
            onTertiaryContainer: palette.onSurface,
            onError: palette.onPrimary,
            onErrorContainer: palette.error,
            surfaceDisabled: palette.surfaceVariant,
            onSurfaceDisabled: palette.outline,
            inverseSurface: palette.onSurface,
            inverseOnSurface: palette.background,
            inversePrimary: baseTheme.dark
                ? lightPalette.primary
                : darkPalette.primary,
            shadow: '#000000',
            scrim: '#000000',
            elevation: {
                level0: 'transparent',
                level1: palette.surface,
                level2: palette.surfaceVariant,
                level3: palette.surface,
                level4: palette.surface,
                level5: palette.surface,
            },
        },
    }
}

export const darkTheme = createTheme(MD3DarkTheme, darkPalette)
export const lightTheme = createTheme(MD3LightTheme, lightPalette)
