import { concatenateSamples } from '../../../dev/audio/samples'
import { countCatches } from '../../helpers/detection'
import { generateRun } from '../../../dev/audio/juggling-sound'

describe('generateRun', () => {
    it('repeats for the same seed', () => {
        expect(generateRun({ catchCount: 1, seed: 5 })).toEqual(
            generateRun({ catchCount: 1, seed: 5 }),
        )
    })

    it('differs for another seed', () => {
        expect(generateRun({ catchCount: 1, seed: 5 })).not.toEqual(
            generateRun({ catchCount: 1, seed: 6 }),
        )
    })

    it('continues the rhythm of the run before it', () => {
        expect(
            countCatches(
                concatenateSamples(
                    generateRun({ catchCount: 5 }),
                    generateRun({ catchCount: 7 }),
                ),
            ),
        ).toEqual([12])
    })
})
