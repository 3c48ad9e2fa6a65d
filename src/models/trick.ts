import { z } from 'zod'

export const MIN_PROP_COUNT = 1
export const MAX_PROP_COUNT = 9
export const MAX_NAME_LENGTH = 80
export const MAX_SITESWAP_LENGTH = 200
export const MAX_NOTES_LENGTH = 2000

const difficultySchema = z.enum(['beginner', 'intermediate', 'advanced'])

export const DIFFICULTIES = difficultySchema.options

export type Difficulty = z.infer<typeof difficultySchema>

/** The fields that a user sets. The editor and the import share this schema. */
export const trickFieldsSchema = z.object({
    name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
    siteswap: z.string().max(MAX_SITESWAP_LENGTH).nullable(),
    propCount: z.int().min(MIN_PROP_COUNT).max(MAX_PROP_COUNT),
    difficulty: difficultySchema,
    notes: z.string().max(MAX_NOTES_LENGTH),
})

export type TrickFields = z.infer<typeof trickFieldsSchema>

export interface Trick extends TrickFields {
    id: string
    /** The translation key of a built-in trick; null for a custom one. */
    nameKey: string | null
    hasAnimation: boolean
    builtIn: boolean
    /** Milliseconds since the Unix epoch. */
    createdAt: number
    /** A deleted trick is hidden from lists and keeps its history. */
    deleted: boolean
}
