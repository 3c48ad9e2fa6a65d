import { ActionRow } from '../../molecules/settings/ActionRow'
import { ConfirmDialog } from '../../molecules/ConfirmDialog'
import { ExportDialog } from './ExportDialog'
import { RowSection } from '../../molecules/settings/RowSection'
import { useDeleteAllData } from '../../../hooks/settings/use-delete-all-data'
import { useTranslation } from 'react-i18next'
import { type ReactElement, useState } from 'react'

interface DataSettingsProps {
    onImport: () => void
}

export function DataSettings({ onImport }: DataSettingsProps): ReactElement {
    const { t } = useTranslation()
    const deleteAllData = useDeleteAllData()
    const [openDialog, setOpenDialog] = useState<'export' | 'delete' | null>(
        null,
    )

    function closeDialog(): void {
        setOpenDialog(null)
    }

    function confirmDeletion(): void {
        closeDialog()
        deleteAllData()
    }

    return (
        <>
            <RowSection title={t('settings.data.section')}>
                <ActionRow
                    icon="tray-arrow-up"
                    label={t('settings.data.export')}
                    hint={t('settings.data.exportHint')}
                    onPress={() => setOpenDialog('export')}
                />
                <ActionRow
                    icon="tray-arrow-down"
                    label={t('settings.data.import')}
                    hint={t('settings.data.importHint')}
                    onPress={onImport}
                />
                <ActionRow
                    icon="trash-can-outline"
                    label={t('settings.data.deleteAll')}
                    isDestructive
                    onPress={() => setOpenDialog('delete')}
                />
            </RowSection>
            {openDialog === 'export' && <ExportDialog onClose={closeDialog} />}
            {openDialog === 'delete' && (
                <ConfirmDialog
                    title={t('settings.data.deleteTitle')}
                    message={t('settings.data.deleteMessage')}
                    confirmLabel={t('settings.data.deleteConfirm')}
                    onConfirm={confirmDeletion}
                    onCancel={closeDialog}
                />
            )}
        </>
    )
}
