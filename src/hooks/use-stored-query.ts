import type { AppServices } from '../types/app-services'
import { STORED_DATA_KEY } from './stored-data-cache'
import { useIsFocused } from '@react-navigation/native'
import { useServices } from './use-services'
import {
    type QueryKey,
    type UseQueryResult,
    keepPreviousData,
    useQuery,
} from '@tanstack/react-query'

/** Reads stored data while the screen is focused. During a reload, the screen keeps its previous data. */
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
