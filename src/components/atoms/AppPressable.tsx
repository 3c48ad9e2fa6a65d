import { MIN_TOUCH_SIZE } from '../../theme/metrics'
import type { ReactElement } from 'react'
import {
    Pressable,
    type PressableProps,
    type StyleProp,
    StyleSheet,
    type ViewStyle,
} from 'react-native'

interface AppPressableProps extends Omit<PressableProps, 'style'> {
    accessibilityLabel: string
    style?: StyleProp<ViewStyle>
}

/** The base of every control: a required label, the minimum touch size and a pressed state. */
export function AppPressable({
    style,
    ...pressableProps
}: AppPressableProps): ReactElement {
    return (
        <Pressable
            role="button"
            style={({ pressed }) => [
                styles.base,
                style,
                pressed && styles.pressed,
                pressableProps.disabled && styles.disabled,
            ]}
            {...pressableProps}
        />
    )
}

const styles = StyleSheet.create({
    base: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
    pressed: { opacity: 0.65 },
    disabled: { opacity: 0.4 },
})
