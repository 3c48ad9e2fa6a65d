import type { AcceptedFile } from '../../../models/import-file'
import type { Attempt } from '../../../models/attempt'
import { BUILT_IN_TRICKS } from '../../../catalogue/built-in-tricks'
import type { ProgressListener } from './chunks'
import type { Session } from '../../../models/session'
import type { Trick } from '../../../models/trick'
import { validateSiteswap } from '../../../siteswap/validate-siteswap'
import {
    EXPORT_FORMAT,
    EXPORT_VERSION,
    attemptRecordSchema,
    customTrickRecordSchema,
    exportFileSchema,
    fileHeaderSchema,
    propRecordSchema,
    sessionRecordSchema,
} from '../../../models/export-file'
import {
    type FieldError,
    ImportRejectedError,
} from '../../../models/import-rejection'
import { parseRecord, parseRecordList } from './parse-records'

const BUILT_IN_TRICK_IDS = BUILT_IN_TRICKS.map(trick => trick.id)

function parseJson(text: string): unknown {
    if (text.trim() === '') {
        throw new ImportRejectedError({ cause: 'empty' })
    }
    try {
        return JSON.parse(text)
    } catch {
        throw new ImportRejectedError({
            cause: text.includes(EXPORT_FORMAT) ? 'damaged' : 'notJson',
        })
    }
}

/** Runs before the other fields are read, because a newer version may have different ones. */
function assertSupportedFormat(json: unknown): void {
    const header = fileHeaderSchema.safeParse(json)
    if (!header.success) {
        throw new ImportRejectedError({ cause: 'wrongFormat' })
    }
    const { version } = header.data
    if (typeof version === 'number' && version > EXPORT_VERSION) {
        throw new ImportRejectedError({ cause: 'newerVersion' })
    }
}

function findTrickError({ id, siteswap }: Trick): FieldError | null {
    if (BUILT_IN_TRICK_IDS.includes(id)) {
        return { cause: 'builtInId', field: 'id' }
    }
    if (siteswap !== null && validateSiteswap(siteswap).status === 'invalid') {
        return { cause: 'invalidSiteswap', field: 'siteswap' }
    }
    return null
}

function findSessionError(
    session: Session,
    trickIds: Set<string>,
): FieldError | null {
    if (!trickIds.has(session.trickId)) {
        return { cause: 'unknownTrick', field: 'trickId' }
    }
    if (session.endedAt < session.startedAt) {
        return { cause: 'endsBeforeStart', field: 'endedAt' }
    }
    return null
}

function findAttemptError(
    attempt: Attempt,
    trickIds: Set<string>,
    sessionsById: Map<string, Session>,
): FieldError | null {
    const session = sessionsById.get(attempt.sessionId)
    if (!session) {
        return { cause: 'unknownSession', field: 'sessionId' }
    }
    if (!trickIds.has(attempt.trickId)) {
        return { cause: 'unknownTrick', field: 'trickId' }
    }
    if (attempt.trickId !== session.trickId) {
        return { cause: 'trickMismatch', field: 'trickId' }
    }
    return null
}

/** Validates the whole of `text`. Throws an ImportRejectedError for the first error in it. */
export async function parseExportFile(
    text: string,
    onProgress?: ProgressListener,
): Promise<Pick<AcceptedFile, 'exportedAt' | 'history'>> {
    const json = parseJson(text)
    assertSupportedFormat(json)
    const file = parseRecord(exportFileSchema, json, null)

    const props = await parseRecordList(file, {
        listName: 'props',
        schema: propRecordSchema,
    })
    const customTricks = await parseRecordList(file, {
        listName: 'customTricks',
        schema: customTrickRecordSchema,
        findError: findTrickError,
    })
    const trickIds = new Set([
        ...BUILT_IN_TRICK_IDS,
        ...customTricks.map(trick => trick.id),
    ])
    const sessions = await parseRecordList(file, {
        listName: 'sessions',
        schema: sessionRecordSchema,
        findError: session => findSessionError(session, trickIds),
    })
    const sessionsById = new Map(sessions.map(session => [session.id, session]))
    const attempts = await parseRecordList(
        file,
        {
            listName: 'attempts',
            schema: attemptRecordSchema,
            findError: attempt =>
                findAttemptError(attempt, trickIds, sessionsById),
        },
        onProgress,
    )
    return {
        exportedAt: file.exportedAt,
        history: { props, customTricks, sessions, attempts },
    }
}
