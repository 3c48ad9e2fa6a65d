import { PatternPlaceholder } from '../../src/components/molecules/patterns/PatternPlaceholder'
import { PatternScene } from '../../src/components/molecules/patterns/PatternScene'
import type { PropId } from '../../src/models/prop'
import type { ReactElement } from 'react'
import { SiteswapDiagram } from '../../src/components/organisms/patterns/SiteswapDiagram'
import { TrickThumbnail } from '../../src/components/molecules/patterns/TrickThumbnail'
import { createTrickTimeline } from '../../src/catalogue/trick-timeline'
import { spacing } from '../../src/theme/metrics'
import { useAppTheme } from '../../src/hooks/use-app-theme'
import { MAX_PROP_COUNT, type Trick } from '../../src/models/trick'
import { StyleSheet, Text, View } from 'react-native'

interface FrameRowProps {
    trick: Pick<Trick, 'id' | 'siteswap'>
    propId: PropId
    frameCount: number
}

/** A trick's thumbnail, its diagram and evenly spaced frames of one period; without a pattern, the placeholders. */
export function FrameRow({
    trick,
    propId,
    frameCount,
}: FrameRowProps): ReactElement {
    const { colors } = useAppTheme()
    const timeline = createTrickTimeline(trick, propId)
    return (
        <View style={[styles.row, { borderColor: colors.outlineVariant }]}>
            <View style={styles.heading}>
                <TrickThumbnail trick={trick} />
                <Text style={{ color: colors.onSurface }}>{trick.id}</Text>
                <SiteswapDiagram
                    siteswap={trick.siteswap}
                    accessibilityLabel="Diagram"
                />
            </View>
            {Array.from({ length: frameCount }, (_, index) => (
                <View key={index} style={styles.frame}>
                    {timeline ? (
                        <PatternScene
                            timeline={timeline}
                            initialBeat={(index / frameCount) * timeline.period}
                            isPlaying={false}
                            speed={1}
                            accessibilityLabel={`Frame ${index}`}
                        />
                    ) : (
                        <PatternPlaceholder
                            propCount={(index % MAX_PROP_COUNT) + 1}
                        />
                    )}
                </View>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', padding: spacing.xs, borderBottomWidth: 1 },
    heading: { flex: 1.2, alignItems: 'center' },
    frame: { flex: 1, aspectRatio: 0.85 },
})
