import { AppPressable } from './AppPressable'
import { AppText } from './AppText'
import { MAX_CONTROL_FONT_SCALE } from '../../theme/typography'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { spacing } from '../../theme/metrics'
import { AppIcon, type IconName } from './AppIcon'

interface LinkButtonProps {
    label: string
    onPress: () => void
    icon?: IconName
    /** Defaults to `label`. */
    accessibilityLabel?: string
}

/** A secondary action in sentence case. */
export function LinkButton({
    label,
    onPress,
    icon,
    accessibilityLabel = label,
}: LinkButtonProps): ReactElement {
    return (
        <AppPressable
            accessibilityLabel={accessibilityLabel}
            onPress={() => onPress()}
            style={styles.button}>
            {icon && <AppIcon name={icon} size={18} />}
            <AppText
                preset="captionStrong"
                color="primary"
                align="center"
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                style={styles.label}>
                {label}
            </AppText>
        </AppPressable>
    )
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
    },
    label: { flexShrink: 1 },
})
