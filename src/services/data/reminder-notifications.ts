import type { Language } from '../../models/settings'
import type { ScheduledNotification } from '../../types/app-services'
import { translators } from '../../locales/translators'
import { addDays, getLocalDate, getLocalTimeMs } from '../../utils/local-dates'

/** Days after today that get a reminder. Android allows 50 pending notifications. */
const SCHEDULED_DAY_COUNT = 30

interface ReminderOptions {
    nowMs: number
    /** HH:mm */
    time: string
    language: Language
    skippedDates: string[]
}

/** Builds one notification per day, because a repeating trigger cannot skip a day. */
export function buildReminderNotifications({
    nowMs,
    time,
    language,
    skippedDates,
}: ReminderOptions): ScheduledNotification[] {
    const { t } = translators[language]
    const today = getLocalDate(nowMs)
    const texts = {
        title: t('settings.reminder.notificationTitle'),
        body: t('settings.reminder.notificationBody'),
        channelName: t('settings.reminder.toggle'),
    }
    return Array.from({ length: SCHEDULED_DAY_COUNT + 1 }, (_, dayOffset) =>
        addDays(today, dayOffset),
    )
        .filter(date => !skippedDates.includes(date))
        .map(date => ({
            id: `reminder-${date}`,
            timeMs: getLocalTimeMs(date, time),
            ...texts,
        }))
        .filter(notification => notification.timeMs > nowMs)
}
