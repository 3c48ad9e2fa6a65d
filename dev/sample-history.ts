import type { Attempt } from '../src/models/attempt'
import type { Database } from '../src/types/database'
import type { PropId } from '../src/models/prop'
import type { Session } from '../src/models/session'
import type { Trick } from '../src/models/trick'
import { buildAttemptInserts } from '../src/services/local/attempts'
import { buildSessionUpserts } from '../src/services/local/sessions'
import { buildTrickUpserts } from '../src/services/local/tricks'
import { generateId } from '../src/utils/ids'
import { randomLcg } from 'd3-random'
import { addDays, getLocalTimeMs } from '../src/utils/local-dates'

export interface SampleHistory {
    customTricks: Trick[]
    sessions: Session[]
    attempts: Attempt[]
}

interface SampleHistoryOptions {
    attemptCount: number
    /** The history spans this many days and ends on `today`. */
    dayCount: number
    today: string
    seed?: number
}

interface Exercise {
    trickId: string
    propId: PropId
    /** The best count that is possible at the end of the history. */
    finalCatches: number
    beatMs: number
}

const CUSTOM_TRICK: Trick = {
    id: 'sample-534',
    name: 'Festival routine',
    nameKey: null,
    siteswap: '534',
    propCount: 4,
    difficulty: 'intermediate',
    hasAnimation: true,
    builtIn: false,
    notes: 'Keep the 3s low.',
    createdAt: 0,
    deleted: false,
}

const DAILY_EXERCISE: Exercise = {
    trickId: 'cascade-3',
    propId: 'balls',
    finalCatches: 240,
    beatMs: 350,
}

const OCCASIONAL_EXERCISES: Exercise[] = [
    { trickId: 'cascade-3', propId: 'clubs', finalCatches: 60, beatMs: 420 },
    {
        trickId: 'reverse-cascade',
        propId: 'balls',
        finalCatches: 90,
        beatMs: 350,
    },
    { trickId: 'half-shower', propId: 'balls', finalCatches: 70, beatMs: 340 },
    { trickId: 'mills-mess', propId: 'balls', finalCatches: 50, beatMs: 340 },
    { trickId: 'siteswap-531', propId: 'balls', finalCatches: 36, beatMs: 280 },
    { trickId: 'cascade-5', propId: 'balls', finalCatches: 14, beatMs: 240 },
    {
        trickId: CUSTOM_TRICK.id,
        propId: 'balls',
        finalCatches: 18,
        beatMs: 270,
    },
]

const PRACTICE_DAY_PROBABILITY = 0.72
const CURRENT_STREAK_DAYS = 6
const SESSIONS_PER_DAY = 3
const ATTEMPT_GAP_MS = 25_000

function generateDaySessions(
    localDate: string,
    attemptCounts: number[],
    skillFraction: number,
    random: () => number,
): Omit<SampleHistory, 'customTricks'> {
    const sessions: Session[] = []
    const attempts: Attempt[] = []
    let timeMs = getLocalTimeMs(localDate, '07:30')
    attemptCounts.forEach((attemptCount, sessionIndex) => {
        const { trickId, propId, finalCatches, beatMs } =
            sessionIndex === 0
                ? DAILY_EXERCISE
                : OCCASIONAL_EXERCISES[
                      Math.floor(random() * OCCASIONAL_EXERCISES.length)
                  ]
        const sessionId = generateId()
        const startedAt = timeMs
        for (let index = 0; index < attemptCount; index++) {
            const catches =
                3 + Math.round(finalCatches * skillFraction * random() ** 1.3)
            const durationMs = (catches - 1) * beatMs
            timeMs += ATTEMPT_GAP_MS + durationMs
            const endedBy = random() < 0.8 ? 'drop' : 'timeout'
            attempts.push({
                id: generateId(),
                sessionId,
                trickId,
                catches,
                durationMs,
                endedBy,
                createdAt: timeMs,
            })
        }
        sessions.push({
            id: sessionId,
            trickId,
            propId,
            startedAt,
            endedAt: timeMs,
            localDate,
        })
    })
    return { sessions, attempts }
}

/** Splits `total` into `partCount` integers that differ by at most 1. */
function splitEvenly(total: number, partCount: number): number[] {
    return Array.from({ length: partCount }, (_, index) =>
        Math.floor((total + index) / partCount),
    )
}

/** Generates the history of a juggler who improves. Only the ids differ between runs. */
export function generateSampleHistory({
    attemptCount,
    dayCount,
    today,
    seed = 1,
}: SampleHistoryOptions): SampleHistory {
    const random = randomLcg(seed)
    const practiceDates = Array.from(
        { length: dayCount },
        (_, index) => dayCount - 1 - index,
    )
        .filter(
            daysAgo =>
                daysAgo < CURRENT_STREAK_DAYS ||
                (daysAgo > CURRENT_STREAK_DAYS &&
                    random() < PRACTICE_DAY_PROBABILITY),
        )
        .map(daysAgo => addDays(today, -daysAgo))
    const days = splitEvenly(attemptCount, practiceDates.length).map(
        (dayAttemptCount, index) =>
            generateDaySessions(
                practiceDates[index],
                splitEvenly(dayAttemptCount, SESSIONS_PER_DAY).filter(
                    count => count > 0,
                ),
                0.05 ** (1 - (index + 1) / practiceDates.length),
                random,
            ),
    )
    return {
        customTricks: [CUSTOM_TRICK],
        sessions: days.flatMap(day => day.sessions),
        attempts: days.flatMap(day => day.attempts),
    }
}

export function insertHistory(
    database: Database,
    { customTricks = [], sessions = [], attempts = [] }: Partial<SampleHistory>,
): Promise<void> {
    return database.executeBatch([
        ...buildTrickUpserts(customTricks),
        ...buildSessionUpserts(sessions),
        ...buildAttemptInserts(attempts),
    ])
}
