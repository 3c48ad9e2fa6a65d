import { App } from '../../src/App'
import { BackHandler } from 'react-native'
import { act, fireEvent, render, screen } from '@testing-library/react-native'

/** Covers the longest chain of dependent queries: database, settings, screen, section. */
const FLUSH_ITERATION_COUNT = 5
const FLUSH_INTERVAL_MS = 20

const backButtonHandlers = new Set()

beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick'] })
    // The preset loads the iOS BackHandler, which discards its handlers.
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation(
        (_, handler) => {
            backButtonHandlers.add(handler)
            return { remove: () => backButtonHandlers.delete(handler) }
        },
    )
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

/** Presses twice before the first press has had any asynchronous effect. */
export async function doublePressControl(label) {
    const control = screen.getAllByLabelText(label).at(-1)
    fireEvent.press(control)
    fireEvent.press(control)
    await flushUpdates()
}

/** As on Android, the latest handler runs first and the first that returns true consumes the event. */
export function pressAndroidBackButton() {
    return runEvent(() =>
        Array.from(backButtonHandlers)
            .reverse()
            .some(handler => handler()),
    )
}

export async function enterText(label, text) {
    fireEvent.changeText(screen.getByLabelText(label), text)
    await flushUpdates()
}
