import type { Reminders } from '../types/reminders'
import { RemindersContext } from '../context/reminders-context'
import { useRequiredContext } from './use-required-context'

export function useReminders(): Reminders {
    return useRequiredContext(RemindersContext)
}
