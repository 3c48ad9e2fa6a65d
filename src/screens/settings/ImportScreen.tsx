import { AppButton } from '../../components/atoms/AppButton'
import { ImportPreview } from '../../components/organisms/settings/ImportPreview'
import { ImportReport } from '../../components/organisms/settings/ImportReport'
import { MessageView } from '../../components/molecules/MessageView'
import { NoticeBanner } from '../../components/molecules/NoticeBanner'
import { QueryView } from '../../components/molecules/QueryView'
import type { ReactElement } from 'react'
import { RejectedFileView } from '../../components/organisms/settings/RejectedFileView'
import { ScreenLayout } from '../../components/organisms/ScreenLayout'
import type { StackScreenProps } from '../../types/navigation'
import { TaskProgress } from '../../components/molecules/settings/TaskProgress'
import { useHistoryCounts } from '../../hooks/settings/use-history-counts'
import { useImportFile } from '../../hooks/settings/use-import-file'
import { useImportHistory } from '../../hooks/settings/use-import-history'
import { usePreventRemove } from '@react-navigation/native'
import { useSnackbar } from '../../hooks/use-snackbar'
import { useTranslation } from 'react-i18next'

export function ImportScreen({
    navigation,
}: StackScreenProps<'Import'>): ReactElement {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const countsQuery = useHistoryCounts()
    const { file, pickFile, isPending: isChecking, progress } = useImportFile()
    const { state, startImport, resetImport } = useImportHistory()
    const isImporting = state.status === 'importing'

    // Another screen could write between the import's reads and its transaction.
    usePreventRemove(isImporting, () =>
        showSnackbar({ text: t('transfer.import.stillImporting') }),
    )

    function chooseFile(): void {
        resetImport()
        pickFile()
    }

    function renderContent(): ReactElement {
        if (state.status === 'imported') {
            return <ImportReport {...state.result} />
        }
        if (isImporting) {
            return (
                <TaskProgress
                    label={t('transfer.import.importing')}
                    fraction={state.progress}
                />
            )
        }
        if (isChecking) {
            return (
                <TaskProgress
                    label={t('transfer.import.checking')}
                    fraction={progress}
                />
            )
        }
        if (file === null) {
            return (
                <MessageView
                    icon="tray-arrow-down"
                    title={t('transfer.import.introTitle')}
                    message={t('transfer.import.introMessage')}
                />
            )
        }
        if (file.status === 'rejected') {
            return <RejectedFileView file={file} />
        }
        return (
            <>
                {state.status === 'failed' && (
                    <NoticeBanner
                        isError
                        isAnnounced
                        message={t('transfer.import.writeFailed')}
                    />
                )}
                <QueryView query={countsQuery}>
                    {storedCounts => (
                        <ImportPreview
                            file={file}
                            storedCounts={storedCounts}
                            onImport={mode =>
                                startImport({ history: file.history, mode })
                            }
                        />
                    )}
                </QueryView>
            </>
        )
    }

    function renderFooter(): ReactElement | null {
        if (isChecking || isImporting) {
            return null
        }
        if (state.status === 'imported') {
            return (
                <AppButton
                    label={t('common.done')}
                    onPress={navigation.goBack}
                />
            )
        }
        return (
            <AppButton
                variant={file?.status === 'accepted' ? 'outlined' : 'filled'}
                label={
                    file
                        ? t('transfer.import.chooseAnother')
                        : t('transfer.import.chooseFile')
                }
                onPress={chooseFile}
            />
        )
    }

    return (
        <ScreenLayout
            title={t('settings.data.import')}
            onBack={navigation.goBack}
            footer={renderFooter()}>
            {renderContent()}
        </ScreenLayout>
    )
}
