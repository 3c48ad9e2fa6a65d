import type { LevelHistory } from '../../../models/level-history'
import type { ReactElement } from 'react'
import type { ReadonlyStore } from '../../../utils/store'
import { View } from 'react-native'
import { useAppTheme } from '../../../hooks/use-app-theme'
import { useLayoutSize } from '../../../hooks/use-layout-size'
import { useStoreState } from '../../../hooks/use-store-state'
import Svg, { Path } from 'react-native-svg'

interface LevelMeterProps {
    levelStore: ReadonlyStore<LevelHistory>
    height: number
}

const BAR_WIDTH = 4

/** The recent sound level, with counted sounds highlighted. It is the only component that renders per audio frame. */
export function LevelMeter({
    levelStore,
    height,
}: LevelMeterProps): ReactElement {
    const { colors } = useAppTheme()
    const { samples } = useStoreState(levelStore)
    const { width, onLayout } = useLayoutSize()

    function buildBarPath(isCounted: boolean): string {
        return samples
            .map((sample, index) => {
                const x = ((index + 0.5) * width) / samples.length
                const length = Math.max(
                    0.1,
                    sample.level * (height - BAR_WIDTH),
                )
                return sample.isCounted === isCounted
                    ? `M${x} ${(height - length) / 2}v${length}`
                    : ''
            })
            .join('')
    }

    return (
        <View aria-hidden onLayout={onLayout} style={{ height }}>
            <Svg
                width={width}
                height={height}
                strokeWidth={BAR_WIDTH}
                strokeLinecap="round">
                <Path d={buildBarPath(false)} stroke={colors.outline} />
                <Path d={buildBarPath(true)} stroke={colors.primary} />
            </Svg>
        </View>
    )
}
