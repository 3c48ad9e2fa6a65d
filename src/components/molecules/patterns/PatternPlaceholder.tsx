import { JUGGLER_BOUNDS } from '../../../siteswap/animation/framing'
import { JugglerArms } from '../../atoms/patterns/JugglerArms'
import { JugglerBody } from '../../atoms/patterns/JugglerBody'
import type { JugglerPose } from '../../../siteswap/animation/poses'
import { NEUTRAL_POSE } from '../../../siteswap/animation/waypoints'
import { PatternCanvas } from '../../atoms/patterns/PatternCanvas'
import type { ReactElement } from 'react'
import { drawBall } from '../../../siteswap/drawing/draw-prop'
import { getJugglerColors } from '../../../theme/juggler-colors'
import { getPropColors } from '../../../theme/prop-colors'
import { useAppTheme } from '../../../hooks/use-app-theme'
import { useSharedValue } from 'react-native-reanimated'
import { G, Path } from 'react-native-svg'
import {
    type Point,
    interpolate,
    transformPoint,
} from '../../../siteswap/animation/geometry'
import {
    ROUND_LINE,
    formatPoint,
    formatViewBox,
} from '../../../siteswap/drawing/svg-path'

const ARC_CENTER: Point = { x: 0, y: 38 }
const ARC_RADIUS_CM = 50
const ARC_HALF_ANGLE_RADIANS = 1.9

const VIEW_BOX = formatViewBox({ ...JUGGLER_BOUNDS, halfWidth: 60, top: 98 })

const OPEN_ARMS_POSE: JugglerPose = {
    left: { ...NEUTRAL_POSE, x: -45, y: 15 },
    right: { ...NEUTRAL_POSE, x: 45, y: 15 },
    gazeTarget: { x: 0, y: 70 },
}

/** `progress` runs from 0 above the left hand to 1 above the right hand. */
function getArcPoint(progress: number): Point {
    const angle = interpolate(
        -ARC_HALF_ANGLE_RADIANS,
        ARC_HALF_ANGLE_RADIANS,
        progress,
    )
    return transformPoint({ ...ARC_CENTER, angle }, 0, ARC_RADIUS_CM)
}

const ARC_PATH = `M${formatPoint(getArcPoint(0))}A${ARC_RADIUS_CM} ${ARC_RADIUS_CM} 0 1 1 ${formatPoint(getArcPoint(1))}`

interface PatternPlaceholderProps {
    propCount: number
}

/** The picture of a trick without a pattern: the juggler under an arc of its props. */
export function PatternPlaceholder({
    propCount,
}: PatternPlaceholderProps): ReactElement {
    const theme = useAppTheme()
    const pose = useSharedValue(OPEN_ARMS_POSE)
    const balls = getPropColors(theme)
        .slice(0, propCount)
        .map((color, index) => ({
            color,
            ...drawBall(getArcPoint((index + 1) / (propCount + 1))),
        }))
    return (
        <PatternCanvas viewBox={VIEW_BOX}>
            <Path
                d={ARC_PATH}
                {...ROUND_LINE}
                stroke={theme.colors.outline}
                strokeWidth={1}
                strokeDasharray="0.1 3.5"
            />
            <JugglerBody pose={pose} />
            <JugglerArms pose={pose} propId="balls" layer="front">
                {balls.map(({ color, body, accent }) => (
                    <G key={color}>
                        <Path d={body} fill={color} />
                        <Path
                            d={accent}
                            fill={getJugglerColors(theme).propAccent}
                        />
                    </G>
                ))}
            </JugglerArms>
        </PatternCanvas>
    )
}
