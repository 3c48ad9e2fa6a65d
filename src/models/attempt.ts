import { z } from 'zod'

export const MAX_CATCHES = 1_000_000
export const MAX_DURATION_MS = 24 * 60 * 60 * 1000

/** The values that a user can enter. The attempt form and the import share this schema. */
export const attemptResultSchema = z.object({
    catches: z.int().min(0).max(MAX_CATCHES),
    durationMs: z.int().min(0).max(MAX_DURATION_MS),
})

export type AttemptResult = z.infer<typeof attemptResultSchema>

export const endedBySchema = z.enum(['drop', 'timeout', 'stop', 'manual'])

export interface Attempt extends AttemptResult {
    id: string
    sessionId: string
    trickId: string
    endedBy: z.infer<typeof endedBySchema>
    /** Milliseconds since the Unix epoch. */
    createdAt: number
}
