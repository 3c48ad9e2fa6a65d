import type { AudioSource } from '../../src/types/app-services'
import { FRAME_DURATION_MS } from '../../src/detection/audio-format'
import { createScriptedAudioSource } from './scripted-audio-source'
import { generateSilence } from '../audio/juggling-sound'
import { logEvent } from '../panel/event-log'
import { openBrowserMicrophone } from './browser-audio'
import { simulatedConditions } from './simulated-conditions'
import { splitIntoFrames } from '../audio/samples'

export interface PreviewAudioSource extends AudioSource {
    /** Plays `samples` after the sound that is already queued. Ignored while the app is not listening. */
    enqueueSamples(samples: Int16Array): void
    simulateInterruption(): void
}

const ACCELERATED_FRAMES_PER_TICK = 20

/** Plays queued sound over a quiet room in real time, or the computer's microphone if the panel selects it. */
export function createPreviewAudioSource(): PreviewAudioSource {
    const source = createScriptedAudioSource()
    const roomFrames = splitIntoFrames(generateSilence({ durationMs: 10_000 }))
    let queuedFrames: Int16Array[] = []
    let tickCount = 0
    let stopInput: (() => void) | null = null

    function playNextFrames(): void {
        const frames = queuedFrames.splice(
            0,
            simulatedConditions.isSoundAccelerated
                ? ACCELERATED_FRAMES_PER_TICK
                : 1,
        )
        if (frames.length === 0) {
            frames.push(roomFrames[tickCount++ % roomFrames.length])
        }
        frames.forEach(source.playSamples)
    }

    function startGeneratedInput(): () => void {
        const intervalId = setInterval(playNextFrames, FRAME_DURATION_MS)
        return () => clearInterval(intervalId)
    }

    function startMicrophoneInput(): () => void {
        const pendingMicrophone = openBrowserMicrophone(
            source.playSamples,
        ).catch((error: unknown) => {
            logEvent(String(error))
            source.simulateInterruption()
        })
        return () =>
            pendingMicrophone.then(closeMicrophone => closeMicrophone?.())
    }

    function stop(): void {
        source.stop()
        stopInput?.()
        stopInput = null
        queuedFrames = []
    }

    return {
        start(listener) {
            stop()
            source.start(listener)
            stopInput = simulatedConditions.isMicrophoneReal
                ? startMicrophoneInput()
                : startGeneratedInput()
        },
        stop,
        enqueueSamples(samples) {
            queuedFrames = queuedFrames.concat(splitIntoFrames(samples))
        },
        simulateInterruption: source.simulateInterruption,
    }
}
