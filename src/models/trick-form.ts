import { normalizeSiteswap } from '../siteswap/notation'
import { parseSiteswap } from '../siteswap/parse-siteswap'
import { removeUnstorableCharacters } from '../utils/storable-text'
import { z } from 'zod'
import {
    type SiteswapError,
    type SiteswapValidation,
    validateSiteswap,
} from '../siteswap/validate-siteswap'
import { type TrickFields, trickFieldsSchema } from './trick'

/** Soft hyphens, zero-width spaces and direction marks, which come with text copied from a web page. */
const FORMAT_CHARACTERS =
    /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g

const fieldSchemas = trickFieldsSchema.shape

export type SiteswapInputError =
    Exclude<SiteswapError, { reason: 'empty' }> | { reason: 'tooLong' }

/** The verdict on the siteswap field. `siteswap` is the text to store. */
export type SiteswapInput =
    | { status: 'empty'; siteswap: null }
    | ({ status: 'invalid'; siteswap: null } & SiteswapInputError)
    | ({ siteswap: string } & Exclude<
          SiteswapValidation,
          { status: 'invalid' }
      >)

function normalizeLine(text: string): string {
    return removeUnstorableCharacters(text)
        .replace(FORMAT_CHARACTERS, '')
        .replace(/\s+/g, ' ')
        .trim()
}

export function parseSiteswapInput(text: string): SiteswapInput {
    const line = normalizeLine(text)
    // Free text, such as "(4,4) with a Pirouette", keeps its spaces and letter case.
    const siteswap = parseSiteswap(line).success
        ? normalizeSiteswap(line)
        : line
    if (!fieldSchemas.siteswap.safeParse(siteswap).success) {
        return { status: 'invalid', reason: 'tooLong', siteswap: null }
    }
    const validation = validateSiteswap(siteswap)
    if (validation.status !== 'invalid') {
        return { ...validation, siteswap }
    }
    return validation.reason === 'empty'
        ? { status: 'empty', siteswap: null }
        : { ...validation, siteswap: null }
}

/** A valid siteswap determines the prop count; otherwise the user's choice applies. */
export function resolvePropCount(
    siteswapInput: SiteswapInput,
    chosenPropCount: number,
): number {
    return siteswapInput.status === 'valid'
        ? siteswapInput.propCount
        : chosenPropCount
}

/** Returns null unless the input is a synchronous or multiplex pattern that can be juggled. */
export function getSuggestedPropCount(
    siteswapInput: SiteswapInput,
): number | null {
    return siteswapInput.status === 'unvalidated'
        ? siteswapInput.suggestedPropCount
        : null
}

/** Converts the editor's values to the fields of a trick. */
export const trickFormSchema = trickFieldsSchema
    .extend({
        name: z.string().transform(normalizeLine).pipe(fieldSchemas.name),
        siteswap: z
            .string()
            .transform(parseSiteswapInput)
            .refine(({ status }) => status !== 'invalid'),
        notes: z
            .string()
            .transform(text => removeUnstorableCharacters(text).trim())
            .pipe(fieldSchemas.notes),
    })
    .transform(({ siteswap: siteswapInput, ...fields }): TrickFields => ({
        ...fields,
        siteswap: siteswapInput.siteswap,
        propCount: resolvePropCount(siteswapInput, fields.propCount),
    }))

export type TrickFormValues = z.input<typeof trickFormSchema>

/** Without `trick`, returns the values of a new trick. */
export function getTrickFormValues(trick?: TrickFields): TrickFormValues {
    return {
        name: trick?.name ?? '',
        siteswap: trick?.siteswap ?? '',
        propCount: trick?.propCount ?? 3,
        difficulty: trick?.difficulty ?? 'intermediate',
        notes: trick?.notes ?? '',
    }
}
