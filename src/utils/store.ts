export interface ReadonlyStore<State> {
    getState(): State
    /** Returns the function that unsubscribes. */
    subscribe(listener: () => void): () => void
}

export interface Store<State> extends ReadonlyStore<State> {
    /** Notifies the listeners only if a field differs from its current value. */
    updateState(changes: Partial<State>): void
}

export function createStore<State extends object>(
    initialState: State,
): Store<State> {
    const listeners = new Set<() => void>()
    let state = initialState

    return {
        getState: () => state,
        subscribe(listener) {
            listeners.add(listener)
            return () => listeners.delete(listener)
        },
        updateState(changes) {
            const fields = Object.keys(changes) as (keyof State)[]
            if (fields.some(field => changes[field] !== state[field])) {
                state = { ...state, ...changes }
                listeners.forEach(listener => listener())
            }
        },
    }
}
