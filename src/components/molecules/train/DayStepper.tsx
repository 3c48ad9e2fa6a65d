import { AppText } from '../../atoms/AppText'
import { IconAction } from '../../atoms/IconAction'
import { OutlinedCard } from '../../atoms/OutlinedCard'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { addDays } from '../../../utils/local-dates'
import { radius } from '../../../theme/metrics'
import { useDayFormatter } from '../../../hooks/use-day-formatter'
import { useToday } from '../../../hooks/use-today'
import { useTranslation } from 'react-i18next'

interface DayStepperProps {
    localDate: string
    onChange: (localDate: string) => void
}

/** Chooses today or an earlier day. */
export function DayStepper({
    localDate,
    onChange,
}: DayStepperProps): ReactElement {
    const { t } = useTranslation()
    const formatDay = useDayFormatter()
    const today = useToday()

    return (
        <OutlinedCard style={styles.row}>
            <IconAction
                icon="chevron-left"
                accessibilityLabel={t('train.attemptForm.previousDay')}
                onPress={() => onChange(addDays(localDate, -1))}
            />
            <AppText
                accessibilityLiveRegion="polite"
                preset="bodyStrong"
                align="center"
                style={styles.date}>
                {formatDay(localDate)}
            </AppText>
            <IconAction
                icon="chevron-right"
                accessibilityLabel={t('train.attemptForm.nextDay')}
                isDisabled={localDate >= today}
                onPress={() => onChange(addDays(localDate, 1))}
            />
        </OutlinedCard>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        padding: 0,
        borderRadius: radius.chip,
    },
    date: { flex: 1 },
})
