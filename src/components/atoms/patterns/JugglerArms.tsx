import { AnimatedShape } from './AnimatedShape'
import { G } from 'react-native-svg'
import type { JugglerPose } from '../../../siteswap/animation/poses'
import type { PropId } from '../../../models/prop'
import { drawArms } from '../../../siteswap/drawing/draw-juggler'
import { getJugglerColors } from '../../../theme/juggler-colors'
import { useAppTheme } from '../../../hooks/use-app-theme'
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated'
import { type Layer, ROUND_LINE } from '../../../siteswap/drawing/svg-path'
import type { ReactElement, ReactNode } from 'react'

interface JugglerArmsProps {
    pose: DerivedValue<JugglerPose>
    propId: PropId
    layer: Layer
    /** The props, which are drawn between the palms and the fingers. */
    children: ReactNode
}

export function JugglerArms({
    pose,
    propId,
    layer,
    children,
}: JugglerArmsProps): ReactElement {
    const colors = getJugglerColors(useAppTheme())
    const paths = useDerivedValue(() => drawArms(pose.get(), propId, layer))
    const skinPaint = {
        fill: colors.skin,
        stroke: colors.skinShadow,
        strokeWidth: 0.5,
    }
    return (
        <G>
            <AnimatedShape paths={paths} name="upperArms" {...skinPaint} />
            <AnimatedShape paths={paths} name="sleeves" fill={colors.shirt} />
            <AnimatedShape
                paths={paths}
                name="cuffs"
                {...ROUND_LINE}
                stroke={colors.shirtTrim}
                strokeWidth={1.5}
            />
            <AnimatedShape paths={paths} name="farForearm" {...skinPaint} />
            <AnimatedShape paths={paths} name="nearForearm" {...skinPaint} />
            {children}
            <AnimatedShape
                paths={paths}
                name="fingers"
                {...ROUND_LINE}
                stroke={colors.skinShadow}
                strokeWidth={2.7}
            />
            <AnimatedShape
                paths={paths}
                name="fingers"
                {...ROUND_LINE}
                stroke={colors.skin}
                strokeWidth={1.8}
            />
        </G>
    )
}
