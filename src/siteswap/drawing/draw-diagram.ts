import { formatPoint } from './svg-path'
import { formatThrowValue } from '../notation'
import {
    HAND_SIGNS,
    type HandBeat,
    type Pattern,
    getHandThrows,
    isHeldThrow,
    listHandBeats,
} from '../pattern'
import { type OrbitThrow, traceOrbits } from '../trace-orbits'
import { type Point, clamp } from '../animation/geometry'

export interface DiagramNode extends Point {
    /** The throw as written, such as `5` or `2x`. */
    label: string
    /** Null for a 0. */
    propIndex: number | null
}

/** A ladder diagram: time runs to the right from x = 0, along one rail for each hand. */
export interface DiagramDrawing {
    nodes: DiagramNode[]
    /** Path data of each prop's throws. It extends beyond both ends of the rails. */
    propPaths: string[]
}

/** The right hand's rail lies this far above the centre line, and the left hand's as far below. */
export const RAIL_OFFSET = 42
export const RAIL_LENGTH = 300
export const MAX_ARC_HEIGHT = 54
export const NODE_RADIUS = 11

const ARC_HEIGHT_PER_BEAT = 7.5

/** More beats than the maximum would make the nodes overlap. */
const MIN_BEAT_COUNT = 10
const MAX_BEAT_COUNT = 24

function getRailPoint({ beat, hand }: HandBeat, beatWidth: number): Point {
    return { x: (beat + 1) * beatWidth, y: HAND_SIGNS[hand] * RAIL_OFFSET }
}

/** The throws of a multiplex are stacked outward from the rail. */
function getThrowPoint(entry: OrbitThrow, beatWidth: number): Point {
    const { x, y } = getRailPoint(entry, beatWidth)
    const spacing = Math.min(
        2 * NODE_RADIUS,
        MAX_ARC_HEIGHT / (entry.multiplexCount - 1),
    )
    return { x, y: y + HAND_SIGNS[entry.hand] * entry.multiplexIndex * spacing }
}

/** A crossing throw and a held 2 are straight. A throw to the same hand is an arc outside its rail. */
function drawThrow(
    entry: OrbitThrow,
    nextEntry: OrbitThrow,
    beatWidth: number,
): string {
    const start = getThrowPoint(entry, beatWidth)
    const end = getThrowPoint(
        { ...nextEntry, beat: entry.beat + entry.value },
        beatWidth,
    )
    if (entry.hand !== entry.targetHand || isHeldThrow(entry)) {
        return `M${formatPoint(start)}L${formatPoint(end)}`
    }
    const height = Math.min(entry.value * ARC_HEIGHT_PER_BEAT, MAX_ARC_HEIGHT)
    const control = {
        x: (start.x + end.x) / 2,
        y: HAND_SIGNS[entry.hand] * (RAIL_OFFSET + 2 * height),
    }
    return `M${formatPoint(start)}Q${formatPoint(control)} ${formatPoint(end)}`
}

/** Every repetition of `entry` from `startBeat` up to, but not including, `endBeat`. */
function listRepetitions<Entry extends HandBeat>(
    entry: Entry,
    intervalBeats: number,
    startBeat: number,
    endBeat: number,
): Entry[] {
    const repetitions: Entry[] = []
    const firstBeat =
        entry.beat +
        Math.ceil((startBeat - entry.beat) / intervalBeats) * intervalBeats
    for (let beat = firstBeat; beat < endBeat; beat += intervalBeats) {
        repetitions.push({ ...entry, beat })
    }
    return repetitions
}

function formatLabel(
    { isSynchronous }: Pattern,
    { hand, value, targetHand }: OrbitThrow,
): string {
    return (
        formatThrowValue(value) +
        (isSynchronous && hand !== targetHand ? 'x' : '')
    )
}

export function drawDiagram(pattern: Pattern): DiagramDrawing {
    const beatCount = clamp(
        Math.max(pattern.period, 2 * pattern.propCount),
        MIN_BEAT_COUNT,
        MAX_BEAT_COUNT,
    )
    // The last beat of a synchronous pattern has no throws, so it serves as the margin.
    const beatWidth =
        RAIL_LENGTH / (pattern.isSynchronous ? beatCount : beatCount + 1)
    const orbits = traceOrbits(pattern)
    const throwNodes = orbits.flatMap(({ throws, durationBeats }, propIndex) =>
        throws
            .flatMap(entry =>
                listRepetitions(entry, durationBeats, 0, beatCount),
            )
            .map(entry => ({
                ...getThrowPoint(entry, beatWidth),
                label: formatLabel(pattern, entry),
                propIndex,
            })),
    )
    const emptyNodes = listHandBeats(pattern)
        .filter(handBeat => getHandThrows(pattern, handBeat).length === 0)
        .flatMap(handBeat =>
            listRepetitions(handBeat, pattern.period, 0, beatCount),
        )
        .map(handBeat => ({
            ...getRailPoint(handBeat, beatWidth),
            label: '0',
            propIndex: null,
        }))
    const propPaths = orbits.map(({ throws, durationBeats }) =>
        throws
            .flatMap((entry, index) =>
                listRepetitions(
                    entry,
                    durationBeats,
                    -entry.value,
                    beatCount,
                ).map(repetition =>
                    drawThrow(
                        repetition,
                        throws[(index + 1) % throws.length],
                        beatWidth,
                    ),
                ),
            )
            .join(''),
    )
    return {
        nodes: [...throwNodes, ...emptyNodes].sort((a, b) => a.x - b.x),
        propPaths,
    }
}
