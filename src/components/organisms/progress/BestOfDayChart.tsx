import { ChartPlot } from '../../molecules/progress/ChartPlot'
import { formatShortDate } from '../../../utils/format-date'
import { useDayFormatter } from '../../../hooks/use-day-formatter'
import { useLanguage } from '../../../hooks/use-language'
import { useLayoutSize } from '../../../hooks/use-layout-size'
import { useToday } from '../../../hooks/use-today'
import { useTranslation } from 'react-i18next'
import {
    type AccessibilityActionEvent,
    type GestureResponderEvent,
    StyleSheet,
    View,
} from 'react-native'
import {
    ChartLegend,
    type LegendEntry,
} from '../../molecules/progress/ChartLegend'
import type {
    ProgressSeries,
    SeriesPoint,
} from '../../../utils/progress-series'
import { type ReactElement, useMemo, useState } from 'react'
import {
    createChartLayout,
    findNearestPoint,
} from '../../../utils/chart-layout'

export const CHART_HEIGHT = 170

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

interface BestOfDayChartProps {
    series: ProgressSeries
    onDayPress: (localDate: string) => void
}

/** Shows the values of the last day until a touch or a screen reader selects another. */
export function BestOfDayChart({
    series,
    onDayPress,
}: BestOfDayChartProps): ReactElement {
    const { t } = useTranslation()
    const language = useLanguage()
    const today = useToday()
    const formatDay = useDayFormatter()
    const { width, onLayout } = useLayoutSize()
    const [selectedDate, setSelectedDate] = useState<string | null>(null)
    const layout = useMemo(
        () =>
            width > 0 ? createChartLayout(series, width, CHART_HEIGHT) : null,
        [series, width],
    )
    const points = layout?.points ?? []
    const selectedIndex = points.findIndex(
        ({ localDate }) => localDate === selectedDate,
    )
    const pointIndex = selectedIndex >= 0 ? selectedIndex : points.length - 1
    const point: SeriesPoint = points[pointIndex] ?? series.lastPoint
    const dateText = formatDay(point.localDate)
    const entries: LegendEntry[] = [
        {
            label: point.isRecord
                ? t('common.record')
                : t('progress.chart.best'),
            value: point.bestCatches,
            color: point.isRecord ? 'primary' : 'secondary',
        },
        {
            label: t('progress.chart.average'),
            value: Math.round(point.averageCatches),
            color: 'outline',
        },
    ]
    const valuesText = entries
        .map(({ label, value }) => `${label} ${value}`)
        .join(', ')
    const summary = t(
        `progress.chart.${series.points.length > 1 ? 'summary' : 'singleDaySummary'}`,
        {
            firstCatches: series.firstPoint.bestCatches,
            firstDate: formatShortDate(
                series.firstPoint.localDate,
                today,
                language,
            ),
            lastCatches: series.lastPoint.bestCatches,
            lastDate: formatShortDate(
                series.lastPoint.localDate,
                today,
                language,
            ),
            highestCatches: series.highestPoint.bestCatches,
        },
    )

    function selectTouchedPoint({ nativeEvent }: GestureResponderEvent): void {
        if (layout) {
            setSelectedDate(
                findNearestPoint(layout, nativeEvent.locationX).localDate,
            )
        }
    }

    function selectAdjacentPoint({
        nativeEvent,
    }: AccessibilityActionEvent): void {
        const step = nativeEvent.actionName === 'increment' ? 1 : -1
        setSelectedDate((points[pointIndex + step] ?? point).localDate)
    }

    return (
        <View>
            <ChartLegend
                entries={entries}
                dateText={dateText}
                onDatePress={() => onDayPress(point.localDate)}
            />
            <View
                accessible
                accessibilityRole="adjustable"
                accessibilityLabel={summary}
                aria-valuetext={`${dateText}: ${valuesText}`}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={selectAdjacentPoint}
                onStartShouldSetResponder={() => true}
                onResponderGrant={selectTouchedPoint}
                onResponderMove={selectTouchedPoint}
                onLayout={onLayout}
                style={styles.chart}>
                {layout && (
                    <ChartPlot
                        layout={layout}
                        highlightedPoint={points[pointIndex]}
                        hasCursor={selectedIndex >= 0}
                    />
                )}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    chart: { height: CHART_HEIGHT },
})
