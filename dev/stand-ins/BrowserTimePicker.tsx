import type { ReactElement } from 'react'
import type { TimePickerProps } from '../../src/types/app-services'
import { range } from 'd3-array'

function renderOptions(optionCount: number): ReactElement[] {
    return range(optionCount).map(value => (
        <option key={value}>{String(value).padStart(2, '0')}</option>
    ))
}

/** Two lists, because a time input follows the browser's language and not the app's. */
export function BrowserTimePicker({
    time,
    isDark,
    accessibilityLabel,
    onChange,
}: TimePickerProps): ReactElement {
    const [hour, minute] = time.split(':')
    return (
        <div
            role="group"
            aria-label={accessibilityLabel}
            className={isDark ? 'time-picker dark' : 'time-picker'}>
            <select
                aria-label="Hour"
                value={hour}
                onChange={event => onChange(`${event.target.value}:${minute}`)}>
                {renderOptions(24)}
            </select>
            <select
                aria-label="Minute"
                value={minute}
                onChange={event => onChange(`${hour}:${event.target.value}`)}>
                {renderOptions(60)}
            </select>
        </div>
    )
}
