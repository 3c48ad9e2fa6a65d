import type { TrickHistory } from '../models/statistics'
import type { UseQueryResult } from '@tanstack/react-query'
import { loadTrickHistory } from '../services/data/trick-history'
import { useStoredQuery } from './use-stored-query'

export function useTrickHistory(
    trickId: string,
): UseQueryResult<TrickHistory | null> {
    return useStoredQuery(['trickHistory', trickId], services =>
        loadTrickHistory(services, trickId),
    )
}
