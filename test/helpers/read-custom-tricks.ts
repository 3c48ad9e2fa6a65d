import { selectTricks } from '../../src/services/local/tricks'

/** Includes hidden tricks. */
export async function readCustomTricks({ database }) {
    const tricks = await selectTricks(database)
    return tricks.filter(trick => !trick.builtIn)
}
