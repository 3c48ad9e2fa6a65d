import { appLifecycle } from '../../../src/services/device/app-lifecycle'
import { AppState, type AppStateStatus, DeviceEventEmitter } from 'react-native'

function emitStates(...states: AppStateStatus[]): void {
    states.forEach(state => DeviceEventEmitter.emit('change', state))
}

beforeEach(() => {
    AppState.currentState = 'active'
    jest.mocked(AppState.addEventListener).mockImplementation(
        (eventName, listener) =>
            DeviceEventEmitter.addListener(eventName, listener),
    )
})

describe('appLifecycle', () => {
    it.each([
        ['active', true],
        ['inactive', true],
        ['background', false],
    ])('in the state %s reports isInForeground as %s', (state, expected) => {
        AppState.currentState = state

        expect(appLifecycle.isInForeground()).toBe(expected)
    })

    it('reports leaving and returning once each', () => {
        const listener = jest.fn()
        appLifecycle.subscribe(listener)

        emitStates('inactive', 'background', 'inactive', 'active')

        expect(listener.mock.calls).toEqual([[false], [true]])
    })

    it('does not report a system dialog on iOS', () => {
        const listener = jest.fn()
        appLifecycle.subscribe(listener)

        emitStates('inactive', 'active')

        expect(listener).not.toHaveBeenCalled()
    })

    it('reports nothing after unsubscribing', () => {
        const listener = jest.fn()
        const unsubscribe = appLifecycle.subscribe(listener)

        unsubscribe()
        emitStates('background')

        expect(listener).not.toHaveBeenCalled()
    })
})
