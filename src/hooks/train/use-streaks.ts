import type { Streaks } from '../../utils/streaks'
import type { UseQueryResult } from '@tanstack/react-query'
import { loadStreaks } from '../../services/data/practice-days'
import { useStoredQuery } from '../use-stored-query'
import { useToday } from '../use-today'

export function useStreaks(): UseQueryResult<Streaks> {
    const today = useToday()
    return useStoredQuery(['streaks', today], services =>
        loadStreaks(services, today),
    )
}
