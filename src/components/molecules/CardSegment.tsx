import { useAppTheme } from '../../hooks/use-app-theme'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '../../theme/metrics'

interface CardSegmentProps {
    index: number
    rowCount: number
    children: ReactNode
}

/** One row of an outlined card with dividers. Rows are separate views, so a list can virtualize them. */
export function CardSegment({
    index,
    rowCount,
    children,
}: CardSegmentProps): ReactElement {
    const { colors } = useAppTheme()
    const isFirst = index === 0
    const isLast = index === rowCount - 1
    const borderStyle = { borderColor: colors.outlineVariant }

    return (
        <View
            style={[
                styles.segment,
                isFirst && styles.first,
                isLast && styles.last,
                borderStyle,
                { backgroundColor: colors.surface },
            ]}>
            <View style={[!isFirst && styles.divider, borderStyle]}>
                {children}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    segment: {
        borderLeftWidth: 1,
        borderRightWidth: 1,
        paddingHorizontal: spacing.lg,
    },
    first: {
        borderTopWidth: 1,
        borderTopLeftRadius: radius.card,
        borderTopRightRadius: radius.card,
    },
    last: {
        borderBottomWidth: 1,
        borderBottomLeftRadius: radius.card,
        borderBottomRightRadius: radius.card,
    },
    divider: { borderTopWidth: 1 },
})
