import type { ColorName } from '../../../theme/colors'
import { FixedSizeText } from '../../atoms/FixedSizeText'
import type { ProgressSeries } from '../../../utils/progress-series'
import type { ReactElement } from 'react'
import { ShareCardChart } from '../../molecules/progress/ShareCardChart'
import { ShareCardLayout } from '../../molecules/progress/ShareCardLayout'
import { formatDate } from '../../../utils/format-date'
import { spacing } from '../../../theme/metrics'
import { useLanguage } from '../../../hooks/use-language'
import { useTranslation } from 'react-i18next'
import { useTrickName } from '../../../hooks/use-trick-name'
import { StyleSheet, View } from 'react-native'
import type { TrickHistory, TrickResults } from '../../../models/statistics'

/** From this count, the figures need a smaller font to fit side by side. */
const MIN_LONG_COUNT = 10_000

interface ProgressShareCardProps {
    history: TrickHistory
    results: TrickResults
    /** The part of `results` in the selected range. */
    series: ProgressSeries
}

export function ProgressShareCard({
    history: { trick, propResults },
    results,
    series,
}: ProgressShareCardProps): ReactElement {
    const { t } = useTranslation()
    const language = useLanguage()
    const getTrickName = useTrickName()
    const { points, firstPoint, lastPoint, highestPoint } = series
    const hasSeveralDays = points.length > 1
    const includedResults =
        results.propId === null && propResults.length > 0
            ? propResults
            : [results]
    const endPoints = hasSeveralDays ? [firstPoint, lastPoint] : [firstPoint]
    const valueStyle =
        highestPoint.bestCatches < MIN_LONG_COUNT
            ? styles.value
            : styles.longValue

    function renderFigure(
        label: string,
        value: number,
        color?: ColorName,
    ): ReactElement {
        return (
            <View style={styles.figure}>
                <FixedSizeText
                    preset="screenTitle"
                    color={color}
                    style={valueStyle}>
                    {value}
                </FixedSizeText>
                <FixedSizeText preset="label" color="onSurfaceVariant">
                    {label}
                </FixedSizeText>
            </View>
        )
    }

    return (
        <ShareCardLayout
            heading={t('progress.share.headings.progress')}
            trickName={getTrickName(trick, results.countRecord.propId)}
            siteswap={trick.siteswap}
            propText={includedResults
                .map(({ countRecord }) =>
                    t(`common.props.${countRecord.propId}`),
                )
                .join(' · ')}
            dateText={endPoints
                .map(point =>
                    formatDate(point.localDate, 'D MMM YYYY', language),
                )
                .join(' – ')}>
            <View style={styles.figures}>
                {hasSeveralDays &&
                    renderFigure(
                        t('progress.share.firstDay'),
                        firstPoint.bestCatches,
                    )}
                {renderFigure(
                    t('progress.share.best'),
                    highestPoint.bestCatches,
                    'primary',
                )}
                {renderFigure(
                    t('progress.share.practiceDays', { count: points.length }),
                    points.length,
                )}
            </View>
            <ShareCardChart series={series} />
        </ShareCardLayout>
    )
}

const styles = StyleSheet.create({
    figures: {
        flexDirection: 'row',
        gap: spacing.sm,
        marginBottom: spacing.md,
    },
    figure: { flexGrow: 1 },
    value: { fontSize: 48, lineHeight: 58, marginBottom: -spacing.xs },
    longValue: { fontSize: 34, lineHeight: 41 },
})
