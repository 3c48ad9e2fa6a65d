import type { UseQueryResult } from '@tanstack/react-query'
import { useStoredQuery } from '../use-stored-query'
import { type TrickDetail, loadTrickDetail } from '../../services/data/tricks'

export type { TrickDetail }

export function useTrickDetail(
    trickId: string,
): UseQueryResult<TrickDetail | null> {
    return useStoredQuery(['trickDetail', trickId], services =>
        loadTrickDetail(services, trickId),
    )
}
