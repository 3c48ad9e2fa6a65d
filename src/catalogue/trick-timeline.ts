import { MOTION_STYLES } from './motion-styles'
import type { PropId } from '../models/prop'
import type { Timeline } from '../siteswap/animation/timeline'
import type { Trick } from '../models/trick'
import { createDefaultStyle } from '../siteswap/animation/default-style'
import { createTimeline } from '../siteswap/animation/create-timeline'
import { parseSupportedPattern } from '../siteswap/supported-pattern'

const stylesByTrickId = new Map(Object.entries(MOTION_STYLES))

/** A built-in trick moves in its own style, any other in the default one. Returns null without a pattern. */
export function createTrickTimeline(
    { id, siteswap }: Pick<Trick, 'id' | 'siteswap'>,
    propId: PropId,
): Timeline | null {
    const pattern = parseSupportedPattern(siteswap)
    if (!pattern) {
        return null
    }
    return createTimeline(
        pattern,
        stylesByTrickId.get(id) ?? createDefaultStyle(pattern),
        propId,
    )
}
