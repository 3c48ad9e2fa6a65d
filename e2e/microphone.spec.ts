import { concatenateSamples } from '../dev/audio/samples'
import { expect } from '@playwright/test'
import { findChromiumPath } from '../dev/chromium'
import { join } from 'node:path'
import { rmSync } from 'node:fs'
import { test } from './preview-fixture'
import { tmpdir } from 'node:os'
import { writeWavFile } from '../dev/audio/wav-file'
import {
    generateDrops,
    generateRun,
    generateSilence,
} from '../dev/audio/juggling-sound'

const MICROPHONE_FILE_PATH = join(
    tmpdir(),
    `dropless-microphone-${process.pid}.wav`,
)

test.use({
    launchOptions: {
        executablePath: findChromiumPath(),
        args: [
            '--use-fake-ui-for-media-stream',
            '--use-fake-device-for-media-stream',
            `--use-file-for-fake-audio-capture=${MICROPHONE_FILE_PATH}`,
        ],
    },
})

test.afterAll(() => rmSync(MICROPHONE_FILE_PATH, { force: true }))

/** Chromium reads the file each time that the microphone opens. */
function writeMicrophoneFile(...parts) {
    writeWavFile(
        MICROPHONE_FILE_PATH,
        concatenateSamples(...parts, generateSilence({ durationMs: 30_000 })),
    )
}

test("calibrates and counts through Chromium's microphone", async ({
    preview,
}) => {
    writeMicrophoneFile(
        generateSilence({ durationMs: 20_000 }),
        generateRun({ catchCount: 10 }),
        generateSilence({ durationMs: 7000 }),
        generateDrops({ dropCount: 3 }),
    )
    await preview.clickPanelControl('Real microphone')
    await preview.pressControl('Start')
    await preview.pressControl('Allow microphone')
    await preview.pressControl('Begin')
    await preview.getControl('Silence: done').waitFor()
    writeMicrophoneFile(
        generateSilence({ durationMs: 3000 }),
        generateRun({ catchCount: 20, endsWithDrop: true, seed: 2 }),
    )

    await preview.getText('Listening').waitFor()
    await preview.getText('First record').waitFor()
    await preview.pressControl('Stop')

    await expect(preview.getControl(/^Best: (19|20|21)$/)).toBeVisible()
})
