/** The phone's SQLite binding truncates text at NUL, and UTF-8 cannot encode an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u

export function isStorableText(text: string | null): boolean {
    return text === null || !UNSTORABLE_CHARACTER.test(text)
}

export function removeUnstorableCharacters(text: string): string {
    return Array.from(text).filter(isStorableText).join('')
}
