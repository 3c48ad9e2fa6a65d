import { App } from '../../src/App'
import { act, fireEvent, render, screen } from '@testing-library/react-native'

/** Covers the longest chain of dependent queries: database, settings, screen, section. */
const FLUSH_ITERATION_COUNT = 5
const FLUSH_INTERVAL_MS = 20

beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick'] })
})

/** Completes pending queries, writes and navigation. */
export async function flushUpdates() {
    for (let iteration = 0; iteration < FLUSH_ITERATION_COUNT; iteration++) {
        await act(() => jest.advanceTimersByTimeAsync(FLUSH_INTERVAL_MS))
    }
}

/** Runs an event that comes from outside React, such as audio or a lifecycle change. */
export async function runEvent(emitEvent) {
    await act(async () => emitEvent())
    await flushUpdates()
}

export async function renderApp(services) {
    render(<App services={services} />)
    await flushUpdates()
}

/** Presses the control whose accessibility label is `label`. Of several, a dialog's is the last. */
export async function pressControl(label) {
    fireEvent.press(screen.getAllByLabelText(label).at(-1))
    await flushUpdates()
}

export async function enterText(label, text) {
    fireEvent.changeText(screen.getByLabelText(label), text)
    await flushUpdates()
}
