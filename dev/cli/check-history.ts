import { createMemoryDatabase } from '../stand-ins/memory-database'
import { createPathFilePicker } from '../stand-ins/path-file-picker'
import { importHistory } from '../../src/services/data/transfer/import-history'
import { pickImportFile } from '../../src/services/data/transfer/pick-import-file'
import { resolve } from 'node:path'
import { translateRejection } from '../../src/locales/transfer-messages'
import { translators } from '../../src/locales/translators'

/** Runs the app's import into an empty database and prints the counts of the stored records. */
async function checkHistory(path: string): Promise<void> {
    const file = await pickImportFile(createPathFilePicker(path))
    if (file?.status === 'rejected') {
        console.error(translateRejection(translators.en.t, file.rejection))
        process.exitCode = 1
    } else if (file) {
        const database = await createMemoryDatabase()
        const { addedCounts } = await importHistory(
            { database },
            { history: file.history, mode: 'replace' },
        )
        console.log(JSON.stringify(addedCounts))
    }
}

const paths = process.argv.slice(2)
if (paths.length === 1) {
    // npm runs a script in the project root and passes the caller's directory as INIT_CWD.
    checkHistory(resolve(process.env.INIT_CWD ?? '', paths[0]))
} else {
    console.error('Usage: npm run -s check-history -- FILE')
    process.exitCode = 2
}
