import { AnimatedShape } from './AnimatedShape'
import { G } from 'react-native-svg'
import type { Layer } from '../../../siteswap/drawing/svg-path'
import type { ReactElement } from 'react'
import type { Timeline } from '../../../siteswap/animation/timeline'
import { drawProp } from '../../../siteswap/drawing/draw-prop'
import { getJugglerColors } from '../../../theme/juggler-colors'
import { getPropColors } from '../../../theme/prop-colors'
import { useAppTheme } from '../../../hooks/use-app-theme'
import { type SharedValue, useDerivedValue } from 'react-native-reanimated'

interface AnimatedPropProps {
    timeline: Timeline
    propIndex: number
    beat: SharedValue<number>
    layer: Layer
}

/** One ball, club or ring with its trail. */
export function AnimatedProp({
    timeline,
    propIndex,
    beat,
    layer,
}: AnimatedPropProps): ReactElement {
    const theme = useAppTheme()
    const color = getPropColors(theme)[propIndex]
    const { propOutline, propAccent } = getJugglerColors(theme)
    const paths = useDerivedValue(() =>
        drawProp(timeline, propIndex, beat.get(), layer),
    )
    return (
        <G>
            <AnimatedShape
                paths={paths}
                name="trail"
                fill={color}
                fillOpacity={0.24}
            />
            <AnimatedShape
                paths={paths}
                name="body"
                fill={color}
                fillRule="evenodd"
                stroke={propOutline}
                strokeOpacity={0.5}
                strokeWidth={0.4}
            />
            <AnimatedShape paths={paths} name="accent" fill={propAccent} />
        </G>
    )
}
