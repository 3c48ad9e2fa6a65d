import { AppText } from '../atoms/AppText'
import { spacing } from '../../theme/metrics'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

interface SectionHeaderProps {
    title: string
    action?: ReactNode
}

export function SectionHeader({
    title,
    action,
}: SectionHeaderProps): ReactElement {
    return (
        <View style={[styles.header, action ? styles.withAction : null]}>
            <AppText
                role="heading"
                preset="label"
                color="onSurfaceVariant"
                style={styles.title}>
                {title}
            </AppText>
            {action}
        </View>
    )
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingTop: spacing.xs,
    },
    // Offsets the height of the action's touch target.
    withAction: { marginVertical: -spacing.md },
    title: { flex: 1 },
})
