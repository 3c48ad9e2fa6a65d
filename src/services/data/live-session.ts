import type { AppServices } from '../../types/app-services'
import type { DetectedAttempt } from '../../detection/catch-counter'
import type { LiveSetup } from './live-setup'
import type { Reminders } from '../../types/reminders'
import { createLiveCounter } from './live-counter'
import { createMicrophone } from './microphone'
import { createSessionRecorder } from './session-recorder'
import {
    type LevelHistory,
    SILENT_LEVEL_HISTORY,
    appendLevel,
} from '../../models/level-history'
import type {
    LiveAttempt,
    LiveState,
    PauseReason,
} from '../../models/live-state'
import { type ReadonlyStore, createStore } from '../../utils/store'
import {
    findBestValue,
    findNewRecord,
    findTargetPropId,
} from '../../utils/new-records'

/** Longer than a spoken result; catches in this period are lost. */
const ANNOUNCEMENT_MUTE_MS = 3000

export interface LiveSessionOptions {
    setup: LiveSetup
    reminders: Reminders
    /** Returns the text that a screen reader speaks when `attempt` ends. */
    describeAttempt: (attempt: LiveAttempt) => string
    onSaved: () => void
}

export interface LiveSession {
    stateStore: ReadonlyStore<LiveState>
    /** Changes on every audio frame, so only the level meter subscribes. */
    levelStore: ReadonlyStore<LevelHistory>
    startListening(): void
    /** Releases the microphone and saves the running attempt. */
    pauseSession(pauseReason: PauseReason): void
    /** Pauses and ends the session, and returns whether everything is saved. */
    stopSession(): Promise<boolean>
    /** Returns whether everything is saved. */
    saveAttempts(): Promise<boolean>
    getRecordedSessionId(): string | null
}

export function createLiveSession(
    services: AppServices,
    { setup, reminders, describeAttempt, onSaved }: LiveSessionOptions,
): LiveSession {
    const { clock, haptics, screenReader, tonePlayer } = services
    const { propId } = setup
    const bests = [...setup.bests]
    const recorder = createSessionRecorder(services, {
        trickId: setup.trick.id,
        propId,
    })
    const microphone = createMicrophone(services, {
        onFrame: processFrame,
        onLost: pauseSession,
    })
    const levelStore = createStore(SILENT_LEVEL_HISTORY)
    const stateStore = createStore<LiveState>({
        pauseReason: null,
        elapsedSeconds: 0,
        runningCatches: null,
        runningDurationMs: 0,
        attempts: [],
        targetCatches: findTargetCatches(),
        isRoomTooLoud: false,
        isTapAudible: false,
        hasUnsavedAttempts: false,
    })
    const { getState, updateState } = stateStore
    let counter = createLiveCounter(haptics, setup)
    let isScreenReaderEnabled = false
    let reminderDateToCancel: string | null = null

    function findTargetCatches(): number | null {
        return findBestValue(bests, 'catches', findTargetPropId(bests, propId))
    }

    async function saveAttempts(): Promise<boolean> {
        try {
            await recorder.writeQueue()
        } catch {
            updateState({ hasUnsavedAttempts: true })
            return false
        }
        if (reminderDateToCancel !== null) {
            reminders.cancel(reminderDateToCancel)
            reminderDateToCancel = null
        }
        updateState({ hasUnsavedAttempts: false })
        onSaved()
        return true
    }

    function completeAttempt(detectedAttempt: DetectedAttempt): LiveAttempt {
        const { catches, durationMs } = detectedAttempt
        const result = { propId, catches, durationMs }
        const attempt = {
            catches,
            durationMs,
            newRecord: findNewRecord(result, 'catches', bests),
        }
        const { attempts } = getState()
        if (attempts.length === 0) {
            reminderDateToCancel = recorder.getSession().localDate
        }
        bests.push(result)
        recorder.recordAttempt(detectedAttempt)
        saveAttempts()
        updateState({
            attempts: [...attempts, attempt],
            targetCatches: findTargetCatches(),
        })
        return attempt
    }

    function announceAttempt(attempt: LiveAttempt): void {
        tonePlayer.playTone(attempt.newRecord ? 'new_record' : 'attempt_end')
        if (isScreenReaderEnabled) {
            counter.muteInput(ANNOUNCEMENT_MUTE_MS)
            screenReader.announceText(describeAttempt(attempt))
        }
    }

    function processFrame(frame: Int16Array): void {
        const update = counter.processFrame(frame)
        levelStore.updateState(
            appendLevel(
                levelStore.getState(),
                update.level,
                update.hasNewCatch,
            ),
        )
        if (update.endedAttempt) {
            announceAttempt(completeAttempt(update.endedAttempt))
        }
        const elapsedMs = clock.getTimeMs() - recorder.getSession().startedAt
        updateState({
            elapsedSeconds: Math.max(0, Math.floor(elapsedMs / 1000)),
            runningCatches: update.runningAttempt?.catches ?? null,
            runningDurationMs: update.runningAttempt?.durationMs ?? 0,
            isRoomTooLoud: update.isRoomTooLoud,
            isTapAudible: getState().isTapAudible || update.isTapAudible,
        })
        if (!update.runningAttempt && recorder.hasIdleTimeoutElapsed()) {
            pauseSession('idle')
        }
    }

    function pauseSession(pauseReason: PauseReason): void {
        if (getState().pauseReason !== null) {
            return
        }
        microphone.close()
        const runningAttempt = counter.finishAttempt()
        if (runningAttempt) {
            completeAttempt(runningAttempt)
        }
        levelStore.updateState(SILENT_LEVEL_HISTORY)
        updateState({ pauseReason, runningCatches: null, isRoomTooLoud: false })
    }

    function resumeSession(): void {
        recorder.resumeSession()
        if (recorder.getSession().id !== recorder.getRecordedSessionId()) {
            updateState({ attempts: [] })
        }
        const hapticsOn = setup.hapticsOn && !getState().isTapAudible
        counter = createLiveCounter(haptics, { ...setup, hapticsOn })
        updateState({ pauseReason: null })
    }

    function startListening(): void {
        if (getState().pauseReason !== null) {
            resumeSession()
        }
        screenReader.isEnabled().then(isEnabled => {
            isScreenReaderEnabled = isEnabled
        })
        microphone.open()
    }

    function stopSession(): Promise<boolean> {
        pauseSession('stopped')
        recorder.endSession()
        return saveAttempts()
    }

    return {
        stateStore,
        levelStore,
        startListening,
        pauseSession,
        stopSession,
        saveAttempts,
        getRecordedSessionId: recorder.getRecordedSessionId,
    }
}
