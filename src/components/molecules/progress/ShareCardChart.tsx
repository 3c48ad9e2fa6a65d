import { ChartPlot } from './ChartPlot'
import { FixedSizeText } from '../../atoms/FixedSizeText'
import type { ProgressSeries } from '../../../utils/progress-series'
import type { ReactElement } from 'react'
import { createChartLayout } from '../../../utils/chart-layout'
import { maxIndex } from 'd3-array'
import { useLayoutSize } from '../../../hooks/use-layout-size'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

interface ShareCardChartProps {
    series: ProgressSeries
}

/** A chart that fills the free space of a share card and highlights the best day. */
export function ShareCardChart({ series }: ShareCardChartProps): ReactElement {
    const { t } = useTranslation()
    const { width, height, onLayout } = useLayoutSize()

    function renderPlot(): ReactElement {
        const layout = createChartLayout(series, width, height)
        const bestIndex = maxIndex(layout.points, point => point.bestCatches)
        return (
            <ChartPlot
                layout={layout}
                highlightedPoint={layout.points[bestIndex]}
            />
        )
    }

    return (
        <>
            <FixedSizeText color="onSurfaceVariant" style={styles.legend}>
                {`${t('progress.share.legend.unit')}: `}
                <FixedSizeText
                    preset="captionStrong"
                    color="secondary"
                    style={styles.legend}>
                    {t('progress.share.legend.best')}
                </FixedSizeText>
                {` · ${t('progress.share.legend.average')}`}
            </FixedSizeText>
            <View onLayout={onLayout} style={styles.chart}>
                {width > 0 && renderPlot()}
            </View>
        </>
    )
}

const styles = StyleSheet.create({
    legend: { fontSize: 12, lineHeight: 20 },
    chart: { flex: 1 },
})
