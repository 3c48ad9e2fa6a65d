import { attemptFormSchema } from '../../src/models/attempt-form'

it.each([
    ['12.5', 12_500],
    ['12,5', 12_500],
    [' 12 ', 12_000],
    [',5', 500],
    ['0.0004', 0],
    ['', 0],
    ['86400', 86_400_000],
])('reads %j seconds as %i ms', (seconds, expectedDurationMs) => {
    expect(attemptFormSchema.parse({ catches: '1', seconds }).durationMs).toBe(
        expectedDurationMs,
    )
})

it.each(['-1', '.', '1e3', '1.2.3', '86400.1', 'abc'])(
    'rejects %j seconds',
    seconds => {
        expect(
            attemptFormSchema.safeParse({ catches: '1', seconds }).success,
        ).toBe(false)
    },
)

it.each([
    ['0', 0],
    ['1 200', 1200],
    ['1,200', 1200],
    ['1000000', 1_000_000],
])('reads %j as %i catches', (catches, expectedCatches) => {
    expect(attemptFormSchema.parse({ catches, seconds: '' }).catches).toBe(
        expectedCatches,
    )
})

it.each(['', '-3', '2.5', '1,2', '1000001', '0x10'])(
    'rejects %j catches',
    catches => {
        expect(
            attemptFormSchema.safeParse({ catches, seconds: '' }).success,
        ).toBe(false)
    },
)
