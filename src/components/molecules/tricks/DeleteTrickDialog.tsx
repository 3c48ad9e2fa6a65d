import { AppButton } from '../../atoms/AppButton'
import { AppDialog } from '../AppDialog'
import { AppText } from '../../atoms/AppText'
import { ConfirmDialog } from '../ConfirmDialog'
import type { ReactElement } from 'react'
import type { TrickDetail } from '../../../hooks/tricks/use-trick-detail'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

interface DeleteTrickDialogProps extends TrickDetail {
    onDelete: (options: { includesHistory: boolean }) => void
    onCancel: () => void
}

/** Confirms the deletion of a custom trick and, if it has attempts, asks whether they go too. */
export function DeleteTrickDialog({
    trick,
    attemptCount,
    onDelete,
    onCancel,
}: DeleteTrickDialogProps): ReactElement {
    const { t } = useTranslation()

    if (attemptCount === 0) {
        return (
            <ConfirmDialog
                title={t('tricks.deletion.title')}
                message={t('tricks.deletion.untrainedMessage')}
                confirmLabel={t('common.delete')}
                onConfirm={() => onDelete({ includesHistory: false })}
                onCancel={onCancel}
            />
        )
    }
    if (trick.deleted) {
        return (
            <ConfirmDialog
                title={t('tricks.deletion.hiddenTitle')}
                message={t('tricks.deletion.hiddenMessage', {
                    count: attemptCount,
                })}
                confirmLabel={t('common.delete')}
                onConfirm={() => onDelete({ includesHistory: true })}
                onCancel={onCancel}
            />
        )
    }
    return (
        <AppDialog
            title={t('tricks.deletion.title')}
            onDismiss={onCancel}
            actions={
                <View style={styles.actionColumn}>
                    <AppButton
                        variant="text"
                        label={t('tricks.deletion.keepHistory')}
                        onPress={() => onDelete({ includesHistory: false })}
                    />
                    <AppButton
                        variant="text"
                        isDestructive
                        label={t('tricks.deletion.deleteHistory')}
                        onPress={() => onDelete({ includesHistory: true })}
                    />
                    <AppButton
                        variant="text"
                        label={t('common.cancel')}
                        onPress={onCancel}
                    />
                </View>
            }>
            <AppText color="onSurfaceVariant">
                {t('tricks.deletion.trainedMessage', { count: attemptCount })}
            </AppText>
        </AppDialog>
    )
}

const styles = StyleSheet.create({
    actionColumn: { flex: 1, alignItems: 'flex-end' },
})
