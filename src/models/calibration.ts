import { soundProfileSchema } from './sound-profile'
import { z } from 'zod'

export const calibrationSchema = z.object({
    noiseFloorDb: z.number(),
    catchThresholdDb: z.number(),
    catchBandHz: z.tuple([z.number().min(0), z.number().min(0)]),
    dropThresholdDb: z.number(),
    dropMinMs: z.int().min(0),
    soundProfile: soundProfileSchema.optional(),
})

export type Calibration = z.infer<typeof calibrationSchema>
