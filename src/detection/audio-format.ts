export const SAMPLE_RATE_HZ = 16_000
export const FRAME_SIZE = 1024
export const FRAME_DURATION_MS = (FRAME_SIZE * 1000) / SAMPLE_RATE_HZ

/** The magnitude of a 16-bit sample at 0 dBFS. */
export const FULL_SCALE = 32_768

export function convertMsToSamples(durationMs: number): number {
    return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000)
}
