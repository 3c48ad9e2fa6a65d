import { AppIcon } from '../../atoms/AppIcon'
import { AppPressable } from '../../atoms/AppPressable'
import { AppText } from '../../atoms/AppText'
import { CalendarDay } from '../../atoms/CalendarDay'
import { IconAction } from '../../atoms/IconAction'
import { MonthPickerDialog } from '../../molecules/progress/MonthPickerDialog'
import { OutlinedCard } from '../../atoms/OutlinedCard'
import { formatDate } from '../../../utils/format-date'
import { spacing } from '../../../theme/metrics'
import { useLanguage } from '../../../hooks/use-language'
import { useToday } from '../../../hooks/use-today'
import { useTranslation } from 'react-i18next'
import { type ReactElement, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import {
    addMonths,
    getMonth,
    listMonthWeeks,
    listWeekDates,
} from '../../../utils/calendar'
import { group, sort, union } from 'd3-array'

interface PracticeCalendarProps {
    practiceDates: string[]
    onDayPress: (localDate: string) => void
}

/** One month with its practised days marked. It follows today until the user turns to another month. */
export function PracticeCalendar({
    practiceDates,
    onDayPress,
}: PracticeCalendarProps): ReactElement {
    const { t } = useTranslation()
    const language = useLanguage()
    const today = useToday()
    const [otherMonth, setOtherMonth] = useState<string | null>(null)
    const [isPickerOpen, setIsPickerOpen] = useState(false)
    const datesByMonth = useMemo(
        () => group(practiceDates, getMonth),
        [practiceDates],
    )
    const currentMonth = getMonth(today)
    const month = otherMonth ?? currentMonth
    const months = sort(union(datesByMonth.keys(), [currentMonth]))
    const monthDates = datesByMonth.get(month) ?? []
    const monthText = formatDate(month, 'MMMM YYYY', language)
    const dayCountText = t('progress.calendar.practiceDayCount', {
        count: monthDates.length,
    })

    function selectMonth(selectedMonth: string): void {
        setOtherMonth(selectedMonth === currentMonth ? null : selectedMonth)
        setIsPickerOpen(false)
    }

    function renderDay(
        localDate: string | null,
        weekdayIndex: number,
    ): ReactElement {
        return (
            <View key={weekdayIndex} style={styles.column}>
                {localDate !== null && (
                    <CalendarDay
                        localDate={localDate}
                        isPracticed={monthDates.includes(localDate)}
                        isToday={localDate === today}
                        onPress={onDayPress}
                    />
                )}
            </View>
        )
    }

    return (
        <OutlinedCard style={styles.card}>
            <View style={styles.row}>
                <IconAction
                    icon="chevron-left"
                    accessibilityLabel={t('progress.calendar.previousMonth')}
                    isDisabled={month <= months[0]}
                    onPress={() => selectMonth(addMonths(month, -1))}
                />
                <AppPressable
                    accessibilityLabel={`${monthText}, ${dayCountText}`}
                    accessibilityHint={t('progress.calendar.chooseMonth')}
                    onPress={() => setIsPickerOpen(true)}
                    style={styles.monthButton}>
                    <View style={styles.row}>
                        <AppText
                            preset="bodyStrong"
                            align="center"
                            style={styles.monthName}>
                            {monthText}
                        </AppText>
                        <AppIcon name="menu-down" size={20} />
                    </View>
                    <AppText
                        preset="caption"
                        color="onSurfaceVariant"
                        align="center">
                        {dayCountText}
                    </AppText>
                </AppPressable>
                <IconAction
                    icon="chevron-right"
                    accessibilityLabel={t('progress.calendar.nextMonth')}
                    isDisabled={month >= months[months.length - 1]}
                    onPress={() => selectMonth(addMonths(month, 1))}
                />
            </View>
            <View aria-hidden style={[styles.row, styles.weekdays]}>
                {listWeekDates(today).map(localDate => (
                    <AppText
                        key={localDate}
                        preset="label"
                        color="onSurfaceVariant"
                        align="center"
                        maxFontSizeMultiplier={1.5}
                        style={styles.column}>
                        {formatDate(localDate, 'dd', language)}
                    </AppText>
                ))}
            </View>
            {listMonthWeeks(month).map((week, weekIndex) => (
                <View key={weekIndex} style={styles.row}>
                    {week.map(renderDay)}
                </View>
            ))}
            {isPickerOpen && (
                <MonthPickerDialog
                    months={months}
                    selectedMonth={month}
                    onSelect={selectMonth}
                    onDismiss={() => setIsPickerOpen(false)}
                />
            )}
        </OutlinedCard>
    )
}

const styles = StyleSheet.create({
    card: { padding: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'center' },
    column: { flex: 1 },
    monthButton: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    monthName: {
        flexShrink: 1,
        marginLeft: spacing.md,
        textTransform: 'capitalize',
    },
    weekdays: { paddingVertical: spacing.xs },
})
