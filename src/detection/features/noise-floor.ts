import type { BandPowers } from './frequency-bands'

/** About 1.5 s. Longer is surer to include a gap between sounds, and slower to follow new noise. */
const HISTORY_FRAME_COUNT = 24

export interface NoiseFloorTracker {
    /** Takes a frame's mean powers and returns each band's recent minimum. */
    updateNoiseFloor(framePowers: BandPowers): BandPowers
}

export function createNoiseFloorTracker(): NoiseFloorTracker {
    const bandHistories: number[][] = []
    let frameIndex = 0

    function updateNoiseFloor(framePowers: BandPowers): BandPowers {
        const historyIndex = frameIndex++ % HISTORY_FRAME_COUNT
        return framePowers.map((power, band) => {
            bandHistories[band] ??= []
            bandHistories[band][historyIndex] = power
            return Math.min(...bandHistories[band])
        })
    }

    return { updateNoiseFloor }
}
