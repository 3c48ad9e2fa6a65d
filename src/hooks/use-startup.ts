import { STORED_DATA_KEY } from './stored-data-cache'
import type { Settings } from '../models/settings'
import { loadSettings } from '../services/data/settings'
import { prepareDatabase } from '../services/data/prepare-database'
import { useQuery } from '@tanstack/react-query'
import { useServices } from './use-services'

const SETTINGS_RETRY_INTERVAL_MS = 1000

interface Startup {
    /** Undefined until the database is ready. */
    settings: Settings | undefined
    failure: 'database' | 'newerVersion' | null
    retry: () => void
}

/** Prepares the database once, then keeps the settings loaded. */
export function useStartup(): Startup {
    const services = useServices()
    const databaseQuery = useQuery({
        queryKey: ['databaseStatus'],
        queryFn: () => prepareDatabase(services.database),
    })
    const isDatabaseReady = databaseQuery.data === 'ready'
    const settingsQuery = useQuery({
        queryKey: [STORED_DATA_KEY, 'settings'],
        queryFn: () => loadSettings(services),
        enabled: isDatabaseReady,
        // No screen offers a retry for a failed reload, which would leave the settings outdated.
        refetchInterval: ({ state }) =>
            state.data && state.error ? SETTINGS_RETRY_INTERVAL_MS : false,
    })
    const currentQuery = isDatabaseReady ? settingsQuery : databaseQuery

    function getFailure(): Startup['failure'] {
        if (databaseQuery.data === 'newerVersion') {
            return 'newerVersion'
        }
        return currentQuery.isLoadingError ? 'database' : null
    }

    return {
        settings: settingsQuery.data,
        failure: getFailure(),
        retry: () => currentQuery.refetch(),
    }
}
