import type { ChartLayout } from '../../../utils/chart-layout'
import { FixedSizeText } from '../../atoms/FixedSizeText'
import type { ReactElement } from 'react'
import { spacing } from '../../../theme/metrics'
import { useLanguage } from '../../../hooks/use-language'
import { useToday } from '../../../hooks/use-today'
import { StyleSheet, type TextStyle } from 'react-native'
import { formatDate, formatShortDate } from '../../../utils/format-date'

const LABEL_HEIGHT = 16
const LABEL_WIDTH = 90
/** From this length of the date axis, its labels name months instead of days. */
const MONTH_LABEL_SPAN_DAYS = 180

interface ChartAxisLabelsProps {
    layout: ChartLayout
}

export function ChartAxisLabels({
    layout: { plot, valueTicks, dateTicks, spanDays },
}: ChartAxisLabelsProps): ReactElement {
    const language = useLanguage()
    const today = useToday()

    function formatTickDate(localDate: string): string {
        return spanDays >= MONTH_LABEL_SPAN_DAYS
            ? formatDate(localDate, 'MMM YYYY', language)
            : formatShortDate(localDate, today, language)
    }

    /** The labels at the two ends stay within the width of the plot. */
    function alignDateLabel(x: number): TextStyle {
        if (x === plot.left) {
            return { left: x, textAlign: 'left' }
        }
        if (x === plot.right) {
            return { left: x - LABEL_WIDTH, textAlign: 'right' }
        }
        return { left: x - LABEL_WIDTH / 2, textAlign: 'center' }
    }

    function renderLabel(text: string, position: TextStyle): ReactElement {
        return (
            <FixedSizeText
                key={text}
                color="onSurfaceVariant"
                style={[styles.label, position]}>
                {text}
            </FixedSizeText>
        )
    }

    return (
        <>
            {valueTicks.map(({ value, y }) =>
                renderLabel(String(value), {
                    top: y - LABEL_HEIGHT / 2,
                    left: plot.left - spacing.sm - LABEL_WIDTH,
                    textAlign: 'right',
                }),
            )}
            {dateTicks.map(({ localDate, x }) =>
                renderLabel(formatTickDate(localDate), {
                    bottom: 0,
                    ...alignDateLabel(x),
                }),
            )}
        </>
    )
}

const styles = StyleSheet.create({
    label: {
        position: 'absolute',
        width: LABEL_WIDTH,
        fontSize: 12,
        lineHeight: LABEL_HEIGHT,
    },
})
