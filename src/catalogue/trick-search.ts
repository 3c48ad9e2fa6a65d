import { PROP_IDS } from '../models/prop'
import type { Trick } from '../models/trick'
import { normalizeSiteswap } from '../siteswap/notation'
import { translateTrickName } from '../locales/trick-name'
import { translators } from '../locales/translators'

const COMBINING_MARKS = /[\u0300-\u036f]/g
const APOSTROPHES = /['‘’]/g
const WORD_SEPARATORS = /[\s\-–]+/

/** Returns the words of `text` in lower case, without diacritics and apostrophes. */
function splitSearchWords(text: string): string[] {
    return (
        text
            .toLowerCase()
            .normalize('NFD')
            .replace(COMBINING_MARKS, '')
            // NFD does not decompose this letter.
            .replaceAll('ł', 'l')
            .replace(APOSTROPHES, '')
            .split(WORD_SEPARATORS)
            .filter(word => word !== '')
    )
}

/** Returns the name in each language and for each prop, without separators, so that "yoyo" matches "Yo-yo". */
function listSearchNames(trick: Trick): string[] {
    const names = Object.values(translators).flatMap(({ t }) =>
        PROP_IDS.map(propId => translateTrickName(t, trick, propId)),
    )
    return [...new Set(names)].map(name => splitSearchWords(name).join(''))
}

/** Names spell their prop count out, so a digit beside other words, as in "5 ball", may match `propCount`. */
function matchesName(trick: Trick, queryWords: string[]): boolean {
    const nameWords = queryWords.filter(
        word => word !== String(trick.propCount),
    )
    const requiredWords = nameWords.length > 0 ? nameWords : queryWords
    return listSearchNames(trick).some(name =>
        requiredWords.every(word => name.includes(word)),
    )
}

function matchesSiteswap({ siteswap }: Trick, query: string): boolean {
    return normalizeSiteswap(siteswap ?? '').includes(normalizeSiteswap(query))
}

/** True if the siteswap contains `query`, or a name contains each of its words. A blank query matches every trick. */
export function matchesTrickQuery(trick: Trick, query: string): boolean {
    // Spaced digits, as in "5 3 1", are one siteswap and not three words.
    const queryWords = splitSearchWords(
        query.replace(/(\d)[\s-]+(?=\d)/g, '$1'),
    )
    return matchesSiteswap(trick, query) || matchesName(trick, queryWords)
}
