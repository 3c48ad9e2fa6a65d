import { MAX_CONTROL_FONT_SCALE } from '../../theme/typography'
import type { ReactElement } from 'react'
import { Snackbar } from 'react-native-paper'
import type { SnackbarMessage } from '../../context/snackbar-context'
import { StyleSheet } from 'react-native'
import { useAnnouncement } from '../../hooks/use-announcement'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTranslation } from 'react-i18next'
import { radius, spacing } from '../../theme/metrics'

const MESSAGE_DURATION_MS = 6000

interface AppSnackbarProps {
    message: SnackbarMessage
    /** The distance from the bottom of the safe area. */
    offset: number
    onDismiss: () => void
}

export function AppSnackbar({
    message: { text, action },
    offset,
    onDismiss,
}: AppSnackbarProps): ReactElement {
    const { t } = useTranslation()
    const insets = useSafeAreaInsets()
    // Replaces Paper's live region, which iOS does not support.
    useAnnouncement(text)

    return (
        <Snackbar
            visible
            accessibilityLiveRegion="none"
            action={
                action && {
                    ...action,
                    accessibilityLabel: action.label,
                    maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
                    style: styles.action,
                }
            }
            duration={action ? Infinity : MESSAGE_DURATION_MS}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            iconAccessibilityLabel={t('common.close')}
            onIconPress={onDismiss}
            onDismiss={onDismiss}
            style={styles.snackbar}
            wrapperStyle={{ paddingBottom: insets.bottom + offset }}>
            {text}
        </Snackbar>
    )
}

const styles = StyleSheet.create({
    snackbar: { marginHorizontal: spacing.lg, borderRadius: radius.card },
    action: { marginLeft: 0, marginRight: 0 },
})
