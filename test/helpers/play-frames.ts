import { FRAME_DURATION_MS } from '../../src/detection/audio-format'
import { splitIntoFrames } from '../../dev/audio/samples'

/** Plays `samples` into the microphone and advances the clock by their duration. */
export function playFrames({ audioSource, clock }, samples) {
    for (const frame of splitIntoFrames(samples)) {
        clock.advanceTime(FRAME_DURATION_MS)
        audioSource.playSamples(frame)
    }
}
