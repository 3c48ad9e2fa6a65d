import { z } from 'zod'

/** The number of the detector's frequency bands. */
const BAND_COUNT = 8

/** Wider than anything that 16-bit audio can produce. */
const decibelsSchema = z.number().min(-200).max(200)

/** The median of the sounds of one calibration step. */
const soundTemplateSchema = z.object({
    /** The level that the sound adds to each band, in dBFS. */
    bandLevelsDb: z.array(decibelsSchema).length(BAND_COUNT),
    riseDb: decibelsSchema,
    decayDb: decibelsSchema,
    crestDb: decibelsSchema,
    tonalityDb: decibelsSchema,
})

export const soundProfileSchema = z.object({
    catch: soundTemplateSchema,
    /** Null if the calibration heard no drops. */
    drop: soundTemplateSchema.nullable(),
})

export type SoundTemplate = z.infer<typeof soundTemplateSchema>
export type SoundProfile = z.infer<typeof soundProfileSchema>
