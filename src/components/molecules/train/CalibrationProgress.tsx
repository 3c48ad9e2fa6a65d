import { AppText } from '../../atoms/AppText'
import { FittedNumber } from '../../atoms/FittedNumber'
import type { ReactElement } from 'react'
import { range } from 'd3-array'
import { useAppTheme } from '../../../hooks/use-app-theme'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '../../../theme/metrics'

interface CalibrationProgressProps {
    /** Null once the step is listening. */
    countdownSeconds: number | null
    progress: number
    target: number
}

export function CalibrationProgress({
    countdownSeconds,
    progress,
    target,
}: CalibrationProgressProps): ReactElement {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const isListening = countdownSeconds === null
    const caption = isListening
        ? t('calibration.target', { target })
        : t('calibration.countdown')

    return (
        <View style={styles.container}>
            <FittedNumber
                value={countdownSeconds ?? progress}
                color={isListening ? 'primary' : 'onSurfaceVariant'}
                accessibilityLabel={`${countdownSeconds ?? progress} ${caption}`}
            />
            <AppText
                aria-hidden
                preset="title"
                color="onSurfaceVariant"
                align="center">
                {caption}
            </AppText>
            <View style={styles.dots}>
                {range(target).map(index => (
                    <View
                        key={index}
                        style={[
                            styles.dot,
                            {
                                backgroundColor:
                                    index < progress
                                        ? colors.primary
                                        : colors.outlineVariant,
                            },
                        ]}
                    />
                ))}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, minHeight: 118, maxHeight: 230, gap: spacing.sm },
    dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
    dot: { width: 18, height: 18, borderRadius: radius.pill },
})
