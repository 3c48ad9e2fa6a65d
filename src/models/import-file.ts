import type { History } from './history'
import type { ImportRejection } from './import-rejection'

export interface AcceptedFile {
    status: 'accepted'
    fileName: string
    /** Milliseconds since the Unix epoch. */
    exportedAt: number
    history: History
}

export interface RejectedFile {
    status: 'rejected'
    /** Empty if the system did not provide it. */
    fileName: string
    rejection: ImportRejection
}

export type ImportFile = AcceptedFile | RejectedFile
