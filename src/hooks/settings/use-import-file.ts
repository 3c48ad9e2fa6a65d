import type { ImportFile } from '../../models/import-file'
import { pickImportFile } from '../../services/data/transfer/pick-import-file'
import { useExclusiveMutation } from '../use-exclusive-mutation'
import { useServices } from '../use-services'
import { useState } from 'react'

interface ImportFileState {
    /** The latest chosen file. Cancelling the picker keeps it. */
    file: ImportFile | null
    /** Ignored while a file is being picked or validated. */
    pickFile: () => void
    isPending: boolean
    /** From 0 to 1. */
    progress: number
}

export function useImportFile(): ImportFileState {
    const { filePicker } = useServices()
    const [file, setFile] = useState<ImportFile | null>(null)
    const [progress, setProgress] = useState(0)
    const mutation = useExclusiveMutation({
        mutationFn() {
            setProgress(0)
            return pickImportFile(filePicker, setProgress)
        },
        onSuccess: pickedFile =>
            setFile(previousFile => pickedFile ?? previousFile),
        // A bad file is a result, so an error is a defect for the error boundary.
        throwOnError: true,
    })

    return {
        file,
        pickFile: () => mutation.mutate(),
        isPending: mutation.isPending,
        progress,
    }
}
