import {
    type AttemptCorrection,
    correctAttempt,
} from '../../services/data/history-edits'
import { type StoredMutation, useStoredMutation } from '../use-stored-mutation'

export function useCorrectAttempt(): StoredMutation<AttemptCorrection> {
    return useStoredMutation(correctAttempt)
}
