import { catalogue } from '../locales/en/catalogue'
import type { Difficulty, Trick } from '../models/trick'

export type BuiltInTrickId = keyof typeof catalogue

function createBuiltInTrick(
    id: BuiltInTrickId,
    difficulty: Difficulty,
    siteswap: string,
    propCount: number,
): Trick {
    return {
        id,
        name: catalogue[id].name,
        nameKey: id,
        siteswap,
        propCount,
        difficulty,
        hasAnimation: true,
        builtIn: true,
        notes: '',
        createdAt: 0,
        deleted: false,
    }
}

/** In the order of the trick list: by difficulty, then in the order of learning. */
export const BUILT_IN_TRICKS: Trick[] = [
    createBuiltInTrick('two-prop-exchange', 'beginner', '330', 2),
    createBuiltInTrick('two-in-one-hand', 'beginner', '40', 2),
    createBuiltInTrick('cascade-3', 'beginner', '3', 3),
    createBuiltInTrick('tennis', 'beginner', '3', 3),
    createBuiltInTrick('half-shower', 'beginner', '3', 3),
    createBuiltInTrick('reverse-cascade', 'beginner', '3', 3),
    createBuiltInTrick('columns', 'beginner', '(4,4)(0,4)', 3),
    createBuiltInTrick('siteswap-423', 'beginner', '423', 3),
    createBuiltInTrick('yo-yo', 'beginner', '42', 3),
    createBuiltInTrick('claws', 'beginner', '3', 3),
    createBuiltInTrick('shower', 'intermediate', '51', 3),
    createBuiltInTrick('siteswap-441', 'intermediate', '441', 3),
    createBuiltInTrick('siteswap-531', 'intermediate', '531', 3),
    createBuiltInTrick('windmill', 'intermediate', '3', 3),
    createBuiltInTrick('mills-mess', 'intermediate', '3', 3),
    createBuiltInTrick('burkes-barrage', 'intermediate', '423', 3),
    createBuiltInTrick('box', 'intermediate', '(4,2x)(2x,4)', 3),
    createBuiltInTrick('snake', 'intermediate', '50505', 3),
    createBuiltInTrick('three-up', 'intermediate', '55500', 3),
    createBuiltInTrick('fountain-4', 'intermediate', '4', 4),
    createBuiltInTrick('synchronous-fountain-4', 'intermediate', '(4,4)', 4),
    createBuiltInTrick('backcrosses', 'advanced', '3', 3),
    createBuiltInTrick('rubensteins-revenge', 'advanced', '52233', 3),
    createBuiltInTrick('siteswap-5551', 'advanced', '5551', 4),
    createBuiltInTrick('siteswap-534', 'advanced', '534', 4),
    createBuiltInTrick('cascade-5', 'advanced', '5', 5),
    createBuiltInTrick('multiplex-5', 'advanced', '[54]24', 5),
    createBuiltInTrick('siteswap-744', 'advanced', '744', 5),
    createBuiltInTrick('fountain-6', 'advanced', '6', 6),
    createBuiltInTrick('cascade-7', 'advanced', '7', 7),
]
