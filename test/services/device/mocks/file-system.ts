/** react-native-fs over a temporary directory. Only the `base64` encoding is available. */
import * as fs from 'node:fs/promises'
import { randomUUID } from 'node:crypto'
import { tmpdir } from 'node:os'

/** The space exposes a URI that is not percent-encoded, or a path that is not decoded. */
export const CachesDirectoryPath = `${tmpdir()}/dropless cache ${randomUUID()}`

/** The library strips the scheme but does not percent-decode. */
function resolvePath(path: string): string {
    return path.replace(/^file:\/\//, '')
}

function assertBase64(encoding: string): void {
    if (encoding !== 'base64') {
        throw new Error(`encoding must be base64, got ${encoding}`)
    }
}

export async function appendFile(
    path: string,
    content: string,
    encoding: string,
) {
    assertBase64(encoding)
    await fs.appendFile(resolvePath(path), content, 'base64')
}

export async function writeFile(
    path: string,
    content: string,
    encoding: string,
) {
    assertBase64(encoding)
    await fs.writeFile(resolvePath(path), content, 'base64')
}

export const read = jest.fn(
    async (
        path: string,
        length: number,
        position: number,
        encoding: string,
    ) => {
        assertBase64(encoding)
        const bytes = await fs.readFile(resolvePath(path))
        // Android rejects a read at the end of the file.
        if (position >= bytes.length) {
            throw new RangeError(
                `position must be below ${bytes.length}, got ${position}`,
            )
        }
        return bytes.toString('base64', position, position + length)
    },
)

export function exists(path: string) {
    return stat(path).then(
        () => true,
        () => false,
    )
}

export function mkdir(path: string) {
    return fs.mkdir(resolvePath(path), { recursive: true })
}

export function stat(path: string) {
    return fs.stat(resolvePath(path))
}

/** Rejects a missing path, as the library does. */
export function unlink(path: string) {
    return fs.rm(resolvePath(path), { recursive: true })
}
