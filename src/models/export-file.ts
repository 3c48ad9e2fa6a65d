import type { Session } from './session'
import { calibrationSchema } from './calibration'
import { canAnimateSiteswap } from '../siteswap/can-animate'
import { isStorableText } from '../utils/storable-text'
import { z } from 'zod'
import { type Attempt, attemptResultSchema, endedBySchema } from './attempt'
import { type Prop, propIdSchema } from './prop'
import { type Trick, trickFieldsSchema } from './trick'
import { parseSiteswapInput, resolvePropCount } from './trick-form'

export const EXPORT_FORMAT = 'juggling-history'
export const EXPORT_VERSION = 1
export const MAX_FILE_SIZE_MB = 100
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024

const MAX_ID_LENGTH = 100

/** Beyond the level of any 16-bit audio, in either direction. */
const MAX_LEVEL_DB = 200

/** The years 1900 to 2199: wide enough for a wrong system clock, and bounded for charts. */
const SUPPORTED_YEAR = /^(19|20|21)/

/** A date and time that ends with an offset written as +02 or +0200. */
const SHORT_OFFSET = /(:[\d.]+[+-]\d\d)(\d\d)?$/

/** A date and time up to its minutes, where the offset follows them. */
const TIME_WITHOUT_SECONDS = /T\d\d:\d\d(?=[Z+-])/

/** Converts to the one form that every engine's `Date.parse` reads. */
function normalizeDateTime(dateTime: string): string {
    return dateTime
        .replace(' ', 'T')
        .replace(TIME_WITHOUT_SECONDS, '$&:00')
        .replace(
            SHORT_OFFSET,
            (_match, prefix, minutes = '00') => `${prefix}:${minutes}`,
        )
}

const idSchema = z.string().min(1).max(MAX_ID_LENGTH).refine(isStorableText)

const levelSchema = z.number().min(-MAX_LEVEL_DB).max(MAX_LEVEL_DB)

/** Reads ISO 8601 text with an offset as milliseconds since the Unix epoch. */
const dateTimeSchema = z
    .string()
    .overwrite(normalizeDateTime)
    .regex(z.regexes.datetime({ offset: true }))
    .regex(SUPPORTED_YEAR)
    .transform(Date.parse)

/** The records of a list are validated separately, in chunks. */
const recordListSchema = z.custom<unknown[]>(Array.isArray)

export const fileHeaderSchema = z.object({
    format: z.literal(EXPORT_FORMAT),
    version: z.unknown().optional(),
})

export const exportFileSchema = z.object({
    version: z.literal(EXPORT_VERSION),
    exportedAt: dateTimeSchema,
    props: recordListSchema,
    customTricks: recordListSchema,
    sessions: recordListSchema,
    attempts: recordListSchema,
})

export const propRecordSchema = z
    .discriminatedUnion('calibrated', [
        z.object({ id: propIdSchema, calibrated: z.literal(false) }),
        calibrationSchema.extend({
            id: propIdSchema,
            calibrated: z.literal(true),
            noiseFloorDb: levelSchema,
            catchThresholdDb: levelSchema,
            dropThresholdDb: levelSchema,
            catchBandHz: calibrationSchema.shape.catchBandHz.refine(
                ([lowHz, highHz]) => lowHz < highHz,
            ),
            calibratedAt: dateTimeSchema.nullable(),
        }),
    ])
    .transform((record): Prop => ({
        id: record.id,
        calibration: record.calibrated ? calibrationSchema.parse(record) : null,
        calibratedAt: record.calibrated ? record.calibratedAt : null,
    }))

/** The fields that the editor derives are derived here too, whatever the file says. */
export const customTrickRecordSchema = trickFieldsSchema
    .extend({
        id: idSchema,
        name: trickFieldsSchema.shape.name.refine(isStorableText),
        siteswap: trickFieldsSchema.shape.siteswap.refine(isStorableText),
        notes: trickFieldsSchema.shape.notes.refine(isStorableText),
        createdAt: dateTimeSchema,
        deleted: z.boolean(),
    })
    .transform((record): Trick => ({
        ...record,
        siteswap: record.siteswap || null,
        propCount: resolvePropCount(
            parseSiteswapInput(record.siteswap ?? ''),
            record.propCount,
        ),
        nameKey: null,
        builtIn: false,
        hasAnimation: canAnimateSiteswap(record.siteswap),
    }))

export const sessionRecordSchema = z.object({
    id: idSchema,
    trickId: z.string(),
    propId: propIdSchema,
    startedAt: dateTimeSchema,
    endedAt: dateTimeSchema,
    localDate: z.iso.date().regex(SUPPORTED_YEAR),
}) satisfies z.ZodType<Session>

export const attemptRecordSchema = attemptResultSchema.extend({
    id: idSchema,
    sessionId: z.string(),
    trickId: z.string(),
    endedBy: endedBySchema,
    createdAt: dateTimeSchema,
}) satisfies z.ZodType<Attempt>
