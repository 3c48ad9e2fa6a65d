import { TONE_PITCHES_HZ } from '../../src/detection/tone-band'
import type { ToneName } from '../../src/types/app-services'
import {
    FULL_SCALE,
    SAMPLE_RATE_HZ,
    convertMsToSamples,
} from '../../src/detection/audio-format'
import { type Signal, addSignal, createSignal, quantizeSignal } from './samples'

interface Note {
    pitchHz: number
    startMs: number
    durationMs: number
}

/** A shorter attack sounds crisper, but clicks outside the masked band. */
const ATTACK_MS = 25
/** Leaves headroom for overlapping notes: clipping would add harmonics outside the masked band. */
const NOTE_GAIN_DB = -4

const { a5, b5, cSharp6, d6 } = TONE_PITCHES_HZ

const MELODIES: Record<ToneName, Note[]> = {
    attempt_end: [
        { pitchHz: d6, startMs: 0, durationMs: 200 },
        { pitchHz: a5, startMs: 130, durationMs: 300 },
    ],
    new_record: [
        { pitchHz: a5, startMs: 0, durationMs: 140 },
        { pitchHz: b5, startMs: 90, durationMs: 140 },
        { pitchHz: cSharp6, startMs: 180, durationMs: 140 },
        { pitchHz: d6, startMs: 270, durationMs: 220 },
        { pitchHz: a5, startMs: 450, durationMs: 140 },
        { pitchHz: d6, startMs: 540, durationMs: 560 },
    ],
}

function synthesizeNote({ pitchHz, durationMs }: Note): Signal {
    const attackLength = convertMsToSamples(ATTACK_MS)
    return createSignal(durationMs).map((_, index, { length }) => {
        const attack =
            Math.sin((Math.PI / 2) * Math.min(1, index / attackLength)) ** 2
        const release = Math.cos((Math.PI / 2) * (index / length)) ** 2
        const phase = (2 * Math.PI * pitchHz * index) / SAMPLE_RATE_HZ
        return FULL_SCALE * attack * release * Math.sin(phase)
    })
}

export function generateTone(name: ToneName): Int16Array {
    const notes = MELODIES[name]
    const signal = createSignal(
        Math.max(...notes.map(note => note.startMs + note.durationMs)),
    )
    for (const note of notes) {
        addSignal(signal, synthesizeNote(note), note.startMs, NOTE_GAIN_DB)
    }
    return quantizeSignal(signal)
}
