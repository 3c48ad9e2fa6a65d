import type { ReadonlyStore } from '../utils/store'
import { useSyncExternalStore } from 'react'

export function useStoreState<State>(store: ReadonlyStore<State>): State {
    return useSyncExternalStore(store.subscribe, store.getState)
}
