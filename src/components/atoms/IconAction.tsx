import { AppPressable } from './AppPressable'
import type { ColorName } from '../../theme/colors'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { AppIcon, type IconName } from './AppIcon'

interface IconActionProps {
    icon: IconName
    accessibilityLabel: string
    onPress: () => void
    color?: ColorName
    size?: number
    isDisabled?: boolean
}

export function IconAction({
    icon,
    accessibilityLabel,
    onPress,
    color,
    size,
    isDisabled,
}: IconActionProps): ReactElement {
    return (
        <AppPressable
            accessibilityLabel={accessibilityLabel}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={styles.button}>
            <AppIcon name={icon} color={color} size={size} />
        </AppPressable>
    )
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center' },
})
