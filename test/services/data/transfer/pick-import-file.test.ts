import { createPathFilePicker } from '../../../../dev/stand-ins/path-file-picker'
import { join } from 'node:path'
import { pickImportFile } from '../../../../src/services/data/transfer/pick-import-file'
import { tmpdir } from 'node:os'
import { translateRejection } from '../../../../src/locales/transfer-messages'
import { translators } from '../../../../src/locales/translators'
import {
    buildFileText,
    createFixturePicker,
    createTextPicker,
} from '../../../helpers/history-files'
import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs'

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex')
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'dropless-test-'))
const temporaryPath = join(temporaryDirectory, 'history.json')

afterAll(() => rmSync(temporaryDirectory, { recursive: true }))

async function getRejectionMessage(filePicker) {
    const { rejection } = await pickImportFile(filePicker)
    return translateRejection(translators.en.t, rejection)
}

function pickChangedFile(changes) {
    return pickImportFile(createTextPicker(buildFileText(changes)))
}

function reverseKeys(_key, value) {
    return value?.constructor === Object
        ? Object.fromEntries(Object.entries(value).reverse())
        : value
}

describe('accepted files', () => {
    it.each([
        'accepted-offset-datetimes.json',
        'accepted-saved-by-notepad.json',
    ])('reads %s as the clean file', async fileName => {
        const cleanFile = await pickChangedFile({})

        const file = await pickImportFile(createFixturePicker(fileName))

        expect(file).toMatchObject({
            status: 'accepted',
            history: cleanFile.history,
        })
    })

    it('ignores key order and indentation', async () => {
        const cleanFile = await pickChangedFile({})
        const text = JSON.stringify(
            JSON.parse(buildFileText()),
            reverseKeys,
            '\t',
        )

        const file = await pickImportFile(createTextPicker(text))

        expect(text).toMatch(/^\{\n\t"attempts"/)
        expect(file).toMatchObject({
            status: 'accepted',
            history: cleanFile.history,
        })
    })

    it('ignores the file name', async () => {
        const file = await pickImportFile(
            createTextPicker(buildFileText(), 'photo.png'),
        )

        expect(file.status).toBe('accepted')
    })

    it('drops unknown fields', async () => {
        const { history } = await pickChangedFile({
            comment: 1,
            'attempts.0.mood': 'good',
        })

        expect(history.attempts[0]).toEqual({
            id: 'a1',
            sessionId: 's1',
            trickId: 'cascade-3',
            catches: 30,
            durationMs: 9800,
            endedBy: 'drop',
            createdAt: Date.UTC(2026, 2, 28, 17, 1),
        })
    })

    it.each([
        '2026-03-28T22:31:00+05:30',
        '2026-03-28T22:31:00+0530',
        '2026-03-28T12:01:00-05',
        '2026-03-28 17:01:00Z',
        '2026-03-28T17:01Z',
        '2026-03-28T22:31+05:30',
        '2026-03-28T12:01-05',
        '2026-03-28T17:01:00.000000Z',
    ])('reads the datetime %s', async dateTime => {
        const { history } = await pickChangedFile({
            'attempts.0.createdAt': dateTime,
        })

        expect(history.attempts[0].createdAt).toBe(Date.UTC(2026, 2, 28, 17, 1))
    })

    it('derives builtIn, nameKey and hasAnimation', async () => {
        const { history } = await pickChangedFile({
            'customTricks.1.builtIn': true,
            'customTricks.1.nameKey': 'shower',
            'customTricks.1.hasAnimation': true,
        })

        expect(history.customTricks[1]).toMatchObject({
            builtIn: false,
            nameKey: null,
            hasAnimation: false,
        })
    })

    it('takes propCount from a valid siteswap', async () => {
        const { history } = await pickChangedFile({
            'customTricks.0.propCount': 1,
        })

        expect(history.customTricks[0].propCount).toBe(4)
    })

    it('accepts values at their limits', async () => {
        const file = await pickChangedFile({
            'customTricks.0.name': 'n'.repeat(80),
            'customTricks.0.siteswap': '4'.repeat(200),
            'customTricks.0.notes': 'n'.repeat(2000),
            'attempts.0.catches': 1_000_000,
            'attempts.0.durationMs': 86_400_000,
        })

        expect(file.status).toBe('accepted')
    })
})

describe('rejected files', () => {
    it.each([
        [
            'rejected-missing-session.json',
            'Attempt 3 (id "a3") belongs to a session that is not in the file.\nField sessionId: "s9"',
        ],
        ['rejected-newer-version.json', 'from a newer version'],
        ['rejected-spreadsheet.csv', 'not in JSON format'],
        ['rejected-truncated.json', 'incomplete or damaged'],
    ])('names the cause for %s', async (fileName, expectedText) => {
        expect(
            await getRejectionMessage(createFixturePicker(fileName)),
        ).toContain(expectedText)
    })

    it.each([
        ['an empty file', '', 'is empty'],
        ['a picture', PNG_SIGNATURE, 'not UTF-8 text'],
        [
            'another JSON object',
            '{"name":"dropless"}',
            'not a juggling history',
        ],
        ['a JSON array', '[]', 'not a juggling history'],
        ['JSON null', 'null', 'not a juggling history'],
        [
            'a newer version with other fields',
            '{"format":"juggling-history","version":2}',
            'from a newer version',
        ],
    ])(
        'names the cause for %s',
        async (_description, content, expectedText) => {
            writeFileSync(temporaryPath, content)

            expect(
                await getRejectionMessage(createPathFilePicker(temporaryPath)),
            ).toContain(expectedText)
        },
    )

    it('refuses a file of one byte over 100 MB by its size', async () => {
        writeFileSync(temporaryPath, '')
        truncateSync(temporaryPath, 104_857_601)

        expect(
            await getRejectionMessage(createPathFilePicker(temporaryPath)),
        ).toBe('The file is larger than the limit of 100 MB.')
    })

    it('reports a file that cannot be read', async () => {
        const filePicker = createPathFilePicker(
            join(temporaryDirectory, 'missing.json'),
        )

        expect(await getRejectionMessage(filePicker)).toContain(
            'could not be read',
        )
    })

    it.each([
        ['version', 'missingField', undefined],
        ['version', 'invalidValue', '1'],
        ['sessions', 'missingField', undefined],
        ['attempts', 'invalidValue', {}],
        ['props.1.id', 'duplicateId', 'balls'],
        ['props.0.id', 'invalidValue', 'knives'],
        ['props.0.noiseFloorDb', 'invalidNumber', 1e308],
        ['props.0.catchBandHz', 'invalidValue', [7000, 1000]],
        ['props.0.dropMinMs', 'invalidNumber', -1],
        ['customTricks.1.id', 'duplicateId', 't1'],
        ['customTricks.0.id', 'builtInId', 'cascade-3'],
        ['customTricks.0.name', 'invalidValue', '  '],
        ['customTricks.0.name', 'invalidValue', 'before\0after'],
        ['customTricks.0.notes', 'invalidValue', 'unpaired \uD83E'],
        ['customTricks.0.siteswap', 'invalidValue', '(4,\0)'],
        ['customTricks.0.name', 'textTooLong', 'n'.repeat(81)],
        ['customTricks.0.siteswap', 'textTooLong', '4'.repeat(201)],
        ['customTricks.0.notes', 'textTooLong', 'n'.repeat(2001)],
        ['customTricks.0.siteswap', 'invalidSiteswap', '54'],
        ['customTricks.0.propCount', 'invalidNumber', 10],
        ['sessions.1.id', 'duplicateId', 's1'],
        ['sessions.0.trickId', 'unknownTrick', 'constructor'],
        ['sessions.0.localDate', 'invalidDate', '2026-02-29'],
        ['sessions.0.localDate', 'invalidDate', '0026-03-28'],
        ['sessions.0.startedAt', 'invalidDate', '2026-02-30T17:00:00Z'],
        ['sessions.0.startedAt', 'invalidDate', '2026-03-28T17:00:00'],
        ['sessions.0.endedAt', 'invalidDate', '9999-03-28T17:00:00Z'],
        ['sessions.0.endedAt', 'endsBeforeStart', '2026-03-28T16:59:59Z'],
        ['attempts.1.id', 'duplicateId', 'a1'],
        ['attempts.1.id', 'invalidValue', 'a1\0'],
        ['attempts.0.trickId', 'unknownTrick', 't9'],
        ['attempts.0.trickId', 'trickMismatch', 'shower'],
        ['attempts.0.catches', 'invalidNumber', -1],
        ['attempts.0.catches', 'invalidNumber', 1_000_001],
        ['attempts.0.catches', 'invalidValue', 1.5],
        ['attempts.0.catches', 'invalidValue', '30'],
        ['attempts.0.durationMs', 'invalidNumber', 86_400_001],
        ['attempts.0.endedBy', 'missingField', undefined],
    ])('rejects %s with %s (case %#)', async (path, cause, value) => {
        const { rejection } = await pickChangedFile({ [path]: value })

        expect(rejection).toMatchObject({
            cause,
            field: path.split('.').at(-1),
            value,
        })
    })
})
