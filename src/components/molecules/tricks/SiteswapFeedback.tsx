import { AppIcon } from '../../atoms/AppIcon'
import { AppText } from '../../atoms/AppText'
import { ChoiceChip } from '../../atoms/ChoiceChip'
import type { ReactElement } from 'react'
import type { SiteswapInput } from '../../../models/trick-form'
import { spacing } from '../../../theme/metrics'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

/** A longer reordering does not fit on one line of its chip. */
const MAX_SHOWN_REORDERING_LENGTH = 20

const STATUS_APPEARANCES = {
    empty: { icon: 'information-outline', color: 'onSurfaceVariant' },
    valid: { icon: 'check-circle', color: 'success' },
    unvalidated: { icon: 'alert-outline', color: 'primary' },
} as const

interface SiteswapFeedbackProps {
    input: SiteswapInput
    onUseReordering: (siteswap: string) => void
}

/** The status of an accepted siteswap, or the valid reordering of one with a collision. */
export function SiteswapFeedback({
    input,
    onUseReordering,
}: SiteswapFeedbackProps): ReactElement | null {
    const { t } = useTranslation()

    if (input.status !== 'invalid') {
        const { icon, color } = STATUS_APPEARANCES[input.status]
        return (
            <View style={styles.status}>
                <AppIcon name={icon} color={color} size={18} />
                <AppText
                    accessibilityLiveRegion="polite"
                    preset="caption"
                    color={color}
                    style={styles.statusText}>
                    {t(`tricks.siteswap.${input.status}`)}
                </AppText>
            </View>
        )
    }
    if (input.reason !== 'collision' || input.reordering === null) {
        return null
    }
    const siteswap = input.reordering
    return (
        <View style={styles.reordering}>
            <ChoiceChip
                role="button"
                icon="auto-fix"
                label={
                    siteswap.length > MAX_SHOWN_REORDERING_LENGTH
                        ? t('tricks.siteswap.useLongReordering')
                        : t('tricks.siteswap.useReordering', { siteswap })
                }
                onPress={() => onUseReordering(siteswap)}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    status: {
        flexDirection: 'row',
        gap: spacing.xs,
        paddingHorizontal: spacing.xs,
    },
    statusText: { flex: 1 },
    reordering: { alignItems: 'flex-start' },
})
