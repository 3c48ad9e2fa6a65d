import type { PropId } from '../../models/prop'
import { useServices } from '../use-services'
import { type LiveSetup, loadLiveSetup } from '../../services/data/live-setup'
import { type UseQueryResult, useQuery } from '@tanstack/react-query'

export type { LiveSetup }

/** Loads once per screen: a session must neither start from cached records nor reload after its own writes. */
export function useLiveSetup(
    trickId: string,
    propId: PropId,
): UseQueryResult<LiveSetup> {
    const services = useServices()
    return useQuery({
        queryKey: ['liveSetup', trickId, propId],
        queryFn: () => loadLiveSetup(services, trickId, propId),
        gcTime: 0,
    })
}
