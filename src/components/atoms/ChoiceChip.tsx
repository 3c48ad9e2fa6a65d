import { AppPressable } from './AppPressable'
import { AppText } from './AppText'
import type { ReactElement } from 'react'
import { useAppTheme } from '../../hooks/use-app-theme'
import { AppIcon, type IconName } from './AppIcon'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { radius, spacing } from '../../theme/metrics'

interface ChoiceChipProps {
    label: string
    onPress: () => void
    /** `radio` is one of a group, `checkbox` toggles, and `button` runs an action. */
    role?: 'radio' | 'checkbox' | 'button'
    isSelected?: boolean
    icon?: IconName
    /** Defaults to `label`. */
    accessibilityLabel?: string
    style?: StyleProp<ViewStyle>
}

export function ChoiceChip({
    label,
    onPress,
    role = 'radio',
    isSelected,
    icon,
    accessibilityLabel = label,
    style,
}: ChoiceChipProps): ReactElement {
    const { colors } = useAppTheme()
    const unselectedColor = role === 'button' ? 'primary' : 'onSurface'
    const contentColor = isSelected ? 'onPrimary' : unselectedColor
    const colorStyle = isSelected
        ? { backgroundColor: colors.primary, borderColor: colors.primary }
        : { borderColor: colors.outlineVariant }

    return (
        <AppPressable
            role={role}
            aria-checked={isSelected}
            accessibilityLabel={accessibilityLabel}
            onPress={() => onPress()}
            style={[styles.touchTarget, style]}>
            <View style={[styles.chip, colorStyle]}>
                {icon && <AppIcon name={icon} color={contentColor} size={18} />}
                <AppText
                    preset="captionStrong"
                    color={contentColor}
                    style={styles.label}>
                    {label}
                </AppText>
            </View>
        </AppPressable>
    )
}

const styles = StyleSheet.create({
    touchTarget: {
        justifyContent: 'center',
        maxWidth: '100%',
        paddingVertical: spacing.xs,
    },
    chip: {
        minHeight: 36,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        borderWidth: 1,
        borderRadius: radius.chip,
    },
    label: { flexShrink: 1 },
})
