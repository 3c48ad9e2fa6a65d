/** A larger chunk blocks the JavaScript thread for longer; a smaller one waits for more timers. */
export const RECORDS_PER_CHUNK = 2000

/** Receives the completed part of the work, from 0 to 1. */
export type ProgressListener = (fraction: number) => void

/** Lets React render and the app handle touches. */
export function yieldToEventLoop(): Promise<void> {
    return new Promise(resolve => setTimeout(resolve, 0))
}

/** Calls `processChunk` for each chunk of `records` in order, and yields between two chunks. */
export async function processInChunks<Item>(
    records: Item[],
    processChunk: (chunk: Item[], startIndex: number) => void | Promise<void>,
    onProgress?: ProgressListener,
): Promise<void> {
    for (let start = 0; start < records.length; start += RECORDS_PER_CHUNK) {
        if (start > 0) {
            await yieldToEventLoop()
        }
        const chunk = records.slice(start, start + RECORDS_PER_CHUNK)
        await processChunk(chunk, start)
        onProgress?.((start + chunk.length) / records.length)
    }
}
