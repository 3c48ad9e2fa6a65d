import type { MotionPlan } from './hand-track'
import { getFlightBeats } from './motion-style'
import { getHeldPose } from './poses'
import type { Flight, PropSegment, Timeline, Track } from './timeline'
import { HAND_SIGNS, isHeldThrow } from '../pattern'
import type { Orbit, OrbitThrow } from '../trace-orbits'

/** More than two props in one hand overlap, so that they stay within its reach. */
const MAX_SLOT_RANGE = 1.5

function getSlot({ multiplexIndex, multiplexCount }: OrbitThrow): number {
    const range = multiplexCount - 1
    return (multiplexIndex - range / 2) * Math.min(1, MAX_SLOT_RANGE / range)
}

/** Full turns in flight: 1 for a 3, 2 for a 4 or 5, and so on. A backcross takes one more. */
function getSpinCount({ style }: MotionPlan, value: number): number {
    if (value < 3) {
        return 0
    }
    return Math.floor(value / 2) + (style.isBehindBack ? 1 : 0)
}

export function createPropTrack(
    plan: MotionPlan,
    timeline: Pick<Timeline, 'hands' | 'propId'>,
    { throws, durationBeats }: Orbit,
): Track<PropSegment> {
    const entries = throws.map((entry, index): PropSegment => {
        const { beat, hand, value, targetHand } = entry
        const flightBeats = getFlightBeats(plan.style, value)
        const startSlot = getSlot(entry)
        const endSlot = getSlot(throws[(index + 1) % throws.length])
        const start = getHeldPose(timeline, hand, startSlot, beat)
        const end = getHeldPose(
            timeline,
            targetHand,
            endSlot,
            beat + flightBeats,
        )
        const spinAngle =
            -HAND_SIGNS[hand] * 2 * Math.PI * getSpinCount(plan, value)
        const flight: Flight = {
            start,
            end: { ...end, angle: end.angle + spinAngle },
            arcHeightCm: (plan.gravity * flightBeats ** 2) / 8,
        }
        return {
            beat,
            durationBeats: value,
            flight: isHeldThrow(entry) ? null : flight,
            flightBeats,
            targetHand,
            startSlot,
            endSlot,
        }
    })
    return { entries, durationBeats }
}
