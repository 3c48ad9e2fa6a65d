import type { Pattern } from './pattern'
import { parseSiteswap } from './parse-siteswap'
import { MAX_PROP_COUNT, MIN_PROP_COUNT } from '../models/trick'

export function isSupportedPropCount(propCount: number): boolean {
    return propCount >= MIN_PROP_COUNT && propCount <= MAX_PROP_COUNT
}

/** Returns null unless `siteswap` can be juggled with a number of props that a trick may have. */
export function parseSupportedPattern(siteswap: string | null): Pattern | null {
    const result = parseSiteswap(siteswap ?? '')
    return result.success && isSupportedPropCount(result.pattern.propCount)
        ? result.pattern
        : null
}
