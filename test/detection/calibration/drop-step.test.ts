import { createDropStep } from '../../../src/detection/calibration/drop-step'
import {
    CATCH_MEASUREMENT,
    SILENCE_MEASUREMENT,
    feedStep,
} from '../../helpers/calibration-steps'
import {
    generateDrops,
    generateSilence,
} from '../../../dev/audio/juggling-sound'

function feedDropStep(...parts: Int16Array[]) {
    return feedStep(
        createDropStep(SILENCE_MEASUREMENT, CATCH_MEASUREMENT),
        ...parts,
    )
}

describe('createDropStep', () => {
    it('does not count bounces or footsteps as drops', () => {
        expect(feedDropStep(generateDrops({ dropCount: 2 }))).toMatchObject({
            progress: 2,
            outcome: null,
        })
    })

    it('ends after the third drop', () => {
        expect(feedDropStep(generateDrops({ dropCount: 3 }))).toMatchObject({
            progress: 3,
            outcome: { status: 'ok' },
        })
    })

    it.each([0, 2])('fails when it hears %i drops', dropCount => {
        expect(
            feedDropStep(
                generateDrops({ dropCount }),
                generateSilence({ durationMs: 12_100 }),
            )?.outcome,
        ).toEqual({ status: 'failed', reason: 'dropsNotHeard' })
    })
})
