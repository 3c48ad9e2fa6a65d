import type { NewRecord } from '../utils/new-records'
import type { PropId } from '../models/prop'
import type { TFunction } from 'i18next'

export function translateRecordTitle(
    t: TFunction,
    { metric, scope, previousValue }: NewRecord,
    propId: PropId,
): string {
    const countKind = previousValue === null ? 'first' : 'improved'
    const kind = metric === 'catches' ? countKind : 'longest'
    return t(`train.recordTitles.${scope}.${kind}`, {
        withProp: t(`train.withProp.${propId}`),
    })
}
