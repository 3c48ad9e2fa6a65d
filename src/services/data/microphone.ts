import type { AppServices } from '../../types/app-services'

interface MicrophoneListener {
    onFrame(frame: Int16Array): void
    /** The microphone has already been closed. */
    onLost(reason: 'interrupted' | 'background'): void
}

export interface Microphone {
    /** Idempotent. */
    open(): void
    /** Idempotent. */
    close(): void
}

/** Owns everything that lasts exactly as long as listening: the audio source, the tones and keep-awake. */
export function createMicrophone(
    { appLifecycle, audioSource, keepAwake, tonePlayer }: AppServices,
    listener: MicrophoneListener,
): Microphone {
    let unsubscribeFromLifecycle: (() => void) | null = null

    function close(): void {
        if (unsubscribeFromLifecycle) {
            unsubscribeFromLifecycle()
            unsubscribeFromLifecycle = null
            tonePlayer.releaseTones()
            audioSource.stop()
            keepAwake.deactivate()
        }
    }

    function handleLoss(reason: 'interrupted' | 'background'): void {
        close()
        listener.onLost(reason)
    }

    function startCapture(): void {
        keepAwake.activate()
        audioSource.start({
            onFrame: listener.onFrame,
            onInterrupted: () => handleLoss('interrupted'),
        })
        tonePlayer.loadTones()
    }

    function open(): void {
        if (unsubscribeFromLifecycle) {
            return
        }
        // Android reports the background until its permission dialog has closed; capture then starts here.
        unsubscribeFromLifecycle = appLifecycle.subscribe(isInForeground =>
            isInForeground ? startCapture() : handleLoss('background'),
        )
        if (appLifecycle.isInForeground()) {
            startCapture()
        }
    }

    return { open, close }
}
