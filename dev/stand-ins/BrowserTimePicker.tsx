import type { ReactElement } from 'react'
import type { TimePickerProps } from '../../src/types/app-services'

export function BrowserTimePicker({
    time,
    isDark,
    accessibilityLabel,
    onChange,
}: TimePickerProps): ReactElement {
    return (
        <input
            type="time"
            className={isDark ? 'time-picker dark' : 'time-picker'}
            aria-label={accessibilityLabel}
            value={time}
            onChange={event => onChange(event.target.value || time)}
        />
    )
}
