const DAY_MS = 24 * 60 * 60 * 1000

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
