import dayjs from 'dayjs'

const LOCAL_DATE_FORMAT = 'YYYY-MM-DD'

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
