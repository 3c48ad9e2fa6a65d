import { restoreTrick } from '../../services/data/tricks'
import { type StoredMutation, useStoredMutation } from '../use-stored-mutation'

export function useRestoreTrick(): StoredMutation<string> {
    return useStoredMutation(restoreTrick)
}
