import { AppText } from '../../atoms/AppText'
import { AttemptRow } from '../../molecules/AttemptRow'
import { CardSegment } from '../../molecules/CardSegment'
import type { LiveAttempt } from '../../../models/live-state'
import { OutlinedCard } from '../../atoms/OutlinedCard'
import { SectionHeader } from '../../molecules/SectionHeader'
import { formatDuration } from '../../../utils/format-duration'
import { max } from 'd3-array'
import { spacing } from '../../../theme/metrics'
import { useLayoutSize } from '../../../hooks/use-layout-size'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'
import { type ReactElement, memo } from 'react'

/** In less height, as under a notice on a small phone, the heading would cut off the first row. */
const MIN_HEIGHT_WITH_HEADING = 78

interface LiveAttemptListProps {
    attempts: LiveAttempt[]
}

function AttemptList({ attempts }: LiveAttemptListProps): ReactElement {
    const { t } = useTranslation()
    const { height, onLayout } = useLayoutSize()
    const bestCatches = max(attempts, attempt => attempt.catches) ?? 0

    return (
        <View onLayout={onLayout} style={styles.container}>
            {height >= MIN_HEIGHT_WITH_HEADING && (
                <SectionHeader title={t('live.thisSession')} />
            )}
            <FlatList
                data={[...attempts].reverse()}
                keyExtractor={(_, index) => String(attempts.length - index)}
                contentContainerStyle={styles.content}
                ListEmptyComponent={
                    <OutlinedCard style={styles.emptyCard}>
                        <AppText
                            preset="caption"
                            color="onSurfaceVariant"
                            align="center">
                            {t('live.noAttempts')}
                        </AppText>
                    </OutlinedCard>
                }
                renderItem={({ item: attempt, index }) => (
                    <CardSegment index={index} rowCount={attempts.length}>
                        <AttemptRow
                            ordinal={attempts.length - index}
                            catches={attempt.catches}
                            bestCatches={bestCatches}
                            detail={formatDuration(attempt.durationMs)}
                        />
                    </CardSegment>
                )}
            />
        </View>
    )
}

/** Memoized, because its parent renders on every catch. */
export const LiveAttemptList = memo(AttemptList)

const styles = StyleSheet.create({
    container: { flexGrow: 1, flexShrink: 1, flexBasis: 40, gap: spacing.sm },
    content: { flexGrow: 1 },
    emptyCard: {
        flexGrow: 1,
        justifyContent: 'center',
        paddingVertical: spacing.sm,
    },
})
