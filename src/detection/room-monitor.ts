import { FRAME_DURATION_MS } from './audio-format'

/** Catches that stand less than this above the noise are often missed. Higher warns in usable rooms. */
const TOO_LOUD_MARGIN_DB = 5
/** The gap to `TOO_LOUD_MARGIN_DB` keeps the warning from flickering. */
const RECOVERED_MARGIN_DB = 7
/** Longer ignores more passing noises and delays the warning. */
const CHANGE_DELAY_MS = 1000

export interface RoomMonitor {
    /** Takes each frame's margin of the calibrated catch over the noise floor. */
    checkIsTooLoud(catchMarginDb: number): boolean
}

export function createRoomMonitor(): RoomMonitor {
    let isTooLoud = false
    let changeDurationMs = 0

    function checkIsTooLoud(catchMarginDb: number): boolean {
        const isChanging = isTooLoud
            ? catchMarginDb > RECOVERED_MARGIN_DB
            : catchMarginDb < TOO_LOUD_MARGIN_DB
        changeDurationMs = isChanging ? changeDurationMs + FRAME_DURATION_MS : 0
        if (changeDurationMs >= CHANGE_DELAY_MS) {
            isTooLoud = !isTooLoud
            changeDurationMs = 0
        }
        return isTooLoud
    }

    return { checkIsTooLoud }
}
