import type { DataServices } from './data-services'
import type { Trick } from '../../models/trick'
import { selectProps } from '../local/props'
import { selectSettings } from '../local/settings'
import { selectTrick } from '../local/tricks'
import type { Prop, PropId } from '../../models/prop'
import { findBestValue, findTargetPropId } from '../../utils/new-records'
import { selectPropBests, selectPropBestsOnDate } from '../local/prop-bests'

export interface SelectedTrick {
    trick: Trick
    recordCatches: number | null
    longestDurationMs: number | null
    bestCatchesToday: number | null
}

export interface TrainOverview {
    props: Prop[]
    selectedPropId: PropId
    /** Null after the selected trick has been deleted. */
    selectedTrick: SelectedTrick | null
}

export async function loadTrainOverview(
    { database }: DataServices,
    today: string,
): Promise<TrainOverview> {
    const { selectedTrickId, selectedPropId } = await selectSettings(database)
    const props = await selectProps(database)
    const trick =
        selectedTrickId === null
            ? null
            : await selectTrick(database, selectedTrickId)
    if (trick === null || trick.deleted) {
        return { props, selectedPropId, selectedTrick: null }
    }

    const bests = await selectPropBests(database, trick.id)
    const bestsToday = await selectPropBestsOnDate(database, trick.id, today)
    const targetPropId = findTargetPropId(bests, selectedPropId)
    const selectedTrick = {
        trick,
        recordCatches: findBestValue(bests, 'catches', targetPropId),
        longestDurationMs: findBestValue(bests, 'durationMs', targetPropId),
        bestCatchesToday: findBestValue(bestsToday, 'catches', targetPropId),
    }
    return { props, selectedPropId, selectedTrick }
}
