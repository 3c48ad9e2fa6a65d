import { AppText } from '../atoms/AppText'
import { NoticeBanner } from './NoticeBanner'
import type { ReactElement } from 'react'
import { spacing } from '../../theme/metrics'
import { useTranslation } from 'react-i18next'
import type {
    CalibrationState,
    CalibrationStepName,
} from '../../models/calibration-state'
import { StyleSheet, View } from 'react-native'

interface CalibrationInstructionProps {
    stepName: CalibrationStepName
    /** The reason for a repeat replaces the instruction, which the user has already read. */
    failure?: CalibrationState['failure']
}

export function CalibrationInstruction({
    stepName,
    failure,
}: CalibrationInstructionProps): ReactElement {
    const { t } = useTranslation()
    return (
        <View style={styles.instruction}>
            <AppText role="heading" preset="headline" align="center">
                {t(`calibration.steps.${stepName}.title`)}
            </AppText>
            {failure ? (
                <NoticeBanner
                    isError
                    message={t(`calibration.failures.${failure}.title`)}
                />
            ) : (
                <AppText color="onSurfaceVariant" align="center">
                    {t(`calibration.steps.${stepName}.instruction`)}
                </AppText>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    instruction: { gap: spacing.xs },
})
