import type { PreviewAudioSource } from '../stand-ins/preview-audio-source'
import type { ReactElement } from 'react'
import { chooseBrowserFile } from '../stand-ins/browser-files'
import { convertMsToSamples } from '../../src/detection/audio-format'
import { decodeAudioFile } from '../stand-ins/browser-audio'
import {
    generateDrops,
    generateNoise,
    generateRun,
    generateSilence,
} from '../audio/juggling-sound'

interface SoundControlsProps {
    audioSource: PreviewAudioSource
}

const SOUNDS: Record<string, () => Int16Array> = {
    '10 catches': () => generateRun({ catchCount: 10 }),
    '1 drop': () => generateDrops({ dropCount: 1 }),
    '3 drops': () => generateDrops({ dropCount: 3 }),
    '20 catches, drop': () =>
        generateRun({ catchCount: 20, endsWithDrop: true, seed: 2 }),
    '52 catches, drop': () =>
        generateRun({ catchCount: 52, endsWithDrop: true, seed: 3 }),
    '1,200 catches': () => generateRun({ catchCount: 1200, seed: 4 }),
    Silence: () => generateSilence({ durationMs: 7000 }),
    'Dead microphone': () => new Int16Array(convertMsToSamples(15_000)),
    'Loud room': () => generateNoise({ durationMs: 15_000 }),
}

export function SoundControls({
    audioSource,
}: SoundControlsProps): ReactElement {
    async function playFile(): Promise<void> {
        const file = await chooseBrowserFile()
        if (file) {
            audioSource.enqueueSamples(await decodeAudioFile(file))
        }
    }

    return (
        <fieldset>
            <legend>Sound, while the app listens</legend>
            <p>
                No props at hand? Press Start, and when calibration asks, play
                “10 catches” and then “3 drops”, each after its countdown.
            </p>
            {Object.entries(SOUNDS).map(([label, generateSound]) => (
                <button
                    key={label}
                    onClick={() => audioSource.enqueueSamples(generateSound())}>
                    {label}
                </button>
            ))}
            <button onClick={playFile}>WAV file</button>
            <button onClick={audioSource.simulateInterruption}>
                Phone call
            </button>
        </fieldset>
    )
}
