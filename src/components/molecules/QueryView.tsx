import { FailureView } from './FailureView'
import { LoadingView } from './LoadingView'
import type { ReactNode } from 'react'
import type { UseQueryResult } from '@tanstack/react-query'

interface QueryViewProps<Data> {
    query: UseQueryResult<Data>
    children: (data: Data) => ReactNode
}

/** Renders the loading state, the error state or the data of `query`. */
export function QueryView<Data>({
    query,
    children,
}: QueryViewProps<Data>): ReactNode {
    if (query.isError) {
        return <FailureView failure="load" onRetry={() => query.refetch()} />
    }
    return query.isPending ? <LoadingView /> : children(query.data)
}
