import { FAB } from 'react-native-paper'
import type { IconName } from './AppIcon'
import type { ReactElement } from 'react'
import { SnackbarAnchor } from './SnackbarAnchor'
import { StyleSheet } from 'react-native'
import { useAppTheme } from '../../hooks/use-app-theme'
import { radius, spacing } from '../../theme/metrics'

const BUTTON_SIZE = 56

/** The bottom padding that lets a list scroll its last row above the button. */
export const ACTION_BUTTON_INSET = BUTTON_SIZE + 2 * spacing.lg

interface SquareActionButtonProps {
    icon: IconName
    accessibilityLabel: string
    onPress: () => void
}

/** Floats over the bottom right corner of its parent. */
export function SquareActionButton({
    icon,
    accessibilityLabel,
    onPress,
}: SquareActionButtonProps): ReactElement {
    const { colors } = useAppTheme()
    return (
        <SnackbarAnchor style={styles.anchor}>
            <FAB
                icon={icon}
                animated={false}
                customSize={BUTTON_SIZE}
                color={colors.onPrimary}
                accessibilityLabel={accessibilityLabel}
                onPress={() => onPress()}
                style={[styles.button, { backgroundColor: colors.primary }]}
            />
        </SnackbarAnchor>
    )
}

const styles = StyleSheet.create({
    anchor: {
        position: 'absolute',
        right: spacing.lg,
        bottom: 0,
        paddingBottom: spacing.lg,
        pointerEvents: 'box-none',
    },
    button: { borderRadius: radius.card },
})
