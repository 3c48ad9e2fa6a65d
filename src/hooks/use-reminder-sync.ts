import type { ReminderFailure } from '../services/data/reminders'
import { RemindersContext } from '../context/reminders-context'
import { invalidateStoredData } from './stored-data-cache'
import { useEnableReminder } from './use-enable-reminder'
import { useQueryClient } from '@tanstack/react-query'
import { useRequiredContext } from './use-required-context'
import { useServices } from './use-services'
import { useSnackbar } from './use-snackbar'
import { useTranslation } from 'react-i18next'
import { useEffect, useEffectEvent } from 'react'

/** Rebuilds the reminders at start and on each return to the foreground, and shows their failures. */
export function useReminderSync(): void {
    const { t } = useTranslation()
    const { appLifecycle } = useServices()
    const { enableReminder } = useEnableReminder()
    const reminders = useRequiredContext(RemindersContext)
    const queryClient = useQueryClient()
    const showSnackbar = useSnackbar()

    const showFailure = useEffectEvent((failure: ReminderFailure) => {
        if (failure === 'permissionLost') {
            invalidateStoredData(queryClient)
            showSnackbar({
                text: t('settings.reminder.permissionLost'),
                action: {
                    label: t('settings.reminder.turnOn'),
                    onPress: enableReminder,
                },
            })
        } else {
            showSnackbar({
                text: t('settings.reminder.updateFailed'),
                action: {
                    label: t('common.retry'),
                    onPress: reminders.rebuild,
                },
            })
        }
    })

    useEffect(
        () => reminders.subscribeToFailures(failure => showFailure(failure)),
        [reminders],
    )

    useEffect(() => {
        reminders.rebuild()
        return appLifecycle.subscribe(isInForeground => {
            if (isInForeground) {
                reminders.rebuild()
            }
        })
    }, [appLifecycle, reminders])
}
