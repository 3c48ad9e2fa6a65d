import type { Calibration } from '../../models/calibration'
import type { DataServices } from './data-services'
import { buildSettingsUpdate } from '../local/settings'
import type { Prop, PropId } from '../../models/prop'
import { buildPropUpdate, selectProps } from '../local/props'

export interface PropCalibration {
    propId: PropId
    calibration: Calibration
    /** True when a live session with this prop follows. */
    shouldSelectProp?: boolean
}

export function loadProps({ database }: DataServices): Promise<Prop[]> {
    return selectProps(database)
}

export function saveCalibration(
    { clock, database }: DataServices,
    { propId, calibration, shouldSelectProp }: PropCalibration,
): Promise<void> {
    const statements = [
        buildPropUpdate({
            id: propId,
            calibration,
            calibratedAt: clock.getTimeMs(),
        }),
    ]
    if (shouldSelectProp) {
        statements.push(buildSettingsUpdate({ selectedPropId: propId }))
    }
    return database.executeBatch(statements)
}
