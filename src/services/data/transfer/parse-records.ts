import type { History } from '../../../models/history'
import type { z } from 'zod'
import {
    type FieldError,
    type FieldErrorCause,
    ImportRejectedError,
    type RecordLocation,
} from '../../../models/import-rejection'
import { type ProgressListener, processInChunks } from './chunks'

interface ListRules<Model> {
    listName: keyof History
    schema: z.ZodType<Model>
    /** Checks what the schema cannot, such as references to other records. */
    findError?: (model: Model) => FieldError | null
}

/** Returns `record` itself for a null `field`. */
function getFieldValue(record: unknown, field: string | null): unknown {
    if (field === null) {
        return record
    }
    return typeof record === 'object' && record !== null
        ? Reflect.get(record, field)
        : undefined
}

function classifyIssue(
    issue: z.core.$ZodIssue,
    value: unknown,
): FieldErrorCause {
    if (value === undefined) {
        return 'missingField'
    }
    // Dates are the only fields with a text format.
    if (issue.code === 'invalid_format') {
        return 'invalidDate'
    }
    if (issue.code === 'too_big' && typeof value === 'string') {
        return 'textTooLong'
    }
    const isOutOfRange = issue.code === 'too_big' || issue.code === 'too_small'
    return isOutOfRange && typeof value === 'number'
        ? 'invalidNumber'
        : 'invalidValue'
}

function createFieldRejection(
    error: FieldError,
    record: unknown,
    location: RecordLocation | null,
): ImportRejectedError {
    return new ImportRejectedError({
        ...error,
        value: getFieldValue(record, error.field),
        record: location,
    })
}

/** Throws an ImportRejectedError for the first field of `record` that `schema` refuses. */
export function parseRecord<Model>(
    schema: z.ZodType<Model>,
    record: unknown,
    location: RecordLocation | null,
): Model {
    const result = schema.safeParse(record)
    if (result.success) {
        return result.data
    }
    const [issue] = result.error.issues
    const field = issue.path.length > 0 ? String(issue.path[0]) : null
    const cause = classifyIssue(issue, getFieldValue(record, field))
    throw createFieldRejection({ cause, field }, record, location)
}

/** Parses the list `listName` of `file`. Throws an ImportRejectedError for its first invalid record. */
export async function parseRecordList<Model extends { id: string }>(
    file: Record<keyof History, unknown[]>,
    { listName, schema, findError }: ListRules<Model>,
    onProgress?: ProgressListener,
): Promise<Model[]> {
    const models: Model[] = []
    const ids = new Set<string>()

    function addRecord(record: unknown, index: number): void {
        const location = { listName, index, id: getFieldValue(record, 'id') }
        const model = parseRecord(schema, record, location)
        const error = ids.has(model.id)
            ? ({ cause: 'duplicateId', field: 'id' } as const)
            : findError?.(model)
        if (error) {
            throw createFieldRejection(error, record, location)
        }
        ids.add(model.id)
        models.push(model)
    }

    await processInChunks(
        file[listName],
        (chunk, startIndex) =>
            chunk.forEach((record, offset) =>
                addRecord(record, startIndex + offset),
            ),
        onProgress,
    )
    return models
}
