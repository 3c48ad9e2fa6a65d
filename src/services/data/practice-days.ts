import type { DataServices } from './data-services'
import type { Database } from '../../types/database'
import type { Session } from '../../models/session'
import type { Trick } from '../../models/trick'
import { index } from 'd3-array'
import { listWeekDates } from '../../utils/calendar'
import { selectSessionResults } from '../local/attempt-aggregates'
import { selectTricks } from '../local/tricks'
import type { DaySession, ProgressOverview } from '../../models/statistics'
import { type Streaks, calculateStreaks } from '../../utils/streaks'
import {
    selectLatestSessions,
    selectPracticeDates,
    selectTrainingTimeMs,
} from '../local/practice-days'

async function joinTricks<Row extends Session>(
    database: Database,
    sessions: Row[],
): Promise<(Row & { trick: Trick })[]> {
    const tricksById = index(await selectTricks(database), trick => trick.id)
    return sessions.flatMap(session => {
        const trick = tricksById.get(session.trickId)
        return trick ? { ...session, trick } : []
    })
}

export async function loadStreaks(
    { database }: DataServices,
    today: string,
): Promise<Streaks> {
    return calculateStreaks(await selectPracticeDates(database), today)
}

export async function loadProgressOverview(
    { database }: DataServices,
    today: string,
): Promise<ProgressOverview> {
    const [practiceDates, weekTrainingTimeMs, latestSessions] =
        await Promise.all([
            selectPracticeDates(database),
            selectTrainingTimeMs(database, listWeekDates(today)),
            selectLatestSessions(database),
        ])
    return {
        practiceDates,
        streaks: calculateStreaks(practiceDates, today),
        weekTrainingTimeMs,
        latestSessions: await joinTricks(database, latestSessions),
    }
}

/** Returns the sessions of `localDate`, oldest first. */
export async function loadDaySessions(
    { database }: DataServices,
    localDate: string,
): Promise<DaySession[]> {
    return joinTricks(database, await selectSessionResults(database, localDate))
}
