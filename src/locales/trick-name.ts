import type { BuiltInTrickId } from '../catalogue/built-in-tricks'
import type { PropId } from '../models/prop'
import type { TFunction } from 'i18next'
import type { Trick } from '../models/trick'

export type NamedTrick = Pick<Trick, 'name' | 'nameKey'>

/** A built-in name with a prop count follows `propId`, as in "Three-club cascade". */
export function translateTrickName(
    t: TFunction,
    trick: NamedTrick,
    propId: PropId,
): string {
    if (trick.nameKey === null) {
        return trick.name
    }
    return t(`catalogue.${trick.nameKey as BuiltInTrickId}.name`, {
        context: propId,
        defaultValue: trick.name,
    })
}
