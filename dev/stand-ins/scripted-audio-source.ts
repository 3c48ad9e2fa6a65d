import { FRAME_SIZE } from '../../src/detection/audio-format'
import type { AudioListener, AudioSource } from '../../src/types/app-services'

export interface ScriptedAudioSource extends AudioSource {
    isListening(): boolean
    /** Delivers `samples` as frames, synchronously. An incomplete frame waits for the next call. */
    playSamples(samples: Int16Array): void
    simulateInterruption(): void
}

export function createScriptedAudioSource(): ScriptedAudioSource {
    const frame = new Int16Array(FRAME_SIZE)
    let sampleCount = 0
    let listener: AudioListener | null = null

    return {
        start(newListener) {
            listener = newListener
            sampleCount = 0
        },
        stop() {
            listener = null
        },
        isListening: () => listener !== null,
        playSamples(samples) {
            let offset = 0
            while (offset < samples.length) {
                const chunk = samples.subarray(
                    offset,
                    offset + FRAME_SIZE - sampleCount,
                )
                frame.set(chunk, sampleCount)
                offset += chunk.length
                sampleCount = (sampleCount + chunk.length) % FRAME_SIZE
                if (sampleCount === 0) {
                    listener?.onFrame(frame)
                }
            }
        },
        simulateInterruption() {
            const interruptedListener = listener
            listener = null
            interruptedListener?.onInterrupted()
        },
    }
}
