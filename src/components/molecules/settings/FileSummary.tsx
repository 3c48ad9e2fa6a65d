import { AppIcon } from '../../atoms/AppIcon'
import { AppText } from '../../atoms/AppText'
import type { ReactElement } from 'react'
import { spacing } from '../../../theme/metrics'
import { StyleSheet, View } from 'react-native'

interface FileSummaryProps {
    fileName: string
    detail: string
}

export function FileSummary({
    fileName,
    detail,
}: FileSummaryProps): ReactElement {
    return (
        <View accessible style={styles.row}>
            <AppIcon name="file-document-outline" color="secondary" size={28} />
            <View style={styles.texts}>
                {fileName !== '' && (
                    <AppText preset="captionStrong" numberOfLines={2}>
                        {fileName}
                    </AppText>
                )}
                <AppText preset="caption" color="onSurfaceVariant">
                    {detail}
                </AppText>
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    texts: { flex: 1, gap: 2 },
})
