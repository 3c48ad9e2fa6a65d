import { radius } from '../../../theme/metrics'
import { useAppTheme } from '../../../hooks/use-app-theme'
import { useLayoutSize } from '../../../hooks/use-layout-size'
import type { ReactElement, ReactNode, RefObject } from 'react'
import { StyleSheet, View } from 'react-native'

/** 4:5, and 1080 x 1350 pixels on a screen of density 3. */
const CARD_WIDTH = 360
const CARD_HEIGHT = 450
const BORDER_WIDTH = 1
const FRAME_WIDTH = CARD_WIDTH + 2 * BORDER_WIDTH
const FRAME_HEIGHT = CARD_HEIGHT + 2 * BORDER_WIDTH

interface ShareCardCanvasProps {
    /** Receives the opaque, square-cornered view that is captured. */
    viewRef: RefObject<View | null>
    children: ReactNode
}

/** Lays a card out at one size on every phone. Only the frame around the captured view is scaled to fit. */
export function ShareCardCanvas({
    viewRef,
    children,
}: ShareCardCanvasProps): ReactElement {
    const { colors } = useAppTheme()
    const { width, height, onLayout } = useLayoutSize()
    const scale = Math.min(1, width / FRAME_WIDTH, height / FRAME_HEIGHT)

    return (
        <View onLayout={onLayout} style={styles.container}>
            <View
                style={[
                    styles.frame,
                    { borderColor: colors.primary },
                    scale > 0
                        ? { transform: [{ scale }] }
                        : styles.unmeasuredFrame,
                ]}>
                <View
                    ref={viewRef}
                    collapsable={false}
                    style={[styles.card, { backgroundColor: colors.surface }]}>
                    {children}
                </View>
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        minHeight: 260,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
    },
    frame: {
        position: 'absolute',
        width: FRAME_WIDTH,
        height: FRAME_HEIGHT,
        borderWidth: BORDER_WIDTH,
        borderRadius: radius.card,
        overflow: 'hidden',
    },
    unmeasuredFrame: { opacity: 0 },
    card: { width: CARD_WIDTH, height: CARD_HEIGHT },
})
