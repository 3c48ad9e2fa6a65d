import type { AppServices } from '../../types/app-services'
import { FRAME_DURATION_MS } from '../../detection/audio-format'
import { createMicrophone } from './microphone'
import { deriveCalibration } from '../../detection/calibration/derive-calibration'
import type {
    CalibrationFailure,
    CalibrationStep,
} from '../../detection/calibration/calibration-step'
import type {
    CalibrationState,
    ListeningStepName,
} from '../../models/calibration-state'
import {
    type CatchMeasurement,
    createCatchStep,
} from '../../detection/calibration/catch-step'
import {
    type DropMeasurement,
    createDropStep,
} from '../../detection/calibration/drop-step'
import {
    type LevelHistory,
    SILENT_LEVEL_HISTORY,
    appendLevel,
} from '../../models/level-history'
import { type ReadonlyStore, createStore } from '../../utils/store'
import {
    type SilenceMeasurement,
    createSilenceStep,
} from '../../detection/calibration/silence-step'

/** Long enough to read the instruction and pick up the props. */
const COUNTDOWN_MS = 4000
/** Long enough to move the phone or silence the room as well. */
const REPEAT_COUNTDOWN_MS = 9000
/** After this many failures in a row the flow waits for a tap, so that a forgotten phone stops listening. */
const MAX_FAILURE_COUNT = 3

export interface CalibrationFlow {
    stateStore: ReadonlyStore<CalibrationState>
    levelStore: ReadonlyStore<LevelHistory>
    /** Starts the silence step, or the current step again. */
    startStep(): void
    /** Has no effect before the drop step. */
    finishWithoutDrops(): void
    closeMicrophone(): void
}

/** Runs the listening steps hands-free. It stores nothing, so cancelling keeps the previous calibration. */
export function createCalibrationFlow(services: AppServices): CalibrationFlow {
    const levelStore = createStore(SILENT_LEVEL_HISTORY)
    const stateStore = createStore<CalibrationState>({
        stepName: 'prop',
        phase: 'waiting',
        countdownSeconds: 0,
        progress: 0,
        failure: null,
        calibration: null,
    })
    const { getState, updateState } = stateStore
    const microphone = createMicrophone(services, {
        onFrame: processFrame,
        onLost: () => updateState({ phase: 'waiting', failure: 'interrupted' }),
    })
    let silence: SilenceMeasurement | null = null
    let catches: CatchMeasurement | null = null
    let processStepFrame: ((frame: Int16Array) => void) | null = null
    let countdownMs = 0
    let failureCount = 0

    function processFrame(frame: Int16Array): void {
        countdownMs -= FRAME_DURATION_MS
        if (countdownMs > 0) {
            updateState({ countdownSeconds: Math.ceil(countdownMs / 1000) })
        } else {
            processStepFrame?.(frame)
        }
    }

    function runStep<Result>(
        stepName: ListeningStepName,
        step: CalibrationStep<Result>,
        onResult: (result: Result) => void,
    ): void {
        processStepFrame = frame => {
            const { level, progress, outcome } = step.processFrame(frame)
            const hasCountedSound =
                stepName !== 'silence' && progress > getState().progress
            levelStore.updateState(
                appendLevel(levelStore.getState(), level, hasCountedSound),
            )
            updateState({ phase: 'listening', progress, failure: null })
            if (outcome?.status === 'ok') {
                failureCount = 0
                services.tonePlayer.playTone('attempt_end')
                onResult(outcome.result)
            } else if (outcome) {
                handleFailure(outcome.reason)
            }
        }
        countdownMs = failureCount > 0 ? REPEAT_COUNTDOWN_MS : COUNTDOWN_MS
        levelStore.updateState(SILENT_LEVEL_HISTORY)
        updateState({
            stepName,
            phase: 'countdown',
            countdownSeconds: countdownMs / 1000,
            progress: 0,
        })
        microphone.open()
    }

    /** Runs the first step that has no measurement yet. */
    function runNextStep(): void {
        if (!silence) {
            runStep('silence', createSilenceStep(), result => {
                silence = result
                runNextStep()
            })
        } else if (!catches) {
            runStep('catches', createCatchStep(silence), result => {
                catches = result
                runNextStep()
            })
        } else {
            runStep('drops', createDropStep(silence, catches), finishFlow)
        }
    }

    function handleFailure(failure: CalibrationFailure): void {
        failureCount++
        updateState({ failure })
        if (failure === 'dropsNotHeard' || failureCount >= MAX_FAILURE_COUNT) {
            microphone.close()
            updateState({ phase: 'waiting' })
        } else {
            runNextStep()
        }
    }

    function finishFlow(drops: DropMeasurement | null): void {
        if (silence && catches) {
            microphone.close()
            updateState({
                phase: 'waiting',
                calibration: deriveCalibration({ silence, catches, drops }),
            })
        }
    }

    function startStep(): void {
        failureCount = 0
        updateState({ failure: null })
        runNextStep()
    }

    return {
        stateStore,
        levelStore,
        startStep,
        finishWithoutDrops: () => finishFlow(null),
        closeMicrophone: microphone.close,
    }
}
