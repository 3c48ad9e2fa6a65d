import type { ReactElement } from 'react'
import { fontFamilies } from '../../../theme/typography'
import { getPropColors } from '../../../theme/prop-colors'
import { useAppTheme } from '../../../hooks/use-app-theme'
import { Circle, G, Text } from 'react-native-svg'
import {
    type DiagramNode,
    NODE_RADIUS,
} from '../../../siteswap/drawing/draw-diagram'

const FONT_SIZE = 16
/** Half the height of a digit, which centres it on the node. */
const BASELINE_OFFSET = 0.35 * FONT_SIZE

interface DiagramThrowProps {
    node: DiagramNode
}

/** A throw's value on a disc in the colour of its prop. */
export function DiagramThrow({
    node: { x, y, label, propIndex },
}: DiagramThrowProps): ReactElement {
    const theme = useAppTheme()
    const { onPrimary, onSurfaceVariant, surfaceVariant } = theme.colors
    const isEmpty = propIndex === null
    return (
        <G>
            <Circle
                cx={x}
                cy={-y}
                r={NODE_RADIUS}
                fill={
                    isEmpty ? surfaceVariant : getPropColors(theme)[propIndex]
                }
            />
            <Text
                x={x}
                y={BASELINE_OFFSET - y}
                fill={isEmpty ? onSurfaceVariant : onPrimary}
                fontFamily={fontFamilies.condensed}
                fontSize={FONT_SIZE}
                textAnchor="middle">
                {label}
            </Text>
        </G>
    )
}
