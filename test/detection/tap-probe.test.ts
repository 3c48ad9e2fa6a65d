import { createTapProbe } from '../../src/detection/tap-probe'
import { splitIntoFrames } from '../../dev/audio/samples'
import {
    TAP_ECHO_DELAY_MS,
    generateSilence,
    generateTapEcho,
} from '../../dev/audio/juggling-sound'
import { buildCounterOptions, mixSamples } from '../helpers/detection'

const SILENCE = generateSilence({ durationMs: 1500 })

function runProbe(samples: Int16Array) {
    return splitIntoFrames(samples).map(
        createTapProbe(buildCounterOptions()).processFrame,
    )
}

function listTapTimesMs(): number[] {
    return runProbe(SILENCE).flatMap((update, index) =>
        update.shouldTap ? (index + 1) * 64 : [],
    )
}

function getVerdict(echoTimesMs: number[], gainDb = 0) {
    const samples = echoTimesMs.reduce(
        (base, timeMs) => mixSamples(base, generateTapEcho(), timeMs, gainDb),
        SILENCE,
    )
    return runProbe(samples).at(-1)?.verdict
}

describe('createTapProbe', () => {
    it('asks for three taps', () => {
        expect(listTapTimesMs()).toHaveLength(3)
    })

    it('has no verdict while it taps', () => {
        expect(
            runProbe(SILENCE).findLast(update => update.shouldTap)?.verdict,
        ).toBe('pending')
    })

    it('finds silent taps inaudible within 1.5 s', () => {
        expect(getVerdict([])).toBe('inaudible')
    })

    it.each([80, 200])(
        'hears echoes that come %i ms after the taps',
        delayMs => {
            expect(
                getVerdict(
                    listTapTimesMs().map(
                        timeMs => timeMs + delayMs - TAP_ECHO_DELAY_MS,
                    ),
                ),
            ).toBe('audible')
        },
    )

    it('ignores echoes under the catch threshold', () => {
        expect(getVerdict(listTapTimesMs(), -25)).toBe('inaudible')
    })

    it('does not take one sound for an echo', () => {
        expect(getVerdict(listTapTimesMs().slice(0, 1))).toBe('inaudible')
    })
})
