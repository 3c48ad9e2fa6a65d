import { AppText } from '../../atoms/AppText'
import type { ReactElement } from 'react'
import { spacing } from '../../../theme/metrics'
import { useAnnouncement } from '../../../hooks/use-announcement'
import { useTranslation } from 'react-i18next'
import type {
    CalibrationState,
    CalibrationStepName,
} from '../../../models/calibration-state'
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
    const title = failure
        ? t(`calibration.failures.${failure}.title`)
        : t(`calibration.steps.${stepName}.title`)
    const message = failure
        ? t(`calibration.failures.${failure}.message`)
        : t(`calibration.steps.${stepName}.instruction`)

    // The steps advance without a touch, so a screen reader would not notice them. The speech falls in the countdown.
    useAnnouncement(title)

    return (
        <View style={styles.instruction}>
            <AppText
                role="heading"
                preset="headline"
                color={failure ? 'error' : 'onSurface'}
                align="center">
                {title}
            </AppText>
            <AppText color="onSurfaceVariant" align="center">
                {message}
            </AppText>
        </View>
    )
}

const styles = StyleSheet.create({
    instruction: { gap: spacing.xs },
})
