import { AppButton } from '../atoms/AppButton'
import { AppDialog } from './AppDialog'
import { AppText } from '../atoms/AppText'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

interface ConfirmDialogProps {
    title: string
    message: string
    confirmLabel: string
    /** Defaults to "Cancel". */
    cancelLabel?: string
    onConfirm: () => void
    onCancel: () => void
}

/** Asks before a destructive action. */
export function ConfirmDialog({
    title,
    message,
    confirmLabel,
    cancelLabel,
    onConfirm,
    onCancel,
}: ConfirmDialogProps): ReactElement {
    const { t } = useTranslation()
    return (
        <AppDialog
            title={title}
            onDismiss={onCancel}
            actions={
                <>
                    <AppButton
                        variant="text"
                        label={cancelLabel ?? t('common.cancel')}
                        onPress={onCancel}
                    />
                    <AppButton
                        variant="text"
                        isDestructive
                        label={confirmLabel}
                        onPress={onConfirm}
                    />
                </>
            }>
            <AppText color="onSurfaceVariant">{message}</AppText>
        </AppDialog>
    )
}
