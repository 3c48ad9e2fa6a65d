import {
    type HandBeat,
    type Pattern,
    getHandThrows,
    getMaxThrowValue,
    isHeldThrow,
    listHandBeats,
    listThrows,
} from '../pattern'
import type { HandPosition, HandStep, MotionStyle } from './motion-style'

/** Both lists are indexed by throw value; higher throws take the last entry. */
const BEAT_MS_BY_VALUE = [330, 330, 330, 330, 280, 250, 230, 210, 195, 180]
const CATCH_X_BY_VALUE = [30, 20, 24, 28, 34, 38, 42, 45]

const RELEASE_POSITION: HandPosition = [12, 0]
const REST_POSITION: HandPosition = [28, -3]
/** Two equal throws that cross at once would collide, so the right one goes over the top. */
const OUTSIDE_RELEASE_POSITION: HandPosition = [30, 20]

function getEntryForValue(entries: number[], value: number): number {
    return entries[Math.min(value, entries.length - 1)]
}

function hasMirroredCrossing(pattern: Pattern, beat: number): boolean {
    const crossings = pattern.beats[beat].throws.filter(
        ({ hand, targetHand }) => hand !== targetHand,
    )
    return crossings.some(first =>
        crossings.some(
            second =>
                first.hand !== second.hand && first.value === second.value,
        ),
    )
}

function getReleasePosition(
    pattern: Pattern,
    handBeat: HandBeat,
): HandPosition {
    if (getHandThrows(pattern, handBeat).every(isHeldThrow)) {
        return REST_POSITION
    }
    return handBeat.hand === 'right' &&
        hasMirroredCrossing(pattern, handBeat.beat)
        ? OUTSIDE_RELEASE_POSITION
        : RELEASE_POSITION
}

/** Throws from the inside and catches on the outside: the higher the throw, the wider and faster. */
export function createDefaultStyle(pattern: Pattern): MotionStyle {
    const throws = listThrows(pattern)
    const steps = listHandBeats(pattern).map((handBeat): HandStep => {
        const nextBeat = (handBeat.beat + 2) % pattern.period
        const arrivals = throws.filter(
            ({ beat, value, targetHand }) =>
                targetHand === handBeat.hand &&
                (beat + value) % pattern.period === nextBeat,
        )
        return {
            release: getReleasePosition(pattern, handBeat),
            catch: arrivals.every(isHeldThrow)
                ? REST_POSITION
                : [
                      getEntryForValue(
                          CATCH_X_BY_VALUE,
                          getMaxThrowValue(arrivals),
                      ),
                      0,
                  ],
        }
    })
    return {
        beatMs: getEntryForValue(BEAT_MS_BY_VALUE, getMaxThrowValue(throws)),
        steps,
    }
}
