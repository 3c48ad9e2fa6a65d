import type { History } from './history'

export type FileErrorCause =
    | 'unreadable'
    | 'tooLarge'
    | 'notText'
    | 'empty'
    | 'notJson'
    | 'damaged'
    | 'wrongFormat'
    | 'newerVersion'

export type FieldErrorCause =
    | 'missingField'
    | 'invalidValue'
    | 'invalidDate'
    | 'invalidNumber'
    | 'textTooLong'
    | 'invalidSiteswap'
    | 'duplicateId'
    | 'builtInId'
    | 'unknownTrick'
    | 'unknownSession'
    | 'trickMismatch'
    | 'endsBeforeStart'

export interface FieldError {
    cause: FieldErrorCause
    /** Null if the record is not an object. */
    field: string | null
}

export interface RecordLocation {
    listName: keyof History
    index: number
    /** As the file gives it. */
    id: unknown
}

export interface FieldRejection extends FieldError {
    /** As the file gives it. */
    value: unknown
    /** Null for a top-level field. */
    record: RecordLocation | null
}

export type ImportRejection = { cause: FileErrorCause } | FieldRejection

export class ImportRejectedError extends Error {
    readonly rejection: ImportRejection

    constructor(rejection: ImportRejection) {
        super(`The import file was rejected with cause ${rejection.cause}`)
        this.rejection = rejection
    }
}
