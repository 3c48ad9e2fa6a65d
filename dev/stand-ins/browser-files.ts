import html2canvas from 'html2canvas-pro'
import type {
    FilePicker,
    OutputFile,
    ShareService,
} from '../../src/types/app-services'

/** The pixel density of a current phone. */
const CAPTURE_SCALE = 3

function downloadUrl(url: string, fileName: string): void {
    const link = document.createElement('a')
    link.href = url
    link.download = fileName
    link.click()
}

function downloadFile({ chunks, mimeType, fileName }: OutputFile): void {
    downloadUrl(
        URL.createObjectURL(new File(chunks, fileName, { type: mimeType })),
        fileName,
    )
}

/** view-shot captures a view at its own size, whatever the transforms of its ancestors. */
function removeAncestorTransforms({ parentElement }: HTMLElement): void {
    if (parentElement) {
        parentElement.style.transform = 'none'
        removeAncestorTransforms(parentElement)
    }
}

/** Downloads whatever the phone would share or save. */
export const browserShareService: ShareService = {
    async shareView(viewRef, fileName) {
        const element: unknown = viewRef.current
        if (!(element instanceof HTMLElement)) {
            throw new TypeError('viewRef.current must be a mounted element')
        }
        const canvas = await html2canvas(element, {
            scale: CAPTURE_SCALE,
            backgroundColor: null,
            logging: false,
            onclone: (_, clone) => removeAncestorTransforms(clone),
        })
        downloadUrl(canvas.toDataURL(), fileName)
    },
    shareFile: async file => downloadFile(file),
    async saveFile(file) {
        downloadFile(file)
        return 'saved'
    },
    // Downloads belong to the browser, so there is no cache to clear.
    deleteSharedFiles: async () => undefined,
}

export function chooseBrowserFile(): Promise<File | undefined> {
    return new Promise(resolve => {
        const input = document.createElement('input')
        input.type = 'file'
        input.onchange = () => resolve(input.files?.[0])
        input.oncancel = () => resolve(undefined)
        input.click()
    })
}

export const browserFilePicker: FilePicker = {
    async pickTextFile(maxSizeBytes) {
        const file = await chooseBrowserFile()
        if (!file) {
            return { status: 'cancelled' }
        }
        return file.size > maxSizeBytes
            ? { status: 'tooLarge', fileName: file.name }
            : { status: 'picked', fileName: file.name, text: await file.text() }
    },
}
