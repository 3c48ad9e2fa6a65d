import type { CatchCycle } from '../../siteswap/catch-cycle'
import type { Sound } from '../profile/sound-classifier'
import { listSteps } from './path-steps'
import {
    CLEAR_SCORE,
    type CatchPath,
    type Step,
    applyStep,
    startPath,
} from './catch-path'

export const ATTEMPT_TIMEOUT_MS = 3000
const PATHS_PER_SOUND = 12

export interface RhythmTracker {
    addSound(sound: Sound): CatchPath | null
}

export function createRhythmTracker(cycles: CatchCycle[]): RhythmTracker {
    let paths: CatchPath[] = []
    let best: CatchPath | null = null
    function addSound(sound: Sound): CatchPath | null {
        paths = paths.filter(p => sound.timeMs - p.endMs < ATTEMPT_TIMEOUT_MS)
        const byKey = new Map<string, Step>()
        for (const p of paths)
            for (const s of listSteps(p, cycles, sound.timeMs)) {
                const key = s.rhythm
                    ? `${s.rhythm.cycleIndex} ${s.rhythm.soundIndex} ${Math.round(Math.log(s.rhythm.beatMs) / 0.15)}`
                    : ''
                const o = byKey.get(key)
                if (!o || s.score > o.score) byKey.set(key, s)
            }
        const free = byKey.get('')
        byKey.delete('')
        const next = [...byKey.values()]
            .sort((a, b) => b.score - a.score)
            .slice(0, PATHS_PER_SOUND)
            .map(s => applyStep(s, sound))
        if (sound.catchScore > CLEAR_SCORE) {
            next.push(startPath(sound))
            if (free) next.push(applyStep(free, sound))
        }
        for (const p of next) if (!best || p.score > best.score) best = p
        paths.push(...next)
        return best
    }
    return { addSound }
}
