import { AppPressable } from '../atoms/AppPressable'
import { AppText } from '../atoms/AppText'
import type { DatedAttempt } from '../../models/statistics'
import type { ReactElement } from 'react'
import { StatFigure } from './StatFigure'
import { View } from 'react-native'
import { formatDuration } from '../../utils/format-duration'
import { useDayFormatter } from '../../hooks/use-day-formatter'
import { useOpenSession } from '../../hooks/use-open-session'
import { useTranslation } from 'react-i18next'

interface RecordFigureProps {
    kind: 'count' | 'duration'
    attempt: DatedAttempt | null
}

/** A record with its date. It opens the session in which it was set. */
export function RecordFigure({
    kind,
    attempt,
}: RecordFigureProps): ReactElement {
    const { t } = useTranslation()
    const formatDay = useDayFormatter()
    const openSession = useOpenSession()
    const isCount = kind === 'count'
    const label = isCount ? t('common.record') : t('common.longest')
    if (!attempt) {
        return <StatFigure label={label} value={null} />
    }
    const value = isCount ? attempt.catches : formatDuration(attempt.durationMs)
    const dateText = formatDay(attempt.localDate)

    return (
        <AppPressable
            accessibilityLabel={`${label}: ${value}, ${dateText}`}
            onPress={() => openSession(attempt.sessionId)}>
            <View aria-hidden>
                <StatFigure
                    label={label}
                    value={value}
                    color={isCount ? 'primary' : 'onSurface'}
                />
                <AppText preset="caption" color="onSurfaceVariant">
                    {dateText}
                </AppText>
            </View>
        </AppPressable>
    )
}
