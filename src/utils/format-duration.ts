function padToTwoDigits(value: number): string {
    return String(value).padStart(2, '0')
}

/** Formats as a stopwatch does: 0:34, 12:05 or 1:02:03. */
export function formatDuration(durationMs: number): string {
    const totalSeconds = Math.floor(durationMs / 1000)
    const hours = Math.floor(totalSeconds / 3600)
    const minutes = Math.floor(totalSeconds / 60) % 60
    const seconds = padToTwoDigits(totalSeconds % 60)
    return hours > 0
        ? `${hours}:${padToTwoDigits(minutes)}:${seconds}`
        : `${minutes}:${seconds}`
}
