import { parseSiteswap } from './parse-siteswap'
import { reorderThrows } from './reorder-throws'
import {
    formatThrowValue,
    normalizeSiteswap,
    parseThrowValue,
} from './notation'
import {
    isSupportedPropCount,
    parseSupportedPattern,
} from './supported-pattern'

export type SiteswapError =
    | { reason: 'empty' }
    | { reason: 'badCharacter'; character: string }
    | { reason: 'fractionalAverage'; average: number }
    | {
          reason: 'collision'
          /** Two throws that land on the same beat, as written: `['5', '4']`. */
          collidingThrows: [string, string]
          /** The same throws in a valid order; null if their prop count is unsupported. */
          reordering: string | null
      }
    /** The text can be juggled, but not with a supported number of props. */
    | { reason: 'propCountOutOfRange'; propCount: number }

export type SiteswapValidation =
    | { status: 'valid'; propCount: number }
    /** `suggestedPropCount` is null unless the text can be juggled with a supported number of props. */
    | { status: 'unvalidated'; suggestedPropCount: number | null }
    | ({ status: 'invalid' } & SiteswapError)

const BRACKET = /[()[\]]/
const NON_VANILLA_CHARACTER = /[^0-9a-z]/u

function findCollidingThrows(values: number[]): [string, string] {
    const landingBeats = values.map(
        (value, index) => (index + value) % values.length,
    )
    const secondIndex = landingBeats.findIndex(
        (beat, index) => landingBeats.indexOf(beat) < index,
    )
    const firstIndex = landingBeats.indexOf(landingBeats[secondIndex])
    return [
        formatThrowValue(values[firstIndex]),
        formatThrowValue(values[secondIndex]),
    ]
}

/** `siteswap` must consist of one or more digits and lower-case letters. */
function validateThrows(siteswap: string): SiteswapValidation {
    const result = parseSiteswap(siteswap)
    if (result.success) {
        const { propCount } = result.pattern
        return isSupportedPropCount(propCount)
            ? { status: 'valid', propCount }
            : { status: 'invalid', reason: 'propCountOutOfRange', propCount }
    }
    const values = [...siteswap].map(parseThrowValue)
    const average = values.reduce((sum, value) => sum + value) / values.length
    if (result.reason === 'fractionalAverage') {
        return { status: 'invalid', reason: 'fractionalAverage', average }
    }
    return {
        status: 'invalid',
        reason: 'collision',
        collidingThrows: findCollidingThrows(values),
        reordering: isSupportedPropCount(average)
            ? reorderThrows(values).map(formatThrowValue).join('')
            : null,
    }
}

/** Validates vanilla notation. Text with a bracket is always accepted, as `unvalidated`. */
export function validateSiteswap(text: string): SiteswapValidation {
    const siteswap = normalizeSiteswap(text)
    if (siteswap === '') {
        return { status: 'invalid', reason: 'empty' }
    }
    if (BRACKET.test(siteswap)) {
        return {
            status: 'unvalidated',
            suggestedPropCount:
                parseSupportedPattern(siteswap)?.propCount ?? null,
        }
    }
    const character = siteswap.match(NON_VANILLA_CHARACTER)?.[0]
    if (character !== undefined) {
        return { status: 'invalid', reason: 'badCharacter', character }
    }
    return validateThrows(siteswap)
}
