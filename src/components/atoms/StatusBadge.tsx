import { AppText } from './AppText'
import type { ColorName } from '../../theme/colors'
import { MAX_CONTROL_FONT_SCALE } from '../../theme/typography'
import type { ReactElement } from 'react'
import { useAppTheme } from '../../hooks/use-app-theme'
import { AppIcon, type IconName } from './AppIcon'
import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '../../theme/metrics'

interface StatusBadgeProps {
    label: string
    icon: IconName
    iconColor: ColorName
    labelColor?: ColorName
}

export function StatusBadge({
    label,
    icon,
    iconColor,
    labelColor,
}: StatusBadgeProps): ReactElement {
    const { colors } = useAppTheme()
    return (
        <View style={[styles.badge, { borderColor: colors.outlineVariant }]}>
            <AppIcon name={icon} color={iconColor} size={18} />
            <AppText
                preset="captionStrong"
                color={labelColor}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                {label}
            </AppText>
        </View>
    )
}

const styles = StyleSheet.create({
    badge: {
        minHeight: 36,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingLeft: spacing.sm,
        paddingRight: spacing.md,
        borderWidth: 1,
        borderRadius: radius.chip,
    },
})
