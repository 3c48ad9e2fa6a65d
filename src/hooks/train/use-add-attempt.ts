import {
    type AddedAttempt,
    addAttempt,
} from '../../services/data/history-edits'
import { type StoredMutation, useStoredMutation } from '../use-stored-mutation'

export function useAddAttempt(): StoredMutation<AddedAttempt> {
    return useStoredMutation(addAttempt)
}
