import { AppButton } from '../../atoms/AppButton'
import { AppIcon } from '../../atoms/AppIcon'
import { AppText } from '../../atoms/AppText'
import type { NewRecord } from '../../../utils/new-records'
import { OutlinedCard } from '../../atoms/OutlinedCard'
import type { PropId } from '../../../models/prop'
import type { ReactElement } from 'react'
import type { TFunction } from 'i18next'
import { formatDuration } from '../../../utils/format-duration'
import { spacing } from '../../../theme/metrics'
import { translateRecordTitle } from '../../../locales/record-title'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

interface NewRecordCardProps {
    record: NewRecord
    /** A duration record that the session set together with the count record. */
    durationRecord?: NewRecord
    propId: PropId
    onShare: () => void
}

function translateGain(
    t: TFunction,
    { metric, value, previousValue }: NewRecord,
): string | null {
    if (metric === 'durationMs') {
        return previousValue
            ? t('train.summary.previousDuration', {
                  duration: formatDuration(previousValue),
              })
            : null
    }
    const unit = t('train.summary.catchUnit', { count: value })
    return previousValue === null
        ? t('train.summary.firstCatches', { unit })
        : t('train.summary.catchGain', { unit, gain: value - previousValue })
}

export function NewRecordCard({
    record,
    durationRecord,
    propId,
    onShare,
}: NewRecordCardProps): ReactElement {
    const { t } = useTranslation()
    const gainText = translateGain(t, record)

    return (
        <OutlinedCard isHighlighted style={styles.card}>
            <View style={styles.title}>
                <AppIcon name="trophy" size={18} />
                <AppText
                    role="heading"
                    preset="label"
                    color="primary"
                    style={styles.titleText}>
                    {translateRecordTitle(t, record, propId)}
                </AppText>
            </View>
            <AppText
                preset="figure"
                color="primary"
                allowFontScaling={false}
                style={styles.value}>
                {record.metric === 'catches'
                    ? record.value
                    : formatDuration(record.value)}
            </AppText>
            {gainText !== null && <AppText align="center">{gainText}</AppText>}
            {durationRecord && (
                <AppText
                    preset="caption"
                    color="onSurfaceVariant"
                    align="center">
                    {`${translateRecordTitle(t, durationRecord, propId)}: ${formatDuration(durationRecord.value)}`}
                </AppText>
            )}
            <AppButton
                icon="share-variant"
                label={t('common.share')}
                onPress={onShare}
                style={styles.button}
            />
        </OutlinedCard>
    )
}

const styles = StyleSheet.create({
    card: { alignItems: 'center' },
    title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    titleText: { flexShrink: 1 },
    value: { fontSize: 72, lineHeight: 86 },
    button: { minWidth: 168, marginTop: spacing.md },
})
