export type ScheduleResult = 'scheduled' | 'denied'

export interface Reminders {
    /** Requests the notification permission and turns the daily reminder on at `time` (HH:mm). */
    schedule(time: string): Promise<ScheduleResult>
    /** Cancels the reminder of `date` (YYYY-MM-DD) and keeps the following days scheduled. */
    cancel(date: string): Promise<void>
    /** Makes the pending notifications match the stored settings and history. */
    rebuild(): Promise<void>
}
