import { createNoiseFloorTracker } from '../../../src/detection/features/noise-floor'

function trackNoiseFloor(powers: number[]) {
    const { updateNoiseFloor } = createNoiseFloorTracker()
    return powers.map(power => updateNoiseFloor([power])).at(-1)
}

describe('createNoiseFloorTracker', () => {
    it('ignores a sound of one second', () => {
        expect(trackNoiseFloor([1, ...Array(16).fill(100)])).toEqual([1])
    })

    it('follows a noise of two seconds', () => {
        expect(trackNoiseFloor([1, ...Array(32).fill(100)])).toEqual([100])
    })
})
