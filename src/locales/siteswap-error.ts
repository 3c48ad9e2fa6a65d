import type { SiteswapInputError } from '../models/trick-form'
import type { TFunction } from 'i18next'
import {
    MAX_PROP_COUNT,
    MAX_SITESWAP_LENGTH,
    MIN_PROP_COUNT,
} from '../models/trick'

export function translateSiteswapError(
    t: TFunction,
    error: SiteswapInputError,
): string {
    switch (error.reason) {
        case 'tooLong':
            return t('tricks.editor.tooLong', { count: MAX_SITESWAP_LENGTH })
        case 'badCharacter':
            return t('tricks.siteswap.badCharacter', {
                character: error.character,
            })
        case 'fractionalAverage':
            return t('tricks.siteswap.fractionalAverage', {
                average: error.average,
            })
        case 'collision':
            return t('tricks.siteswap.collision', {
                firstThrow: error.collidingThrows[0],
                secondThrow: error.collidingThrows[1],
            })
        case 'propCountOutOfRange':
            return t('tricks.siteswap.propCountOutOfRange', {
                count: error.propCount,
                minimum: MIN_PROP_COUNT,
                maximum: MAX_PROP_COUNT,
            })
    }
}
