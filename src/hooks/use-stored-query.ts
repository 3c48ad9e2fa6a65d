import type { AppServices } from '../types/app-services'
import { STORED_DATA_KEY } from './query-keys'
import { useIsFocused } from '@react-navigation/native'
import { useServices } from './use-services'
import {
    type QueryKey,
    type UseQueryResult,
    keepPreviousData,
    useQuery,
} from '@tanstack/react-query'

/**
 * Reads stored data for a screen. After a write, a focused screen reloads at once and a covered
 * one when it regains focus. When `queryKey` changes, the previous data stays until the new arrives.
 */
export function useStoredQuery<Data>(
    queryKey: QueryKey,
    loadData: (services: AppServices) => Promise<Data>,
): UseQueryResult<Data> {
    const services = useServices()
    return useQuery({
        queryKey: [STORED_DATA_KEY, ...queryKey],
        queryFn: () => loadData(services),
        placeholderData: keepPreviousData,
        subscribed: useIsFocused(),
    })
}
