import type { FilePicker } from '../../../types/app-services'
import type { ImportFile } from '../../../models/import-file'
import { ImportRejectedError } from '../../../models/import-rejection'
import { MAX_FILE_SIZE_BYTES } from '../../../models/export-file'
import type { ProgressListener } from './chunks'
import { parseExportFile } from './parse-export-file'

/** Opens the file picker and validates the chosen file. Returns null if the user cancels. */
export async function pickImportFile(
    filePicker: FilePicker,
    onProgress?: ProgressListener,
): Promise<ImportFile | null> {
    const pickedFile = await filePicker
        .pickTextFile(MAX_FILE_SIZE_BYTES)
        .catch(() => ({ status: 'unreadable', fileName: '' }) as const)
    if (pickedFile.status === 'cancelled') {
        return null
    }
    const { fileName } = pickedFile
    if (pickedFile.status !== 'picked') {
        return {
            status: 'rejected',
            fileName,
            rejection: { cause: pickedFile.status },
        }
    }
    try {
        const content = await parseExportFile(pickedFile.text, onProgress)
        return { status: 'accepted', fileName, ...content }
    } catch (error) {
        if (error instanceof ImportRejectedError) {
            return { status: 'rejected', fileName, rejection: error.rejection }
        }
        throw error
    }
}
