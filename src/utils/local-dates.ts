import dayjs from 'dayjs'

const LOCAL_DATE_FORMAT = 'YYYY-MM-DD'
const DAY_MS = 24 * 60 * 60 * 1000

export function getLocalDate(timeMs: number): string {
    return dayjs(timeMs).format(LOCAL_DATE_FORMAT)
}

/** Adds calendar days, which are not 24 hours long across a daylight-saving change. */
export function addDays(localDate: string, dayCount: number): string {
    return dayjs(localDate).add(dayCount, 'day').format(LOCAL_DATE_FORMAT)
}

/** Returns the instant of `time` (HH:mm) on `localDate` in the current time zone. */
export function getLocalTimeMs(localDate: string, time: string): number {
    return dayjs(`${localDate}T${time}`).valueOf()
}

/**
 * Returns the number of calendar days from 1970-01-01 to `localDate`. `Date.parse` reads a date
 * without a time as UTC, so the result is independent of the time zone and of daylight saving.
 */
export function convertToEpochDay(localDate: string): number {
    return Date.parse(localDate) / DAY_MS
}

export function convertFromEpochDay(epochDay: number): string {
    return new Date(epochDay * DAY_MS).toISOString().split('T')[0]
}
