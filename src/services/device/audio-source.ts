import LiveAudioStream from 'react-native-live-audio-stream'
import { createFrameAssembler } from '../../detection/pcm-frames'
import type { AudioListener, AudioSource } from '../../types/app-services'
import { FRAME_SIZE, SAMPLE_RATE_HZ } from '../../detection/audio-format'

/** Android's VOICE_RECOGNITION source, which has no gain control or noise reduction. */
const ANDROID_AUDIO_SOURCE = 6

const CAPTURE_OPTIONS = {
    sampleRate: SAMPLE_RATE_HZ,
    channels: 1,
    bitsPerSample: 16,
    audioSource: ANDROID_AUDIO_SOURCE,
    bufferSize: FRAME_SIZE * Int16Array.BYTES_PER_ELEMENT,
}

/** Allows for a slow audio route change; a longer one delays the report of a dead microphone. */
const FIRST_CHUNK_TIMEOUT_MS = 5000

/** Detects a stall that no native event reports; a shorter one would also fire on late chunks. */
const CHUNK_TIMEOUT_MS = 1500

/** Starts the microphone and returns the idempotent function that stops it. */
function startCapture(listener: AudioListener): () => void {
    let isActive = true
    let stallTimer = setTimeout(interruptCapture, FIRST_CHUNK_TIMEOUT_MS)

    const frameAssembler = createFrameAssembler(frame => {
        // A chunk can hold several frames, and onFrame can stop the capture.
        if (isActive) {
            listener.onFrame(frame)
        }
    })

    // iOS drops an event that has no listener, so subscribe before starting.
    const subscriptions = [
        LiveAudioStream.on('data', handleChunk),
        LiveAudioStream.on('interrupted', interruptCapture),
    ]

    function handleChunk(chunk: string): void {
        // iOS can deliver empty chunks, which must not hide a stall.
        if (chunk === '') {
            return
        }
        clearTimeout(stallTimer)
        stallTimer = setTimeout(interruptCapture, CHUNK_TIMEOUT_MS)
        frameAssembler.appendBase64Chunk(chunk)
    }

    function stopCapture(): void {
        if (!isActive) {
            return
        }
        isActive = false
        clearTimeout(stallTimer)
        LiveAudioStream.stop()
        subscriptions.forEach(subscription => subscription.remove())
    }

    function interruptCapture(): void {
        stopCapture()
        listener.onInterrupted()
    }

    LiveAudioStream.init(CAPTURE_OPTIONS)
    LiveAudioStream.start()
    return stopCapture
}

export function createAudioSource(): AudioSource {
    let stopCapture: (() => void) | undefined

    return {
        start(listener) {
            stopCapture?.()
            stopCapture = startCapture(listener)
        },
        stop: () => stopCapture?.(),
    }
}
