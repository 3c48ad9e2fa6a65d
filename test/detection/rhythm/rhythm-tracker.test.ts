import type { Sound } from '../../../src/detection/profile/sound-classifier'
import { buildSounds } from '../../helpers/detection'
import { createCatchCycles } from '../../../src/siteswap/catch-cycle'
import { createRhythmTracker } from '../../../src/detection/rhythm/rhythm-tracker'
import { range, sort } from 'd3-array'

const FAINT = { catchScore: -1 }

function trackCatchCount(siteswap: string | null, ...soundGroups: Sound[][]) {
    const { addSound } = createRhythmTracker(createCatchCycles(siteswap))
    return sort(soundGroups.flat(), sound => sound.timeMs)
        .map(addSound)
        .at(-1)?.confirmedTally.catchCount
}

describe('createRhythmTracker', () => {
    it('finds no path without a clear catch', () => {
        expect(
            trackCatchCount('3', buildSounds([0, 300, 600, 900], FAINT)),
        ).toBeUndefined()
    })

    it('keeps a faint catch that is on the beat', () => {
        expect(
            trackCatchCount(
                '3',
                buildSounds([0, 300, 900, 1200]),
                buildSounds([600], FAINT),
            ),
        ).toBe(5)
    })

    it('does not count a faint sound after the last catch', () => {
        expect(
            trackCatchCount(
                '3',
                buildSounds([0, 300, 600]),
                buildSounds([900], FAINT),
            ),
        ).toBe(3)
    })

    it('rejects the throws between catches', () => {
        expect(
            trackCatchCount(
                '3',
                buildSounds(range(0, 4000, 400)),
                buildSounds(range(200, 4000, 400), { catchScore: -2 }),
            ),
        ).toBe(10)
    })

    it('rejects a clear sound that is off the beat', () => {
        expect(
            trackCatchCount(
                '3',
                buildSounds(range(0, 4000, 400)),
                buildSounds([1800]),
            ),
        ).toBe(10)
    })

    it('bridges one silent catch', () => {
        expect(
            trackCatchCount('3', buildSounds([0, 300, 600, 1200, 1500, 1800])),
        ).toBe(7)
    })

    it('does not fill a pause with catches', () => {
        expect(
            trackCatchCount('3', buildSounds([0, 300, 600, 1800, 2100, 2400])),
        ).toBe(6)
    })

    it('credits the silent 3 of 534', () => {
        expect(
            trackCatchCount(
                '534',
                buildSounds(range(0, 7500, 750)),
                buildSounds(range(310, 7500, 750)),
            ),
        ).toBe(29)
    })

    it('counts a sound every 367 ms as two catches of 71', () => {
        expect(trackCatchCount('71', buildSounds(range(0, 3670, 367)))).toBe(20)
    })

    it('counts a sound every 185 ms as one catch of 71', () => {
        expect(trackCatchCount('71', buildSounds(range(0, 3700, 185)))).toBe(20)
    })

    it.each([330, 1200])(
        'counts one catch a sound at %i ms, an implausible tempo for Box',
        intervalMs => {
            expect(
                trackCatchCount(
                    '(4,2x)(2x,4)',
                    buildSounds(range(0, 10 * intervalMs, intervalMs)),
                ),
            ).toBe(10)
        },
    )

    it('counts clear catches with no rhythm', () => {
        expect(
            trackCatchCount(
                null,
                buildSounds([0, 1100, 1550, 3900, 4800, 7000]),
            ),
        ).toBe(6)
    })
})
