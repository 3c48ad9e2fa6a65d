import type { AppLifecycle } from '../../types/app-services'
import { AppState, type AppStateStatus } from 'react-native'

function isForegroundState(state: AppStateStatus): boolean {
    return state !== 'background'
}

export const appLifecycle: AppLifecycle = {
    isInForeground: () => isForegroundState(AppState.currentState),

    subscribe(listener) {
        let wasInForeground = isForegroundState(AppState.currentState)
        const subscription = AppState.addEventListener('change', state => {
            const isInForeground = isForegroundState(state)
            if (isInForeground !== wasInForeground) {
                wasInForeground = isInForeground
                listener(isInForeground)
            }
        })
        return () => subscription.remove()
    },
}
