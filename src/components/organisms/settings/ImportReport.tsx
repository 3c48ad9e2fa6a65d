import { AppIcon } from '../../atoms/AppIcon'
import { MessageView } from '../../molecules/MessageView'
import type { ReactElement } from 'react'
import { RowContent } from '../../molecules/settings/RowContent'
import { RowSection } from '../../molecules/settings/RowSection'
import { translateHistoryCounts } from '../../../locales/transfer-messages'
import { useAnnouncement } from '../../../hooks/use-announcement'
import { useTranslation } from 'react-i18next'
import {
    type HistoryCounts,
    type ImportResult,
    hasRecords,
} from '../../../models/history'

export function ImportReport({
    addedCounts,
    skippedCounts,
}: ImportResult): ReactElement {
    const { t } = useTranslation()
    const outcome =
        !hasRecords(addedCounts) && hasRecords(skippedCounts)
            ? 'nothingNew'
            : 'done'
    const title = t(`transfer.import.${outcome}Title`)
    useAnnouncement(title)

    function formatCounts(counts: HistoryCounts): string {
        return hasRecords(counts)
            ? translateHistoryCounts(t, counts)
            : t('transfer.import.none')
    }

    return (
        <>
            <MessageView
                icon="check"
                title={title}
                message={t(`transfer.import.${outcome}Message`)}
            />
            <RowSection title={t('transfer.import.result')}>
                <RowContent
                    icon={
                        <AppIcon name="plus-circle-outline" color="success" />
                    }
                    label={t('transfer.import.added')}
                    hint={formatCounts(addedCounts)}
                />
                <RowContent
                    icon={
                        <AppIcon
                            name="minus-circle-outline"
                            color="onSurfaceVariant"
                        />
                    }
                    label={t('transfer.import.skipped')}
                    hint={formatCounts(skippedCounts)}
                />
            </RowSection>
        </>
    )
}
