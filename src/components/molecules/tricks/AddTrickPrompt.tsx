import { AppIcon } from '../../atoms/AppIcon'
import { AppPressable } from '../../atoms/AppPressable'
import { AppText } from '../../atoms/AppText'
import { OutlinedCard } from '../../atoms/OutlinedCard'
import type { ReactElement } from 'react'
import { spacing } from '../../../theme/metrics'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

interface AddTrickPromptProps {
    onPress: () => void
}

/** The content of the Custom section while it has no tricks. */
export function AddTrickPrompt({ onPress }: AddTrickPromptProps): ReactElement {
    const { t } = useTranslation()
    const title = t('tricks.list.noCustomTricks.title')
    const message = t('tricks.list.noCustomTricks.message')

    return (
        <AppPressable
            accessibilityLabel={title}
            accessibilityHint={message}
            onPress={() => onPress()}>
            <OutlinedCard style={styles.card}>
                <View style={styles.icon}>
                    <AppIcon name="playlist-plus" size={32} />
                </View>
                <View style={styles.texts}>
                    <AppText preset="bodyStrong" color="primary">
                        {title}
                    </AppText>
                    <AppText preset="caption" color="onSurfaceVariant">
                        {message}
                    </AppText>
                </View>
            </OutlinedCard>
        </AppPressable>
    )
}

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingVertical: spacing.md,
    },
    icon: { padding: spacing.sm },
    texts: { flex: 1 },
})
