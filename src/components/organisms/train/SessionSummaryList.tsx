import { AddAttemptButton } from './AddAttemptButton'
import type { Attempt } from '../../../models/attempt'
import { AttemptRow } from '../../molecules/AttemptRow'
import { CardSegment } from '../../molecules/CardSegment'
import { EditAttemptDialog } from './EditAttemptDialog'
import type { NewRecord } from '../../../utils/new-records'
import { NewRecordCard } from './NewRecordCard'
import { SectionHeader } from '../../molecules/SectionHeader'
import type { SessionSummary } from '../../../hooks/train/use-session-summary'
import { StatTiles } from '../../molecules/StatTiles'
import { formatDuration } from '../../../utils/format-duration'
import { spacing } from '../../../theme/metrics'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'
import { type ReactElement, useState } from 'react'

interface SessionSummaryListProps {
    summary: SessionSummary
    onShare: (record: NewRecord) => void
    onSessionDeleted: () => void
}

export function SessionSummaryList({
    summary,
    onShare,
    onSessionDeleted,
}: SessionSummaryListProps): ReactElement {
    const { t } = useTranslation()
    const [editedAttempt, setEditedAttempt] = useState<Attempt | null>(null)
    const { session, attempts, bestCatches, averageCatches } = summary
    const [record, durationRecord] = summary.newRecords

    const header = (
        <View style={styles.header}>
            {record && (
                <NewRecordCard
                    record={record}
                    durationRecord={durationRecord}
                    propId={session.propId}
                    onShare={() => onShare(record)}
                />
            )}
            <StatTiles
                figures={[
                    { label: t('train.summary.best'), value: bestCatches },
                    {
                        label: t('train.summary.average'),
                        value: averageCatches,
                    },
                    {
                        label: t('train.summary.totalTime'),
                        value: formatDuration(
                            session.endedAt - session.startedAt,
                        ),
                    },
                ]}
            />
            <SectionHeader
                title={t('common.attemptCount', { count: attempts.length })}
                action={<AddAttemptButton session={session} />}
            />
        </View>
    )

    return (
        <>
            <FlatList
                data={[...attempts].reverse()}
                ListHeaderComponent={header}
                contentContainerStyle={styles.content}
                renderItem={({ item: attempt, index }) => (
                    <CardSegment index={index} rowCount={attempts.length}>
                        <AttemptRow
                            ordinal={attempts.length - index}
                            catches={attempt.catches}
                            bestCatches={bestCatches}
                            detail={formatDuration(attempt.durationMs)}
                            icon="pencil-outline"
                            onPress={() => setEditedAttempt(attempt)}
                        />
                    </CardSegment>
                )}
            />
            {editedAttempt && (
                <EditAttemptDialog
                    attempt={editedAttempt}
                    isOnlyAttempt={attempts.length === 1}
                    onClose={() => setEditedAttempt(null)}
                    onSessionDeleted={onSessionDeleted}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
    header: { gap: spacing.md, paddingBottom: spacing.md },
})
