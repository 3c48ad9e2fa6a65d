import type { AppServices } from '../types/app-services'
import { invalidateStoredData } from './stored-data-cache'
import { useExclusiveMutation } from './use-exclusive-mutation'
import { useQueryClient } from '@tanstack/react-query'
import { useReminders } from './use-reminders'
import { useRetrySnackbar } from './use-retry-snackbar'
import { useServices } from './use-services'

export interface StoredMutation<Input, Result = void> {
    /** Ignored while a write of this mutation is in progress, so that a double tap writes once. */
    mutate: (input: Input, onSuccess?: (result: Result) => void) => void
    /** Withdraws the retry of a failed write whose input is obsolete. */
    cancelRetry: () => void
    isPending: boolean
}

/**
 * Writes stored data, then updates the queries and the reminders.
 * A failure shows a snackbar that repeats the write.
 */
export function useStoredMutation<Input, Result>(
    writeData: (services: AppServices, input: Input) => Promise<Result>,
): StoredMutation<Input, Result> {
    const services = useServices()
    const queryClient = useQueryClient()
    const reminders = useReminders()
    const { offerRetry, cancelRetry } = useRetrySnackbar()
    const mutation = useExclusiveMutation({
        mutationFn: (input: Input) => writeData(services, input),
        onSuccess: () => {
            // The reload is not awaited: a screen that deletes its own data must close first.
            invalidateStoredData(queryClient)
            reminders.rebuild()
        },
    })

    function mutate(input: Input, onSuccess?: (result: Result) => void): void {
        cancelRetry()
        mutation.mutate(input, {
            onSuccess: result => onSuccess?.(result),
            onError: () => offerRetry(() => mutate(input, onSuccess)),
        })
    }

    return { mutate, cancelRetry, isPending: mutation.isPending }
}
