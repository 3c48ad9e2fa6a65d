import type { Attempt } from '../../models/attempt'
import { deleteAttempt } from '../../services/data/history-edits'
import { type StoredMutation, useStoredMutation } from '../use-stored-mutation'

export function useDeleteAttempt(): StoredMutation<Attempt> {
    return useStoredMutation(deleteAttempt)
}
