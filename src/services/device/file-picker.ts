import { readTextFile } from './text-files'
import { waitForDocument } from './picker-response'
import type { FilePicker, PickedFile } from '../../types/app-services'
import { keepLocalCopy, pick, types } from '@react-native-documents/picker'
import { stat, unlink } from 'react-native-fs'

const LOCAL_COPY_FILE_NAME = 'picked-file'

async function readLocalCopy(
    path: string,
    fileName: string,
    maxSizeBytes: number,
): Promise<PickedFile> {
    // Not every Android document provider reports a size, so the copy is checked too.
    const { size } = await stat(path)
    if (size > maxSizeBytes) {
        return { status: 'tooLarge', fileName }
    }
    try {
        return {
            status: 'picked',
            fileName,
            text: await readTextFile(path, size),
        }
    } catch (error) {
        if (error instanceof URIError) {
            return { status: 'notText', fileName }
        }
        throw error
    }
}

async function pickTextFile(maxSizeBytes: number): Promise<PickedFile> {
    // Android providers label JSON inconsistently, so a type filter could disable a valid file.
    const file = await waitForDocument(pick({ type: types.allFiles }))
    if (!file) {
        return { status: 'cancelled' }
    }
    const fileName = file.name ?? ''
    if (file.size !== null && file.size > maxSizeBytes) {
        return { status: 'tooLarge', fileName }
    }

    const [copy] = await keepLocalCopy({
        files: [{ uri: file.uri, fileName: LOCAL_COPY_FILE_NAME }],
        destination: 'cachesDirectory',
    })
    if (copy.status === 'error') {
        // Android reports a copy of zero bytes as an error.
        if (file.size === 0) {
            return { status: 'picked', fileName, text: '' }
        }
        throw new Error(
            `keepLocalCopy failed for ${file.uri}: ${copy.copyError}`,
        )
    }

    // react-native-fs accepts a file:// URI but does not percent-decode it.
    const path = decodeURIComponent(copy.localUri)
    try {
        return await readLocalCopy(path, fileName, maxSizeBytes)
    } finally {
        // keepLocalCopy creates a directory for each copy.
        await unlink(path.slice(0, path.lastIndexOf('/')))
    }
}

export const filePicker: FilePicker = { pickTextFile }
