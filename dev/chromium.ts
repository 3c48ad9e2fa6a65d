import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser']

export function findChromiumPath(): string {
    const { CHROMIUM_PATH, PATH = '' } = process.env
    const chromiumPath =
        CHROMIUM_PATH ??
        PATH.split(delimiter)
            .flatMap(directory =>
                EXECUTABLE_NAMES.map(name => join(directory, name)),
            )
            .find(existsSync)
    if (chromiumPath === undefined) {
        throw new Error('chromium is not on PATH and CHROMIUM_PATH is not set')
    }
    return chromiumPath
}
