import { AppIcon } from '../../atoms/AppIcon'
import { AppText } from '../../atoms/AppText'
import { RangeFilter } from '../../molecules/progress/RangeFilter'
import { RecordFigure } from '../../molecules/RecordFigure'
import { StatFigure } from '../../molecules/StatFigure'
import type { TrickResults } from '../../../models/statistics'
import { useAppTheme } from '../../../hooks/use-app-theme'
import { useToday } from '../../../hooks/use-today'
import { useTranslation } from 'react-i18next'
import { BestOfDayChart, CHART_HEIGHT } from './BestOfDayChart'
import {
    type ChartRange,
    calculateChange,
    createProgressSeries,
    findInitialRange,
} from '../../../utils/progress-series'
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/metrics'
import { type ReactElement, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

interface ResultsChartProps {
    results: TrickResults
    onDayPress: (localDate: string) => void
}

/** The chart of `results` with its range filter, the records and the change over the range. */
export function ResultsChart({
    results: { dailyResults, countRecord, durationRecord },
    onDayPress,
}: ResultsChartProps): ReactElement {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const today = useToday()
    const [selectedRange, setSelectedRange] = useState<ChartRange | null>(null)
    const range = selectedRange ?? findInitialRange(dailyResults, today)
    const series = useMemo(
        () => createProgressSeries(dailyResults, range, today),
        [dailyResults, range, today],
    )

    function renderChange(): ReactElement {
        const label = t(`progress.ranges.${range}.change`)
        const change = series && calculateChange(series)
        if (series === null || change === null) {
            return <StatFigure label={label} value={null} />
        }
        return (
            <View accessible>
                <StatFigure
                    label={label}
                    value={formatChange(change)}
                    color={change > 0 ? 'success' : 'onSurface'}
                />
                <AppText preset="caption" color="onSurfaceVariant">
                    {t('progress.chart.changeDetail', {
                        firstCatches: series.firstPoint.bestCatches,
                        lastCatches: series.lastPoint.bestCatches,
                    })}
                </AppText>
            </View>
        )
    }

    return (
        <View style={styles.sections}>
            {series ? (
                <BestOfDayChart
                    key={range}
                    series={series}
                    onDayPress={onDayPress}
                />
            ) : (
                <View style={styles.emptyChart}>
                    <AppIcon
                        name="chart-line-variant"
                        color="outline"
                        size={40}
                    />
                    <AppText color="onSurfaceVariant" align="center">
                        {t('progress.chart.empty')}
                    </AppText>
                </View>
            )}
            <View style={styles.rangeFilter}>
                <RangeFilter value={range} onChange={setSelectedRange} />
            </View>
            <View
                style={[
                    styles.figures,
                    { borderColor: colors.outlineVariant },
                ]}>
                <View style={styles.figure}>
                    <RecordFigure kind="count" attempt={countRecord} />
                </View>
                <View style={styles.figure}>
                    <RecordFigure kind="duration" attempt={durationRecord} />
                </View>
                <View style={styles.figure}>{renderChange()}</View>
            </View>
        </View>
    )
}

function formatChange(change: number): string {
    if (change === 0) {
        return '0'
    }
    return change > 0 ? `+${change}` : `−${-change}`
}

const styles = StyleSheet.create({
    sections: { gap: spacing.sm },
    emptyChart: {
        minHeight: CHART_HEIGHT + MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
    },
    rangeFilter: { alignItems: 'center' },
    figures: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: spacing.sm,
        paddingTop: spacing.md,
        borderTopWidth: 1,
    },
    figure: { flexGrow: 1, minWidth: '28%' },
})
