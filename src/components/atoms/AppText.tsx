import type { ColorName } from '../../theme/colors'
import type { ReactElement } from 'react'
import { useAppTheme } from '../../hooks/use-app-theme'
import { Text, type TextProps } from 'react-native'
import {
    type TextPreset,
    fontFamilies,
    textPresets,
} from '../../theme/typography'

interface AppTextProps extends TextProps {
    preset?: TextPreset
    color?: ColorName
    align?: 'center' | 'right'
}

/** Titles and figures are already large, so they follow the system font size less far. */
const MAX_DISPLAY_FONT_SCALE = 1.3
const MAX_BODY_FONT_SCALE = 2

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
