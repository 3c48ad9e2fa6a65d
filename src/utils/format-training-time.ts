/** Formats as 45 s, 48 min or 1 h 48 min. The unit symbols are the same in both languages. */
export function formatTrainingTime(durationMs: number): string {
    const totalSeconds = Math.floor(durationMs / 1000)
    if (totalSeconds > 0 && totalSeconds < 60) {
        return `${totalSeconds} s`
    }
    const totalMinutes = Math.round(totalSeconds / 60)
    const minutesText = `${totalMinutes % 60} min`
    return totalMinutes < 60
        ? minutesText
        : `${Math.floor(totalMinutes / 60)} h ${minutesText}`
}
