import { createGeneratedCalibration } from '../../dev/audio/generated-calibration'
import { playFrames } from './play-frames'
import { saveCalibration } from '../../src/services/data/props'
import { generateRun, generateSilence } from '../../dev/audio/juggling-sound'
import { pressControl, runEvent } from './render-app'

const TAP_PROBE_DURATION_MS = 2000

let generatedCalibration

export async function seedCalibration(services, propId = 'balls') {
    generatedCalibration ??= createGeneratedCalibration('balls')
    await saveCalibration(services, {
        propId,
        calibration: generatedCalibration,
    })
}

export function playSound(services, samples) {
    return runEvent(() => playFrames(services, samples))
}

export function playSilence(services, durationMs) {
    return playSound(services, generateSilence({ durationMs }))
}

/** Presses Start on Train. The selected prop must be calibrated. */
export async function startLiveSession(services) {
    await pressControl('Start')
    await playSilence(services, TAP_PROBE_DURATION_MS)
}

/** Leaves the attempt running. */
export function playCatches(services, catchCount) {
    return playSound(services, generateRun({ catchCount }))
}

/** Plays an attempt that a drop ends. */
export async function playAttempt(services, catchCount) {
    await playSound(services, generateRun({ catchCount, endsWithDrop: true }))
    await playSilence(services, 2000)
}
