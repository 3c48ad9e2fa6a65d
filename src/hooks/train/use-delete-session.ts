import { deleteSession } from '../../services/data/history-edits'
import { type StoredMutation, useStoredMutation } from '../use-stored-mutation'

export function useDeleteSession(): StoredMutation<string> {
    return useStoredMutation(deleteSession)
}
