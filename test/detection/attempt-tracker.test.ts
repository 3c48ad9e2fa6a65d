import type { Sound } from '../../src/detection/profile/sound-classifier'
import { buildSounds } from '../helpers/detection'
import { createAttemptTracker } from '../../src/detection/attempt-tracker'
import { range, sort } from 'd3-array'

const DROP = { catchScore: -3, isDropLike: true }

function trackAttempts(siteswap: string, ...soundGroups: Sound[][]) {
    const tracker = createAttemptTracker(siteswap)
    const attempts = sort(soundGroups.flat(), sound => sound.timeMs).map(
        sound => {
            const attempt = tracker.advanceTime(sound.timeMs)
            tracker.addSound(sound)
            return attempt
        },
    )
    return [...attempts, tracker.advanceTime(Infinity)].filter(
        attempt => attempt !== null,
    )
}

function createTrackerWith(sounds: Sound[]) {
    const tracker = createAttemptTracker('3')
    sounds.forEach(tracker.addSound)
    return tracker
}

describe('createAttemptTracker', () => {
    it('measures an attempt from its first catch to its last', () => {
        expect(trackAttempts('3', buildSounds([1000, 1300, 1600]))).toEqual([
            { catches: 3, startMs: 1000, durationMs: 600, endedBy: 'timeout' },
        ])
    })

    it('discards an attempt of two catches', () => {
        expect(trackAttempts('3', buildSounds([0, 300]))).toEqual([])
    })

    it('discards a few doubtful sounds', () => {
        expect(
            trackAttempts(
                '3',
                buildSounds([0, 300, 600, 900], { catchScore: 1.5 }),
            ),
        ).toEqual([])
    })

    it('keeps a long run of doubtful sounds', () => {
        expect(
            trackAttempts(
                '3',
                buildSounds(range(0, 6000, 300), { catchScore: 1.5 }),
            ),
        ).toMatchObject([{ catches: 20 }])
    })

    it('starts the running attempt at the first clear catch', () => {
        expect(
            createTrackerWith(buildSounds([500])).getRunningAttempt(),
        ).toEqual({ catches: 1, startMs: 500, durationMs: 0 })
    })

    it('shows no running attempt for one doubtful sound', () => {
        expect(
            createTrackerWith(
                buildSounds([500], { catchScore: 1 }),
            ).getRunningAttempt(),
        ).toBeNull()
    })

    it('finishes the running attempt as stopped', () => {
        expect(
            createTrackerWith(buildSounds([0, 300, 600])).finishAttempt(),
        ).toMatchObject({ catches: 3, endedBy: 'stop' })
    })

    describe('pauses', () => {
        it('ends uneven catches after 3 s of silence', () => {
            const tracker = createTrackerWith(buildSounds([0, 1000, 3000]))

            expect(tracker.advanceTime(5999)).toBeNull()
            expect(tracker.advanceTime(6000)).toMatchObject({
                catches: 3,
                endedBy: 'timeout',
            })
        })

        it('splits two steady runs at a break of under 3 s', () => {
            expect(
                trackAttempts(
                    '3',
                    buildSounds([0, 300, 600, 2200, 2500, 2800, 3100]),
                ),
            ).toMatchObject([
                { catches: 3, endedBy: 'timeout' },
                { catches: 4 },
            ])
        })

        it.each([
            ['a pause under 1.5 s', '3', [0, 300, 600, 2000, 2300, 2600]],
            [
                'a pause under 4 intervals',
                '3',
                [0, 500, 1000, 2900, 3400, 3900],
            ],
            ['slow, uneven catches', '3', [0, 900, 3400, 4500, 7300, 8200]],
            [
                'two-prop exchanges with pauses',
                '330',
                [0, 330, 2800, 3130, 5000, 5330],
            ],
            ['the gaps of 55500', '55500', [0, 240, 480, 2500, 2740, 2980]],
        ])('keeps one attempt across %s', (_, siteswap, timesMs) => {
            expect(trackAttempts(siteswap, buildSounds(timesMs))).toMatchObject(
                [{ catches: 6 }],
            )
        })
    })

    describe('drops', () => {
        const run = buildSounds([0, 300, 600, 900])

        it('ends an attempt by a drop', () => {
            expect(trackAttempts('3', run, buildSounds([1400], DROP))).toEqual([
                { catches: 4, startMs: 0, durationMs: 900, endedBy: 'drop' },
            ])
        })

        it('saves a short, faint run only if a drop follows', () => {
            const faintRun = buildSounds([0, 300, 600], { catchScore: 2.5 })

            expect(trackAttempts('3', faintRun)).toEqual([])
            expect(
                trackAttempts('3', faintRun, buildSounds([1100], DROP)),
            ).toHaveLength(1)
        })

        it('ignores a drop-like sound when the rhythm goes on', () => {
            expect(
                trackAttempts(
                    '3',
                    buildSounds(range(0, 3000, 300)),
                    buildSounds([1050], DROP),
                ),
            ).toMatchObject([{ catches: 10, endedBy: 'timeout' }])
        })

        it('does not count the props that land after a drop', () => {
            expect(
                trackAttempts(
                    '3',
                    run,
                    buildSounds([1350], DROP),
                    buildSounds([1500, 1800]),
                ),
            ).toMatchObject([{ catches: 4, endedBy: 'drop' }])
        })

        it('starts no attempt on late bounces', () => {
            expect(
                trackAttempts(
                    '3',
                    run,
                    buildSounds([1400], DROP),
                    buildSounds([2450, 2650, 2850]),
                ),
            ).toHaveLength(1)
        })

        it('starts a new attempt 2 s after a drop', () => {
            expect(
                trackAttempts(
                    '3',
                    run,
                    buildSounds([1400], DROP),
                    buildSounds([3400, 3700, 4000]),
                ),
            ).toMatchObject([{ catches: 4 }, { catches: 3 }])
        })
    })
})
