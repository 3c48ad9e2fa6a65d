import type { Haptics } from '../../types/app-services'
import type { LiveSetup } from './live-setup'
import { createTapProbe } from '../../detection/tap-probe'
import {
    type CatchCounter,
    type CounterUpdate,
    createCatchCounter,
} from '../../detection/catch-counter'

export interface LiveCounterUpdate extends CounterUpdate {
    hasNewCatch: boolean
    isTapAudible: boolean
}

export interface LiveCounter extends CatchCounter {
    processFrame(frame: Int16Array): LiveCounterUpdate
}

/** A catch counter that taps on each catch, unless its test taps reach the microphone. */
export function createLiveCounter(
    haptics: Haptics,
    { calibration, sensitivity, hapticsOn, trick }: LiveSetup,
): LiveCounter {
    const counterOptions = {
        calibration,
        sensitivity,
        siteswap: trick.siteswap,
    }
    const tapProbe = createTapProbe({ calibration, sensitivity })
    let counter = createCatchCounter(counterOptions)
    let tapStatus: 'off' | 'pending' | 'audible' | 'inaudible' = hapticsOn
        ? 'pending'
        : 'off'
    let previousCatches = 0

    function probeTap(frame: Int16Array): void {
        const { shouldTap, verdict } = tapProbe.processFrame(frame)
        tapStatus = verdict
        if (shouldTap) {
            haptics.triggerTap()
        }
        if (verdict === 'audible') {
            // The previous counter has taken the test taps for catches.
            counter = createCatchCounter(counterOptions)
        }
    }

    function processFrame(frame: Int16Array): LiveCounterUpdate {
        if (tapStatus === 'pending') {
            probeTap(frame)
        }
        const update = counter.processFrame(frame)
        if (tapStatus === 'pending') {
            return {
                ...update,
                runningAttempt: null,
                endedAttempt: null,
                hasNewCatch: false,
                isTapAudible: false,
            }
        }

        const catches = update.runningAttempt?.catches ?? 0
        const hasNewCatch = catches > previousCatches
        previousCatches = catches
        if (hasNewCatch && tapStatus === 'inaudible') {
            haptics.triggerTap()
        }
        return { ...update, hasNewCatch, isTapAudible: tapStatus === 'audible' }
    }

    return {
        processFrame,
        finishAttempt: () => counter.finishAttempt(),
        muteInput: durationMs => counter.muteInput(durationMs),
    }
}
