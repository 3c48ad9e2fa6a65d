import {
    type LoggedAttempt,
    logAttempt,
} from '../../services/data/history-edits'
import { type StoredMutation, useStoredMutation } from '../use-stored-mutation'

export function useLogAttempt(): StoredMutation<LoggedAttempt, string> {
    return useStoredMutation(logAttempt)
}
