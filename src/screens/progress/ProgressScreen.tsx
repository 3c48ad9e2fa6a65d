import { AppButton } from '../../components/atoms/AppButton'
import { AppIcon } from '../../components/atoms/AppIcon'
import { ChoiceChip } from '../../components/atoms/ChoiceChip'
import { MessageView } from '../../components/molecules/MessageView'
import { PracticeCalendar } from '../../components/organisms/progress/PracticeCalendar'
import type { ProgressOverview } from '../../models/statistics'
import { QueryView } from '../../components/molecules/QueryView'
import type { ReactElement } from 'react'
import { ScreenLayout } from '../../components/organisms/ScreenLayout'
import { StatTiles } from '../../components/molecules/StatTiles'
import type { TabScreenProps } from '../../types/navigation'
import { TrickPicture } from '../../components/organisms/patterns/TrickPicture'
import { TrickProgress } from '../../components/organisms/progress/TrickProgress'
import { formatTrainingTime } from '../../utils/format-training-time'
import { useProgressOverview } from '../../hooks/progress/use-progress-overview'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

const ILLUSTRATED_TRICK = {
    id: 'cascade-3',
    siteswap: '3',
    propCount: 3,
    hasAnimation: true,
}

export function ProgressScreen({
    navigation,
}: TabScreenProps<'Progress'>): ReactElement {
    const { t } = useTranslation()
    const overviewQuery = useProgressOverview()
    const hasHistory = Boolean(overviewQuery.data?.latestSessions.length)

    function openDay(localDate: string): void {
        navigation.navigate('PracticeDay', { localDate })
    }

    function renderEmptyState(): ReactElement {
        return (
            <MessageView
                title={t('progress.empty.title')}
                message={t('progress.empty.message')}
                illustration={
                    <View style={styles.illustration}>
                        <TrickPicture trick={ILLUSTRATED_TRICK} />
                    </View>
                }>
                <AppButton
                    label={t('progress.empty.action')}
                    onPress={() => navigation.navigate('Train')}
                />
            </MessageView>
        )
    }

    function renderOverview({
        streaks: { currentDays, longestDays },
        weekTrainingTimeMs,
        practiceDates,
        latestSessions,
    }: ProgressOverview): ReactElement {
        return (
            <>
                <StatTiles
                    figures={[
                        {
                            label: t('progress.streak'),
                            value: currentDays,
                            detail: t('progress.streakDetail', {
                                count: currentDays,
                                longestDays,
                            }),
                            icon: (
                                <AppIcon
                                    name="fire"
                                    color={
                                        currentDays > 0 ? 'tertiary' : 'outline'
                                    }
                                />
                            ),
                        },
                        {
                            label: t('progress.thisWeek'),
                            value: formatTrainingTime(weekTrainingTimeMs),
                        },
                    ]}
                />
                <PracticeCalendar
                    practiceDates={practiceDates}
                    onDayPress={openDay}
                />
                <TrickProgress
                    latestSessions={latestSessions}
                    onDayPress={openDay}
                    onSharePress={({ trickId, propId }) =>
                        navigation.navigate('ShareImage', {
                            trickId,
                            card: 'progress',
                            propId: propId ?? undefined,
                        })
                    }
                />
            </>
        )
    }

    return (
        <ScreenLayout
            title={t('common.tabs.Progress')}
            actions={
                hasHistory && (
                    <ChoiceChip
                        role="button"
                        icon="trophy"
                        label={t('progress.records.link')}
                        onPress={() => navigation.navigate('Records')}
                    />
                )
            }>
            <QueryView query={overviewQuery}>
                {hasHistory ? renderOverview : renderEmptyState}
            </QueryView>
        </ScreenLayout>
    )
}

const styles = StyleSheet.create({
    illustration: { width: 220, height: 190 },
})
