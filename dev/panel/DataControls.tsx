import type { AppServices } from '../../src/types/app-services'
import { PROP_IDS } from '../../src/models/prop'
import type { ReactElement } from 'react'
import { SCHEMA_VERSION } from '../../src/services/local/migrations/apply-migrations'
import { createGeneratedCalibration } from '../audio/generated-calibration'
import { deleteBrowserDatabase } from '../stand-ins/browser-database'
import { getLocalDate } from '../../src/utils/local-dates'
import { saveCalibration } from '../../src/services/data/props'
import { generateSampleHistory, insertHistory } from '../sample-history'
import { loadSettings, updateSettings } from '../../src/services/data/settings'

interface DataControlsProps {
    services: AppServices
    onRestart: () => void
}

async function replaceHistory(
    { clock, database }: AppServices,
    attemptCount: number,
    dayCount: number,
): Promise<void> {
    const today = getLocalDate(clock.getTimeMs())
    await database.executeBatch([{ sql: 'DELETE FROM sessions' }])
    await insertHistory(
        database,
        generateSampleHistory({ attemptCount, dayCount, today }),
    )
}

/** The panel plays the sound of balls, whichever prop is selected. */
async function calibrateProps(services: AppServices): Promise<void> {
    const calibration = createGeneratedCalibration('balls')
    for (const propId of PROP_IDS) {
        await saveCalibration(services, { propId, calibration })
    }
}

async function switchTheme(services: AppServices): Promise<void> {
    const { theme } = await loadSettings(services)
    await updateSettings(services, {
        theme: theme === 'light' ? 'dark' : 'light',
    })
}

async function reinstallApp(): Promise<void> {
    await deleteBrowserDatabase()
    localStorage.clear()
    window.location.reload()
}

const ACTIONS: Record<string, (services: AppServices) => Promise<void>> = {
    'Load 3 months of history': services => replaceHistory(services, 1100, 90),
    'Load 3 years of history': services =>
        replaceHistory(services, 15_000, 1095),
    'Calibrate all props': calibrateProps,
    'Deselect trick': services =>
        updateSettings(services, { selectedTrickId: null }),
    'Switch theme': switchTheme,
    'Mark database as newer': ({ database }) =>
        database.executeBatch([
            { sql: `PRAGMA user_version = ${SCHEMA_VERSION + 1}` },
        ]),
    'Reinstall app': reinstallApp,
}

/** Each action bypasses the app's queries, so the app restarts afterwards. */
export function DataControls({
    services,
    onRestart,
}: DataControlsProps): ReactElement {
    return (
        <fieldset>
            <legend>Data</legend>
            {Object.entries(ACTIONS).map(([label, runAction]) => (
                <button
                    key={label}
                    onClick={() => runAction(services).then(onRestart)}>
                    {label}
                </button>
            ))}
            <button onClick={onRestart}>Restart app</button>
        </fieldset>
    )
}
