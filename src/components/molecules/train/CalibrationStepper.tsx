import { AppIcon } from '../../atoms/AppIcon'
import { AppText } from '../../atoms/AppText'
import { CALIBRATION_STEP_NAMES } from '../../../models/calibration-state'
import type { ReactElement } from 'react'
import { useAppTheme } from '../../../hooks/use-app-theme'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { radius, spacing } from '../../../theme/metrics'

interface CalibrationStepperProps {
    completedStepCount: number
}

function getStepStatus(
    index: number,
    completedStepCount: number,
): 'complete' | 'current' | 'upcoming' {
    if (index === completedStepCount) {
        return 'current'
    }
    return index < completedStepCount ? 'complete' : 'upcoming'
}

export function CalibrationStepper({
    completedStepCount,
}: CalibrationStepperProps): ReactElement {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const markerStyles = {
        complete: { backgroundColor: colors.success },
        current: { backgroundColor: colors.primary },
        upcoming: { borderWidth: 1, borderColor: colors.outlineVariant },
    }

    return (
        <View style={styles.row}>
            {CALIBRATION_STEP_NAMES.map((stepName, index) => {
                const status = getStepStatus(index, completedStepCount)
                const name = t(`calibration.steps.${stepName}.name`)
                return (
                    <View
                        key={stepName}
                        accessible
                        accessibilityLabel={`${name}: ${t(`calibration.stepStatuses.${status}`)}`}
                        style={styles.step}>
                        <View style={[styles.marker, markerStyles[status]]}>
                            {status === 'complete' ? (
                                <AppIcon
                                    name="check"
                                    color="onPrimary"
                                    size={22}
                                />
                            ) : (
                                <AppText
                                    preset="bodyStrong"
                                    color={
                                        status === 'current'
                                            ? 'onPrimary'
                                            : 'onSurfaceVariant'
                                    }
                                    allowFontScaling={false}>
                                    {index + 1}
                                </AppText>
                            )}
                        </View>
                        <AppText
                            preset="caption"
                            color={
                                status === 'current'
                                    ? 'onSurface'
                                    : 'onSurfaceVariant'
                            }
                            maxFontSizeMultiplier={1.2}>
                            {name}
                        </AppText>
                    </View>
                )
            })}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    step: { flex: 1, alignItems: 'center', gap: spacing.xs },
    marker: {
        width: 36,
        height: 36,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
    },
})
