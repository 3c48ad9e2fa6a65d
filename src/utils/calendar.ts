import { addDays } from './local-dates'
import dayjs from 'dayjs'
import { range } from 'd3-array'

const DAYS_PER_WEEK = 7
const MONTH_FORMAT = 'YYYY-MM'

/** Returns 0 for a Monday and 6 for a Sunday. */
function getWeekdayIndex(localDate: string): number {
    return (dayjs(localDate).day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK
}

/** Returns the dates from Monday to Sunday of the week that contains `localDate`. */
export function listWeekDates(localDate: string): string[] {
    const weekdayIndex = getWeekdayIndex(localDate)
    return range(DAYS_PER_WEEK).map(index =>
        addDays(localDate, index - weekdayIndex),
    )
}

/** Returns the month of `localDate` as YYYY-MM. */
export function getMonth(localDate: string): string {
    return localDate.slice(0, MONTH_FORMAT.length)
}

export function addMonths(month: string, monthCount: number): string {
    return dayjs(month).add(monthCount, 'month').format(MONTH_FORMAT)
}

/** Returns the weeks of `month`, Monday first, with null for the days of adjacent months. */
export function listMonthWeeks(month: string): (string | null)[][] {
    const firstDate = `${month}-01`
    const cellCount = getWeekdayIndex(firstDate) + dayjs(month).daysInMonth()
    return range(0, cellCount, DAYS_PER_WEEK).map(offsetDays =>
        listWeekDates(addDays(firstDate, offsetDays)).map(localDate =>
            getMonth(localDate) === month ? localDate : null,
        ),
    )
}
