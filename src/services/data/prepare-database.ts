import { BUILT_IN_TRICKS } from '../../catalogue/built-in-tricks'
import type { Database } from '../../types/database'
import type { Settings } from '../../models/settings'
import { applyMigrations } from '../local/migrations/apply-migrations'
import { buildInitialSettingsInserts } from '../local/settings'
import { buildTrickUpserts } from '../local/tricks'

const INITIAL_SETTINGS: Settings = {
    language: 'system',
    theme: 'dark',
    reminderOn: false,
    reminderTime: '20:00',
    sensitivity: 'normal',
    hapticsOn: true,
    selectedTrickId: 'cascade-3',
    selectedPropId: 'balls',
}

/** Opens and migrates the database, and copies the catalogue into it for the foreign keys. */
export async function prepareDatabase(
    database: Database,
): Promise<'ready' | 'newerVersion'> {
    await database.open()
    const status = await applyMigrations(database)
    if (status === 'ready') {
        await database.executeBatch([
            ...buildTrickUpserts(BUILT_IN_TRICKS),
            ...buildInitialSettingsInserts(INITIAL_SETTINGS),
        ])
    }
    return status
}
