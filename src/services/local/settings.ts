import type { Database, SqlStatement } from '../../types/database'
import {
    type Row,
    type Table,
    buildInserts,
    buildSelect,
    buildUpdate,
} from './table'
import { type Settings, settingsSchema } from '../../models/settings'

const SETTINGS_ROW_ID = 1

const SETTINGS_TABLE: Table<keyof Settings | 'id'> = {
    name: 'settings',
    columns: {
        id: 'id',
        language: 'language',
        theme: 'theme',
        reminderOn: 'reminder_on',
        reminderTime: 'reminder_time',
        sensitivity: 'sensitivity',
        hapticsOn: 'haptics_on',
        selectedTrickId: 'selected_trick_id',
        selectedPropId: 'selected_prop_id',
    },
}

export async function selectSettings(database: Database): Promise<Settings> {
    const [row] = await database.query<Row<Settings>>(
        buildSelect(SETTINGS_TABLE),
    )
    return settingsSchema.parse({
        ...row,
        reminderOn: row.reminderOn === 1,
        hapticsOn: row.hapticsOn === 1,
    })
}

/** The statements leave existing settings unchanged. */
export function buildInitialSettingsInserts(
    settings: Settings,
): SqlStatement[] {
    return buildInserts(
        SETTINGS_TABLE,
        [{ id: SETTINGS_ROW_ID, ...settings }],
        'ON CONFLICT DO NOTHING',
    )
}

export function buildSettingsUpdate(changes: Partial<Settings>): SqlStatement {
    return buildUpdate(SETTINGS_TABLE, SETTINGS_ROW_ID, changes)
}
