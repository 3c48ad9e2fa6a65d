import type { RefObject } from 'react'
import Share from 'react-native-share'
import type { View } from 'react-native'
import { captureRef } from 'react-native-view-shot'
import { saveDocuments } from '@react-native-documents/picker'
import { waitForDocument } from './picker-response'
import { writeTextFile } from './text-files'
import {
    CachesDirectoryPath,
    exists,
    mkdir,
    unlink,
    writeFile,
} from 'react-native-fs'
import type { OutputFile, ShareService } from '../../types/app-services'

/** The internal cache is the only private directory that react-native-share serves on Android. */
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`

async function prepareSharePath(fileName: string): Promise<string> {
    await mkdir(SHARE_DIRECTORY)
    return `${SHARE_DIRECTORY}/${fileName}`
}

function createFileUri(path: string): string {
    return encodeURI(`file://${path}`)
}

async function openShareSheet(path: string, mimeType: string): Promise<void> {
    // The result is ignored, because Android often reports a completed share as cancelled.
    await Share.open({
        url: createFileUri(path),
        type: mimeType,
        failOnCancel: false,
    })
}

async function shareView(
    viewRef: RefObject<View | null>,
    fileName: string,
): Promise<void> {
    // view-shot's own temporary file can be in Android's external cache, which cannot be shared.
    const base64 = await captureRef(viewRef, {
        format: 'png',
        result: 'base64',
    })
    const path = await prepareSharePath(fileName)
    await writeFile(path, base64, 'base64')
    await openShareSheet(path, 'image/png')
}

async function writeOutputFile(file: OutputFile): Promise<string> {
    const path = await prepareSharePath(file.fileName)
    await writeTextFile(path, file.chunks)
    return path
}

async function shareFile(file: OutputFile): Promise<void> {
    await openShareSheet(await writeOutputFile(file), file.mimeType)
}

async function saveFile(file: OutputFile): Promise<'saved' | 'cancelled'> {
    const path = await writeOutputFile(file)
    const response = await waitForDocument(
        saveDocuments({
            sourceUris: [createFileUri(path)],
            fileName: file.fileName,
            mimeType: file.mimeType,
            copy: true,
        }),
    )
    if (response?.error) {
        throw new Error(
            `saveDocuments failed for ${file.fileName}: ${response.error}`,
        )
    }
    return response ? 'saved' : 'cancelled'
}

async function deleteSharedFiles(): Promise<void> {
    if (await exists(SHARE_DIRECTORY)) {
        await unlink(SHARE_DIRECTORY)
    }
}

export function createShareService(): ShareService {
    let isBusy = false

    /** The libraries track one system sheet at a time, so a concurrent call gets `busyResult`. */
    async function runExclusively<Result>(
        operation: () => Promise<Result>,
        busyResult: Result,
    ): Promise<Result> {
        if (isBusy) {
            return busyResult
        }
        isBusy = true
        try {
            return await operation()
        } finally {
            isBusy = false
        }
    }

    return {
        shareView: (viewRef, fileName) =>
            runExclusively(() => shareView(viewRef, fileName), undefined),
        shareFile: file => runExclusively(() => shareFile(file), undefined),
        saveFile: file => runExclusively(() => saveFile(file), 'cancelled'),
        deleteSharedFiles,
    }
}
