import { AppText } from '../../atoms/AppText'
import type { ColorName } from '../../../theme/colors'
import { spacing } from '../../../theme/metrics'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

interface RowContentProps {
    icon: ReactNode
    label: string
    labelColor?: ColorName
    hint?: string
    /** Shown at the trailing edge. */
    children?: ReactNode
}

/** The layout of a row in a card of settings. */
export function RowContent({
    icon,
    label,
    labelColor,
    hint,
    children,
}: RowContentProps): ReactElement {
    return (
        <View style={styles.row}>
            {icon}
            <View style={styles.texts}>
                <AppText color={labelColor}>{label}</AppText>
                {hint !== undefined && (
                    <AppText preset="caption" color="onSurfaceVariant">
                        {hint}
                    </AppText>
                )}
            </View>
            {children && <View style={styles.trailing}>{children}</View>}
        </View>
    )
}

const styles = StyleSheet.create({
    row: {
        minHeight: 52,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingVertical: spacing.md,
    },
    texts: { flex: 1 },
    trailing: {
        maxWidth: '45%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
    },
})
