import type { FilePicker } from '../../src/types/app-services'
import { basename } from 'node:path'
import { isUtf8 } from 'node:buffer'
import { readFileSync, statSync } from 'node:fs'

/** A picker for Node that always picks the file at `path`. */
export function createPathFilePicker(path: string): FilePicker {
    const fileName = basename(path)
    return {
        async pickTextFile(maxSizeBytes) {
            if (statSync(path).size > maxSizeBytes) {
                return { status: 'tooLarge', fileName }
            }
            const bytes = readFileSync(path)
            return isUtf8(bytes)
                ? {
                      status: 'picked',
                      fileName,
                      text: new TextDecoder().decode(bytes),
                  }
                : { status: 'notText', fileName }
        },
    }
}
