import type { DataServices } from './data-services'
import type { Database } from '../../types/database'
import { PROP_IDS } from '../../models/prop'
import { mergeDailyResults } from '../../utils/trick-results'
import { selectDailyResults } from '../local/attempt-aggregates'
import { selectLatestSessions } from '../local/practice-days'
import { selectTrick } from '../local/tricks'
import type {
    AttemptFilter,
    DailyResult,
    TrickHistory,
    TrickResults,
} from '../../models/statistics'
import { descending, maxIndex } from 'd3-array'
import { selectBestAttemptOfDay, selectRecentAttempts } from '../local/records'

const RECENT_ATTEMPT_COUNT = 10

async function loadTrickResults(
    database: Database,
    filter: AttemptFilter,
    dailyResults: DailyResult[],
): Promise<TrickResults> {
    // `maxIndex` returns the first maximum, because a tie is not a new record.
    const countDay =
        dailyResults[maxIndex(dailyResults, day => day.bestCatches)]
    const durationDay =
        dailyResults[maxIndex(dailyResults, day => day.longestDurationMs)]
    // Each day has an attempt, so these days contain the recent ones and SQLite sorts only those.
    const [firstRecentDay] = dailyResults.slice(-RECENT_ATTEMPT_COUNT)
    const [countRecord, longestAttempt, recentAttempts] = await Promise.all([
        selectBestAttemptOfDay(database, filter, countDay.localDate, 'catches'),
        selectBestAttemptOfDay(
            database,
            filter,
            durationDay.localDate,
            'durationMs',
        ),
        selectRecentAttempts(
            database,
            filter,
            firstRecentDay.localDate,
            RECENT_ATTEMPT_COUNT,
        ),
    ])
    return {
        propId: filter.propId,
        dailyResults,
        countRecord,
        durationRecord: longestAttempt.durationMs > 0 ? longestAttempt : null,
        recentAttempts,
    }
}

/**
 * Returns null for a trick without attempts. One aggregation over the attempts serves every prop
 * filter and chart range; the further queries read single days.
 */
export async function loadTrickHistory(
    { database }: DataServices,
    trickId: string,
): Promise<TrickHistory | null> {
    const [trick, rows] = await Promise.all([
        selectTrick(database, trickId),
        selectDailyResults(database, trickId),
    ])
    if (!trick || rows.length === 0) {
        return null
    }
    const trainedPropIds = PROP_IDS.filter(propId =>
        rows.some(row => row.propId === propId),
    )
    const filterPropIds = trainedPropIds.length > 1 ? trainedPropIds : []
    const [overallResults, ...propResults] = await Promise.all([
        loadTrickResults(
            database,
            { trickId, propId: null },
            mergeDailyResults(rows),
        ),
        ...filterPropIds.map(propId =>
            loadTrickResults(
                database,
                { trickId, propId },
                rows.filter(row => row.propId === propId),
            ),
        ),
    ])
    return { trick, overallResults, propResults }
}

/** Returns the history of every trained trick, the most recent count record first. */
export async function loadTrickHistories(
    services: DataServices,
): Promise<TrickHistory[]> {
    const sessions = await selectLatestSessions(services.database)
    const histories = await Promise.all(
        sessions.map(session => loadTrickHistory(services, session.trickId)),
    )
    return histories
        .filter(history => history !== null)
        .sort((first, second) =>
            descending(
                first.overallResults.countRecord.localDate,
                second.overallResults.countRecord.localDate,
            ),
        )
}
