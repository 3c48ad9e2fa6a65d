import { type SaveTrickRequest, saveTrick } from '../../services/data/tricks'
import { type StoredMutation, useStoredMutation } from '../use-stored-mutation'

export function useSaveTrick(): StoredMutation<SaveTrickRequest, string> {
    return useStoredMutation(saveTrick)
}
