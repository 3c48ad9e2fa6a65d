import { useEffect } from 'react'
import {
    Easing,
    type SharedValue,
    cancelAnimation,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated'

/** One week. A run of this length needs no loop, which would have to match every prop's orbit. */
const RUN_DURATION_MS = 7 * 24 * 60 * 60 * 1000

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

    useEffect(() => {
        if (!isRunning) {
            return undefined
        }
        const endBeat = beat.get() + RUN_DURATION_MS / beatMs
        beat.set(
            withTiming(endBeat, {
                duration: RUN_DURATION_MS,
                easing: Easing.linear,
            }),
        )
        return () => cancelAnimation(beat)
    }, [beat, beatMs, isRunning])

    return beat
}
