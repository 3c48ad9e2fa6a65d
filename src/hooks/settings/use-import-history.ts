import type { ImportResult } from '../../models/history'
import { useState } from 'react'
import { useStoredMutation } from '../use-stored-mutation'
import {
    type ImportRequest,
    importHistory,
} from '../../services/data/transfer/import-history'

type ImportState =
    | { status: 'idle' | 'failed' }
    | { status: 'importing'; progress: number }
    | { status: 'imported'; result: ImportResult }

interface HistoryImport {
    state: ImportState
    startImport: (request: ImportRequest) => void
    resetImport: () => void
}

/** A failure is a state of the screen: a snackbar's retry could replace the history much later. */
export function useImportHistory(): HistoryImport {
    const [state, setState] = useState<ImportState>({ status: 'idle' })

    function setProgress(progress: number): void {
        setState({ status: 'importing', progress })
    }

    const { mutate } = useStoredMutation(
        async (services, request: ImportRequest): Promise<ImportState> => {
            setProgress(0)
            try {
                const result = await importHistory(
                    services,
                    request,
                    setProgress,
                )
                return { status: 'imported', result }
            } catch {
                return { status: 'failed' }
            }
        },
    )

    return {
        state,
        startImport: request => mutate(request, setState),
        resetImport: () => setState({ status: 'idle' }),
    }
}
