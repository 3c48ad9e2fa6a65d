import { spacing } from '../../theme/metrics'
import { Children, type PropsWithChildren, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

/** Lays buttons out side by side in equal widths. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
    return (
        <View style={styles.row}>
            {Children.map(
                children,
                child => child && <View style={styles.cell}>{child}</View>,
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    cell: { flex: 1 },
})
