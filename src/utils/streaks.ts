import { convertToEpochDay } from './local-dates'

export interface Streaks {
    currentDays: number
    longestDays: number
}

/**
 * `practiceDates` are YYYY-MM-DD in any order. A streak is current if it includes yesterday, today
 * or tomorrow: after a flight west, the last stored date can be one day after `today`.
 */
export function calculateStreaks(
    practiceDates: string[],
    today: string,
): Streaks {
    const practiceDays = new Set(practiceDates.map(convertToEpochDay))
    const currentDay = convertToEpochDay(today)
    let currentDays = 0
    let longestDays = 0
    for (const firstDay of practiceDays) {
        if (practiceDays.has(firstDay - 1)) {
            continue
        }
        let lastDay = firstDay
        while (practiceDays.has(lastDay + 1)) {
            lastDay++
        }
        const dayCount = lastDay - firstDay + 1
        longestDays = Math.max(longestDays, dayCount)
        if (firstDay <= currentDay + 1 && lastDay >= currentDay - 1) {
            currentDays = Math.max(currentDays, dayCount)
        }
    }
    return { currentDays, longestDays }
}
