import Svg from 'react-native-svg'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

interface PatternCanvasProps {
    viewBox: string
    /** Without a label the picture is decorative, and screen readers skip it. */
    accessibilityLabel?: string
    children: ReactNode
}

/** An SVG picture that fills its parent's box and keeps its proportions. */
export function PatternCanvas({
    viewBox,
    accessibilityLabel,
    children,
}: PatternCanvasProps): ReactElement {
    const isDecorative = accessibilityLabel === undefined
    return (
        <View
            accessible={!isDecorative}
            aria-hidden={isDecorative}
            accessibilityRole="image"
            accessibilityLabel={accessibilityLabel}
            style={styles.container}>
            <Svg
                width="100%"
                height="100%"
                viewBox={viewBox}
                style={StyleSheet.absoluteFill}>
                {children}
            </Svg>
        </View>
    )
}

const styles = StyleSheet.create({
    container: { flex: 1, alignSelf: 'stretch', pointerEvents: 'box-only' },
})
