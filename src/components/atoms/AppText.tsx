import type { ColorName } from '../../theme/colors'
import type { ReactElement } from 'react'
import { useAppTheme } from '../../hooks/use-app-theme'
import {
    MAX_BODY_FONT_SCALE,
    MAX_DISPLAY_FONT_SCALE,
    type TextPreset,
    fontFamilies,
    textPresets,
} from '../../theme/typography'
import { Text, type TextProps } from 'react-native'

interface AppTextProps extends TextProps {
    preset?: TextPreset
    color?: ColorName
    align?: 'center' | 'right'
}

export function AppText({
    preset = 'body',
    color = 'onSurface',
    align,
    style,
    ...textProps
}: AppTextProps): ReactElement {
    const { colors } = useAppTheme()
    const presetStyle = textPresets[preset]
    const isDisplayFont = presetStyle.fontFamily === fontFamilies.condensed

    return (
        <Text
            maxFontSizeMultiplier={
                isDisplayFont ? MAX_DISPLAY_FONT_SCALE : MAX_BODY_FONT_SCALE
            }
            style={[
                presetStyle,
                { color: colors[color], textAlign: align },
                style,
            ]}
            {...textProps}
        />
    )
}
