import { DiagramThrow } from '../../atoms/patterns/DiagramThrow'
import { HAND_SIGNS } from '../../../siteswap/pattern'
import { PatternCanvas } from '../../atoms/patterns/PatternCanvas'
import { ROUND_LINE } from '../../../siteswap/drawing/svg-path'
import { getPropColors } from '../../../theme/prop-colors'
import { parseSupportedPattern } from '../../../siteswap/supported-pattern'
import { useAppTheme } from '../../../hooks/use-app-theme'
import { ClipPath, Defs, G, Path, Rect } from 'react-native-svg'
import {
    MAX_ARC_HEIGHT,
    NODE_RADIUS,
    RAIL_LENGTH,
    RAIL_OFFSET,
    drawDiagram,
} from '../../../siteswap/drawing/draw-diagram'
import { type ReactElement, useId, useMemo } from 'react'

const HALF_HEIGHT = RAIL_OFFSET + MAX_ARC_HEIGHT + NODE_RADIUS
const HAND_COLUMN_WIDTH = 32
const VIEW_BOX = `${-HAND_COLUMN_WIDTH} ${-HALF_HEIGHT} ${RAIL_LENGTH + HAND_COLUMN_WIDTH} ${2 * HALF_HEIGHT}`

/** The back of a right hand, centred on the origin, to be stroked with round caps. */
const HAND_ICON =
    'M-3.6 2V-8M0 2V-10M3.6 2V-8.6M7.2 2V-5M-9 1L-3.6 7.4Q-1.6 10 2 10Q7.2 10 7.2 4V1H-3.6V7.4Z'

interface SiteswapDiagramProps {
    siteswap: string | null
    accessibilityLabel: string
}

/** A ladder diagram with one colour for each prop. Renders nothing unless `canAnimateSiteswap(siteswap)`. */
export function SiteswapDiagram({
    siteswap,
    accessibilityLabel,
}: SiteswapDiagramProps): ReactElement | null {
    const theme = useAppTheme()
    const clipPathId = useId()
    const drawing = useMemo(() => {
        const pattern = parseSupportedPattern(siteswap)
        return pattern && drawDiagram(pattern)
    }, [siteswap])

    if (!drawing) {
        return null
    }
    const { nodes, propPaths } = drawing
    const { onSurfaceVariant, outlineVariant } = theme.colors
    const propColors = getPropColors(theme)
    return (
        <PatternCanvas
            viewBox={VIEW_BOX}
            accessibilityLabel={accessibilityLabel}>
            <Defs>
                <ClipPath id={clipPathId}>
                    <Rect
                        y={-HALF_HEIGHT}
                        width={RAIL_LENGTH}
                        height={2 * HALF_HEIGHT}
                    />
                </ClipPath>
            </Defs>
            {Object.entries(HAND_SIGNS).map(([hand, sign]) => (
                <G key={hand} transform={`translate(0 ${-sign * RAIL_OFFSET})`}>
                    <Path
                        d={`M0 0H${RAIL_LENGTH}`}
                        stroke={outlineVariant}
                        strokeWidth={2}
                    />
                    <Path
                        d={HAND_ICON}
                        {...ROUND_LINE}
                        transform={`translate(${-HAND_COLUMN_WIDTH / 2 - 2} 0) scale(${sign} 1)`}
                        fill={onSurfaceVariant}
                        stroke={onSurfaceVariant}
                        strokeWidth={2.6}
                    />
                </G>
            ))}
            <G clipPath={`url(#${clipPathId})`}>
                {propPaths.map((path, propIndex) => (
                    <Path
                        key={propIndex}
                        d={path}
                        {...ROUND_LINE}
                        stroke={propColors[propIndex]}
                        strokeWidth={2.4}
                    />
                ))}
            </G>
            {nodes.map((node, index) => (
                <DiagramThrow key={index} node={node} />
            ))}
        </PatternCanvas>
    )
}
