import { PROP_IDS } from '../../src/models/prop'
import { createCatchCounter } from '../../src/detection/catch-counter'
import { FOOTSTEP, PROP_MODELS } from '../../dev/audio/impact-models'
import {
    buildCounterOptions,
    countCatches,
    getCalibration,
    runCounter,
} from '../helpers/detection'
import { concatenateSamples, splitIntoFrames } from '../../dev/audio/samples'
import {
    generateImpacts,
    generateNoise,
    generateRun,
    generateSilence,
} from '../../dev/audio/juggling-sound'
import { range, sort } from 'd3-array'

const { catch: CATCH, drop: DROP } = PROP_MODELS.balls

function buildImpacts(timesMs: number[], model = CATCH, gainDb = 0) {
    return timesMs.map(timeMs => ({ model, timeMs, gainDb }))
}

describe('createCatchCounter', () => {
    it.each(PROP_IDS)('counts 20 catches of %s that end by a drop', propId => {
        const samples = generateRun({
            catchCount: 20,
            propId,
            endsWithDrop: true,
            seed: 2,
        })

        expect(
            runCounter(samples, { calibration: getCalibration(propId) })
                .attempts,
        ).toMatchObject([{ catches: 20, endedBy: 'drop' }])
    })

    it.each(['low', 'normal', 'high'] as const)(
        'counts at %s sensitivity',
        sensitivity => {
            expect(
                countCatches(generateRun({ catchCount: 20, seed: 3 }), {
                    sensitivity,
                }),
            ).toEqual([20])
        },
    )

    it.each([-8, 10, 45])(
        'counts a run at %i dB from the calibrated level, clipped or not',
        gainDb => {
            const samples = generateImpacts(
                buildImpacts(range(200, 6800, 330), CATCH, gainDb),
                { durationMs: 7000 },
            )

            expect(countCatches(samples)).toEqual([20])
        },
    )

    it('counts through a catch that is 20 dB louder than the rest', () => {
        const impacts = buildImpacts(range(200, 6800, 330))
        impacts[10].gainDb = 20

        expect(
            runCounter(generateImpacts(impacts, { durationMs: 10_000 }))
                .attempts,
        ).toMatchObject([{ catches: 20, endedBy: 'timeout' }])
    })

    it('counts slow, uneven catches with the cascade selected', () => {
        const impacts = buildImpacts([200, 1100, 3300, 3900, 5600, 8200, 9000])

        expect(
            countCatches(generateImpacts(impacts, { durationMs: 9500 })),
        ).toEqual([7])
    })

    it('starts no attempt on the footsteps after a drop', () => {
        const run = generateRun({ catchCount: 5, endsWithDrop: true })
        const footsteps = generateImpacts(
            buildImpacts(range(100, 4000, 550), FOOTSTEP),
            { durationMs: 4500 },
        )

        expect(countCatches(concatenateSamples(run, footsteps))).toEqual([5])
    })

    it('counts every catch of a one-hour run', () => {
        const frames = splitIntoFrames(
            generateImpacts(buildImpacts(range(100, 16_000, 320)), {
                durationMs: 16_000,
            }),
        )
        const counter = createCatchCounter(buildCounterOptions())

        range(225).forEach(() => frames.forEach(counter.processFrame))

        expect(counter.finishAttempt()?.catches).toBe(11_250)
    })

    it('reports nothing for all-zero frames', () => {
        expect(runCounter(new Int16Array(32 * 1024)).updates.at(-1)).toEqual({
            timeMs: 2048,
            level: 0,
            runningAttempt: null,
            endedAttempt: null,
            isRoomTooLoud: false,
        })
    })

    it('counts a run after all-zero frames', () => {
        expect(
            countCatches(
                concatenateSamples(
                    new Int16Array(16_000),
                    generateRun({ catchCount: 10 }),
                ),
            ),
        ).toEqual([10])
    })

    it('ignores the catches while it is muted', () => {
        const counter = createCatchCounter(buildCounterOptions())
        const samples = generateImpacts(buildImpacts(range(200, 3200, 300)), {
            durationMs: 3200,
        })

        counter.muteInput(1000)
        splitIntoFrames(samples).forEach(counter.processFrame)

        expect(counter.finishAttempt()?.catches).toBe(7)
    })

    it('reports a room that is too loud', () => {
        expect(
            runCounter(generateNoise({ durationMs: 3000 })).updates.at(-1)
                ?.isRoomTooLoud,
        ).toBe(true)
    })

    it('does not take a fast run for a loud room', () => {
        const { updates } = runCounter(
            generateRun({ catchCount: 30, siteswap: '7' }),
            { siteswap: '7' },
        )

        expect(updates.some(update => update.isRoomTooLoud)).toBe(false)
    })

    describe('live updates', () => {
        const impacts = [
            ...buildImpacts([200, 500, 800, 1100, 1400]),
            ...buildImpacts([1900], DROP),
        ]

        it('shows a catch within 200 ms', () => {
            const { updates } = runCounter(
                generateImpacts(impacts, { durationMs: 2000 }),
            )

            expect(
                updates.find(update => update.runningAttempt?.catches === 5)
                    ?.timeMs,
            ).toBeLessThanOrEqual(1600)
        })

        it('ends an attempt within 1.2 s of the drop', () => {
            const { updates } = runCounter(
                generateImpacts(impacts, { durationMs: 4000 }),
            )

            expect(
                updates.find(update => update.endedAttempt?.endedBy === 'drop')
                    ?.timeMs,
            ).toBeLessThanOrEqual(3100)
        })

        it('never lowers the live count', () => {
            const { updates } = runCounter(
                generateRun({ catchCount: 30, beatMs: 370 }),
                { siteswap: '(4,2x)(2x,4)' },
            )
            const counts = updates.flatMap(
                update => update.runningAttempt?.catches ?? [],
            )

            expect(counts).toEqual(sort(counts))
        })
    })

    describe('with an imported calibration', () => {
        const fields = {
            noiseFloorDb: -72,
            catchThresholdDb: -56,
            catchBandHz: [1000, 7000] as [number, number],
            dropThresholdDb: -45,
            dropMinMs: 20,
        }
        const samples = generateRun({ catchCount: 20, endsWithDrop: true })

        it('counts without a sound profile', () => {
            expect(
                runCounter(samples, { calibration: fields }).attempts,
            ).toMatchObject([{ catches: 20, endedBy: 'drop' }])
        })

        it('counts in the widest band if catchBandHz covers nothing', () => {
            expect(
                countCatches(samples, {
                    calibration: { ...fields, catchBandHz: [90_000, 0] },
                }),
            ).toEqual([20])
        })

        it('counts nothing under an extremely high threshold', () => {
            expect(
                countCatches(samples, {
                    calibration: {
                        ...fields,
                        catchThresholdDb: Number.MAX_VALUE,
                    },
                }),
            ).toEqual([])
        })

        it('counts no room noise over an extremely low threshold', () => {
            const calibration = {
                ...fields,
                catchThresholdDb: -Number.MAX_VALUE,
                dropThresholdDb: -Number.MAX_VALUE,
            }

            expect(
                countCatches(generateSilence({ durationMs: 10_000 }), {
                    calibration,
                }),
            ).toEqual([])
        })
    })
})
