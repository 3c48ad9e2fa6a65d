import type { HistoryCounts } from '../models/history'
import { MAX_FILE_SIZE_MB } from '../models/export-file'
import type { TFunction } from 'i18next'
import { preventLineBreaks } from '../utils/prevent-line-breaks'
import type {
    ImportRejection,
    RecordLocation,
} from '../models/import-rejection'

const MAX_QUOTED_LENGTH = 40

/** Formats as "3 sessions, 5 attempts, 2 custom tricks". */
export function translateHistoryCounts(
    t: TFunction,
    counts: HistoryCounts,
): string {
    return [
        t('common.sessionCount', { count: counts.sessionCount }),
        t('common.attemptCount', { count: counts.attemptCount }),
        t('transfer.customTrickCount', { count: counts.customTrickCount }),
    ]
        .map(preventLineBreaks)
        .join(', ')
}

/** Formats a JSON value of any size in a few characters. */
function quoteValue(value: unknown): string {
    if (typeof value === 'string') {
        return JSON.stringify(
            value.length > MAX_QUOTED_LENGTH
                ? `${value.slice(0, MAX_QUOTED_LENGTH)}…`
                : value,
        )
    }
    if (typeof value === 'object' && value !== null) {
        return Array.isArray(value) ? '[…]' : '{…}'
    }
    return String(value)
}

function translateSubject(t: TFunction, record: RecordLocation | null): string {
    if (record === null) {
        return t('transfer.subjects.file')
    }
    const name = t(`transfer.subjects.${record.listName}`, {
        position: record.index + 1,
    })
    return typeof record.id === 'string'
        ? `${name} (id ${quoteValue(record.id)})`
        : name
}

/** Text from the file is joined here and never interpolated, so that i18next cannot interpret it. */
export function translateRejection(
    t: TFunction,
    rejection: ImportRejection,
): string {
    if (!('field' in rejection)) {
        return t(`transfer.fileErrors.${rejection.cause}`, {
            maxSizeMb: MAX_FILE_SIZE_MB,
        })
    }
    const { cause, field, value, record } = rejection
    const sentence = `${translateSubject(t, record)} ${t(`transfer.fieldErrors.${cause}`)}`
    if (field === null) {
        return sentence
    }
    const fieldText = t('transfer.fieldName', { field })
    return value === undefined
        ? `${sentence}\n${fieldText}`
        : `${sentence}\n${fieldText}: ${quoteValue(value)}`
}
