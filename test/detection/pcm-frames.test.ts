import { createFrameAssembler } from '../../src/detection/pcm-frames'
import { range } from 'd3-array'

function assembleFrames(chunks: Buffer[]): number[][] {
    const frames: number[][] = []
    const assembler = createFrameAssembler(frame => frames.push([...frame]))
    chunks.forEach(chunk =>
        assembler.appendBase64Chunk(chunk.toString('base64')),
    )
    return frames
}

describe('createFrameAssembler', () => {
    it('decodes signed little-endian samples', () => {
        const [frame] = assembleFrames([
            Buffer.from([0x01, 0x02, 0xff, 0xff, 0x00, 0x80]),
            Buffer.alloc(2042),
        ])

        expect(frame.slice(0, 3)).toEqual([513, -1, -32768])
    })

    it.each([1, 333, 2048, 5000])('regroups chunks of %i bytes', chunkSize => {
        const bytes = Buffer.from(Int16Array.from(range(3072)).buffer)
        const chunks = range(0, bytes.length, chunkSize).map(start =>
            bytes.subarray(start, start + chunkSize),
        )

        expect(assembleFrames(chunks)).toEqual([
            range(0, 1024),
            range(1024, 2048),
            range(2048, 3072),
        ])
    })

    it('emits no incomplete frame', () => {
        expect(assembleFrames([Buffer.alloc(2047)])).toEqual([])
    })

    it('ignores an empty chunk', () => {
        expect(
            assembleFrames([Buffer.alloc(2048), Buffer.alloc(0)]),
        ).toHaveLength(1)
    })
})
