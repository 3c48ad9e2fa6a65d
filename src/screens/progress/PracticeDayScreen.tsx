import { AppButton } from '../../components/atoms/AppButton'
import { AppText } from '../../components/atoms/AppText'
import { CardSegment } from '../../components/molecules/CardSegment'
import type { DaySession } from '../../models/statistics'
import { DaySessionRow } from '../../components/molecules/progress/DaySessionRow'
import { MessageView } from '../../components/molecules/MessageView'
import { QueryView } from '../../components/molecules/QueryView'
import type { ReactElement } from 'react'
import { ScreenLayout } from '../../components/organisms/ScreenLayout'
import { SectionHeader } from '../../components/molecules/SectionHeader'
import type { StackScreenProps } from '../../types/navigation'
import { StatTiles } from '../../components/molecules/StatTiles'
import { formatDate } from '../../utils/format-date'
import { formatTrainingTime } from '../../utils/format-training-time'
import { spacing } from '../../theme/metrics'
import { sum } from 'd3-array'
import { useDaySessions } from '../../hooks/progress/use-day-sessions'
import { useLanguage } from '../../hooks/use-language'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'

export function PracticeDayScreen({
    navigation,
    route,
}: StackScreenProps<'PracticeDay'>): ReactElement {
    const { localDate } = route.params
    const { t } = useTranslation()
    const language = useLanguage()
    const sessionsQuery = useDaySessions(localDate)

    function renderEmptyState(): ReactElement {
        return (
            <MessageView
                icon="calendar-blank-outline"
                title={t('progress.day.emptyTitle')}
                message={t('progress.day.emptyMessage')}>
                <AppButton
                    label={t('progress.day.emptyAction')}
                    onPress={navigation.goBack}
                />
            </MessageView>
        )
    }

    function renderTotals(sessions: DaySession[]): ReactElement {
        const trainingTimeMs = sum(
            sessions,
            session => session.endedAt - session.startedAt,
        )
        return (
            <View style={styles.totals}>
                <StatTiles
                    figures={[
                        {
                            label: t('progress.day.attempts'),
                            value: sum(
                                sessions,
                                session => session.attemptCount,
                            ),
                        },
                        {
                            label: t('progress.day.catches'),
                            value: sum(
                                sessions,
                                session => session.totalCatches,
                            ),
                        },
                        {
                            label: t('progress.day.time'),
                            value: formatTrainingTime(trainingTimeMs),
                        },
                    ]}
                />
                <SectionHeader
                    title={t('common.sessionCount', {
                        count: sessions.length,
                    })}
                    action={
                        <AppText
                            aria-hidden
                            preset="label"
                            color="onSurfaceVariant">
                            {t('progress.day.best')}
                        </AppText>
                    }
                />
            </View>
        )
    }

    return (
        <ScreenLayout
            title={formatDate(localDate, 'D MMMM YYYY', language)}
            subtitle={formatDate(localDate, 'dddd', language)}
            onBack={navigation.goBack}
            isScrollable={!sessionsQuery.isSuccess}>
            <QueryView query={sessionsQuery}>
                {sessions => (
                    <FlatList
                        data={sessions}
                        contentContainerStyle={styles.list}
                        ListHeaderComponent={
                            sessions.length > 0 ? renderTotals(sessions) : null
                        }
                        ListEmptyComponent={renderEmptyState()}
                        renderItem={({ item, index }) => (
                            <CardSegment
                                index={index}
                                rowCount={sessions.length}>
                                <DaySessionRow session={item} />
                            </CardSegment>
                        )}
                    />
                )}
            </QueryView>
        </ScreenLayout>
    )
}

const styles = StyleSheet.create({
    list: { flexGrow: 1, padding: spacing.lg, paddingTop: 0 },
    totals: { gap: spacing.xl, marginBottom: spacing.xl },
})
