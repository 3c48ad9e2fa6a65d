import { z } from 'zod'
import { type AttemptResult, attemptResultSchema } from './attempt'

const compactTextSchema = z.string().overwrite(text => text.replace(/\s/g, ''))

/** Converts the typed count and seconds. Seconds are optional, with a decimal point or comma. */
export const attemptFormSchema = z
    .object({
        catches: compactTextSchema
            .regex(/^\d+(,\d{3})*$/)
            .transform(text => Number(text.replaceAll(',', '')))
            .pipe(attemptResultSchema.shape.catches),
        seconds: compactTextSchema
            .regex(/^\d*[.,]?\d*$/)
            .transform(text =>
                Math.round(Number(text.replace(',', '.')) * 1000),
            )
            .pipe(attemptResultSchema.shape.durationMs),
    })
    .transform(({ catches, seconds }): AttemptResult => ({
        catches,
        durationMs: seconds,
    }))
