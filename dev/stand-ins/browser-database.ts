import type { Database } from '../../src/types/database'
import { createSqlJsDatabase } from './sql-js-database'
import initSqlJs from 'sql.js'
import { simulatedConditions } from './simulated-conditions'
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url'

const FILE_NAME = 'dropless.sqlite'
const STALL_POLL_INTERVAL_MS = 100

/** sql.js, saved to the browser's private file system after every write. */
export async function createBrowserDatabase(): Promise<Database> {
    const directory = await navigator.storage.getDirectory()
    const fileHandle = await directory.getFileHandle(FILE_NAME, {
        create: true,
    })
    const file = await fileHandle.getFile()
    const sqlJs = await initSqlJs({ locateFile: () => wasmUrl })
    const database = createSqlJsDatabase(
        sqlJs,
        new Uint8Array(await file.arrayBuffer()),
    )

    async function saveFile(): Promise<void> {
        const stream = await fileHandle.createWritable()
        await stream.write(new Uint8Array(database.exportFile()))
        await stream.close()
    }

    return {
        open: database.open,
        async query(sql, parameters) {
            while (simulatedConditions.isReadStalled) {
                await new Promise(resolve =>
                    setTimeout(resolve, STALL_POLL_INTERVAL_MS),
                )
            }
            if (simulatedConditions.isReadFailing) {
                throw new Error('Simulated read failure: isReadFailing is true')
            }
            return database.query(sql, parameters)
        },
        async executeBatch(statements) {
            if (simulatedConditions.isWriteFailing) {
                throw new Error(
                    'Simulated write failure: isWriteFailing is true',
                )
            }
            await database.executeBatch(statements)
            await navigator.locks.request(FILE_NAME, saveFile)
        },
    }
}

export async function deleteBrowserDatabase(): Promise<void> {
    const directory = await navigator.storage.getDirectory()
    await navigator.locks.request(FILE_NAME, () =>
        directory.removeEntry(FILE_NAME),
    )
}
