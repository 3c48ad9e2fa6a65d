import { createCatchCounter } from '../../src/detection/catch-counter'
import { generateTone } from '../../dev/audio/tones'
import { range } from 'd3-array'
import {
    TAP_ECHO_DELAY_MS,
    generateRun,
    generateSilence,
    generateTapEcho,
} from '../../dev/audio/juggling-sound'
import {
    addSignal,
    concatenateSamples,
    quantizeSignal,
} from '../../dev/audio/samples'
import {
    buildCounterOptions,
    countCatches,
    mixSamples,
    runCounter,
} from '../helpers/detection'

/** Plays 20 catches, feeds an echo back after each rise of the live count, and returns that count. */
function countWithTapEchoes(delayMs: number): number {
    const signal = new Float32Array(
        concatenateSamples(
            generateRun({ catchCount: 20 }),
            generateSilence({ durationMs: 3000 }),
        ),
    )
    const counter = createCatchCounter(buildCounterOptions())
    let liveCount = 0
    for (const end of range(1024, signal.length, 1024)) {
        const { timeMs, runningAttempt } = counter.processFrame(
            quantizeSignal(signal.subarray(end - 1024, end)),
        )
        if (runningAttempt && runningAttempt.catches > liveCount) {
            liveCount = runningAttempt.catches
            addSignal(
                signal,
                generateTapEcho(),
                timeMs + delayMs - TAP_ECHO_DELAY_MS,
            )
        }
    }
    return liveCount
}

describe("the app's own sounds", () => {
    it.each(['attempt_end', 'new_record'] as const)(
        'starts no attempt on the %s tone',
        toneName => {
            const samples = mixSamples(
                generateSilence({ durationMs: 2500 }),
                generateTone(toneName),
                500,
                -10,
            )

            expect(
                runCounter(samples).updates.some(
                    update => update.runningAttempt,
                ),
            ).toBe(false)
        },
    )

    it.each(['attempt_end', 'new_record'] as const)(
        'counts the catches during the %s tone',
        toneName => {
            const samples = mixSamples(
                generateRun({ catchCount: 10 }),
                generateTone(toneName),
                0,
                -10,
            )

            expect(countCatches(samples)).toEqual([10])
        },
    )

    it.each([80, 120, 160])(
        'counts exactly with a haptic echo %i ms after each tap',
        delayMs => {
            expect(countWithTapEchoes(delayMs)).toBe(20)
        },
    )

    it('adds no catch for a haptic echo that falls on the next beat, 200 ms after each tap', () => {
        expect(countWithTapEchoes(200)).toBeLessThanOrEqual(20)
    })
})
