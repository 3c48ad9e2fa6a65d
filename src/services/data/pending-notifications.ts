import type {
    NotificationScheduler,
    ScheduledNotification,
} from '../../types/app-services'

export interface PendingNotifications {
    /** Makes `notifications` the only pending ones. Calls must not overlap. */
    replaceAll(notifications: ScheduledNotification[]): Promise<void>
}

/** Tracks what the system holds, so that only a difference causes a native call. */
export function createPendingNotifications(
    scheduler: NotificationScheduler,
): PendingNotifications {
    /** Null while the system's state is unknown: at app start and after a failure. */
    let pendingJsonById: Map<string, string> | null = null

    return {
        async replaceAll(notifications) {
            const previousJsonById = pendingJsonById
            const nextJsonById = new Map(
                notifications.map(notification => [
                    notification.id,
                    JSON.stringify(notification),
                ]),
            )
            pendingJsonById = null

            if (previousJsonById === null) {
                await scheduler.cancelPendingNotifications()
            }
            for (const id of previousJsonById?.keys() ?? []) {
                if (!nextJsonById.has(id)) {
                    await scheduler.cancelNotification(id)
                }
            }
            for (const notification of notifications) {
                const { id } = notification
                if (previousJsonById?.get(id) !== nextJsonById.get(id)) {
                    await scheduler.scheduleNotification(notification)
                }
            }
            pendingJsonById = nextJsonById
        },
    }
}
