import { AppButton } from '../../atoms/AppButton'
import { ButtonRow } from '../../molecules/ButtonRow'
import { ConfirmDialog } from '../../molecules/ConfirmDialog'
import { DoubleTapBlocker } from '../../atoms/DoubleTapBlocker'
import { LevelMeter } from '../../molecules/train/LevelMeter'
import { LiveAttemptList } from './LiveAttemptList'
import { LiveCount } from './LiveCount'
import { LiveNotice } from './LiveNotice'
import type { LiveSetup } from '../../../hooks/train/use-live-setup'
import type { ReactElement } from 'react'
import { RecordProgress } from '../../molecules/train/RecordProgress'
import { ScreenLayout } from '../ScreenLayout'
import { StackActions } from '@react-navigation/native'
import { StatusBadge } from '../../atoms/StatusBadge'
import { formatDuration } from '../../../utils/format-duration'
import { spacing } from '../../../theme/metrics'
import { useLiveExit } from '../../../hooks/train/use-live-exit'
import { useLiveSession } from '../../../hooks/train/use-live-session'
import { useStoreState } from '../../../hooks/use-store-state'
import { useTranslation } from 'react-i18next'
import { useTrickName } from '../../../hooks/use-trick-name'
import { StyleSheet, View } from 'react-native'

interface LiveSessionViewProps {
    setup: LiveSetup
}

export function LiveSessionView({ setup }: LiveSessionViewProps): ReactElement {
    const { t } = useTranslation()
    const getTrickName = useTrickName()
    const session = useLiveSession(setup)
    const state = useStoreState(session.stateStore)
    const exit = useLiveExit(session)
    const { trick, propId } = setup
    const isListening = state.pauseReason === null

    const statusBadge = isListening ? (
        <StatusBadge
            icon="circle-medium"
            iconColor="success"
            labelColor="success"
            label={t('live.listening')}
        />
    ) : (
        <StatusBadge
            icon="pause"
            iconColor="onSurface"
            label={t('live.paused')}
        />
    )
    const buttons = isListening ? (
        <AppButton
            isLarge
            variant="outlined"
            icon="stop"
            label={t('live.stop')}
            onPress={exit.requestExit}
        />
    ) : (
        <ButtonRow>
            <AppButton
                variant="outlined"
                label={t('live.finish')}
                onPress={exit.requestExit}
            />
            <AppButton
                icon="microphone"
                label={t('live.resume')}
                onPress={session.startListening}
            />
        </ButtonRow>
    )

    return (
        <ScreenLayout
            isScrollable={false}
            title={getTrickName(trick, propId)}
            subtitle={`${t(`common.props.${propId}`)} · ${formatDuration(state.elapsedSeconds * 1000)}`}
            actions={statusBadge}
            footer={
                <>
                    {buttons}
                    {/* Stop and Resume replace each other. */}
                    <DoubleTapBlocker key={state.pauseReason} />
                </>
            }>
            <View style={styles.content}>
                <LiveNotice
                    state={state}
                    onRetrySave={session.saveAttempts}
                    onRecalibrate={() =>
                        exit.requestExit(
                            StackActions.replace('Calibration', {
                                propId,
                                trickId: trick.id,
                            }),
                        )
                    }
                />
                <LiveCount state={state} propId={propId} />
                <RecordProgress
                    runningCatches={state.runningCatches}
                    targetCatches={state.targetCatches}
                />
                {isListening && (
                    <LevelMeter levelStore={session.levelStore} height={36} />
                )}
                <LiveAttemptList attempts={state.attempts} />
            </View>
            {exit.isBlocked && (
                <ConfirmDialog
                    title={t('live.unsaved.title')}
                    message={t('live.unsaved.message')}
                    cancelLabel={t('live.unsaved.stay')}
                    confirmLabel={t('live.unsaved.leave')}
                    onCancel={exit.cancelExit}
                    onConfirm={exit.exitWithoutSaving}
                />
            )}
        </ScreenLayout>
    )
}

const styles = StyleSheet.create({
    content: {
        flex: 1,
        // With large fonts the attempt list gives way, so that Stop is never covered.
        overflow: 'hidden',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.sm,
    },
})
