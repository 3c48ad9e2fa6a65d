import { AppButton } from '../../atoms/AppButton'
import { AppDialog } from '../../molecules/AppDialog'
import { FileSummary } from '../../molecules/settings/FileSummary'
import { NoticeBanner } from '../../molecules/NoticeBanner'
import type { ReactElement } from 'react'
import { TaskProgress } from '../../molecules/settings/TaskProgress'
import { spacing } from '../../../theme/metrics'
import { translateHistoryCounts } from '../../../locales/transfer-messages'
import { useHistoryExport } from '../../../hooks/settings/use-history-export'
import { useSendExportFile } from '../../../hooks/settings/use-send-export-file'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

interface ExportDialogProps {
    onClose: () => void
}

export function ExportDialog({ onClose }: ExportDialogProps): ReactElement {
    const { t } = useTranslation()
    const { query, progress } = useHistoryExport()
    const { sendFile, pendingDestination, isError } = useSendExportFile(onClose)

    return (
        <AppDialog
            title={t('settings.data.export')}
            onDismiss={onClose}
            actions={
                <AppButton
                    variant="text"
                    label={t('common.cancel')}
                    onPress={onClose}
                />
            }>
            {query.isPending && (
                <TaskProgress
                    label={t('transfer.export.preparing')}
                    fraction={progress}
                />
            )}
            {query.isError && (
                <NoticeBanner
                    isError
                    isAnnounced
                    message={t('transfer.export.readFailed')}
                    action={{
                        label: t('common.retry'),
                        onPress: query.refetch,
                    }}
                />
            )}
            {query.isSuccess && (
                <>
                    <FileSummary
                        fileName={query.data.file.fileName}
                        detail={translateHistoryCounts(t, query.data.counts)}
                    />
                    {isError && (
                        <NoticeBanner
                            isError
                            isAnnounced
                            message={t('transfer.export.writeFailed')}
                        />
                    )}
                    <View style={styles.buttons}>
                        <AppButton
                            icon="share-variant"
                            label={t('transfer.export.share')}
                            isLoading={pendingDestination === 'share'}
                            onPress={() => sendFile(query.data.file, 'share')}
                        />
                        <AppButton
                            variant="outlined"
                            icon="folder-outline"
                            label={t('transfer.export.save')}
                            isLoading={pendingDestination === 'save'}
                            onPress={() => sendFile(query.data.file, 'save')}
                        />
                    </View>
                </>
            )}
        </AppDialog>
    )
}

const styles = StyleSheet.create({
    buttons: { gap: spacing.sm, marginTop: spacing.sm },
})
