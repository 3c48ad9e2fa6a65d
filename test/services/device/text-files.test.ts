import { CachesDirectoryPath, mkdir, read, unlink } from './mocks/file-system'
import { readFileSync, statSync, writeFileSync } from 'node:fs'
import {
    readTextFile,
    writeTextFile,
} from '../../../src/services/device/text-files'

jest.mock('react-native-fs', () => require('./mocks/file-system'))

const CHUNK_SIZE_BYTES = 262_144
const FILE_PATH = `${CachesDirectoryPath}/history.json`

function readContent(content: string | Uint8Array): Promise<string> {
    writeFileSync(FILE_PATH, content)
    return readTextFile(FILE_PATH, statSync(FILE_PATH).size)
}

beforeEach(async () => {
    jest.clearAllMocks()
    await mkdir(CachesDirectoryPath)
})

afterEach(() => unlink(CachesDirectoryPath))

describe('readTextFile', () => {
    it.each([
        ['an empty file', ''],
        ['Polish letters', 'Zażółć gęślą jaźń'],
        ['an emoji at the end of the file', 'Cascade 🤹'],
        ['text that resembles percent-encoding', '100% %41 %u0141 a+b'],
    ])('reads %s', async (_description, text) => {
        expect(await readContent(text)).toBe(text)
    })

    it('strips a byte-order mark', async () => {
        expect(await readContent('\uFEFF{}')).toBe('{}')
    })

    it('reads a large file in chunks', async () => {
        await readContent('a'.repeat(2 * CHUNK_SIZE_BYTES))

        expect(read.mock.calls).toEqual([
            [FILE_PATH, 262_144, 0, 'base64'],
            [FILE_PATH, 262_144, 262_144, 'base64'],
        ])
    })

    it.each([
        ['ż', 1],
        ['ż', 2],
        ['€', 1],
        ['€', 2],
        ['🤹', 1],
        ['🤹', 2],
        ['🤹', 3],
        ['🤹', 4],
    ])(
        'keeps %s when a chunk ends after its byte %i',
        async (character, byteCount) => {
            const padding = 'a'.repeat(CHUNK_SIZE_BYTES - byteCount)

            const text = await readContent(`${padding}${character}z`)

            expect(text.slice(padding.length)).toBe(`${character}z`)
        },
    )

    it.each([
        ['a PNG signature', [0x89, 0x50, 0x4e, 0x47]],
        ['UTF-16', [0xff, 0xfe, 0x7b, 0x00]],
        ['a truncated last character', [0x61, 0xc5]],
    ])('rejects %s with a URIError', async (_description, bytes) => {
        await expect(readContent(Uint8Array.from(bytes))).rejects.toThrow(
            URIError,
        )
    })
})

describe('writeTextFile', () => {
    it('writes the chunks in order as UTF-8', async () => {
        await writeTextFile(FILE_PATH, ['Żon', 'glerka ', '🤹'])

        expect(readFileSync(FILE_PATH, 'utf8')).toBe('Żonglerka 🤹')
    })

    it('rejects chunks that split a character', async () => {
        await expect(writeTextFile(FILE_PATH, '🤹'.split(''))).rejects.toThrow(
            URIError,
        )
    })

    it('replaces an existing file', async () => {
        writeFileSync(FILE_PATH, 'previous export')

        await writeTextFile(FILE_PATH, ['{}'])

        expect(readFileSync(FILE_PATH, 'utf8')).toBe('{}')
    })
})
