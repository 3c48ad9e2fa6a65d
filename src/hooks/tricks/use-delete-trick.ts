import {
    type DeleteTrickRequest,
    deleteTrick,
} from '../../services/data/tricks'
import { type StoredMutation, useStoredMutation } from '../use-stored-mutation'

export function useDeleteTrick(): StoredMutation<DeleteTrickRequest> {
    return useStoredMutation(deleteTrick)
}
