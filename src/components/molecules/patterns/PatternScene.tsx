import { AnimatedProp } from '../../atoms/patterns/AnimatedProp'
import { JugglerArms } from '../../atoms/patterns/JugglerArms'
import { JugglerBody } from '../../atoms/patterns/JugglerBody'
import { PatternCanvas } from '../../atoms/patterns/PatternCanvas'
import type { Timeline } from '../../../siteswap/animation/timeline'
import { getJugglerPose } from '../../../siteswap/animation/poses'
import { getSceneBounds } from '../../../siteswap/animation/framing'
import { useBeatClock } from '../../../hooks/use-beat-clock'
import { useDerivedValue } from 'react-native-reanimated'
import { type Layer, formatViewBox } from '../../../siteswap/drawing/svg-path'
import { type ReactElement, useMemo } from 'react'

interface PatternSceneProps {
    timeline: Timeline
    initialBeat: number
    isPlaying: boolean
    speed: number
    accessibilityLabel: string
}

/** The juggler and the props of `timeline`. */
export function PatternScene({
    timeline,
    initialBeat,
    isPlaying,
    speed,
    accessibilityLabel,
}: PatternSceneProps): ReactElement {
    const viewBox = useMemo(
        () => formatViewBox(getSceneBounds(timeline)),
        [timeline],
    )
    const beat = useBeatClock({
        initialBeat,
        beatMs: timeline.beatMs / speed,
        isRunning: isPlaying,
    })
    const pose = useDerivedValue(() => getJugglerPose(timeline, beat.get()))

    function renderLayer(layer: Layer): ReactElement {
        return (
            <JugglerArms pose={pose} propId={timeline.propId} layer={layer}>
                {timeline.props.map((_, propIndex) => (
                    <AnimatedProp
                        key={propIndex}
                        timeline={timeline}
                        propIndex={propIndex}
                        beat={beat}
                        layer={layer}
                    />
                ))}
            </JugglerArms>
        )
    }

    return (
        <PatternCanvas
            viewBox={viewBox}
            accessibilityLabel={accessibilityLabel}>
            {timeline.isBehindBack && renderLayer('back')}
            <JugglerBody pose={pose} />
            {renderLayer('front')}
        </PatternCanvas>
    )
}
