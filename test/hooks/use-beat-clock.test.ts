import { renderHook } from '@testing-library/react-native'
import { useBeatClock } from '../../src/hooks/use-beat-clock'

jest.useFakeTimers()

const OPTIONS = { initialBeat: 2, beatMs: 500, isRunning: true }

function renderClockAfterOneSecond() {
    const clock = renderHook(useBeatClock, { initialProps: OPTIONS })
    jest.advanceTimersByTime(1000)
    return clock
}

describe('useBeatClock', () => {
    it('advances by one beat per beatMs', () => {
        const { result } = renderClockAfterOneSecond()

        expect(result.current.get()).toBeCloseTo(4, 0)
    })

    it('continues from the same beat after a pause', () => {
        const { result, rerender } = renderClockAfterOneSecond()

        rerender({ ...OPTIONS, isRunning: false })
        jest.advanceTimersByTime(5000)
        rerender(OPTIONS)
        jest.advanceTimersByTime(500)

        expect(result.current.get()).toBeCloseTo(5, 0)
    })

    it('continues from the same beat after a change of tempo', () => {
        const { result, rerender } = renderClockAfterOneSecond()

        rerender({ ...OPTIONS, beatMs: 1000 })
        jest.advanceTimersByTime(1000)

        expect(result.current.get()).toBeCloseTo(5, 0)
    })

    it('requests no frames while stopped', () => {
        const { rerender } = renderClockAfterOneSecond()

        rerender({ ...OPTIONS, isRunning: false })
        jest.advanceTimersByTime(100)

        expect(jest.getTimerCount()).toBe(0)
    })
})
