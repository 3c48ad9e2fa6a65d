import { Path } from 'react-native-svg'
import { PatternCanvas } from '../../atoms/patterns/PatternCanvas'
import type { Trick } from '../../../models/trick'
import { createTrickTimeline } from '../../../catalogue/trick-timeline'
import { getPropColors } from '../../../theme/prop-colors'
import { radius } from '../../../theme/metrics'
import { useAppTheme } from '../../../hooks/use-app-theme'
import {
    ROUND_LINE,
    drawCircle,
    formatViewBox,
} from '../../../siteswap/drawing/svg-path'
import { type ReactElement, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import {
    THUMBNAIL_BOUNDS,
    type ThumbnailDrawing,
    drawThumbnail,
} from '../../../siteswap/drawing/draw-thumbnail'

const VIEW_BOX = formatViewBox(THUMBNAIL_BOUNDS)
const PROP_RADIUS = 3.8

/** Three hollow props on a dotted arc stand for a trick without a pattern. */
const PLACEHOLDER_ARC = 'M-14 15Q0 -39 14 15'
const PLACEHOLDER_PROPS = [
    { x: -11.5, y: -6 },
    { x: 0, y: 12 },
    { x: 11.5, y: -6 },
]
    .map(center => drawCircle(center, PROP_RADIUS))
    .join('')

interface TrickThumbnailProps {
    trick: Pick<Trick, 'id' | 'siteswap'>
    size?: number
}

/** A decorative tile with the trajectories of `trick`. */
export function TrickThumbnail({
    trick: { id, siteswap },
    size = 48,
}: TrickThumbnailProps): ReactElement {
    const theme = useAppTheme()
    const { outline, surfaceVariant } = theme.colors
    const drawing = useMemo(() => {
        const timeline = createTrickTimeline({ id, siteswap }, 'balls')
        return timeline && drawThumbnail(timeline)
    }, [id, siteswap])

    function renderDrawing({
        carries,
        flights,
        props,
    }: ThumbnailDrawing): ReactElement {
        const propColors = getPropColors(theme)
        return (
            <>
                <Path
                    d={carries}
                    {...ROUND_LINE}
                    stroke={outline}
                    strokeOpacity={0.4}
                />
                <Path
                    d={flights}
                    {...ROUND_LINE}
                    stroke={outline}
                    strokeOpacity={0.8}
                />
                {props.map(({ trail }, index) => (
                    <Path
                        key={index}
                        d={trail}
                        {...ROUND_LINE}
                        stroke={propColors[index]}
                        strokeWidth={1.7}
                    />
                ))}
                {props.map(({ center }, index) => (
                    <Path
                        key={index}
                        d={drawCircle(center, PROP_RADIUS)}
                        fill={propColors[index]}
                        stroke={surfaceVariant}
                        strokeWidth={0.8}
                    />
                ))}
            </>
        )
    }

    function renderPlaceholder(): ReactElement {
        return (
            <>
                <Path
                    d={PLACEHOLDER_ARC}
                    {...ROUND_LINE}
                    stroke={outline}
                    strokeWidth={1.3}
                    strokeDasharray="0.1 3"
                />
                <Path
                    d={PLACEHOLDER_PROPS}
                    fill={surfaceVariant}
                    stroke={theme.colors.onSurfaceVariant}
                    strokeWidth={1.3}
                />
            </>
        )
    }

    return (
        <View
            style={[
                styles.tile,
                { width: size, height: size, backgroundColor: surfaceVariant },
            ]}>
            <PatternCanvas viewBox={VIEW_BOX}>
                {drawing ? renderDrawing(drawing) : renderPlaceholder()}
            </PatternCanvas>
        </View>
    )
}

const styles = StyleSheet.create({
    tile: { borderRadius: radius.chip },
})
