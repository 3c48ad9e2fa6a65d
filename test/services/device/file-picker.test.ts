import { filePicker } from '../../../src/services/device/file-picker'
import { pathToFileURL } from 'node:url'
import { CANCELLATION, keepLocalCopy, pick } from './mocks/document-picker'
import { CachesDirectoryPath, mkdir, read, unlink } from './mocks/file-system'
import { readdirSync, writeFileSync } from 'node:fs'

jest.mock('@react-native-documents/picker', () =>
    require('./mocks/document-picker'),
)
jest.mock('react-native-fs', () => require('./mocks/file-system'))

const MAX_SIZE_BYTES = 10

/** Makes the user pick a file with `content`, which the mock then copies as Android does. */
function mockPickedFile(
    content: string | Uint8Array,
    size: number | null = Buffer.byteLength(content),
): void {
    pick.mockResolvedValue([
        { uri: 'content://documents/7', name: 'history.json', size },
    ])
    keepLocalCopy.mockImplementation(async ({ files }) => {
        if (content.length === 0) {
            return [{ status: 'error', copyError: 'No data was copied' }]
        }
        const directory = `${CachesDirectoryPath}/1b9d6bcd`
        const path = `${directory}/${files[0].fileName}`
        await mkdir(directory)
        writeFileSync(path, content)
        return [{ status: 'success', localUri: pathToFileURL(path).href }]
    })
}

function pickTextFile() {
    return filePicker.pickTextFile(MAX_SIZE_BYTES)
}

beforeEach(async () => {
    jest.clearAllMocks()
    await mkdir(CachesDirectoryPath)
})

afterEach(() => unlink(CachesDirectoryPath))

describe('filePicker', () => {
    it('returns the name and text of the picked file', async () => {
        mockPickedFile('"piłka"')

        expect(await pickTextFile()).toEqual({
            status: 'picked',
            fileName: 'history.json',
            text: '"piłka"',
        })
    })

    it('offers files of every type', async () => {
        mockPickedFile('{}')

        await pickTextFile()

        expect(pick).toHaveBeenCalledWith({ type: '*/*' })
    })

    it('returns an empty file as empty text', async () => {
        mockPickedFile('')

        expect(await pickTextFile()).toMatchObject({
            status: 'picked',
            text: '',
        })
    })

    it('accepts a file of exactly maxSizeBytes', async () => {
        mockPickedFile('1234567890')

        expect(await pickTextFile()).toMatchObject({ status: 'picked' })
    })

    it('refuses a larger file without copying it', async () => {
        mockPickedFile('12345678901')

        expect(await pickTextFile()).toEqual({
            status: 'tooLarge',
            fileName: 'history.json',
        })
        expect(keepLocalCopy).not.toHaveBeenCalled()
    })

    it('refuses a larger file of unreported size without reading it', async () => {
        mockPickedFile('12345678901', null)

        expect(await pickTextFile()).toMatchObject({ status: 'tooLarge' })
        expect(read).not.toHaveBeenCalled()
    })

    it('reports invalid UTF-8 as notText', async () => {
        mockPickedFile(Uint8Array.of(0xff, 0xd8, 0xff))

        expect(await pickTextFile()).toEqual({
            status: 'notText',
            fileName: 'history.json',
        })
    })

    it.each([
        ['an accepted', '{}'],
        ['a refused', Uint8Array.of(0xff)],
    ])('deletes its copy of %s file', async (_description, content) => {
        mockPickedFile(content)

        await pickTextFile()

        expect(readdirSync(CachesDirectoryPath)).toEqual([])
    })

    it('reports a dismissed picker as cancelled', async () => {
        pick.mockRejectedValue(CANCELLATION)

        expect(await pickTextFile()).toEqual({ status: 'cancelled' })
    })

    it('rejects when the picker fails', async () => {
        pick.mockRejectedValue({ code: 'NULL_PRESENTER' })

        await expect(pickTextFile()).rejects.toEqual({ code: 'NULL_PRESENTER' })
    })

    it('rejects when the copy fails', async () => {
        mockPickedFile('{}')
        keepLocalCopy.mockResolvedValue([
            { status: 'error', copyError: 'ENOSPC' },
        ])

        await expect(pickTextFile()).rejects.toThrow('ENOSPC')
    })

    it('rejects when the read fails', async () => {
        mockPickedFile('{}')
        read.mockRejectedValueOnce(new Error('EIO'))

        await expect(pickTextFile()).rejects.toThrow('EIO')
    })
})
