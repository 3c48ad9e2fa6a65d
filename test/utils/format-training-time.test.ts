import { formatTrainingTime } from '../../src/utils/format-training-time'

describe('formatTrainingTime', () => {
    it.each([
        [0, '0 min'],
        [45_000, '45 s'],
        [60_000, '1 min'],
        [3_599_000, '1 h 0 min'],
        [6_480_000, '1 h 48 min'],
    ])('formats %i ms as %s', (durationMs, expectedText) => {
        expect(formatTrainingTime(durationMs)).toBe(expectedText)
    })
})
