import { AppText } from '../../atoms/AppText'
import type { ReactElement } from 'react'
import { ValueBar } from '../../atoms/ValueBar'
import { spacing } from '../../../theme/metrics'
import { useAppTheme } from '../../../hooks/use-app-theme'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

interface TaskProgressProps {
    label: string
    /** From 0 to 1. */
    fraction: number
}

/** The system animates the spinner, so it also turns while the JavaScript thread is busy. */
export function TaskProgress({
    label,
    fraction,
}: TaskProgressProps): ReactElement {
    const { colors } = useAppTheme()
    return (
        <View
            accessible
            role="progressbar"
            accessibilityLabel={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(fraction * 100)}
            style={styles.container}>
            <ActivityIndicator
                aria-hidden
                size="large"
                color={colors.primary}
            />
            <AppText color="onSurfaceVariant" align="center">
                {label}
            </AppText>
            <ValueBar value={fraction} maxValue={1} />
        </View>
    )
}

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        width: '100%',
        maxWidth: 280,
        alignSelf: 'center',
        justifyContent: 'center',
        gap: spacing.lg,
        paddingVertical: spacing.xl,
    },
})
