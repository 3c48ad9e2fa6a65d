import { AppText } from '../../atoms/AppText'
import { ChoiceChip } from '../../atoms/ChoiceChip'
import { Divider } from 'react-native-paper'
import { IconAction } from '../../atoms/IconAction'
import { OutlinedCard } from '../../atoms/OutlinedCard'
import type { ReactElement } from 'react'
import type { SelectedTrick } from '../../../hooks/train/use-train-overview'
import { StatFigure } from '../../molecules/StatFigure'
import { TrickMetadata } from '../../molecules/TrickMetadata'
import { TrickPicture } from '../patterns/TrickPicture'
import { formatDuration } from '../../../utils/format-duration'
import { spacing } from '../../../theme/metrics'
import { useTranslation } from 'react-i18next'
import { useTrickName } from '../../../hooks/use-trick-name'
import { StyleSheet, View, useWindowDimensions } from 'react-native'

interface SelectedTrickCardProps {
    selectedTrick: SelectedTrick
    onChangeTrick: () => void
}

/** In a shorter window the picture moves beside the name, so that the prop picker stays in view. */
const COMPACT_WINDOW_HEIGHT = 660

export function SelectedTrickCard({
    selectedTrick,
    onChangeTrick,
}: SelectedTrickCardProps): ReactElement {
    const { t } = useTranslation()
    const getTrickName = useTrickName()
    const { trick, recordCatches, longestDurationMs, bestCatchesToday } =
        selectedTrick

    const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT

    return (
        <OutlinedCard style={styles.card}>
            <View style={[styles.header, isCompact && styles.compactHeader]}>
                {isCompact && (
                    <View style={styles.compactPicture}>
                        <TrickPicture trick={trick} />
                    </View>
                )}
                <View style={styles.titles}>
                    <AppText preset="title" numberOfLines={3}>
                        {getTrickName(trick)}
                    </AppText>
                    <TrickMetadata trick={trick} hasDifficulty={!isCompact} />
                </View>
                {isCompact ? (
                    <IconAction
                        icon="swap-horizontal"
                        accessibilityLabel={t('train.changeTrick')}
                        onPress={onChangeTrick}
                    />
                ) : (
                    <ChoiceChip
                        role="button"
                        label={t('train.change')}
                        accessibilityLabel={t('train.changeTrick')}
                        onPress={onChangeTrick}
                    />
                )}
            </View>
            {!isCompact && (
                <View style={styles.picture}>
                    <TrickPicture trick={trick} />
                </View>
            )}
            <Divider bold />
            <View style={styles.figures}>
                <StatFigure
                    label={t('common.record')}
                    value={recordCatches}
                    color="primary"
                />
                <StatFigure
                    label={t('common.longest')}
                    value={
                        longestDurationMs
                            ? formatDuration(longestDurationMs)
                            : null
                    }
                />
                <StatFigure
                    label={t('train.bestToday')}
                    value={bestCatchesToday}
                />
            </View>
        </OutlinedCard>
    )
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, gap: spacing.sm, paddingVertical: spacing.md },
    header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
    compactHeader: {
        flexGrow: 1,
        alignItems: 'center',
        marginHorizontal: -spacing.sm,
    },
    compactPicture: { width: 76, minHeight: 84, alignSelf: 'stretch' },
    titles: { flex: 1, gap: 2 },
    picture: { flexGrow: 1, minHeight: 110 },
    figures: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: spacing.sm,
        paddingTop: spacing.xs,
    },
})
