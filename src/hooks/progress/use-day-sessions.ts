import type { DaySession } from '../../models/statistics'
import type { UseQueryResult } from '@tanstack/react-query'
import { loadDaySessions } from '../../services/data/practice-days'
import { useStoredQuery } from '../use-stored-query'

export function useDaySessions(
    localDate: string,
): UseQueryResult<DaySession[]> {
    return useStoredQuery(['daySessions', localDate], services =>
        loadDaySessions(services, localDate),
    )
}
