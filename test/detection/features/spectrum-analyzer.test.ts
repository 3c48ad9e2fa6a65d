import { convertToDb } from '../../../src/detection/decibels'
import { createSpectrumAnalyzer } from '../../../src/detection/features/spectrum-analyzer'

/** The sine has a level of -20 dBFS. */
function measureSineLevelsDb(frequencyHz: number): number[] {
    const frame = Int16Array.from(
        { length: 1024 },
        (_, index) =>
            4634 * Math.sin((2 * Math.PI * frequencyHz * index) / 16_000),
    )
    return createSpectrumAnalyzer()
        .calculateSpectra(frame)[7]
        .bandPowers.map(convertToDb)
}

describe('createSpectrumAnalyzer', () => {
    it('reports the level of a sine in its band', () => {
        expect(measureSineLevelsDb(3500)[5]).toBeCloseTo(-20, 1)
    })

    it.each([880, 988, 1109, 1175])(
        'masks the tone pitch %i Hz by over 30 dB',
        frequencyHz => {
            expect(Math.max(...measureSineLevelsDb(frequencyHz))).toBeLessThan(
                -50,
            )
        },
    )

    it('rejects a frame of another length', () => {
        expect(() =>
            createSpectrumAnalyzer().calculateSpectra(new Int16Array(512)),
        ).toThrow('frame.length must be 1024, got 512')
    })
})
