/**
 * Hermes has no TextDecoder, and the `utf8` encoding of react-native-fs is slow JavaScript. The
 * engine's URI and base64 functions do both conversions natively.
 */
import { appendFile, read, writeFile } from 'react-native-fs'

// Hermes has these globals, but React Native's types do not declare them.
declare const atob: (base64: string) => string
declare const btoa: (bytes: string) => string

/** A larger chunk blocks the JavaScript thread for longer; a smaller one adds native calls. */
const READ_CHUNK_SIZE_BYTES = 256 * 1024

/** A UTF-8 lead byte and its continuation bytes, which the next chunk may complete. */
const TRAILING_SEQUENCE = /[\xC0-\xFF][\x80-\xBF]*$/
const MAX_INCOMPLETE_SEQUENCE_BYTES = 3

const BYTE_ORDER_MARK = /^\uFEFF/

/** `bytes` holds one byte per character. */
function decodeUtf8(bytes: string): string {
    return decodeURIComponent(escape(bytes))
}

/** Returns one byte per character. */
function encodeUtf8(text: string): string {
    return unescape(encodeURIComponent(text))
}

/** Reads a UTF-8 file of `sizeBytes` in chunks. Rejects with a URIError on invalid UTF-8. */
export async function readTextFile(
    path: string,
    sizeBytes: number,
): Promise<string> {
    const textChunks: string[] = []
    let pendingBytes = ''

    for (let offset = 0; offset < sizeBytes; offset += READ_CHUNK_SIZE_BYTES) {
        const base64 = await read(path, READ_CHUNK_SIZE_BYTES, offset, 'base64')
        const bytes = pendingBytes + atob(base64)
        const lastBytes = bytes.slice(-MAX_INCOMPLETE_SEQUENCE_BYTES)
        pendingBytes = TRAILING_SEQUENCE.exec(lastBytes)?.[0] ?? ''
        textChunks.push(
            decodeUtf8(bytes.slice(0, bytes.length - pendingBytes.length)),
        )
    }
    textChunks.push(decodeUtf8(pendingBytes))

    textChunks[0] = textChunks[0].replace(BYTE_ORDER_MARK, '')
    return textChunks.join('')
}

/**
 * Replaces the file at `path` with `chunks` as UTF-8; other JavaScript runs between two chunks.
 * Rejects with a URIError if a chunk ends inside a surrogate pair.
 */
export async function writeTextFile(
    path: string,
    chunks: string[],
): Promise<void> {
    await writeFile(path, '', 'base64')
    for (const chunk of chunks) {
        await appendFile(path, btoa(encodeUtf8(chunk)), 'base64')
    }
}
