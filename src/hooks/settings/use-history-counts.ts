import type { HistoryCounts } from '../../models/history'
import type { UseQueryResult } from '@tanstack/react-query'
import { loadHistoryCounts } from '../../services/data/stored-history'
import { useStoredQuery } from '../use-stored-query'

export function useHistoryCounts(): UseQueryResult<HistoryCounts> {
    return useStoredQuery(['historyCounts'], loadHistoryCounts)
}
