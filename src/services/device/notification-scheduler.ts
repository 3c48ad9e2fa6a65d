import type { NotificationScheduler } from '../../types/app-services'
import notifee, { TriggerType } from 'react-native-notify-kit'

const ANDROID_CHANNEL_ID = 'reminders'

/** The name of a drawable in android/app/src/main/res. */
const ANDROID_SMALL_ICON = 'ic_notification'

export function createNotificationScheduler(): NotificationScheduler {
    // The app handles no notification event, but the library warns unless a handler is registered.
    notifee.onBackgroundEvent(() => Promise.resolve())

    return {
        async scheduleNotification({ id, timeMs, title, body, channelName }) {
            // Creating an existing channel renames it, so the name follows the app's language.
            await notifee.createChannel({
                id: ANDROID_CHANNEL_ID,
                name: channelName,
                sound: 'default',
            })
            await notifee.createTriggerNotification(
                {
                    id,
                    title,
                    body,
                    android: {
                        channelId: ANDROID_CHANNEL_ID,
                        smallIcon: ANDROID_SMALL_ICON,
                    },
                    ios: { sound: 'default' },
                },
                { type: TriggerType.TIMESTAMP, timestamp: timeMs },
            )
        },
        cancelNotification: id => notifee.cancelNotification(id),
        cancelPendingNotifications: () => notifee.cancelTriggerNotifications(),
    }
}
