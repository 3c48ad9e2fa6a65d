import { useServices } from '../use-services'
import {
    type HistoryExport,
    exportHistory,
} from '../../services/data/transfer/export-history'
import { type UseQueryResult, useQuery } from '@tanstack/react-query'
import { useId, useState } from 'react'

interface HistoryExportState {
    query: UseQueryResult<HistoryExport>
    /** From 0 to 1. */
    progress: number
}

/** Builds the export file anew for each mount, and releases it on unmount. */
export function useHistoryExport(): HistoryExportState {
    const services = useServices()
    const [progress, setProgress] = useState(0)
    const query = useQuery({
        queryKey: ['historyExport', useId()],
        queryFn: () => exportHistory(services, setProgress),
        gcTime: 0,
    })
    return { query, progress }
}
