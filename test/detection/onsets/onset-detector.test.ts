import { PROP_MODELS } from '../../../dev/audio/impact-models'
import { analyzeSamples } from '../../helpers/detection'
import { generateImpacts } from '../../../dev/audio/juggling-sound'

function detectOnsets(timesMs: number[], model = PROP_MODELS.balls.catch) {
    const samples = generateImpacts(
        timesMs.map(timeMs => ({ model, timeMs })),
        { durationMs: 2000 },
    )
    return analyzeSamples(samples).flatMap(({ onset }) => onset ?? [])
}

describe('onset detection', () => {
    it('finds no onset in room noise', () => {
        expect(detectOnsets([])).toEqual([])
    })

    it.each([512, 530, 555, 575])(
        'locates an impact at %i ms inside its frame',
        timeMs => {
            const [onset] = detectOnsets([timeMs])

            expect(Math.abs(onset.timeMs - timeMs)).toBeLessThanOrEqual(12)
        },
    )

    it('merges impacts within the refractory period', () => {
        expect(detectOnsets([500, 560])).toHaveLength(1)
    })

    it('separates impacts beyond the refractory period', () => {
        expect(detectOnsets([500, 595])).toHaveLength(2)
    })

    it('measures a ringing impact as more tonal', () => {
        const [ball] = detectOnsets([500])
        const [club] = detectOnsets([500], PROP_MODELS.clubs.catch)

        expect(club.tonalityDb).toBeGreaterThan(ball.tonalityDb)
    })

    it('measures little decay for a sustained sound', () => {
        const [onset] = detectOnsets([500], {
            ...PROP_MODELS.balls.catch,
            decayMs: 1000,
        })

        expect(onset.decayDb).toBeLessThan(2)
    })
})
