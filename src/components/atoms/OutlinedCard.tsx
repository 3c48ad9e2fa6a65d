import type { ReactElement } from 'react'
import { useAppTheme } from '../../hooks/use-app-theme'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { radius, spacing } from '../../theme/metrics'

interface OutlinedCardProps extends ViewProps {
    isHighlighted?: boolean
    /** Removes the vertical padding, for rows that have their own. */
    hasRows?: boolean
}

export function OutlinedCard({
    isHighlighted,
    hasRows,
    style,
    ...viewProps
}: OutlinedCardProps): ReactElement {
    const { colors } = useAppTheme()
    const colorStyle = isHighlighted
        ? {
              backgroundColor: colors.primaryContainer,
              borderColor: colors.primary,
          }
        : {
              backgroundColor: colors.surface,
              borderColor: colors.outlineVariant,
          }

    return (
        <View
            style={[styles.card, hasRows && styles.rowCard, colorStyle, style]}
            {...viewProps}
        />
    )
}

const styles = StyleSheet.create({
    card: { borderWidth: 1, borderRadius: radius.card, padding: spacing.lg },
    rowCard: { paddingVertical: 0 },
})
