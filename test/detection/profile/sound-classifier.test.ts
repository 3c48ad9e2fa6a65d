import type { Calibration } from '../../../src/models/calibration'
import type { ImpactModel } from '../../../dev/audio/impact'
import type { Sensitivity } from '../../../src/models/settings'
import { calculateLevelDb } from '../../../src/detection/features/frequency-bands'
import { createSoundClassifier } from '../../../src/detection/profile/sound-classifier'
import { generateImpacts } from '../../../dev/audio/juggling-sound'
import { FOOTSTEP, PROP_MODELS } from '../../../dev/audio/impact-models'
import { analyzeSamples, getCalibration } from '../../helpers/detection'

const { catch: CATCH, drop: DROP } = PROP_MODELS.balls

function analyzeImpact(model: ImpactModel, gainDb = 0) {
    const samples = generateImpacts([{ model, timeMs: 300, gainDb }], {
        durationMs: 600,
    })
    const [{ onset, noiseFloorPowers }] = analyzeSamples(samples).filter(
        analysis => analysis.onset,
    )
    return {
        levelDb: calculateLevelDb(onset!.peakPowers),
        classifySound: (
            overrides: Partial<Calibration> = {},
            sensitivity: Sensitivity = 'normal',
        ) =>
            createSoundClassifier(
                { ...getCalibration(), ...overrides },
                sensitivity,
            ).classifyOnset(onset!, noiseFloorPowers),
    }
}

describe('createSoundClassifier', () => {
    it.each([-8, 0, 20])(
        'scores a catch at %i dB from the calibrated level above 0',
        gainDb => {
            expect(
                analyzeImpact(CATCH, gainDb).classifySound()?.catchScore,
            ).toBeGreaterThan(0)
        },
    )

    it.each([
        ['footstep', FOOTSTEP],
        ['drop', DROP],
    ])('scores a %s below 0', (_, model) => {
        expect(analyzeImpact(model).classifySound()?.catchScore).toBeLessThan(0)
    })

    it('applies the catch threshold within the catch band', () => {
        expect(
            analyzeImpact(FOOTSTEP).classifySound({
                catchBandHz: [4000, 7500],
                catchThresholdDb: -58,
            }),
        ).toBeNull()
    })

    it('recognizes a drop', () => {
        expect(analyzeImpact(DROP).classifySound()?.isDropLike).toBe(true)
    })

    it('does not take a loud catch for a drop', () => {
        expect(analyzeImpact(CATCH, 20).classifySound()?.isDropLike).toBe(false)
    })

    it('requires a drop to last dropMinMs', () => {
        expect(
            analyzeImpact(DROP).classifySound({ dropMinMs: 80 })?.isDropLike,
        ).toBe(false)
    })

    it('expects quieter catches at high sensitivity', () => {
        const { classifySound } = analyzeImpact(CATCH, -10)

        expect(classifySound({}, 'high')!.catchScore).toBeGreaterThan(
            classifySound({}, 'normal')!.catchScore,
        )
    })

    describe.each([
        ['low', 3],
        ['normal', 0],
        ['high', -3],
    ] as const)('at %s sensitivity', (sensitivity, shiftDb) => {
        it(`shifts the catch threshold by ${shiftDb} dB`, () => {
            const { levelDb, classifySound } = analyzeImpact(CATCH)

            expect(
                classifySound(
                    { catchThresholdDb: levelDb - shiftDb - 0.1 },
                    sensitivity,
                ),
            ).not.toBeNull()
            expect(
                classifySound(
                    { catchThresholdDb: levelDb - shiftDb + 0.1 },
                    sensitivity,
                ),
            ).toBeNull()
        })

        it(`shifts the drop threshold by ${shiftDb} dB`, () => {
            const { levelDb, classifySound } = analyzeImpact(DROP)

            expect(
                classifySound(
                    { dropThresholdDb: levelDb - shiftDb - 0.1 },
                    sensitivity,
                )?.isDropLike,
            ).toBe(true)
            expect(
                classifySound(
                    { dropThresholdDb: levelDb - shiftDb + 0.1 },
                    sensitivity,
                )?.isDropLike,
            ).toBe(false)
        })
    })
})
