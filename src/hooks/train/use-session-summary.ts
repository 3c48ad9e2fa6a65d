import type { UseQueryResult } from '@tanstack/react-query'
import { useStoredQuery } from '../use-stored-query'
import {
    type SessionSummary,
    loadSessionSummary,
} from '../../services/data/session-summary'

export type { SessionSummary }

export function useSessionSummary(
    sessionId: string | null,
): UseQueryResult<SessionSummary | null> {
    return useStoredQuery(['sessionSummary', sessionId], async services =>
        sessionId === null ? null : loadSessionSummary(services, sessionId),
    )
}
