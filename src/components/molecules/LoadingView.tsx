import type { ReactElement } from 'react'
import { spacing } from '../../theme/metrics'
import { useAppTheme } from '../../hooks/use-app-theme'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'

export function LoadingView(): ReactElement {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    return (
        <ActivityIndicator
            size="large"
            color={colors.primary}
            accessibilityLabel={t('common.loading')}
            style={styles.indicator}
        />
    )
}

const styles = StyleSheet.create({
    indicator: { flexGrow: 1, padding: spacing.xxl },
})
