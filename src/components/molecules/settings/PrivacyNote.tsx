import { AppText } from '../../atoms/AppText'
import type { ReactElement } from 'react'
import { spacing } from '../../../theme/metrics'
import { AppIcon, type IconName } from '../../atoms/AppIcon'
import { StyleSheet, View } from 'react-native'

interface PrivacyNoteProps {
    icon: IconName
    text: string
}

export function PrivacyNote({ icon, text }: PrivacyNoteProps): ReactElement {
    return (
        <View style={styles.note}>
            <AppIcon name={icon} color="success" />
            <AppText
                preset="caption"
                color="onSurfaceVariant"
                style={styles.text}>
                {text}
            </AppText>
        </View>
    )
}

const styles = StyleSheet.create({
    note: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xs,
    },
    text: { flex: 1 },
})
