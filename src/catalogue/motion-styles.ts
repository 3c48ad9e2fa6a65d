import type { BuiltInTrickId } from './built-in-tricks'
import type { MotionStyle } from '../siteswap/animation/motion-style'

export const MOTION_STYLES: Record<BuiltInTrickId, MotionStyle> = {
    'two-prop-exchange': {
        beatMs: 380,
        dwellBeats: 1.2,
        steps: [{ release: [10, 0], catch: [30, 0] }],
    },
    'two-in-one-hand': {
        beatMs: 270,
        steps: [
            { release: [10, 0], catch: [30, 0] },
            { release: [30, 0], catch: [30, 0] },
        ],
    },
    'cascade-3': {
        beatMs: 380,
        dwellBeats: 1.2,
        steps: [{ release: [10, 0], catch: [30, 0] }],
    },
    tennis: {
        beatMs: 330,
        steps: [
            { release: [40, 20], catch: [20, 0] },
            { release: [8, 0], catch: [40, 15] },
            { release: [8, 0], catch: [20, 0] },
        ],
    },
    'half-shower': {
        beatMs: 330,
        steps: [
            { release: [38, 20], catch: [18, 0] },
            { release: [12, 0], catch: [38, 15] },
        ],
    },
    'reverse-cascade': {
        beatMs: 380,
        dwellBeats: 1.2,
        steps: [{ release: [30, 0], catch: [10, 0] }],
    },
    columns: {
        beatMs: 250,
        steps: [
            { release: [28, 0], catch: [28, 0] },
            { release: [28, 0], catch: [0, 0] },
            { release: [28, 0], catch: [28, 0] },
            { release: [0, 0], catch: [28, 0] },
        ],
    },
    'siteswap-423': {
        beatMs: 280,
        steps: [
            { release: [32, 0], catch: [20, 0] },
            { release: [32, -5], catch: [32, -5] },
            { release: [8, 0], catch: [32, 0] },
        ],
    },
    'yo-yo': {
        beatMs: 200,
        isYoYo: true,
        steps: [
            { release: [6, -8], catch: [32, -8] },
            { release: [30, 0], catch: [30, 0] },
            { release: [32, -8], catch: [6, -8] },
            { release: [30, 0], catch: [30, 0] },
        ],
    },
    claws: {
        beatMs: 300,
        steps: [{ release: [10, 25, 'palmDown'], catch: [28, 35, 'palmDown'] }],
    },
    shower: {
        beatMs: 220,
        steps: [
            { release: [25, 0], catch: [18, 0] },
            { release: [15, 0], catch: [28, 10] },
        ],
    },
    'siteswap-441': {
        beatMs: 270,
        steps: [
            { release: [15, 0], catch: [32, 0] },
            { release: [15, 0], catch: [20, 0] },
            { release: [15, 0], catch: [32, 0] },
        ],
    },
    'siteswap-531': {
        beatMs: 270,
        steps: [
            { release: [12, 0], catch: [32, 0] },
            { release: [12, 0], catch: [20, 0] },
            { release: [15, 0], catch: [32, 0] },
        ],
    },
    windmill: {
        beatMs: 320,
        steps: [
            { release: [-22, -10], catch: [18, 5] },
            { release: [28, 5], catch: [-18, 15] },
        ],
    },
    'mills-mess': {
        beatMs: 330,
        steps: [
            { release: [-22, 10], catch: [8, 5] },
            { release: [30, 0], catch: [-8, 10] },
            { release: [-22, -10], catch: [8, -5] },
        ],
    },
    'burkes-barrage': {
        beatMs: 260,
        dwellBeats: 1,
        steps: [
            { release: [-20, -10], catch: [12, 0] },
            { release: [-10, 55, 'palmDown'], catch: [32, 35] },
            { release: [14, 10], catch: [-20, 20, 'palmDown'] },
        ],
    },
    box: {
        beatMs: 250,
        steps: [
            { release: [26, 0], catch: [20, 0] },
            { release: [18, 0], catch: [26, 0] },
            { release: [18, 0], catch: [26, 0] },
            { release: [26, 0], catch: [20, 0] },
        ],
    },
    snake: { beatMs: 240, steps: [{ release: [15, 0], catch: [38, 0] }] },
    'three-up': { beatMs: 240, steps: [{ release: [15, 0], catch: [38, 0] }] },
    'fountain-4': {
        beatMs: 280,
        steps: [{ release: [15, 0], catch: [38, 0] }],
    },
    'synchronous-fountain-4': {
        beatMs: 280,
        steps: [{ release: [15, 0], catch: [38, 0] }],
    },
    backcrosses: {
        beatMs: 390,
        dwellBeats: 1,
        isBehindBack: true,
        steps: [{ release: [-12, 0], catch: [32, 20] }],
    },
    'rubensteins-revenge': {
        beatMs: 230,
        dwellBeats: 1,
        steps: [
            { release: [-22, -12], catch: [5, 0] },
            { release: [-15, 40, 'palmDown'], catch: [28, 25] },
            { release: [28, 15], catch: [-5, 35] },
            { release: [-22, -8], catch: [15, -8] },
            { release: [30, 35, 'palmDown'], catch: [5, 25, 'palmDown'] },
        ],
    },
    'siteswap-5551': {
        beatMs: 250,
        steps: [
            { release: [15, 0], catch: [38, 0] },
            { release: [15, 0], catch: [38, 0] },
            { release: [15, 0], catch: [22, 0] },
            { release: [15, 0], catch: [38, 0] },
        ],
    },
    'siteswap-534': {
        beatMs: 270,
        steps: [
            { release: [10, 0], catch: [40, 0] },
            { release: [10, 0], catch: [20, 0] },
            { release: [10, 0], catch: [40, 0] },
        ],
    },
    'cascade-5': { beatMs: 230, steps: [{ release: [15, 0], catch: [38, 0] }] },
    'multiplex-5': {
        beatMs: 260,
        steps: [
            { release: [10, 0], catch: [40, 0] },
            { release: [30, 0], catch: [40, 0] },
            { release: [10, 0], catch: [40, 0] },
        ],
    },
    'siteswap-744': {
        beatMs: 230,
        steps: [{ release: [15, 0], catch: [38, 0] }],
    },
    'fountain-6': {
        beatMs: 220,
        steps: [{ release: [15, 0], catch: [45, 0] }],
    },
    'cascade-7': { beatMs: 200, steps: [{ release: [15, 0], catch: [45, 0] }] },
}
