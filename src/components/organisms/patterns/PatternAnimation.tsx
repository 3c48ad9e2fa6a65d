import { PatternScene } from '../../molecules/patterns/PatternScene'
import type { PropId } from '../../../models/prop'
import type { Trick } from '../../../models/trick'
import { createTrickTimeline } from '../../../catalogue/trick-timeline'
import { findStillBeat } from '../../../siteswap/animation/framing'
import { useReducedMotion } from 'react-native-reanimated'
import { type ReactElement, useMemo } from 'react'

interface PatternAnimationProps {
    trick: Pick<Trick, 'id' | 'siteswap'>
    propId: PropId
    /** Pass false while paused or unfocused; nothing runs then. */
    isPlaying: boolean
    /** 1 is real speed. */
    speed?: number
    accessibilityLabel: string
}

/**
 * A juggler who performs `trick`, or a still picture under reduced motion.
 * Renders nothing unless `canAnimateSiteswap(trick.siteswap)`.
 */
export function PatternAnimation({
    trick: { id, siteswap },
    propId,
    isPlaying,
    speed = 1,
    accessibilityLabel,
}: PatternAnimationProps): ReactElement | null {
    const isMotionReduced = useReducedMotion()
    const scene = useMemo(() => {
        const timeline = createTrickTimeline({ id, siteswap }, propId)
        return timeline && { timeline, stillBeat: findStillBeat(timeline) }
    }, [id, siteswap, propId])

    if (!scene) {
        return null
    }
    return (
        <PatternScene
            key={`${id} ${siteswap} ${propId}`}
            timeline={scene.timeline}
            initialBeat={scene.stillBeat}
            isPlaying={isPlaying && !isMotionReduced}
            speed={speed}
            accessibilityLabel={accessibilityLabel}
        />
    )
}
