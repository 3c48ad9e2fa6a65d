import { createRoomMonitor } from '../../src/detection/room-monitor'

/** Each margin lasts a little over half a second. */
function monitorMargins(marginsDb: number[]) {
    return marginsDb
        .flatMap(marginDb => Array(8).fill(marginDb))
        .map(createRoomMonitor().checkIsTooLoud)
        .at(-1)
}

describe('createRoomMonitor', () => {
    it('ignores a brief noise', () => {
        expect(monitorMargins([20, 2, 20, 2])).toBe(false)
    })

    it('warns after a second of noise', () => {
        expect(monitorMargins([2, 2])).toBe(true)
    })

    it('keeps the warning while the margin is only just sufficient', () => {
        expect(monitorMargins([2, 2, 6, 6])).toBe(true)
    })

    it('clears the warning when the room is quiet again', () => {
        expect(monitorMargins([2, 2, 20, 20])).toBe(false)
    })
})
