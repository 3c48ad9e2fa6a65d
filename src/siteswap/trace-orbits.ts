import {
    HAND_SIGNS,
    type Pattern,
    type ScheduledThrow,
    listThrows,
} from './pattern'

export interface OrbitThrow extends ScheduledThrow {
    /** The index among the `multiplexCount` throws that this hand makes on this beat; throws to the left hand come first. */
    multiplexIndex: number
    multiplexCount: number
}

/** The throws that one prop repeats, from its first throw on or after beat 0. */
export interface Orbit {
    throws: OrbitThrow[]
    /** A multiple of the pattern's period. */
    durationBeats: number
}

function listOrbitThrows(pattern: Pattern): OrbitThrow[] {
    const throws = listThrows(pattern)
    return throws.map(entry => {
        const group = throws
            .filter(
                ({ beat, hand }) => beat === entry.beat && hand === entry.hand,
            )
            .sort((a, b) => HAND_SIGNS[a.targetHand] - HAND_SIGNS[b.targetHand])
        return {
            ...entry,
            multiplexIndex: group.indexOf(entry),
            multiplexCount: group.length,
        }
    })
}

/** For each throw, the index of the next throw of the same prop. The result is a permutation. */
function findSuccessorIndexes(throws: OrbitThrow[], period: number): number[] {
    const arrivalCounts = throws.map(() => 0)
    return throws.map(({ beat, value, targetHand }) => {
        const groupIndex = throws.findIndex(
            next =>
                next.beat === (beat + value) % period &&
                next.hand === targetHand,
        )
        const successorIndex = groupIndex + arrivalCounts[groupIndex]
        arrivalCounts[groupIndex] += 1
        return successorIndex
    })
}

/** Returns one orbit for each prop, in the order of their first throws. */
export function traceOrbits(pattern: Pattern): Orbit[] {
    const { period } = pattern
    const throws = listOrbitThrows(pattern)
    const successorIndexes = findSuccessorIndexes(throws, period)

    function traceOrbit(firstIndex: number, firstBeat: number): Orbit {
        const orbit: Orbit = { throws: [], durationBeats: 0 }
        let index = firstIndex
        do {
            orbit.throws.push({
                ...throws[index],
                beat: firstBeat + orbit.durationBeats,
            })
            orbit.durationBeats += throws[index].value
            index = successorIndexes[index]
        } while (index !== firstIndex)
        return orbit
    }

    // Each prop has exactly one throw that starts before beat 0 and ends on or after it.
    const orbits: Orbit[] = []
    throws.forEach(({ beat, value }, index) => {
        for (
            let endBeat = beat + value - period;
            endBeat >= 0;
            endBeat -= period
        ) {
            orbits.push(traceOrbit(successorIndexes[index], endBeat))
        }
    })
    return orbits.sort(
        (first, second) => first.throws[0].beat - second.throws[0].beat,
    )
}
