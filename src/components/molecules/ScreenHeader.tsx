import { AppText } from '../atoms/AppText'
import { IconAction } from '../atoms/IconAction'
import { MAX_CONTROL_FONT_SCALE } from '../../theme/typography'
import { spacing } from '../../theme/metrics'
import { useTranslation } from 'react-i18next'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

export interface ScreenHeaderProps {
    title?: string
    subtitle?: string
    /** Shows a back arrow. */
    onBack?: () => void
    /** Shows a cross. */
    onClose?: () => void
    /** Controls at the trailing edge. */
    actions?: ReactNode
}

export function ScreenHeader({
    title,
    subtitle,
    onBack,
    onClose,
    actions,
}: ScreenHeaderProps): ReactElement {
    const { t } = useTranslation()
    const hasLeadingIcon = Boolean(onBack ?? onClose)

    return (
        <View style={[styles.header, hasLeadingIcon && styles.withIcons]}>
            {onBack && (
                <IconAction
                    icon="arrow-left"
                    accessibilityLabel={t('common.back')}
                    onPress={onBack}
                />
            )}
            {onClose && (
                <IconAction
                    icon="close"
                    accessibilityLabel={t('common.close')}
                    onPress={onClose}
                />
            )}
            <View style={styles.titles}>
                {title !== undefined && (
                    <AppText
                        role="heading"
                        preset={
                            hasLeadingIcon || subtitle ? 'title' : 'screenTitle'
                        }
                        numberOfLines={2}>
                        {title}
                    </AppText>
                )}
                {subtitle !== undefined && (
                    <AppText
                        preset="caption"
                        color="onSurfaceVariant"
                        numberOfLines={2}
                        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                        style={styles.subtitle}>
                        {subtitle}
                    </AppText>
                )}
            </View>
            {actions}
        </View>
    )
}

const styles = StyleSheet.create({
    header: {
        minHeight: 60,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
    },
    withIcons: { paddingHorizontal: spacing.xs },
    titles: { flex: 1 },
    subtitle: { fontVariant: ['tabular-nums'] },
})
