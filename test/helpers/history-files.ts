import { createPathFilePicker } from '../../dev/stand-ins/path-file-picker'
import { exportHistory } from '../../src/services/data/transfer/export-history'
import { importHistory } from '../../src/services/data/transfer/import-history'
import { join } from 'node:path'
import { parseExportFile } from '../../src/services/data/transfer/parse-export-file'
import { readFileSync } from 'node:fs'

const ORDER_BY_TABLE = {
    props: 'id',
    tricks: 'rowid',
    sessions: 'id',
    attempts: 'rowid',
    settings: 'id',
}

export function getFixturePath(relativePath) {
    return join(__dirname, '../fixtures', relativePath)
}

export function readFixture(relativePath) {
    return readFileSync(getFixturePath(relativePath), 'utf8')
}

export function createFixturePicker(fileName) {
    return createPathFilePicker(getFixturePath(`history-files/${fileName}`))
}

export function createTextPicker(text, fileName = 'history.json') {
    return { pickTextFile: async () => ({ status: 'picked', fileName, text }) }
}

/** Returns accepted-clean.json with `changes`, such as `{ 'attempts.0.catches': 5 }`. Undefined removes a field. */
export function buildFileText(changes = {}) {
    const file = JSON.parse(readFixture('history-files/accepted-clean.json'))
    for (const [path, value] of Object.entries(changes)) {
        const keys = path.split('.')
        const lastKey = keys.pop()
        keys.reduce((parent, key) => parent[key], file)[lastKey] = value
    }
    return JSON.stringify(file)
}

export async function importText(services, text, mode = 'replace') {
    const { history } = await parseExportFile(text)
    return importHistory(services, { history, mode })
}

export async function exportText(services) {
    const { file } = await exportHistory(services)
    return file.chunks.join('')
}

/** Returns every row of every table. */
export async function readAllTables({ database }) {
    const rowsByTable = {}
    for (const [table, order] of Object.entries(ORDER_BY_TABLE)) {
        rowsByTable[table] = await database.query(
            `SELECT * FROM ${table} ORDER BY ${order}`,
        )
    }
    return rowsByTable
}
