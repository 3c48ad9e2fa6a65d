import { createSilenceStep } from '../../../src/detection/calibration/silence-step'
import { feedStep } from '../../helpers/calibration-steps'
import {
    generateNoise,
    generateRun,
    generateSilence,
} from '../../../dev/audio/juggling-sound'

const SILENCE = generateSilence({ durationMs: 10_100 })

describe('createSilenceStep', () => {
    it('reports whole seconds as its progress', () => {
        expect(
            feedStep(
                createSilenceStep(),
                generateSilence({ durationMs: 9900 }),
            ),
        ).toMatchObject({ progress: 9, outcome: null })
    })

    it('ends after 10 seconds', () => {
        expect(feedStep(createSilenceStep(), SILENCE)).toMatchObject({
            progress: 10,
            outcome: { status: 'ok' },
        })
    })

    it('tolerates one short sound', () => {
        expect(
            feedStep(
                createSilenceStep(),
                generateRun({ catchCount: 1 }),
                SILENCE,
            )?.outcome?.status,
        ).toBe('ok')
    })

    it('keeps its outcome when more frames arrive', () => {
        expect(
            feedStep(
                createSilenceStep(),
                SILENCE,
                generateNoise({ durationMs: 5000 }),
            )?.outcome?.status,
        ).toBe('ok')
    })

    it.each([
        ['a loud room', 'noisy', generateNoise({ durationMs: 10_100 })],
        ['juggling', 'noisy', generateRun({ catchCount: 15 })],
        ['a dead microphone', 'noSignal', new Int16Array(170_000)],
        [
            'a microphone that is muted for 3 s',
            'noSignal',
            new Int16Array(48_000),
        ],
    ])('fails on %s with %s', (_, reason, samples) => {
        expect(
            feedStep(createSilenceStep(), samples, SILENCE)?.outcome,
        ).toEqual({ status: 'failed', reason })
    })
})
