import { formatDuration } from '../../src/utils/format-duration'

it.each([
    [0, '0:00'],
    [34_900, '0:34'],
    [725_000, '12:05'],
    [3_723_000, '1:02:03'],
])('formats %i ms as %s', (durationMs, expectedText) => {
    expect(formatDuration(durationMs)).toBe(expectedText)
})
