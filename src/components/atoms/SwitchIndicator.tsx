import type { ReactElement } from 'react'
import { radius } from '../../theme/metrics'
import { useAppTheme } from '../../hooks/use-app-theme'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { StyleSheet, View } from 'react-native'

interface SwitchIndicatorProps {
    isOn: boolean
}

const THUMB_SIZE = 20
const THUMB_TRAVEL = 20
const TRACK_PADDING = 4
const TRANSITION_MS = 140

/** Shows the state of a row that is a switch as a whole. It handles no touches. */
export function SwitchIndicator({ isOn }: SwitchIndicatorProps): ReactElement {
    const { colors } = useAppTheme()
    const positionStyle = useAnimatedStyle(() => ({
        transform: [
            {
                translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
                    duration: TRANSITION_MS,
                }),
            },
        ],
    }))

    return (
        <View
            style={[
                styles.track,
                { backgroundColor: isOn ? colors.primary : colors.outline },
            ]}>
            <Animated.View
                style={[
                    styles.thumb,
                    { backgroundColor: colors.onPrimary },
                    positionStyle,
                ]}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    track: {
        width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
        padding: TRACK_PADDING,
        borderRadius: radius.pill,
    },
    thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill },
})
