import { FRAME_SIZE } from './audio-format'
import { toByteArray } from 'base64-js'

export interface FrameAssembler {
    appendBase64Chunk(chunk: string): void
}

/**
 * Regroups chunks of little-endian 16-bit PCM, of any length, into frames.
 * The frame's buffer is reused, so it is valid only during `onFrame`.
 */
export function createFrameAssembler(
    onFrame: (frame: Int16Array) => void,
): FrameAssembler {
    // Every CPU that React Native supports is little-endian, so the bytes need no conversion.
    const frame = new Int16Array(FRAME_SIZE)
    const frameBytes = new Uint8Array(frame.buffer)
    let byteCount = 0

    function appendBase64Chunk(chunk: string): void {
        let remainingBytes = toByteArray(chunk)
        while (remainingBytes.length > 0) {
            const bytes = remainingBytes.subarray(
                0,
                frameBytes.length - byteCount,
            )
            frameBytes.set(bytes, byteCount)
            byteCount += bytes.length
            remainingBytes = remainingBytes.subarray(bytes.length)
            if (byteCount === frameBytes.length) {
                byteCount = 0
                onFrame(frame)
            }
        }
    }

    return { appendBase64Chunk }
}
