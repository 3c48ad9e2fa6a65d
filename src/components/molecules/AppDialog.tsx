import { AppText } from '../atoms/AppText'
import { DoubleTapBlocker } from '../atoms/DoubleTapBlocker'
import { OverlayContext } from '../../context/overlay-context'
import { useAnnouncement } from '../../hooks/use-announcement'
import { useAppTheme } from '../../hooks/use-app-theme'
import { useRequiredContext } from '../../hooks/use-required-context'
import { useTranslation } from 'react-i18next'
import {
    KeyboardAvoidingView,
    ScrollView,
    StyleSheet,
    View,
} from 'react-native'
import { Modal, Portal } from 'react-native-paper'
import { type ReactElement, type ReactNode, useEffect } from 'react'
import { radius, spacing } from '../../theme/metrics'

interface AppDialogProps {
    title: string
    /** Called for the backdrop and Android's back button. */
    onDismiss: () => void
    /** Text buttons, with the main one last. */
    actions: ReactNode
    /** Rendered in a portal, outside the navigation context: run queries in the parent. */
    children: ReactNode
}

/** A dialog that is open while it is mounted. It stays above the keyboard and scrolls if it must. */
export function AppDialog({
    title,
    onDismiss,
    actions,
    children,
}: AppDialogProps): ReactElement {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const { registerDialog } = useRequiredContext(OverlayContext)
    const colorStyle = {
        backgroundColor: colors.surface,
        borderColor: colors.outlineVariant,
    }

    useEffect(() => registerDialog(), [registerDialog])
    useAnnouncement(title)

    return (
        <Portal>
            <KeyboardAvoidingView
                behavior="padding"
                style={StyleSheet.absoluteFill}>
                <View style={styles.areaAboveKeyboard}>
                    <Modal
                        visible
                        onDismiss={onDismiss}
                        overlayAccessibilityLabel={t('common.close')}
                        style={styles.modal}
                        contentContainerStyle={styles.surface}>
                        <View role="dialog" style={[styles.dialog, colorStyle]}>
                            <ScrollView
                                keyboardShouldPersistTaps="handled"
                                alwaysBounceVertical={false}
                                contentContainerStyle={styles.content}>
                                <AppText role="heading" preset="title">
                                    {title}
                                </AppText>
                                {children}
                            </ScrollView>
                            <View style={styles.actions}>{actions}</View>
                        </View>
                    </Modal>
                    <DoubleTapBlocker />
                </View>
            </KeyboardAvoidingView>
        </Portal>
    )
}

const styles = StyleSheet.create({
    areaAboveKeyboard: { flex: 1 },
    modal: { alignItems: 'center', padding: spacing.lg },
    surface: {
        width: '100%',
        // On iOS, Paper renders two layers, and only `maxHeight` reaches the inner one.
        maxHeight: '100%',
        flexShrink: 1,
        alignItems: 'center',
        shadowOpacity: 0,
    },
    dialog: {
        width: '100%',
        maxWidth: 400,
        flexShrink: 1,
        borderWidth: 1,
        borderRadius: radius.dialog,
    },
    content: {
        gap: spacing.md,
        padding: spacing.xl,
        paddingBottom: spacing.sm,
    },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        paddingHorizontal: spacing.md,
        paddingBottom: spacing.sm,
    },
})
