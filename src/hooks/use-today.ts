import { getLocalDate } from '../utils/local-dates'
import { useServices } from './use-services'
import { useCallback, useSyncExternalStore } from 'react'

const POLL_INTERVAL_MS = 30_000

/** Returns today's local date. It follows midnight and time-zone changes, also after the background. */
export function useToday(): string {
    const { appLifecycle, clock } = useServices()
    const subscribe = useCallback(
        (onChange: () => void) => {
            const intervalId = setInterval(onChange, POLL_INTERVAL_MS)
            const unsubscribe = appLifecycle.subscribe(onChange)
            return () => {
                clearInterval(intervalId)
                unsubscribe()
            }
        },
        [appLifecycle],
    )
    return useSyncExternalStore(subscribe, () =>
        getLocalDate(clock.getTimeMs()),
    )
}
