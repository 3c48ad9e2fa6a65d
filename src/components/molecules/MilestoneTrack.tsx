import { AppText } from '../atoms/AppText'
import { FixedSizeText } from '../atoms/FixedSizeText'
import { OutlinedCard } from '../atoms/OutlinedCard'
import type { ReactElement } from 'react'
import type { TrickResults } from '../../models/statistics'
import { useAppTheme } from '../../hooks/use-app-theme'
import { useDayFormatter } from '../../hooks/use-day-formatter'
import { useTranslation } from 'react-i18next'
import { type Milestone, calculateMilestones } from '../../utils/milestones'
import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '../../theme/metrics'

interface MilestoneTrackProps {
    propCount: number
    results: TrickResults
}

/** Each milestone with the date on which it was reached, or the catches that remain. */
export function MilestoneTrack({
    propCount,
    results: { dailyResults, countRecord },
}: MilestoneTrackProps): ReactElement {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const formatDay = useDayFormatter()

    function renderMilestone({
        name,
        catches,
        reachedDate,
    }: Milestone): ReactElement {
        const title = t(`progress.milestones.${name}`)
        const status = reachedDate
            ? formatDay(reachedDate)
            : t('progress.milestones.remaining', {
                  catches: catches - countRecord.catches,
              })
        const badgeColors = reachedDate
            ? {
                  backgroundColor: colors.primaryContainer,
                  borderColor: colors.primary,
              }
            : { borderColor: colors.outlineVariant }

        return (
            <View
                key={name}
                accessible
                accessibilityLabel={`${title}, ${t('common.catchCount', { count: catches })}: ${status}`}
                style={styles.milestone}>
                <View style={[styles.badge, badgeColors]}>
                    <FixedSizeText
                        preset="smallFigure"
                        color={reachedDate ? 'primary' : 'onSurfaceVariant'}
                        style={styles.catches}>
                        {catches}
                    </FixedSizeText>
                </View>
                <AppText preset="captionStrong" style={styles.smallText}>
                    {title}
                </AppText>
                <AppText
                    preset="caption"
                    color="onSurfaceVariant"
                    style={styles.smallText}>
                    {status}
                </AppText>
            </View>
        )
    }

    return (
        <OutlinedCard style={styles.track}>
            {calculateMilestones(propCount, dailyResults).map(renderMilestone)}
        </OutlinedCard>
    )
}

const styles = StyleSheet.create({
    track: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        rowGap: spacing.md,
        paddingHorizontal: spacing.xs,
        paddingVertical: spacing.md,
    },
    milestone: { flexGrow: 1, minWidth: '23%', alignItems: 'center' },
    badge: {
        width: 50,
        height: 50,
        alignItems: 'center',
        justifyContent: 'center',
        marginBottom: spacing.xs,
        borderWidth: 2,
        borderRadius: radius.pill,
    },
    catches: { fontSize: 19 },
    smallText: { fontSize: 12, lineHeight: 16 },
})
