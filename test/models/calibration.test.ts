import { calibrationSchema } from '../../src/models/calibration'
import { getCalibration } from '../helpers/detection'

describe('calibrationSchema', () => {
    it('accepts a derived calibration after a JSON round trip', () => {
        const calibration = getCalibration()

        expect(
            calibrationSchema.parse(JSON.parse(JSON.stringify(calibration))),
        ).toEqual(calibration)
    })

    it('accepts a calibration without a sound profile', () => {
        expect(
            calibrationSchema.safeParse({
                ...getCalibration(),
                soundProfile: undefined,
            }).success,
        ).toBe(true)
    })

    it.each([{ bandLevelsDb: [-50] }, { riseDb: 1e9 }])(
        'rejects a sound template with %j',
        fields => {
            const calibration = getCalibration()
            const soundProfile = {
                catch: { ...calibration.soundProfile?.catch, ...fields },
                drop: null,
            }

            expect(
                calibrationSchema.safeParse({ ...calibration, soundProfile })
                    .success,
            ).toBe(false)
        },
    )
})
