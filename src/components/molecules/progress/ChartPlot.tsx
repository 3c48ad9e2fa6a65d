import { ChartAxisLabels } from './ChartAxisLabels'
import type { ReactElement } from 'react'
import { useAppTheme } from '../../../hooks/use-app-theme'
import type { ChartLayout, ChartPoint } from '../../../utils/chart-layout'
import { ROUND_LINE, drawCircle } from '../../../siteswap/drawing/svg-path'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'

/** With more points than this, the markers of ordinary days would cover the line. */
const MAX_MARKED_POINT_COUNT = 31

interface ChartPlotProps {
    layout: ChartLayout
    highlightedPoint: ChartPoint
    /** Draws a vertical line through `highlightedPoint`. A single point always has one. */
    hasCursor?: boolean
}

/** The picture of a best-of-day chart. Its number of elements is independent of the number of points. */
export function ChartPlot({
    layout,
    highlightedPoint,
    hasCursor,
}: ChartPlotProps): ReactElement {
    const { colors, dark } = useAppTheme()
    const { width, height, plot, points, markedRecords, valueTicks } = layout
    const isSparse = points.length <= MAX_MARKED_POINT_COUNT
    const gridPath = valueTicks
        .map(({ y }) => `M${plot.left} ${y}H${plot.right}`)
        .join('')

    return (
        <View aria-hidden style={[styles.picture, { width, height }]}>
            <Svg width={width} height={height}>
                <Path d={gridPath} stroke={colors.outlineVariant} />
                <Path
                    d={layout.bestAreaPath}
                    fill={colors.secondary}
                    fillOpacity={0.12}
                />
                {(hasCursor || points.length === 1) && (
                    <Path
                        d={`M${highlightedPoint.x} ${plot.top}V${plot.bottom}`}
                        stroke={colors.outline}
                    />
                )}
                <Path
                    {...ROUND_LINE}
                    d={layout.averageLinePath}
                    stroke={colors.outline}
                    strokeWidth={1.5}
                />
                <Path
                    {...ROUND_LINE}
                    d={layout.bestLinePath}
                    stroke={colors.secondary}
                    strokeWidth={isSparse ? 2.5 : 2}
                />
                {isSparse && (
                    <Path d={drawMarkers(points, 3)} fill={colors.secondary} />
                )}
                {markedRecords.length > 0 && (
                    <Path
                        d={drawMarkers(markedRecords, isSparse ? 4 : 2.4)}
                        // The light theme's two accents are close in colour, so its records differ in shape.
                        fill={dark ? colors.primary : colors.surface}
                        stroke={colors.primary}
                        strokeWidth={isSparse ? 2 : 1.2}
                    />
                )}
                <Circle
                    cx={highlightedPoint.x}
                    cy={highlightedPoint.averageY}
                    r={3}
                    fill={colors.outline}
                />
                <Circle
                    cx={highlightedPoint.x}
                    cy={highlightedPoint.bestY}
                    r={7}
                    fill={
                        highlightedPoint.isRecord
                            ? colors.primary
                            : colors.secondary
                    }
                    stroke={colors.surface}
                    strokeWidth={2}
                />
            </Svg>
            <ChartAxisLabels layout={layout} />
        </View>
    )
}

function drawMarkers(points: ChartPoint[], markerRadius: number): string {
    // `drawCircle` takes scene coordinates, in which y points up.
    return points
        .map(({ x, bestY }) => drawCircle({ x, y: -bestY }, markerRadius))
        .join('')
}

const styles = StyleSheet.create({
    // The absolute position keeps the measured size from feeding back into the parent's layout.
    picture: { position: 'absolute', pointerEvents: 'none' },
})
