import type { TrickHistory } from '../../models/statistics'
import type { UseQueryResult } from '@tanstack/react-query'
import { loadTrickHistories } from '../../services/data/trick-history'
import { useStoredQuery } from '../use-stored-query'

export function useTrickHistories(): UseQueryResult<TrickHistory[]> {
    return useStoredQuery(['trickHistories'], loadTrickHistories)
}
