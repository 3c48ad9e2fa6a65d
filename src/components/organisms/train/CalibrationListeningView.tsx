import { AppIcon } from '../../atoms/AppIcon'
import { AppText } from '../../atoms/AppText'
import { CALIBRATION_CATCH_COUNT } from '../../../detection/calibration/catch-step'
import { CALIBRATION_DROP_COUNT } from '../../../detection/calibration/drop-step'
import { CalibrationInstruction } from '../../molecules/train/CalibrationInstruction'
import { CalibrationProgress } from '../../molecules/train/CalibrationProgress'
import type { LevelHistory } from '../../../models/level-history'
import { LevelMeter } from '../../molecules/train/LevelMeter'
import { OutlinedCard } from '../../atoms/OutlinedCard'
import type { ReactElement } from 'react'
import type { ReadonlyStore } from '../../../utils/store'
import { SILENCE_DURATION_S } from '../../../detection/calibration/silence-step'
import { spacing } from '../../../theme/metrics'
import { useTranslation } from 'react-i18next'
import type {
    CalibrationState,
    ListeningStepName,
} from '../../../models/calibration-state'
import { StyleSheet, View } from 'react-native'

interface CalibrationListeningViewProps {
    stepName: ListeningStepName
    state: CalibrationState
    levelStore: ReadonlyStore<LevelHistory>
}

const STEP_TARGETS: Record<ListeningStepName, number> = {
    silence: SILENCE_DURATION_S,
    catches: CALIBRATION_CATCH_COUNT,
    drops: CALIBRATION_DROP_COUNT,
}

export function CalibrationListeningView({
    stepName,
    state,
    levelStore,
}: CalibrationListeningViewProps): ReactElement {
    const { t } = useTranslation()
    return (
        <>
            <View style={styles.step}>
                <CalibrationInstruction
                    stepName={stepName}
                    failure={state.failure}
                />
                <CalibrationProgress
                    countdownSeconds={
                        state.phase === 'countdown'
                            ? state.countdownSeconds
                            : null
                    }
                    progress={state.progress}
                    target={STEP_TARGETS[stepName]}
                />
            </View>
            <OutlinedCard style={styles.meterCard}>
                <AppText preset="label" color="onSurfaceVariant">
                    {t('calibration.meter')}
                </AppText>
                <LevelMeter levelStore={levelStore} height={52} />
            </OutlinedCard>
            <View style={styles.privacy}>
                <AppIcon
                    name="lock-outline"
                    color="onSurfaceVariant"
                    size={16}
                />
                <AppText
                    preset="caption"
                    color="onSurfaceVariant"
                    style={styles.privacyText}>
                    {t('calibration.privacy')}
                </AppText>
            </View>
        </>
    )
}

const styles = StyleSheet.create({
    step: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.sm },
    meterCard: { padding: spacing.md, paddingBottom: spacing.sm },
    privacy: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
    },
    privacyText: { flexShrink: 1 },
})
