import type { DataServices } from './data-services'
import type { Trick } from '../../models/trick'
import { selectTrick } from '../local/tricks'

/** Returns a hidden trick too, and null for one that was deleted with its history. */
export function loadTrick(
    { database }: DataServices,
    trickId: string,
): Promise<Trick | null> {
    return selectTrick(database, trickId)
}
