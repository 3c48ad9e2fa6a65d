import { AppText } from '../atoms/AppText'
import type { ColorName } from '../../theme/colors'
import { spacing } from '../../theme/metrics'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

export interface StatFigureProps {
    label: string
    /** Null shows a dash. */
    value: string | number | null
    color?: ColorName
    /** Follows the value, such as a unit or a date. */
    detail?: string
    icon?: ReactNode
}

export function StatFigure({
    label,
    value,
    color,
    detail,
    icon,
}: StatFigureProps): ReactElement {
    const valueText = value ?? '–'
    return (
        <View
            accessible
            accessibilityLabel={`${label}: ${valueText} ${detail ?? ''}`.trim()}
            style={styles.figure}>
            <AppText preset="label" color="onSurfaceVariant">
                {label}
            </AppText>
            <View style={styles.line}>
                {icon && <View style={styles.icon}>{icon}</View>}
                <AppText
                    preset="figure"
                    color={value === null ? 'onSurfaceVariant' : color}>
                    {valueText}
                </AppText>
                {detail !== undefined && (
                    <AppText preset="caption" color="onSurfaceVariant">
                        {detail}
                    </AppText>
                )}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    figure: { flexGrow: 1, flexShrink: 1, gap: 2 },
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: spacing.xs,
    },
    icon: { alignSelf: 'center' },
})
