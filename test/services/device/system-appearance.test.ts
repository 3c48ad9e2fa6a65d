import { Appearance } from 'react-native'
import { systemAppearance } from '../../../src/services/device/system-appearance'

it.each([
    ['dark', 'dark'],
    ['light', 'light'],
    ['system', 'unspecified'],
])(
    'sets the %s theme as the colour scheme %s',
    (theme, expectedColorScheme) => {
        const setColorScheme = jest.spyOn(Appearance, 'setColorScheme')

        systemAppearance.setTheme(theme)

        expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme)
    },
)
