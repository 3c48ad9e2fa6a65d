import { AppText } from '../../atoms/AppText'
import type { AttemptResult } from '../../../models/attempt'
import type { ColorName } from '../../../theme/colors'
import { FittedNumber } from '../../atoms/FittedNumber'
import type { LiveState } from '../../../models/live-state'
import type { PropId } from '../../../models/prop'
import type { ReactElement } from 'react'
import type { TFunction } from 'i18next'
import { formatDuration } from '../../../utils/format-duration'
import { spacing } from '../../../theme/metrics'
import { translateRecordTitle } from '../../../locales/record-title'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

interface LiveCountProps {
    state: LiveState
    propId: PropId
}

interface CountDisplay extends AttemptResult {
    caption: string
    color: ColorName
}

/** The running attempt, or the last result until the next attempt starts. Colour tells them apart from a distance. */
function getCountDisplay(
    t: TFunction,
    { runningCatches, runningDurationMs, attempts, pauseReason }: LiveState,
    propId: PropId,
): CountDisplay {
    if (runningCatches !== null) {
        const caption = t('common.attemptOrdinal', {
            ordinal: attempts.length + 1,
        })
        return {
            catches: runningCatches,
            durationMs: runningDurationMs,
            caption,
            color: 'primary',
        }
    }
    const lastAttempt = attempts.at(-1)
    if (!lastAttempt) {
        return {
            catches: 0,
            durationMs: 0,
            caption: pauseReason ? '' : t('live.ready'),
            color: 'onSurfaceVariant',
        }
    }
    return lastAttempt.newRecord
        ? {
              ...lastAttempt,
              caption: translateRecordTitle(t, lastAttempt.newRecord, propId),
              color: 'success',
          }
        : { ...lastAttempt, caption: t('live.lastAttempt'), color: 'onSurface' }
}

export function LiveCount({ state, propId }: LiveCountProps): ReactElement {
    const { t } = useTranslation()
    const { catches, durationMs, caption, color } = getCountDisplay(
        t,
        state,
        propId,
    )

    return (
        <View style={styles.container}>
            <FittedNumber
                value={catches}
                color={color}
                accessibilityLabel={t('common.catchCount', { count: catches })}
            />
            <View style={styles.details}>
                <AppText
                    preset="title"
                    color={color}
                    numberOfLines={2}
                    style={styles.caption}>
                    {caption}
                </AppText>
                <AppText
                    preset="figure"
                    allowFontScaling={false}
                    style={styles.duration}>
                    {formatDuration(durationMs)}
                </AppText>
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    container: { flexGrow: 2, flexBasis: 130 },
    details: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    caption: { flex: 1 },
    duration: { fontSize: 48, lineHeight: 58 },
})
