import { BUILT_IN_TRICKS } from '../../src/catalogue/built-in-tricks'
import { PROP_DIMENSIONS } from '../../src/siteswap/animation/prop-dimensions'
import type { Timeline } from '../../src/siteswap/animation/timeline'
import { createTrickTimeline } from '../../src/catalogue/trick-timeline'
import { drawThumbnail } from '../../src/siteswap/drawing/draw-thumbnail'
import { getArmJoints } from '../../src/siteswap/animation/arm-joints'
import { getSceneBounds } from '../../src/siteswap/animation/framing'
import { measureLargestJump } from '../siteswap/pattern-helpers'
import { PROP_IDS, type PropId } from '../../src/models/prop'
import {
    type Point,
    getDistance,
    transformPoint,
} from '../../src/siteswap/animation/geometry'
import {
    getHandPose,
    getPropPose,
    getPropPoses,
} from '../../src/siteswap/animation/poses'
import { pairs, range } from 'd3-array'

const SAMPLE_STEP_BEATS = 0.02
const HAND_RADIUS_CM = 5

function createBuiltInTimeline(
    trickId: string,
    propId: PropId = 'balls',
): Timeline {
    const trick = BUILT_IN_TRICKS.find(({ id }) => id === trickId)!
    return createTrickTimeline(trick, propId)!
}

function listSampleBeats({ period }: Timeline): number[] {
    return range(0, period + SAMPLE_STEP_BEATS, SAMPLE_STEP_BEATS)
}

function sampleFrames(timeline: Timeline) {
    return listSampleBeats(timeline).map(beat => getPropPoses(timeline, beat))
}

function listPairs<Item>(items: Item[]): [Item, Item][] {
    return items.flatMap((first, index) =>
        items.slice(index + 1).map((second): [Item, Item] => [first, second]),
    )
}

function measureDistances(pointPairs: [Point, Point][]): number[] {
    return pointPairs.map(([start, end]) => getDistance(start, end))
}

/** The distance from a prop's grip to the nearest hand, at each end of each flight. */
function measureGripGaps(timeline: Timeline): number[] {
    const { gripDistanceCm } = PROP_DIMENSIONS[timeline.propId]
    return timeline.props.flatMap(({ entries }, propIndex) =>
        entries
            .flatMap(({ beat, flightBeats }) => [
                beat + 1e-6,
                beat + flightBeats - 1e-6,
            ])
            .map(beat => {
                const grip = transformPoint(
                    getPropPose(timeline, propIndex, beat),
                    0,
                    -gripDistanceCm,
                )
                return Math.min(
                    ...Object.values(timeline.hands).map(track =>
                        getDistance(grip, getHandPose(track, beat)),
                    ),
                )
            }),
    )
}

describe.each(BUILT_IN_TRICKS)('the timeline of $id', ({ id, propCount }) => {
    it('always shows every prop in a position of its own', () => {
        const positionCounts = sampleFrames(createBuiltInTimeline(id)).map(
            poses => new Set(poses.map(({ x, y }) => `${x} ${y}`)).size,
        )

        expect(new Set(positionCounts)).toEqual(new Set([propCount]))
    })

    it('keeps the props in flight apart', () => {
        const distances = sampleFrames(createBuiltInTimeline(id)).flatMap(
            poses =>
                measureDistances(
                    listPairs(poses.filter(({ hand }) => hand === null)),
                ),
        )

        expect(Math.min(...distances)).toBeGreaterThan(8)
    })

    it.each(['left', 'right'] as const)('moves the %s elbow smoothly', hand => {
        const timeline = createBuiltInTimeline(id)
        const elbows = listSampleBeats(timeline).map(
            beat =>
                getArmJoints(
                    hand,
                    getHandPose(timeline.hands[hand], beat),
                    'balls',
                ).elbow,
        )

        expect(Math.max(...measureDistances(pairs(elbows)))).toBeLessThan(2.5)
    })

    describe.each(PROP_IDS)('with %s', propId => {
        const timeline = createBuiltInTimeline(id, propId)

        it('lets no prop jump', () => {
            expect(measureLargestJump(timeline)).toBeCloseTo(0)
        })

        it('has the prop in a hand at each throw and catch', () => {
            expect(Math.max(...measureGripGaps(timeline))).toBeLessThan(
                HAND_RADIUS_CM,
            )
        })

        it('keeps every prop inside the top and the sides of the view', () => {
            const { halfWidth, top } = getSceneBounds(timeline)
            const margins = sampleFrames(timeline)
                .flat()
                .map(({ x, y }) => Math.min(halfWidth - Math.abs(x), top - y))

            expect(Math.min(...margins)).toBeGreaterThan(
                PROP_DIMENSIONS[propId].radiusCm,
            )
        })
    })
})

describe('createTrickTimeline', () => {
    const sameSiteswapIds = listPairs(BUILT_IN_TRICKS)
        .filter(([first, second]) => first.siteswap === second.siteswap)
        .map(([first, second]) => [first.id, second.id])

    it.each(sameSiteswapIds)(
        'moves %s and %s differently',
        (firstId, secondId) => {
            const first = createBuiltInTimeline(firstId)
            const second = createBuiltInTimeline(secondId)
            const distances = range(0, 6, 0.1).map(beat =>
                getDistance(
                    getPropPose(first, 0, beat),
                    getPropPose(second, 0, beat),
                ),
            )

            expect(Math.max(...distances)).toBeGreaterThan(15)
        },
    )

    it('gives each built-in trick a thumbnail of its own', () => {
        const thumbnails = BUILT_IN_TRICKS.map(({ id }) =>
            JSON.stringify(drawThumbnail(createBuiltInTimeline(id))),
        )

        expect(new Set(thumbnails).size).toBe(30)
    })

    it('keeps the held ball of the yo-yo 15 cm above the inner one', () => {
        const errors = sampleFrames(createBuiltInTimeline('yo-yo')).map(
            ([inner, held]) =>
                getDistance({ x: inner.x, y: inner.y + 15 }, held),
        )

        expect(Math.max(...errors)).toBeLessThan(1)
    })

    it('draws a backcross behind the body only while it rises', () => {
        const timeline = createBuiltInTimeline('backcrosses')

        expect(
            [0.5, 1.5].map(beat => getPropPose(timeline, 0, beat).isBehindBody),
        ).toEqual([true, false])
    })

    it('returns null for a trick without a siteswap', () => {
        expect(
            createTrickTimeline({ id: 'custom', siteswap: null }, 'balls'),
        ).toBeNull()
    })
})
