import { parseSupportedPattern } from './supported-pattern'

/** True if a trick with this siteswap has an animation and a diagram. */
export function canAnimateSiteswap(siteswap: string | null): boolean {
    return parseSupportedPattern(siteswap) !== null
}
