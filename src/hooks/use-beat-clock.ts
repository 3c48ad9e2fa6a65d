import {
    type FrameInfo,
    type SharedValue,
    useFrameCallback,
    useSharedValue,
} from 'react-native-reanimated'
import { useCallback, useEffect } from 'react'

interface BeatClockOptions {
    initialBeat: number
    beatMs: number
    isRunning: boolean
}

/**
 * A beat count that advances on the UI thread. It continues from its current
 * value after a pause or a change of `beatMs`, and requests no frames while stopped.
 */
export function useBeatClock({
    initialBeat,
    beatMs,
    isRunning,
}: BeatClockOptions): SharedValue<number> {
    const beat = useSharedValue(initialBeat)
    const advanceBeat = useCallback(
        ({ timeSincePreviousFrame }: FrameInfo) => {
            'worklet'
            beat.set(beat.get() + (timeSincePreviousFrame ?? 0) / beatMs)
        },
        [beat, beatMs],
    )
    const frameCallback = useFrameCallback(advanceBeat, false)

    useEffect(() => {
        frameCallback.setActive(isRunning)
    }, [frameCallback, isRunning])

    return beat
}
