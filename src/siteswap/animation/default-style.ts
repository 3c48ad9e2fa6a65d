import { interpolate } from './geometry'
import {
    HAND_CYCLE_BEATS,
    type Pattern,
    type ScheduledThrow,
    getHandThrows,
    getMaxThrowValue,
    isHeldThrow,
    listHandBeats,
    listThrows,
} from '../pattern'
import type { HandPosition, HandStep, MotionStyle } from './motion-style'

/** Both lists are indexed by the pattern's highest throw; higher values take the last entry. */
const BEAT_MS_BY_VALUE = [330, 330, 330, 380, 280, 250, 230, 210, 195, 180]
const OUTER_CATCH_X_BY_VALUE = [28, 28, 28, 30, 34, 38, 42, 45]

const INNER_CATCH_X = 16
const RELEASE_POSITION: HandPosition = [12, 0]
const REST_POSITION: HandPosition = [28, -3]
const OVER_THROW_POSITION: HandPosition = [42, 22]

function getEntryForValue(entries: number[], value: number): number {
    return entries[Math.min(value, entries.length - 1)]
}

/** Two equal throws that cross at once would collide, so the right hand's goes over the other. */
function isOverThrow(
    pattern: Pattern,
    { beat, hand, value, targetHand }: ScheduledThrow,
): boolean {
    return (
        hand === 'right' &&
        targetHand === 'left' &&
        getHandThrows(pattern, { beat, hand: 'left' }).some(
            other => other.targetHand === 'right' && other.value === value,
        )
    )
}

/** Throws from the inside and catches on the outside: the higher the throw, the wider and faster. */
export function createDefaultStyle(pattern: Pattern): MotionStyle {
    const flights = listThrows(pattern).filter(entry => !isHeldThrow(entry))
    const maxValue = getMaxThrowValue(flights)
    const outerCatchX = getEntryForValue(OUTER_CATCH_X_BY_VALUE, maxValue)

    function choosePosition(
        throws: ScheduledThrow[],
        usualPosition: HandPosition,
    ): HandPosition {
        if (throws.length === 0) {
            return REST_POSITION
        }
        return throws.some(entry => isOverThrow(pattern, entry))
            ? OVER_THROW_POSITION
            : usualPosition
    }

    const steps = listHandBeats(pattern).map(({ beat, hand }): HandStep => {
        const nextBeat = (beat + HAND_CYCLE_BEATS) % pattern.period
        const departures = flights.filter(
            entry => entry.hand === hand && entry.beat === beat,
        )
        const arrivals = flights.filter(
            entry =>
                entry.targetHand === hand &&
                (entry.beat + entry.value) % pattern.period === nextBeat,
        )
        const relativeHeight = (getMaxThrowValue(arrivals) / maxValue) ** 2
        return {
            release: choosePosition(departures, RELEASE_POSITION),
            catch: choosePosition(arrivals, [
                interpolate(INNER_CATCH_X, outerCatchX, relativeHeight),
                0,
            ]),
        }
    })
    return { beatMs: getEntryForValue(BEAT_MS_BY_VALUE, maxValue), steps }
}
