import type { DataServices } from './data-services'
import type { HistoryCounts } from '../../models/history'
import { PROP_IDS } from '../../models/prop'
import { buildPropUpdate } from '../local/props'
import { buildHistoryDeletes, selectHistoryCounts } from '../local/history'

export function loadHistoryCounts({
    database,
}: DataServices): Promise<HistoryCounts> {
    return selectHistoryCounts(database)
}

/** Deletes sessions, attempts, custom tricks and calibrations. The settings stay. */
export function deleteAllData({ database }: DataServices): Promise<void> {
    return database.executeBatch([
        ...buildHistoryDeletes(),
        ...PROP_IDS.map(id =>
            buildPropUpdate({ id, calibration: null, calibratedAt: null }),
        ),
    ])
}
