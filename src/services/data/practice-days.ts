import type { DataServices } from './data-services'
import { selectPracticeDates } from '../local/practice-days'
import { type Streaks, calculateStreaks } from '../../utils/streaks'

export async function loadStreaks(
    { database }: DataServices,
    today: string,
): Promise<Streaks> {
    return calculateStreaks(await selectPracticeDates(database), today)
}
