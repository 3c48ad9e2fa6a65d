import { AppPressable } from '../../atoms/AppPressable'
import { IconAction } from '../../atoms/IconAction'
import { OutlinedCard } from '../../atoms/OutlinedCard'
import { PropBestList } from '../../molecules/PropBestList'
import type { ReactElement } from 'react'
import { RecordFigure } from '../../molecules/RecordFigure'
import { TrickHeadingRow } from '../../molecules/progress/TrickHeadingRow'
import type { TrickHistory } from '../../../models/statistics'
import { spacing } from '../../../theme/metrics'
import { sum } from 'd3-array'
import { useTranslation } from 'react-i18next'
import { useTrickName } from '../../../hooks/use-trick-name'
import { StyleSheet, View } from 'react-native'

interface TrickRecordsCardProps {
    history: TrickHistory
    onTrickPress: () => void
    onSharePress: () => void
}

export function TrickRecordsCard({
    history: { trick, overallResults, propResults },
    onTrickPress,
    onSharePress,
}: TrickRecordsCardProps): ReactElement {
    const { t } = useTranslation()
    const getTrickName = useTrickName()
    const { dailyResults, countRecord, durationRecord } = overallResults
    const name = getTrickName(trick, countRecord.propId)
    const details = [
        trick.deleted && t('progress.deletedTrick'),
        propResults.length === 0 && t(`common.props.${countRecord.propId}`),
        t('common.attemptCount', {
            count: sum(dailyResults, result => result.attemptCount),
        }),
    ].filter(Boolean)

    return (
        <OutlinedCard hasRows>
            <View style={styles.header}>
                <AppPressable
                    accessibilityLabel={[name, ...details].join(', ')}
                    onPress={onTrickPress}
                    style={styles.column}>
                    <TrickHeadingRow
                        trick={trick}
                        name={name}
                        detail={details.join(' · ')}
                    />
                </AppPressable>
                <IconAction
                    icon="share-variant"
                    accessibilityLabel={`${t('common.share')}: ${name}`}
                    onPress={onSharePress}
                />
            </View>
            <View style={styles.figures}>
                <View style={styles.column}>
                    <RecordFigure kind="count" attempt={countRecord} />
                </View>
                <View style={styles.column}>
                    <RecordFigure kind="duration" attempt={durationRecord} />
                </View>
            </View>
            <PropBestList propResults={propResults} hasTopDivider />
        </OutlinedCard>
    )
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        marginRight: -spacing.sm,
    },
    figures: {
        flexDirection: 'row',
        gap: spacing.sm,
        paddingBottom: spacing.md,
    },
    column: { flex: 1 },
})
