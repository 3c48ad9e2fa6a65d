import Share from 'react-native-share'
import { createShareService } from '../../../src/services/device/share-service'
import { pathToFileURL } from 'node:url'
import { CANCELLATION, saveDocuments } from './mocks/document-picker'
import { CachesDirectoryPath, mkdir, unlink } from './mocks/file-system'
import { readFileSync, readdirSync } from 'node:fs'

jest.mock('@react-native-documents/picker', () =>
    require('./mocks/document-picker'),
)
jest.mock('react-native-fs', () => require('./mocks/file-system'))
jest.mock('react-native-share', () => ({ open: jest.fn() }))
jest.mock('react-native-view-shot', () => ({
    captureRef: async (_viewRef, { result }) =>
        result === 'base64'
            ? btoa('PNG bytes')
            : 'file:///external/cache/capture.png',
}))

const EXPORT_FILE = {
    fileName: 'history.json',
    mimeType: 'application/json',
    chunks: ['{"version":', '1}'],
}
const EXPORT_PATH = `${CachesDirectoryPath}/shared/history.json`
const IMAGE_PATH = `${CachesDirectoryPath}/shared/record.png`
const VIEW_REF = { current: null }

const openShareSheet = jest.mocked(Share.open)

beforeEach(async () => {
    jest.clearAllMocks()
    saveDocuments.mockResolvedValue([{ error: null }])
    await mkdir(CachesDirectoryPath)
})

afterEach(() => unlink(CachesDirectoryPath))

describe('shareView', () => {
    it('writes the capture to the internal cache', async () => {
        await createShareService().shareView(VIEW_REF, 'record.png')

        expect(readFileSync(IMAGE_PATH, 'utf8')).toBe('PNG bytes')
    })

    it('opens the share sheet with the image', async () => {
        await createShareService().shareView(VIEW_REF, 'record.png')

        expect(openShareSheet.mock.lastCall).toMatchObject([
            { url: pathToFileURL(IMAGE_PATH).href, type: 'image/png' },
        ])
    })
})

describe('shareFile', () => {
    it('leaves the file in the cache for the receiving app', async () => {
        await createShareService().shareFile(EXPORT_FILE)

        expect(readFileSync(EXPORT_PATH, 'utf8')).toBe('{"version":1}')
    })

    it('opens the share sheet with the file', async () => {
        await createShareService().shareFile(EXPORT_FILE)

        expect(openShareSheet.mock.lastCall).toMatchObject([
            { url: pathToFileURL(EXPORT_PATH).href, type: 'application/json' },
        ])
    })

    it('resolves when the user cancels', async () => {
        openShareSheet.mockImplementationOnce(
            async ({ failOnCancel = true }) => {
                if (failOnCancel) {
                    throw new Error('User did not share')
                }
                return {
                    success: false,
                    dismissedAction: true,
                    message: 'CANCELED',
                }
            },
        )

        await expect(
            createShareService().shareFile(EXPORT_FILE),
        ).resolves.toBeUndefined()
    })

    it('opens one sheet for two concurrent calls', async () => {
        const shareService = createShareService()

        await Promise.all([
            shareService.shareFile(EXPORT_FILE),
            shareService.shareFile(EXPORT_FILE),
        ])

        expect(openShareSheet).toHaveBeenCalledTimes(1)
    })

    it('shares again after a failure', async () => {
        const shareService = createShareService()
        openShareSheet.mockRejectedValueOnce(new Error('not_available'))
        await expect(shareService.shareFile(EXPORT_FILE)).rejects.toThrow(
            'not_available',
        )

        await shareService.shareFile(EXPORT_FILE)

        expect(openShareSheet).toHaveBeenCalledTimes(2)
    })
})

describe('saveFile', () => {
    it('offers a copy of the file under its name and type', async () => {
        await createShareService().saveFile(EXPORT_FILE)

        expect(saveDocuments).toHaveBeenCalledWith({
            sourceUris: [pathToFileURL(EXPORT_PATH).href],
            fileName: 'history.json',
            mimeType: 'application/json',
            copy: true,
        })
    })

    it('reports a written file as saved', async () => {
        expect(await createShareService().saveFile(EXPORT_FILE)).toBe('saved')
    })

    it('reports a dismissed sheet as cancelled', async () => {
        saveDocuments.mockRejectedValue(CANCELLATION)

        expect(await createShareService().saveFile(EXPORT_FILE)).toBe(
            'cancelled',
        )
    })

    it('rejects when the response holds an error', async () => {
        saveDocuments.mockResolvedValue([{ error: 'No output stream' }])

        await expect(
            createShareService().saveFile(EXPORT_FILE),
        ).rejects.toThrow('No output stream')
    })
})

describe('deleteSharedFiles', () => {
    it('deletes the files of an earlier launch', async () => {
        await createShareService().shareFile(EXPORT_FILE)

        await createShareService().deleteSharedFiles()

        expect(readdirSync(CachesDirectoryPath)).toEqual([])
    })

    it('resolves when nothing has been shared', async () => {
        await expect(
            createShareService().deleteSharedFiles(),
        ).resolves.toBeUndefined()
    })
})
