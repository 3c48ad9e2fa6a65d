import { splitIntoFrames } from './samples'
import {
    type CatchCounterOptions,
    type CounterUpdate,
    type DetectedAttempt,
    createCatchCounter,
} from '../../src/detection/catch-counter'

export interface CountResult {
    /** An attempt that is still running at the end has `endedBy: 'stop'`. */
    attempts: DetectedAttempt[]
    /** One for each frame. */
    updates: CounterUpdate[]
}

export function countSamples(
    samples: Int16Array,
    options: CatchCounterOptions,
): CountResult {
    const counter = createCatchCounter(options)
    const updates = splitIntoFrames(samples).map(counter.processFrame)
    const attempts = [
        ...updates.map(update => update.endedAttempt),
        counter.finishAttempt(),
    ].filter(attempt => attempt !== null)
    return { attempts, updates }
}
