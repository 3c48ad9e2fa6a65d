import type { Calibration } from '../../models/calibration'
import type { DataServices } from './data-services'
import type { PropBest } from '../../models/prop-best'
import type { PropId } from '../../models/prop'
import type { Sensitivity } from '../../models/settings'
import type { Trick } from '../../models/trick'
import { selectPropBests } from '../local/prop-bests'
import { selectProps } from '../local/props'
import { selectSettings } from '../local/settings'
import { selectTrick } from '../local/tricks'

/** Everything that a live session reads from the database, once, before it starts. */
export interface LiveSetup {
    trick: Trick
    propId: PropId
    calibration: Calibration
    sensitivity: Sensitivity
    hapticsOn: boolean
    bests: PropBest[]
}

export async function loadLiveSetup(
    { database }: DataServices,
    trickId: string,
    propId: PropId,
): Promise<LiveSetup> {
    const trick = await selectTrick(database, trickId)
    if (!trick) {
        throw new Error(`trickId ${trickId} does not exist`)
    }
    const props = await selectProps(database)
    const calibration = props.find(prop => prop.id === propId)?.calibration
    if (!calibration) {
        throw new Error(`propId ${propId} has no calibration`)
    }
    const { sensitivity, hapticsOn } = await selectSettings(database)
    const bests = await selectPropBests(database, trickId)
    return { trick, propId, calibration, sensitivity, hapticsOn, bests }
}
