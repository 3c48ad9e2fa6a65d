import type { DataServices } from './data-services'
import type { TrickListItem } from '../../catalogue/trick-sections'
import { canAnimateSiteswap } from '../../siteswap/can-animate'
import { generateId } from '../../utils/ids'
import { selectRecordCatchesByTrick } from '../local/records'
import type { Trick, TrickFields } from '../../models/trick'
import {
    buildCustomTrickUpdate,
    buildHiddenTrickDeselection,
    buildTrickDelete,
    buildTrickUpserts,
    buildUntrainedTrickDelete,
    selectTrick,
    selectTrickAttemptCount,
    selectTricks,
} from '../local/tricks'

export interface TrickDetail {
    trick: Trick
    attemptCount: number
}

export interface SaveTrickRequest {
    /** Without `trickId` a trick is created. */
    trickId?: string
    fields: TrickFields
}

export interface DeleteTrickRequest {
    trickId: string
    includesHistory: boolean
}

/** Returns a hidden trick too, and null for one that was deleted with its history. */
export async function loadTrickDetail(
    { database }: DataServices,
    trickId: string,
): Promise<TrickDetail | null> {
    const [trick, attemptCount] = await Promise.all([
        selectTrick(database, trickId),
        selectTrickAttemptCount(database, trickId),
    ])
    return trick && { trick, attemptCount }
}

/** Returns every trick that is not hidden, with its record. */
export async function loadTrickList({
    database,
}: DataServices): Promise<TrickListItem[]> {
    const [tricks, recordCatchesByTrick] = await Promise.all([
        selectTricks(database),
        selectRecordCatchesByTrick(database),
    ])
    return tricks
        .filter(trick => !trick.deleted)
        .map(trick => ({
            trick,
            recordCatches: recordCatchesByTrick.get(trick.id) ?? null,
        }))
}

/** Creates or updates a custom trick and returns its id. */
export async function saveTrick(
    { clock, database }: DataServices,
    { trickId, fields }: SaveTrickRequest,
): Promise<string> {
    const changes = {
        ...fields,
        hasAnimation: canAnimateSiteswap(fields.siteswap),
    }
    if (trickId !== undefined) {
        await database.executeBatch([buildCustomTrickUpdate(trickId, changes)])
        return trickId
    }
    const trick: Trick = {
        ...changes,
        id: generateId(),
        nameKey: null,
        builtIn: false,
        createdAt: clock.getTimeMs(),
        deleted: false,
    }
    await database.executeBatch(buildTrickUpserts([trick]))
    return trick.id
}

/** Without `includesHistory`, a trick that has attempts is hidden, so that they keep its name. */
export function deleteTrick(
    { database }: DataServices,
    { trickId, includesHistory }: DeleteTrickRequest,
): Promise<void> {
    if (includesHistory) {
        return database.executeBatch([buildTrickDelete(trickId)])
    }
    return database.executeBatch([
        buildUntrainedTrickDelete(trickId),
        buildCustomTrickUpdate(trickId, { deleted: true }),
        buildHiddenTrickDeselection(),
    ])
}

/** Returns a hidden trick to the list. */
export function restoreTrick(
    { database }: DataServices,
    trickId: string,
): Promise<void> {
    return database.executeBatch([
        buildCustomTrickUpdate(trickId, { deleted: false }),
    ])
}
