import type { Settings } from '../models/settings'
import { updateSettings } from '../services/data/settings'
import { type StoredMutation, useStoredMutation } from './use-stored-mutation'

export function useUpdateSettings(): StoredMutation<Partial<Settings>> {
    return useStoredMutation(updateSettings)
}
