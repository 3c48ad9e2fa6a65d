import { PatternAnimation } from '../../src/components/organisms/patterns/PatternAnimation'
import type { PropId } from '../../src/models/prop'
import type { Trick } from '../../src/models/trick'
import { Button, StyleSheet, View } from 'react-native'
import { Profiler, type ReactElement, useState } from 'react'

interface PatternStageProps {
    trick: Pick<Trick, 'id' | 'siteswap'>
    propId: PropId
}

/** A running animation. It sets a performance mark on each React commit, for the benchmark. */
export function PatternStage({
    trick,
    propId,
}: PatternStageProps): ReactElement {
    const [isPlaying, setIsPlaying] = useState(true)
    return (
        <View style={styles.stage}>
            <Profiler
                id="animation"
                onRender={() => performance.mark('react-commit')}>
                <PatternAnimation
                    trick={trick}
                    propId={propId}
                    isPlaying={isPlaying}
                    accessibilityLabel={trick.id}
                />
            </Profiler>
            <Button
                title={isPlaying ? 'Pause' : 'Play'}
                onPress={() => setIsPlaying(!isPlaying)}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    stage: { width: 320, height: 300 },
})
