import DatePicker from 'react-native-date-picker'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { TimePickerProps } from '../../types/app-services'
import dayjs from 'dayjs'

/** Uses 1 January, because today may lack an hour to a daylight-saving change. */
function createPickerDate(time: string): Date {
    const [hour, minute] = time.split(':').map(Number)
    return dayjs().startOf('year').hour(hour).minute(minute).toDate()
}

/** The inline picker. The library's modal is unreliable on iOS with the New Architecture. */
export function TimePicker({
    time,
    language,
    isDark,
    accessibilityLabel,
    onChange,
}: TimePickerProps): ReactElement {
    return (
        <DatePicker
            accessibilityLabel={accessibilityLabel}
            date={createPickerDate(time)}
            locale={language}
            mode="time"
            onDateChange={date => onChange(dayjs(date).format('HH:mm'))}
            style={styles.picker}
            theme={isDark ? 'dark' : 'light'}
        />
    )
}

const styles = StyleSheet.create({
    picker: { alignSelf: 'center', maxWidth: '100%' },
})
