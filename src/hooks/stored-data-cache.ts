import type { QueryClient } from '@tanstack/react-query'

/** The prefix of every query that reads the database. */
export const STORED_DATA_KEY = 'storedData'

/** Call after each write. The focused screen reloads at once, and a covered one when it regains focus. */
export function invalidateStoredData(queryClient: QueryClient): void {
    const queryKey = [STORED_DATA_KEY]
    // A screen that opens later would otherwise start with the data from before the write.
    queryClient.removeQueries({ queryKey, type: 'inactive' })
    // Invalidation alone lets a first load finish, and then treats its result as fresh.
    queryClient.cancelQueries({ queryKey })
    queryClient.invalidateQueries({ queryKey })
}
