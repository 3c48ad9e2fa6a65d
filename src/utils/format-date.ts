import 'dayjs/locale/pl'
import type { Language } from '../models/settings'
import dayjs from 'dayjs'

/** `date` is a local date or epoch milliseconds; `pattern` uses the tokens of dayjs. */
export function formatDate(
    date: string | number,
    pattern: string,
    language: Language,
): string {
    return dayjs(date).locale(language).format(pattern)
}

/** Formats as "12 May", with the year unless it is that of `today`. */
export function formatShortDate(
    date: string | number,
    today: string,
    language: Language,
): string {
    const isCurrentYear = dayjs(date).isSame(today, 'year')
    return formatDate(date, isCurrentYear ? 'D MMM' : 'D MMM YYYY', language)
}
