import { AppButton } from '../../components/atoms/AppButton'
import { CALIBRATION_STEP_NAMES } from '../../models/calibration-state'
import { CalibrationListeningView } from '../../components/organisms/train/CalibrationListeningView'
import { CalibrationPropView } from '../../components/organisms/train/CalibrationPropView'
import { CalibrationStepper } from '../../components/molecules/train/CalibrationStepper'
import { MessageView } from '../../components/molecules/MessageView'
import { SaveCalibrationButton } from '../../components/organisms/train/SaveCalibrationButton'
import { ScreenLayout } from '../../components/organisms/ScreenLayout'
import type { StackScreenProps } from '../../types/navigation'
import { useCalibrationFlow } from '../../hooks/train/use-calibration-flow'
import { useStoreState } from '../../hooks/use-store-state'
import { useTranslation } from 'react-i18next'
import { type ReactElement, useState } from 'react'

export function CalibrationScreen({
    navigation,
    route,
}: StackScreenProps<'Calibration'>): ReactElement {
    const { t } = useTranslation()
    const flow = useCalibrationFlow()
    const state = useStoreState(flow.stateStore)
    const [propId, setPropId] = useState(route.params.propId)
    const { stepName, phase, failure, calibration } = state

    function renderLayout(
        content: ReactElement,
        footer?: ReactElement,
    ): ReactElement {
        return (
            <ScreenLayout
                title={t(`calibration.titles.${propId}`)}
                onClose={navigation.goBack}
                footer={footer}>
                <CalibrationStepper
                    completedStepCount={
                        calibration
                            ? CALIBRATION_STEP_NAMES.length
                            : CALIBRATION_STEP_NAMES.indexOf(stepName)
                    }
                />
                {content}
            </ScreenLayout>
        )
    }

    if (calibration) {
        return renderLayout(
            <MessageView
                icon="check"
                title={t('calibration.complete.title')}
                message={t('calibration.complete.message')}
            />,
            <SaveCalibrationButton
                propId={propId}
                calibration={calibration}
                trickId={route.params.trickId}
            />,
        )
    }
    if (stepName === 'prop') {
        return renderLayout(
            <CalibrationPropView propId={propId} onSelect={setPropId} />,
            <AppButton
                label={t('calibration.begin')}
                onPress={flow.startStep}
            />,
        )
    }
    if (phase === 'waiting' && failure) {
        return renderLayout(
            <MessageView
                icon={failure === 'interrupted' ? 'pause' : 'ear-hearing-off'}
                title={t(`calibration.failures.${failure}.title`)}
                message={t(`calibration.failures.${failure}.message`)}>
                {failure === 'dropsNotHeard' && (
                    <AppButton
                        variant="outlined"
                        label={t('calibration.finishAnyway')}
                        onPress={flow.finishWithoutDrops}
                    />
                )}
            </MessageView>,
            <AppButton
                label={t('calibration.restartStep')}
                onPress={flow.startStep}
            />,
        )
    }
    return renderLayout(
        <CalibrationListeningView
            stepName={stepName}
            state={state}
            levelStore={flow.levelStore}
        />,
        <AppButton
            variant="outlined"
            label={t('calibration.restartStep')}
            onPress={flow.startStep}
        />,
    )
}
