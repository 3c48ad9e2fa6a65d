import { TimePicker } from '../../../src/services/device/TimePicker'
import type { TimePickerProps } from '../../../src/types/app-services'
import { fireEvent, render, screen } from '@testing-library/react-native'

jest.mock('react-native-date-picker', () => 'DatePicker')

function renderPicker(props: Partial<TimePickerProps> = {}) {
    render(
        <TimePicker
            accessibilityLabel="Reminder time"
            isDark
            language="en"
            onChange={jest.fn()}
            time="20:00"
            {...props}
        />,
    )
    return screen.getByLabelText('Reminder time')
}

describe('TimePicker', () => {
    it('renders the inline time picker', () => {
        const { props } = renderPicker()

        expect(props.mode).toBe('time')
        expect(props.modal).toBeUndefined()
    })

    it('shows the time on 1 January even on the day of a daylight-saving change', () => {
        jest.useFakeTimers({ now: new Date(2026, 2, 29, 12) })

        expect(renderPicker({ time: '02:30' })).toHaveProp(
            'date',
            new Date(2026, 0, 1, 2, 30),
        )
    })

    it('reports the chosen time as HH:mm', () => {
        const onChange = jest.fn()

        fireEvent(
            renderPicker({ onChange }),
            'dateChange',
            new Date(2026, 0, 1, 19, 5),
        )

        expect(onChange).toHaveBeenCalledWith('19:05')
    })

    it("uses the app's language", () => {
        expect(renderPicker({ language: 'pl' })).toHaveProp('locale', 'pl')
    })

    it.each([
        [true, 'dark'],
        [false, 'light'],
    ])('maps isDark %s to the %s theme', (isDark, expectedTheme) => {
        expect(renderPicker({ isDark })).toHaveProp('theme', expectedTheme)
    })
})
