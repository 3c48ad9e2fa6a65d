import { FixedSizeText } from '../../atoms/FixedSizeText'
import { PatternAnimation } from '../patterns/PatternAnimation'
import { PatternPlaceholder } from '../../molecules/patterns/PatternPlaceholder'
import type { ReactElement } from 'react'
import { ShareCardChart } from '../../molecules/progress/ShareCardChart'
import { ShareCardLayout } from '../../molecules/progress/ShareCardLayout'
import { canAnimateSiteswap } from '../../../siteswap/can-animate'
import { createProgressSeries } from '../../../utils/progress-series'
import { formatDate } from '../../../utils/format-date'
import { formatDuration } from '../../../utils/format-duration'
import { spacing } from '../../../theme/metrics'
import { useLanguage } from '../../../hooks/use-language'
import { useToday } from '../../../hooks/use-today'
import { useTranslation } from 'react-i18next'
import { useTrickName } from '../../../hooks/use-trick-name'
import type {
    DatedAttempt,
    TrickHistory,
    TrickResults,
} from '../../../models/statistics'
import { StyleSheet, type TextStyle, View } from 'react-native'

const MAX_FIGURE_FONT_SIZE = 128
/** The figure leaves the rest of the card's width to its caption. */
const MAX_FIGURE_WIDTH = 220
/** The width of a digit and the descent of Barlow Condensed, relative to the font size. */
const DIGIT_WIDTH_RATIO = 0.5
const DESCENT_RATIO = 0.2

interface RecordShareCardProps {
    history: TrickHistory
    results: TrickResults
    kind: 'count' | 'duration'
    /** The record of that kind in `results`. */
    attempt: DatedAttempt
}

export function RecordShareCard({
    history: { trick, overallResults },
    results,
    kind,
    attempt: { id, catches, durationMs, propId, localDate },
}: RecordShareCardProps): ReactElement {
    const { t } = useTranslation()
    const language = useLanguage()
    const today = useToday()
    const trickName = useTrickName()(trick, propId)
    const isCount = kind === 'count'
    const durationText = formatDuration(durationMs)
    const figureText = isCount ? String(catches) : durationText
    const figureStyles = calculateFigureStyles(figureText.length)

    function getHeading(): string {
        if (!isCount) {
            return t('progress.share.headings.duration')
        }
        if (id !== overallResults.countRecord.id) {
            return t(`progress.bestWith.${propId}`)
        }
        return t(
            `progress.share.headings.${localDate === today ? 'newRecord' : 'record'}`,
        )
    }

    function getCaption(): string {
        if (!isCount) {
            return t('common.catchCount', { count: catches })
        }
        const unit = t('progress.share.catchUnit', { count: catches })
        return durationMs >= 1000
            ? `${unit}\n${t('progress.share.inDuration', { duration: durationText })}`
            : unit
    }

    /** A count shows the days that led to it. Without earlier days, the card shows the pattern. */
    function renderPicture(): ReactElement {
        const resultsUntilRecord = results.dailyResults.filter(
            result => result.localDate <= localDate,
        )
        const series = isCount
            ? createProgressSeries(resultsUntilRecord, 'all', today)
            : null
        if (series && series.points.length > 1) {
            return <ShareCardChart series={series} />
        }
        return canAnimateSiteswap(trick.siteswap) ? (
            <PatternAnimation
                trick={trick}
                propId={propId}
                isPlaying={false}
                accessibilityLabel={trickName}
            />
        ) : (
            <PatternPlaceholder propCount={trick.propCount} />
        )
    }

    return (
        <ShareCardLayout
            heading={getHeading()}
            trickName={trickName}
            siteswap={trick.siteswap}
            propText={t(`common.props.${propId}`)}
            dateText={formatDate(localDate, 'D MMMM YYYY', language)}>
            <View style={[styles.figureLine, figureStyles.line]}>
                <FixedSizeText
                    preset="screenTitle"
                    color="primary"
                    style={figureStyles.figure}>
                    {figureText}
                </FixedSizeText>
                <FixedSizeText
                    preset="bodyStrong"
                    style={[styles.caption, figureStyles.caption]}>
                    {getCaption()}
                </FixedSizeText>
            </View>
            {renderPicture()}
        </ShareCardLayout>
    )
}

/** Fits a figure of `characterCount` into its width, with the caption on its baseline. */
function calculateFigureStyles(
    characterCount: number,
): Record<'line' | 'figure' | 'caption', TextStyle> {
    const fontSize = Math.min(
        MAX_FIGURE_FONT_SIZE,
        MAX_FIGURE_WIDTH / (characterCount * DIGIT_WIDTH_RATIO),
    )
    const descent = fontSize * DESCENT_RATIO
    return {
        line: { marginVertical: spacing.lg - descent },
        figure: { fontSize, lineHeight: fontSize + descent },
        caption: { marginBottom: descent - spacing.xs },
    }
}

const styles = StyleSheet.create({
    figureLine: {
        flexDirection: 'row',
        alignItems: 'flex-end',
        gap: spacing.sm,
    },
    caption: { flex: 1 },
})
