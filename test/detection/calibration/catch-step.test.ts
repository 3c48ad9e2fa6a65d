import { createCatchStep } from '../../../src/detection/calibration/catch-step'
import { SILENCE_MEASUREMENT, feedStep } from '../../helpers/calibration-steps'
import { generateRun, generateSilence } from '../../../dev/audio/juggling-sound'

const SHORT_SILENCE = generateSilence({ durationMs: 2100 })
const LONG_SILENCE = generateSilence({ durationMs: 12_100 })

function feedCatchStep(...parts: Int16Array[]) {
    return feedStep(createCatchStep(SILENCE_MEASUREMENT), ...parts)
}

describe('createCatchStep', () => {
    it('reports the catches, and not the throws, as its progress', () => {
        expect(
            feedCatchStep(generateRun({ catchCount: 6, gainDb: 10 })),
        ).toMatchObject({ progress: 6, outcome: null })
    })

    it('ends soon after the tenth catch', () => {
        expect(
            feedCatchStep(generateRun({ catchCount: 10 }), SHORT_SILENCE)
                ?.outcome?.status,
        ).toBe('ok')
    })

    it('waits for a juggler who goes on beyond ten', () => {
        expect(feedCatchStep(generateRun({ catchCount: 25 }))).toMatchObject({
            progress: 10,
            outcome: null,
        })
    })

    it('keeps waiting for the first catch after a stray sound', () => {
        expect(
            feedCatchStep(
                generateRun({ catchCount: 1 }),
                generateSilence({ durationMs: 8000 }),
            )?.outcome,
        ).toBeNull()
    })

    it('accepts eight catches', () => {
        expect(
            feedCatchStep(generateRun({ catchCount: 8 }), LONG_SILENCE)?.outcome
                ?.status,
        ).toBe('ok')
    })

    it.each([
        ['seven catches', { catchCount: 7 }],
        ['no catch', { catchCount: 0 }],
        [
            'catches that barely exceed the noise',
            { catchCount: 10, gainDb: -28 },
        ],
    ])('fails on %s', (_, options) => {
        expect(
            feedCatchStep(generateRun(options), LONG_SILENCE)?.outcome,
        ).toEqual({ status: 'failed', reason: 'tooQuiet' })
    })
})
