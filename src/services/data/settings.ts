import type { DataServices } from './data-services'
import type { Settings } from '../../models/settings'
import { buildSettingsUpdate, selectSettings } from '../local/settings'

export function loadSettings({ database }: DataServices): Promise<Settings> {
    return selectSettings(database)
}

export function updateSettings(
    { database }: DataServices,
    changes: Partial<Settings>,
): Promise<void> {
    return database.executeBatch([buildSettingsUpdate(changes)])
}
