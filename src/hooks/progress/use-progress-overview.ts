import type { ProgressOverview } from '../../models/statistics'
import type { UseQueryResult } from '@tanstack/react-query'
import { loadProgressOverview } from '../../services/data/practice-days'
import { useStoredQuery } from '../use-stored-query'
import { useToday } from '../use-today'

export function useProgressOverview(): UseQueryResult<ProgressOverview> {
    const today = useToday()
    return useStoredQuery(['progressOverview', today], services =>
        loadProgressOverview(services, today),
    )
}
