import dayjs from 'dayjs'
import { updateSettings } from '../../src/services/data/settings'

/** Stores an enabled reminder at 20:00 and grants its permission. */
export function seedReminder(services) {
    services.permissions.statuses.notifications = 'granted'
    return updateSettings(services, { reminderOn: true, reminderTime: '20:00' })
}

/** Returns the local time of each pending notification as "2026-05-21 20:00", earliest first. */
export function getReminderTimes({ notificationScheduler }) {
    return notificationScheduler
        .getPendingNotifications()
        .map(({ timeMs }) => dayjs(timeMs).format('YYYY-MM-DD HH:mm'))
}
