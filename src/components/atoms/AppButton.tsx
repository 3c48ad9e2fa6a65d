import { AppPressable } from './AppPressable'
import { AppText } from './AppText'
import { MAX_CONTROL_FONT_SCALE } from '../../theme/typography'
import type { ReactElement } from 'react'
import { useAppTheme } from '../../hooks/use-app-theme'
import {
    ActivityIndicator,
    type StyleProp,
    StyleSheet,
    type ViewStyle,
} from 'react-native'
import { AppIcon, type IconName } from './AppIcon'
import { radius, spacing } from '../../theme/metrics'

interface AppButtonProps {
    label: string
    onPress: () => void
    variant?: 'filled' | 'outlined' | 'text'
    icon?: IconName
    /** For Start and Stop, which are pressed with props in hand. */
    isLarge?: boolean
    isDestructive?: boolean
    isDisabled?: boolean
    isLoading?: boolean
    style?: StyleProp<ViewStyle>
}

export function AppButton({
    label,
    onPress,
    variant = 'filled',
    icon,
    isLarge,
    isDestructive,
    isDisabled,
    isLoading,
    style,
}: AppButtonProps): ReactElement {
    const { colors } = useAppTheme()
    const accentColor = isDestructive ? 'error' : 'primary'
    const contentColor = variant === 'filled' ? 'onPrimary' : accentColor
    const variantStyles = {
        filled: { backgroundColor: colors[accentColor] },
        outlined: { borderWidth: 1, borderColor: colors[accentColor] },
        text: { paddingHorizontal: spacing.md },
    }

    return (
        <AppPressable
            accessibilityLabel={label}
            aria-busy={isLoading}
            disabled={isDisabled || isLoading}
            onPress={() => onPress()}
            style={[
                styles.button,
                isLarge && styles.largeButton,
                variantStyles[variant],
                style,
            ]}>
            {isLoading && <ActivityIndicator color={colors[contentColor]} />}
            {icon && !isLoading && (
                <AppIcon
                    name={icon}
                    color={contentColor}
                    size={isLarge ? 28 : 20}
                />
            )}
            <AppText
                preset={isLarge ? 'headline' : 'bodyStrong'}
                color={contentColor}
                align="center"
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                style={[styles.label, !isLarge && styles.regularLabel]}>
                {label}
            </AppText>
        </AppPressable>
    )
}

const styles = StyleSheet.create({
    button: {
        minHeight: 50,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xs,
        borderRadius: radius.pill,
    },
    largeButton: { minHeight: 66 },
    label: { flexShrink: 1, textTransform: 'uppercase', letterSpacing: 0.8 },
    regularLabel: { fontSize: 15, lineHeight: 19 },
})
