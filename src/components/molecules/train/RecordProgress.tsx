import { AppIcon } from '../../atoms/AppIcon'
import { AppText } from '../../atoms/AppText'
import type { ReactElement } from 'react'
import type { TFunction } from 'i18next'
import { ValueBar } from '../../atoms/ValueBar'
import { spacing } from '../../../theme/metrics'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

interface RecordProgressProps {
    /** Null between attempts. */
    runningCatches: number | null
    /** Null if there is no record yet. */
    targetCatches: number | null
}

function translateProgress(
    t: TFunction,
    { runningCatches, targetCatches }: RecordProgressProps,
): string {
    if (targetCatches === null) {
        return t('live.noRecord')
    }
    if (runningCatches === null) {
        return t('live.recordToBeat')
    }
    return runningCatches > targetCatches
        ? t('live.ahead', { gain: runningCatches - targetCatches })
        : t('live.remaining', { catches: targetCatches + 1 - runningCatches })
}

export function RecordProgress({
    runningCatches,
    targetCatches,
}: RecordProgressProps): ReactElement {
    const { t } = useTranslation()
    const catches = runningCatches ?? 0
    const isAhead = targetCatches !== null && catches > targetCatches

    return (
        <View style={styles.container}>
            <View style={styles.labels}>
                <AppText
                    preset="caption"
                    color={isAhead ? 'success' : 'onSurfaceVariant'}
                    style={styles.message}>
                    {translateProgress(t, { runningCatches, targetCatches })}
                </AppText>
                {targetCatches !== null && (
                    <>
                        <AppIcon name="trophy" size={16} />
                        <AppText
                            preset="captionStrong"
                            accessibilityLabel={`${t('common.record')}: ${targetCatches}`}>
                            {targetCatches}
                        </AppText>
                    </>
                )}
            </View>
            <ValueBar
                value={catches}
                maxValue={targetCatches ?? 0}
                color={isAhead ? 'success' : 'primary'}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    container: { gap: spacing.xs },
    labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    message: { flex: 1 },
})
