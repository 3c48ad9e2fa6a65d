import { AppText } from '../atoms/AppText'
import { useAppTheme } from '../../hooks/use-app-theme'
import { AppIcon, type IconName } from '../atoms/AppIcon'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '../../theme/metrics'

interface MessageViewProps {
    title: string
    message: string
    icon?: IconName
    /** Shown in place of an icon. */
    illustration?: ReactNode
    isError?: boolean
    /** The buttons below the text. */
    children?: ReactNode
}

/** A centred empty, error or result state that fills the free space. */
export function MessageView({
    title,
    message,
    icon,
    illustration,
    isError,
    children,
}: MessageViewProps): ReactElement {
    const { colors } = useAppTheme()
    return (
        <View style={styles.container}>
            {illustration}
            {icon && (
                <View
                    style={[
                        styles.iconCircle,
                        {
                            backgroundColor: isError
                                ? colors.errorContainer
                                : colors.primaryContainer,
                        },
                    ]}>
                    <AppIcon
                        name={icon}
                        size={52}
                        color={isError ? 'error' : 'primary'}
                    />
                </View>
            )}
            <AppText role="heading" preset="headline" align="center">
                {title}
            </AppText>
            <AppText
                color="onSurfaceVariant"
                align="center"
                style={styles.message}>
                {message}
            </AppText>
            {children && <View style={styles.actions}>{children}</View>}
        </View>
    )
}

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.md,
        padding: spacing.sm,
    },
    iconCircle: {
        width: 108,
        height: 108,
        alignItems: 'center',
        justifyContent: 'center',
        marginBottom: spacing.sm,
        borderRadius: radius.pill,
    },
    message: { width: '100%', maxWidth: 340 },
    actions: {
        width: '100%',
        maxWidth: 280,
        gap: spacing.sm,
        marginTop: spacing.sm,
    },
})
