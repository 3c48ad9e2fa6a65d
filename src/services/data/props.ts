import type { Calibration } from '../../models/calibration'
import type { DataServices } from './data-services'
import type { Prop, PropId } from '../../models/prop'
import { buildPropUpdate, selectProps } from '../local/props'

export interface PropCalibration {
    propId: PropId
    calibration: Calibration
}

export function loadProps({ database }: DataServices): Promise<Prop[]> {
    return selectProps(database)
}

export function saveCalibration(
    { clock, database }: DataServices,
    { propId, calibration }: PropCalibration,
): Promise<void> {
    return database.executeBatch([
        buildPropUpdate({
            id: propId,
            calibration,
            calibratedAt: clock.getTimeMs(),
        }),
    ])
}
