import { OutlinedCard } from '../atoms/OutlinedCard'
import type { ReactElement } from 'react'
import { spacing } from '../../theme/metrics'
import { StatFigure, type StatFigureProps } from './StatFigure'
import { StyleSheet, View } from 'react-native'

interface StatTilesProps {
    figures: StatFigureProps[]
}

/** A row of outlined tiles, which wraps with large fonts. */
export function StatTiles({ figures }: StatTilesProps): ReactElement {
    return (
        <View style={styles.row}>
            {figures.map(figure => (
                <OutlinedCard
                    key={figure.label}
                    style={[
                        styles.tile,
                        { minWidth: `${84 / figures.length}%` },
                    ]}>
                    <StatFigure {...figure} />
                </OutlinedCard>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tile: { flexGrow: 1, padding: spacing.md },
})
