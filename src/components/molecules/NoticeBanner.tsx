import { Announcement } from '../atoms/Announcement'
import { AppIcon } from '../atoms/AppIcon'
import { AppText } from '../atoms/AppText'
import { LinkButton } from '../atoms/LinkButton'
import type { ReactElement } from 'react'
import { useAppTheme } from '../../hooks/use-app-theme'
import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '../../theme/metrics'

interface NoticeBannerProps {
    message: string
    isError?: boolean
    /** Has a screen reader speak `message`. Leave unset while the microphone listens, or the speech may be counted. */
    isAnnounced?: boolean
    action?: { label: string; onPress: () => void }
}

export function NoticeBanner({
    message,
    isError,
    isAnnounced,
    action,
}: NoticeBannerProps): ReactElement {
    const { colors } = useAppTheme()
    return (
        <View
            style={[
                styles.banner,
                {
                    backgroundColor: isError
                        ? colors.errorContainer
                        : colors.primaryContainer,
                },
            ]}>
            {isAnnounced && <Announcement text={message} />}
            <AppIcon
                name={isError ? 'alert-circle-outline' : 'information-outline'}
                color={isError ? 'error' : 'primary'}
                size={20}
            />
            <AppText role="alert" preset="caption" style={styles.message}>
                {message}
            </AppText>
            {action && (
                <View style={styles.action}>
                    <LinkButton {...action} />
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        borderRadius: radius.card,
    },
    message: { flex: 1, paddingVertical: spacing.md },
    action: { maxWidth: '32%' },
})
