import type { Calibration } from './calibration'
import { z } from 'zod'

export const propIdSchema = z.enum(['balls', 'clubs', 'rings'])

export const PROP_IDS = propIdSchema.options

export type PropId = z.infer<typeof propIdSchema>

export interface Prop {
    id: PropId
    /** Null until the prop has been calibrated. */
    calibration: Calibration | null
    /** Milliseconds since the Unix epoch. */
    calibratedAt: number | null
}
