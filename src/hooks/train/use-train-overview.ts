import type { UseQueryResult } from '@tanstack/react-query'
import { useStoredQuery } from '../use-stored-query'
import { useToday } from '../use-today'
import {
    type TrainOverview,
    loadTrainOverview,
} from '../../services/data/train-overview'

export type {
    SelectedTrick,
    TrainOverview,
} from '../../services/data/train-overview'

export function useTrainOverview(): UseQueryResult<TrainOverview> {
    const today = useToday()
    return useStoredQuery(['trainOverview', today], services =>
        loadTrainOverview(services, today),
    )
}
