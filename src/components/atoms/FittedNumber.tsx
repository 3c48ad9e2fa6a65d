import { AppText } from './AppText'
import type { ColorName } from '../../theme/colors'
import type { ReactElement } from 'react'
import { useLayoutSize } from '../../hooks/use-layout-size'
import { StyleSheet, View } from 'react-native'

interface FittedNumberProps {
    value: number
    color: ColorName
    accessibilityLabel: string
}

// Metrics of Barlow Condensed Bold, as fractions of the font size.
const DIGIT_WIDTH_EM = 0.51
const DIGIT_HEIGHT_EM = 0.78
const DIGIT_CENTER_EM = 0.65
const LINE_HEIGHT_EM = 1.2

/** Draws `value` as large as the free space allows. */
export function FittedNumber({
    value,
    color,
    accessibilityLabel,
}: FittedNumberProps): ReactElement {
    const { width, height, onLayout } = useLayoutSize()
    const digitCount = String(value).length
    const fontSize = Math.max(
        1,
        Math.min(
            width / (digitCount * DIGIT_WIDTH_EM),
            height / DIGIT_HEIGHT_EM,
        ),
    )
    const lineHeight = Math.ceil(fontSize * LINE_HEIGHT_EM)
    // A shorter line clips the glyphs on the phone, so the full line overflows the box instead.
    const top = height / 2 - fontSize * DIGIT_CENTER_EM

    return (
        <View
            accessible
            accessibilityLabel={accessibilityLabel}
            onLayout={onLayout}
            style={styles.box}>
            <AppText
                preset="figure"
                color={color}
                align="center"
                allowFontScaling={false}
                style={[
                    styles.number,
                    { fontSize, lineHeight, height: lineHeight, top },
                ]}>
                {value}
            </AppText>
        </View>
    )
}

const styles = StyleSheet.create({
    box: { flex: 1, pointerEvents: 'none' },
    number: {
        position: 'absolute',
        left: 0,
        right: 0,
        includeFontPadding: false,
    },
})
