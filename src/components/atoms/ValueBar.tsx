import type { ColorName } from '../../theme/colors'
import type { ReactElement } from 'react'
import { radius } from '../../theme/metrics'
import { useAppTheme } from '../../hooks/use-app-theme'
import { StyleSheet, View } from 'react-native'

interface ValueBarProps {
    value: number
    /** The value that fills the bar. */
    maxValue: number
    color?: ColorName
}

export function ValueBar({
    value,
    maxValue,
    color = 'primary',
}: ValueBarProps): ReactElement {
    const { colors } = useAppTheme()
    const percentage =
        maxValue > 0 ? Math.min(100, (100 * value) / maxValue) : 0
    return (
        <View style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
            <View
                style={[
                    styles.bar,
                    { width: `${percentage}%`, backgroundColor: colors[color] },
                ]}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    bar: { height: 8, borderRadius: radius.pill, overflow: 'hidden' },
})
