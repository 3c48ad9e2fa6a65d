import { loadSettings } from '../services/data/settings'
import { useReminders } from './use-reminders'
import { useServices } from './use-services'
import { useSnackbar } from './use-snackbar'
import { useStoredMutation } from './use-stored-mutation'
import { useTranslation } from 'react-i18next'

interface EnableReminder {
    enableReminder: () => void
    isPending: boolean
}

/** Turns the reminder on at the stored time. A refused permission shows how to grant it. */
export function useEnableReminder(): EnableReminder {
    const { t } = useTranslation()
    const { permissions } = useServices()
    const reminders = useReminders()
    const showSnackbar = useSnackbar()
    const { mutate, isPending } = useStoredMutation(async services => {
        const { reminderTime } = await loadSettings(services)
        return reminders.schedule(reminderTime)
    })

    function enableReminder(): void {
        showSnackbar(null)
        mutate(undefined, result => {
            if (result === 'denied') {
                showSnackbar({
                    text: t('settings.reminder.permissionRefused'),
                    action: {
                        label: t('settings.reminder.openSettings'),
                        onPress: () => permissions.openSettings(),
                    },
                })
            }
        })
    }

    return { enableReminder, isPending }
}
