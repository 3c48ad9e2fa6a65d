import { useIsFocused } from '@react-navigation/native'
import { useServices } from './use-services'
import { useSyncExternalStore } from 'react'

/** True while the screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
    const { appLifecycle } = useServices()
    const isFocused = useIsFocused()
    const isInForeground = useSyncExternalStore(
        appLifecycle.subscribe,
        appLifecycle.isInForeground,
    )
    return isFocused && isInForeground
}
