import { AppText } from '../../atoms/AppText'
import type { Trick } from '../../../models/trick'
import { TrickThumbnail } from '../patterns/TrickThumbnail'
import { spacing } from '../../../theme/metrics'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

interface TrickHeadingRowProps {
    trick: Trick
    name: string
    detail: string
    /** Shown at the trailing edge. */
    children?: ReactNode
}

/** The thumbnail and the name of a trick, above one line of detail. */
export function TrickHeadingRow({
    trick,
    name,
    detail,
    children,
}: TrickHeadingRowProps): ReactElement {
    return (
        <View style={styles.row}>
            <TrickThumbnail trick={trick} size={40} />
            <View style={styles.texts}>
                <AppText preset="bodyStrong" numberOfLines={2}>
                    {name}
                </AppText>
                <AppText preset="caption" color="onSurfaceVariant">
                    {detail}
                </AppText>
            </View>
            {children}
        </View>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingVertical: spacing.md,
    },
    texts: { flex: 1, marginLeft: spacing.sm, marginRight: spacing.xs },
})
