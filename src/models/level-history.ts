import { greatest } from 'd3-array'

const LEVEL_SAMPLE_COUNT = 44

export interface LevelSample {
    /** 0 to 1. */
    level: number
    isCounted: boolean
}

/** One sample per audio frame, oldest first. */
export interface LevelHistory {
    samples: LevelSample[]
}

export const SILENT_LEVEL_HISTORY: LevelHistory = {
    samples: Array.from({ length: LEVEL_SAMPLE_COUNT }, () => ({
        level: 0,
        isCounted: false,
    })),
}

/** The detector confirms a sound up to this many frames after its peak. */
const CONFIRMATION_FRAME_COUNT = 4

/** Appends `level`. With `hasCountedSound`, the loudest of the recent samples is marked. */
export function appendLevel(
    history: LevelHistory,
    level: number,
    hasCountedSound: boolean,
): LevelHistory {
    const samples = [...history.samples.slice(1), { level, isCounted: false }]
    if (!hasCountedSound) {
        return { samples }
    }
    const peak = greatest(
        samples.slice(-CONFIRMATION_FRAME_COUNT),
        sample => sample.level,
    )
    return {
        samples: samples.map(sample =>
            sample === peak ? { ...sample, isCounted: true } : sample,
        ),
    }
}
