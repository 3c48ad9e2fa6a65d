import type { TrickListItem } from '../../catalogue/trick-sections'
import type { UseQueryResult } from '@tanstack/react-query'
import { loadTrickList } from '../../services/data/tricks'
import { useStoredQuery } from '../use-stored-query'

export function useTrickList(): UseQueryResult<TrickListItem[]> {
    return useStoredQuery(['trickList'], loadTrickList)
}
