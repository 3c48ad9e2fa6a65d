import type { AcceptedFile } from '../../../models/import-file'
import { ActionRow } from '../../molecules/settings/ActionRow'
import { AppText } from '../../atoms/AppText'
import { ConfirmDialog } from '../../molecules/ConfirmDialog'
import { FileSummary } from '../../molecules/settings/FileSummary'
import { OutlinedCard } from '../../atoms/OutlinedCard'
import { RowSection } from '../../molecules/settings/RowSection'
import { StyleSheet } from 'react-native'
import { formatDate } from '../../../utils/format-date'
import { spacing } from '../../../theme/metrics'
import { translateHistoryCounts } from '../../../locales/transfer-messages'
import { useAnnouncement } from '../../../hooks/use-announcement'
import { useLanguage } from '../../../hooks/use-language'
import { useTranslation } from 'react-i18next'
import {
    type HistoryCounts,
    type ImportMode,
    countRecords,
    hasRecords,
} from '../../../models/history'
import { type ReactElement, useState } from 'react'

interface ImportPreviewProps {
    file: AcceptedFile
    storedCounts: HistoryCounts
    onImport: (mode: ImportMode) => void
}

/** Shows what a valid file holds and asks for Merge or Replace. */
export function ImportPreview({
    file,
    storedCounts,
    onImport,
}: ImportPreviewProps): ReactElement {
    const { t } = useTranslation()
    const language = useLanguage()
    const [isConfirming, setIsConfirming] = useState(false)
    const storedHistoryText = hasRecords(storedCounts)
        ? t('transfer.import.onThisPhone', {
              storedCounts: translateHistoryCounts(t, storedCounts),
          })
        : t('transfer.import.noHistory')
    const fileCountsText = translateHistoryCounts(t, countRecords(file.history))
    useAnnouncement(fileCountsText)

    function confirmReplace(): void {
        setIsConfirming(false)
        onImport('replace')
    }

    return (
        <>
            <OutlinedCard style={styles.card}>
                <FileSummary
                    fileName={file.fileName}
                    detail={t('transfer.import.exportedOn', {
                        date: formatDate(
                            file.exportedAt,
                            'D MMMM YYYY',
                            language,
                        ),
                    })}
                />
                <AppText preset="title">{fileCountsText}</AppText>
            </OutlinedCard>
            <RowSection title={t('transfer.import.chooseMode')}>
                <ActionRow
                    icon="call-merge"
                    label={t('transfer.import.merge')}
                    hint={t('transfer.import.mergeHint')}
                    onPress={() => onImport('merge')}
                />
                <ActionRow
                    icon="swap-horizontal"
                    label={t('transfer.import.replace')}
                    hint={t('transfer.import.replaceHint')}
                    isDestructive
                    onPress={() => setIsConfirming(true)}
                />
            </RowSection>
            <AppText preset="caption" color="onSurfaceVariant">
                {storedHistoryText}
            </AppText>
            {isConfirming && (
                <ConfirmDialog
                    title={t('transfer.import.replaceTitle')}
                    message={`${t('transfer.import.replaceMessage')}\n\n${storedHistoryText}`}
                    confirmLabel={t('transfer.import.replaceConfirm')}
                    onConfirm={confirmReplace}
                    onCancel={() => setIsConfirming(false)}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    card: { gap: spacing.md },
})
