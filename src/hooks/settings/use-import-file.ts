import type { ImportFile } from '../../models/import-file'
import { pickImportFile } from '../../services/data/transfer/pick-import-file'
import { useServices } from '../use-services'
import { useState } from 'react'
import { useMutation, useQueryClient } from '@tanstack/react-query'

interface ImportFileState {
    /** The latest chosen file. Cancelling the picker keeps it. */
    file: ImportFile | null
    /** Ignored while a file is being picked or validated. */
    pickFile: () => void
    isPending: boolean
    /** From 0 to 1. */
    progress: number
}

const mutationKey = ['pickImportFile']

export function useImportFile(): ImportFileState {
    const { filePicker } = useServices()
    const queryClient = useQueryClient()
    const [file, setFile] = useState<ImportFile | null>(null)
    const [progress, setProgress] = useState(0)
    const mutation = useMutation({
        mutationKey,
        mutationFn: () => pickImportFile(filePicker, setProgress),
        onSuccess: pickedFile =>
            setFile(previousFile => pickedFile ?? previousFile),
        // A bad file is a result, so an error is a defect for the error boundary.
        throwOnError: true,
    })

    function pickFile(): void {
        if (queryClient.isMutating({ mutationKey }) === 0) {
            setProgress(0)
            mutation.mutate()
        }
    }

    return { file, pickFile, isPending: mutation.isPending, progress }
}
