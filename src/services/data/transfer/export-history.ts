import type { Attempt } from '../../../models/attempt'
import type { Calibration } from '../../../models/calibration'
import type { DataServices } from '../data-services'
import type { Database } from '../../../types/database'
import type { HistoryCounts } from '../../../models/history'
import type { OutputFile } from '../../../types/app-services'
import type { Prop } from '../../../models/prop'
import type { Session } from '../../../models/session'
import type { Trick } from '../../../models/trick'
import { getLocalDate } from '../../../utils/local-dates'
import { selectProps } from '../../local/props'
import { selectTricks } from '../../local/tricks'
import { EXPORT_FORMAT, EXPORT_VERSION } from '../../../models/export-file'
import {
    type ProgressListener,
    RECORDS_PER_CHUNK,
    processInChunks,
    yieldToEventLoop,
} from './chunks'
import {
    selectAllSessions,
    selectAttemptPage,
    selectHistoryCounts,
} from '../../local/history'

export interface HistoryExport {
    file: OutputFile
    counts: HistoryCounts
}

/** The format gives an uncalibrated prop the same numeric fields as a calibrated one. */
const ZERO_CALIBRATION: Calibration = {
    noiseFloorDb: 0,
    catchThresholdDb: 0,
    catchBandHz: [0, 0],
    dropThresholdDb: 0,
    dropMinMs: 0,
}

function formatDateTime(timeMs: number): string {
    return new Date(timeMs).toISOString()
}

function serializeProp({ id, calibration, calibratedAt }: Prop): string {
    return JSON.stringify({
        id,
        calibrated: calibration !== null,
        ...(calibration ?? ZERO_CALIBRATION),
        calibratedAt:
            calibratedAt === null ? null : formatDateTime(calibratedAt),
    })
}

function serializeSession(session: Session): string {
    return JSON.stringify({
        ...session,
        startedAt: formatDateTime(session.startedAt),
        endedAt: formatDateTime(session.endedAt),
    })
}

function serializeDatedRecord(record: Trick | Attempt): string {
    return JSON.stringify({
        ...record,
        createdAt: formatDateTime(record.createdAt),
    })
}

/** Writes one record per line. `startIndex` is the index of the first record in its list. */
function joinRecords(records: string[], startIndex: number): string {
    return `${startIndex > 0 ? ',' : ''}\n${records.join(',\n')}`
}

async function serializeList<Model>(
    models: Model[],
    serializeModel: (model: Model) => string,
): Promise<string[]> {
    const chunks: string[] = []
    await processInChunks(models, (chunk, startIndex) => {
        chunks.push(joinRecords(chunk.map(serializeModel), startIndex))
    })
    return chunks
}

/** Reads page by page, so that only the text of the attempts stays in memory. */
async function serializeAttempts(
    database: Database,
    attemptCount: number,
    onProgress?: ProgressListener,
): Promise<string[]> {
    const chunks: string[] = []
    let serializedCount = 0
    let page = await selectAttemptPage(database, null, RECORDS_PER_CHUNK)
    while (page.length > 0) {
        chunks.push(
            joinRecords(page.map(serializeDatedRecord), serializedCount),
        )
        serializedCount += page.length
        onProgress?.(serializedCount / attemptCount)
        await yieldToEventLoop()
        const lastId = page[page.length - 1].id
        page = await selectAttemptPage(database, lastId, RECORDS_PER_CHUNK)
    }
    return chunks
}

/** The history must not be written meanwhile: it is read with several queries. */
export async function exportHistory(
    { clock, database }: DataServices,
    onProgress?: ProgressListener,
): Promise<HistoryExport> {
    const nowMs = clock.getTimeMs()
    const counts = await selectHistoryCounts(database)
    const props = await selectProps(database)
    const tricks = await selectTricks(database)
    const customTricks = tricks.filter(trick => !trick.builtIn)
    const sessions = await selectAllSessions(database)
    const chunks = [
        `{"format":"${EXPORT_FORMAT}","version":${EXPORT_VERSION},"exportedAt":"${formatDateTime(nowMs)}",`,
        '\n"props":[',
        ...(await serializeList(props, serializeProp)),
        '\n],\n"customTricks":[',
        ...(await serializeList(customTricks, serializeDatedRecord)),
        '\n],\n"sessions":[',
        ...(await serializeList(sessions, serializeSession)),
        '\n],\n"attempts":[',
        ...(await serializeAttempts(database, counts.attemptCount, onProgress)),
        '\n]}\n',
    ]
    return {
        counts,
        file: {
            fileName: `${EXPORT_FORMAT}-${getLocalDate(nowMs)}.json`,
            mimeType: 'application/json',
            chunks,
        },
    }
}
