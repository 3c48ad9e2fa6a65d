import type { Prop } from '../models/prop'
import type { UseQueryResult } from '@tanstack/react-query'
import { loadProps } from '../services/data/props'
import { useStoredQuery } from './use-stored-query'

export function useProps(): UseQueryResult<Prop[]> {
    return useStoredQuery(['props'], loadProps)
}
