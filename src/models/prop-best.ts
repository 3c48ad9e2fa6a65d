import type { AttemptResult } from './attempt'
import type { PropId } from './prop'

/** The highest count and the longest duration with one prop. They may come from different attempts. */
export interface PropBest extends AttemptResult {
    propId: PropId
}
