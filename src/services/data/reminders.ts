import type { AppServices } from '../../types/app-services'
import type { Reminders } from '../../types/reminders'
import { buildReminderNotifications } from './reminder-notifications'
import { createPendingNotifications } from './pending-notifications'
import { getLocalDate } from '../../utils/local-dates'
import { resolveLanguage } from '../../locales/translators'
import { selectPracticeDates } from '../local/practice-days'
import { loadSettings, updateSettings } from './settings'

/** After `permissionLost` the reminder is off. After `updateFailed` the next rebuild starts over. */
export type ReminderFailure = 'permissionLost' | 'updateFailed'

type FailureListener = (failure: ReminderFailure) => void

/** `cancel` and `rebuild` never reject: they report to the subscribers. */
export interface ObservableReminders extends Reminders {
    /** Returns the function that unsubscribes. */
    subscribeToFailures(listener: FailureListener): () => void
}

export function createReminders(services: AppServices): ObservableReminders {
    const { clock, database, deviceLocale, permissions } = services
    const pendingNotifications = createPendingNotifications(
        services.notificationScheduler,
    )
    const listeners = new Set<FailureListener>()
    let lastUpdate = Promise.resolve()
    /** A failed update does not concern a user whose reminder has been off since the launch. */
    let hasBeenEnabled = false

    function reportFailure(failure: ReminderFailure): void {
        listeners.forEach(listener => listener(failure))
    }

    async function updateNotifications(
        cancelledDates: string[],
    ): Promise<void> {
        const settings = await loadSettings(services)
        hasBeenEnabled ||= settings.reminderOn
        if (!settings.reminderOn) {
            return pendingNotifications.replaceAll([])
        }
        if (
            (await permissions.checkPermission('notifications')) !== 'granted'
        ) {
            await updateSettings(services, { reminderOn: false })
            reportFailure('permissionLost')
            return pendingNotifications.replaceAll([])
        }
        const practiceDates = await selectPracticeDates(
            database,
            getLocalDate(clock.getTimeMs()),
        )
        return pendingNotifications.replaceAll(
            buildReminderNotifications({
                nowMs: clock.getTimeMs(),
                time: settings.reminderTime,
                language: resolveLanguage(
                    settings.language,
                    deviceLocale.getLanguageCode(),
                ),
                skippedDates: [...practiceDates, ...cancelledDates],
            }),
        )
    }

    function enqueueUpdate(cancelledDates: string[] = []): Promise<void> {
        lastUpdate = lastUpdate
            .then(() => updateNotifications(cancelledDates))
            .catch(() => {
                if (hasBeenEnabled) {
                    reportFailure('updateFailed')
                }
            })
        return lastUpdate
    }

    return {
        async schedule(time) {
            const isGranted =
                (await permissions.requestPermission('notifications')) ===
                'granted'
            await updateSettings(services, {
                reminderOn: isGranted,
                reminderTime: time,
            })
            await enqueueUpdate()
            return isGranted ? 'scheduled' : 'denied'
        },
        cancel: date => enqueueUpdate([date]),
        rebuild: () => enqueueUpdate(),
        subscribeToFailures(listener) {
            listeners.add(listener)
            return () => {
                listeners.delete(listener)
            }
        },
    }
}
