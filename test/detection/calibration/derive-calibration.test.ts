import { concatenateSamples } from '../../../dev/audio/samples'
import { deriveCalibration } from '../../../src/detection/calibration/derive-calibration'
import { runCounter } from '../../helpers/detection'
import {
    CATCH_MEASUREMENT,
    SILENCE_MEASUREMENT,
} from '../../helpers/calibration-steps'
import { generateRun, generateSilence } from '../../../dev/audio/juggling-sound'

const MEASUREMENTS = {
    silence: SILENCE_MEASUREMENT,
    catches: CATCH_MEASUREMENT,
    drops: null,
}

function buildDrop(levelDb: number, durationMs: number) {
    const peakPowers = [0, 0, 0, 0, 10 ** (levelDb / 10), 0, 0, 0]
    return { ...CATCH_MEASUREMENT.onsets[0], peakPowers, durationMs }
}

describe('deriveCalibration', () => {
    const noisePowers = [1, 1, 1, 1, 1e-8, 1e-8, 8e-8, 1]

    it('spans the bands in which the catches exceed the noise', () => {
        expect(
            deriveCalibration({ ...MEASUREMENTS, silence: { noisePowers } })
                .catchBandHz,
        ).toEqual([2000, 5500])
    })

    it('measures the noise floor in the catch band', () => {
        expect(
            deriveCalibration({ ...MEASUREMENTS, silence: { noisePowers } })
                .noiseFloorDb,
        ).toBeCloseTo(-70)
    })

    it('sets the catch threshold between the noise and a catch 20 dB under the typical one', () => {
        const { catchThresholdDb, noiseFloorDb } =
            deriveCalibration(MEASUREMENTS)

        expect(catchThresholdDb).toBeGreaterThan(noiseFloorDb)
        expect(catchThresholdDb).toBeLessThan(-62)
    })

    it('sets the drop limits below the quietest and the shortest drop', () => {
        const onsets = [
            buildDrop(-20, 40),
            buildDrop(-30, 80),
            buildDrop(-25, 64),
        ]

        expect(
            deriveCalibration({ ...MEASUREMENTS, drops: { onsets } }),
        ).toMatchObject({ dropThresholdDb: expect.closeTo(-40), dropMinMs: 20 })
    })

    it('ends attempts on silence when no drops were heard', () => {
        const samples = concatenateSamples(
            generateRun({ catchCount: 10, endsWithDrop: true }),
            generateSilence({ durationMs: 3000 }),
        )

        expect(
            runCounter(samples, {
                calibration: deriveCalibration(MEASUREMENTS),
            }).attempts,
        ).toMatchObject([{ catches: 10, endedBy: 'timeout' }])
    })
})
