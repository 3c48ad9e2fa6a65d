import { AppButton } from '../../atoms/AppButton'
import { MessageView } from '../../molecules/MessageView'
import { ProgressShareCard } from './ProgressShareCard'
import { PropFilter } from '../../molecules/PropFilter'
import type { PropId } from '../../../models/prop'
import { RangeFilter } from '../../molecules/progress/RangeFilter'
import { RecordShareCard } from './RecordShareCard'
import { ShareCardCanvas } from '../../molecules/progress/ShareCardCanvas'
import type { StackRoutes } from '../../../types/navigation'
import type { TrickHistory } from '../../../models/statistics'
import { getFilteredResults } from '../../../utils/trick-results'
import { spacing } from '../../../theme/metrics'
import { useShareView } from '../../../hooks/progress/use-share-view'
import { useToday } from '../../../hooks/use-today'
import { useTranslation } from 'react-i18next'
import {
    type ChartRange,
    createProgressSeries,
} from '../../../utils/progress-series'
import { ChipGroup, type ChipOption } from '../../molecules/ChipGroup'
import { type ReactElement, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

type CardType = StackRoutes['ShareImage']['card']

interface ShareImageEditorProps {
    history: TrickHistory
    initialCardType: CardType
    initialPropId: PropId | null
}

/** The preview of a share card, with the choices that change it and the button that shares it. */
export function ShareImageEditor({
    history,
    initialCardType,
    initialPropId,
}: ShareImageEditorProps): ReactElement {
    const { t } = useTranslation()
    const today = useToday()
    const { viewRef, shareView, isSharing } = useShareView()
    const [selectedCardType, setSelectedCardType] = useState(initialCardType)
    const [propId, setPropId] = useState(initialPropId)
    const [range, setRange] = useState<ChartRange>('all')
    const results = getFilteredResults(history, propId)
    const { dailyResults, countRecord, durationRecord } = results
    const cardOptions: ChipOption<CardType>[] = [
        { value: 'record', label: t('common.record') },
        { value: 'duration', label: t('common.longest') },
        { value: 'progress', label: t('progress.share.progressChip') },
    ]
    const cardType = isCardAvailable(selectedCardType)
        ? selectedCardType
        : 'record'
    const card = renderCard()

    function isCardAvailable(type: CardType): boolean {
        return type !== 'duration' || durationRecord !== null
    }

    /** Returns null if the selected range has no attempts. */
    function renderCard(): ReactElement | null {
        if (cardType === 'progress') {
            const series = createProgressSeries(dailyResults, range, today)
            return (
                series && (
                    <ProgressShareCard
                        history={history}
                        results={results}
                        series={series}
                    />
                )
            )
        }
        const isDuration = cardType === 'duration' && durationRecord !== null
        return (
            <RecordShareCard
                history={history}
                results={results}
                kind={isDuration ? 'duration' : 'count'}
                attempt={isDuration ? durationRecord : countRecord}
            />
        )
    }

    return (
        <>
            <ScrollView
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}>
                <View style={styles.choices}>
                    <ChipGroup
                        accessibilityLabel={t('progress.share.cardType')}
                        options={cardOptions.filter(option =>
                            isCardAvailable(option.value),
                        )}
                        value={cardType}
                        onChange={setSelectedCardType}
                    />
                </View>
                {card ? (
                    <ShareCardCanvas viewRef={viewRef}>{card}</ShareCardCanvas>
                ) : (
                    <MessageView
                        icon="chart-line-variant"
                        title={t('progress.share.emptyRangeTitle')}
                        message={t('progress.chart.empty')}
                    />
                )}
                <View style={styles.choices}>
                    {cardType === 'progress' && (
                        <RangeFilter value={range} onChange={setRange} />
                    )}
                    <PropFilter
                        history={history}
                        value={results.propId}
                        onChange={setPropId}
                    />
                </View>
            </ScrollView>
            <AppButton
                icon="share-variant"
                label={t('progress.share.action')}
                isDisabled={card === null}
                isLoading={isSharing}
                onPress={() => shareView(`dropless-${cardType}-${today}.png`)}
                style={styles.shareButton}
            />
        </>
    )
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.lg },
    choices: { alignItems: 'center' },
    shareButton: {
        marginHorizontal: spacing.lg,
        marginTop: spacing.sm,
        marginBottom: spacing.md,
    },
})
