import { AppIcon } from '../../atoms/AppIcon'
import { AppText } from '../../atoms/AppText'
import { AttemptRow } from '../../molecules/AttemptRow'
import { CardSegment } from '../../molecules/CardSegment'
import { OutlinedCard } from '../../atoms/OutlinedCard'
import { PropFilter } from '../../molecules/PropFilter'
import type { PropId } from '../../../models/prop'
import { QueryView } from '../../molecules/QueryView'
import { RecordFigure } from '../../molecules/RecordFigure'
import { SectionHeader } from '../../molecules/SectionHeader'
import type { Trick } from '../../../models/trick'
import { TrickAchievements } from '../TrickAchievements'
import type { TrickHistory } from '../../../models/statistics'
import { getFilteredResults } from '../../../utils/trick-results'
import { spacing } from '../../../theme/metrics'
import { useDayFormatter } from '../../../hooks/use-day-formatter'
import { useOpenSession } from '../../../hooks/use-open-session'
import { useTranslation } from 'react-i18next'
import { useTrickHistory } from '../../../hooks/use-trick-history'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

interface TrickStatisticsProps {
    trick: Pick<Trick, 'id'>
}

/** The records, milestones and recent attempts of a trick, for use inside a scroll view. */
export function TrickStatistics({ trick }: TrickStatisticsProps): ReactElement {
    const { t } = useTranslation()
    const formatDay = useDayFormatter()
    const openSession = useOpenSession()
    const historyQuery = useTrickHistory(trick.id)
    const [propId, setPropId] = useState<PropId | null>(null)

    function renderEmptyState(): ReactElement {
        return (
            <OutlinedCard style={styles.emptyState}>
                <AppIcon
                    name="trophy-outline"
                    color="onSurfaceVariant"
                    size={32}
                />
                <View style={styles.emptyText}>
                    <AppText preset="bodyStrong">
                        {t('progress.noAttempts.title')}
                    </AppText>
                    <AppText preset="caption" color="onSurfaceVariant">
                        {t('progress.noAttempts.message')}
                    </AppText>
                </View>
            </OutlinedCard>
        )
    }

    function renderHistory(history: TrickHistory): ReactElement {
        const results = getFilteredResults(history, propId)
        const { countRecord, durationRecord, recentAttempts } = results
        return (
            <View style={styles.sections}>
                <PropFilter
                    history={history}
                    value={results.propId}
                    onChange={setPropId}
                />
                <View style={styles.tiles}>
                    <OutlinedCard style={styles.tile}>
                        <RecordFigure kind="count" attempt={countRecord} />
                    </OutlinedCard>
                    <OutlinedCard style={styles.tile}>
                        <RecordFigure
                            kind="duration"
                            attempt={durationRecord}
                        />
                    </OutlinedCard>
                </View>
                <TrickAchievements history={history} results={results} />
                <SectionHeader title={t('progress.recentAttempts')} />
                <View>
                    {recentAttempts.map((attempt, index) => (
                        <CardSegment
                            key={attempt.id}
                            index={index}
                            rowCount={recentAttempts.length}>
                            <AttemptRow
                                catches={attempt.catches}
                                bestCatches={countRecord.catches}
                                detail={formatDay(attempt.localDate)}
                                icon="chevron-right"
                                onPress={() => openSession(attempt.sessionId)}
                            />
                        </CardSegment>
                    ))}
                </View>
            </View>
        )
    }

    return (
        <QueryView query={historyQuery}>
            {history => (history ? renderHistory(history) : renderEmptyState())}
        </QueryView>
    )
}

const styles = StyleSheet.create({
    sections: { gap: spacing.md },
    tiles: { flexDirection: 'row', gap: spacing.sm },
    tile: { flex: 1, padding: spacing.md },
    emptyState: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    emptyText: { flex: 1 },
})
