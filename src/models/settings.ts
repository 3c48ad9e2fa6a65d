import { propIdSchema } from './prop'
import { z } from 'zod'

export const settingsSchema = z.object({
    language: z.enum(['system', 'en', 'pl']),
    theme: z.enum(['dark', 'light', 'system']),
    reminderOn: z.boolean(),
    /** HH:mm */
    reminderTime: z.iso.time({ precision: -1 }),
    sensitivity: z.enum(['low', 'normal', 'high']),
    hapticsOn: z.boolean(),
    selectedTrickId: z.string().nullable(),
    selectedPropId: propIdSchema,
})

export type Settings = z.infer<typeof settingsSchema>
export type Sensitivity = Settings['sensitivity']
export type Language = Exclude<Settings['language'], 'system'>
