import { generateCalibrationSamples } from '../../../dev/audio/generated-calibration'
import { join } from 'node:path'
import { spawnSync } from 'node:child_process'
import { tmpdir } from 'node:os'
import { writeWavFile } from '../../../dev/audio/wav-file'
import { generateRun, generateSilence } from '../../../dev/audio/juggling-sound'
import { mkdtempSync, rmSync } from 'node:fs'

function runCommand(...commandArguments: string[]) {
    return spawnSync(
        process.execPath,
        ['--import', 'tsx', 'dev/cli/count-catches.ts', ...commandArguments],
        { encoding: 'utf8' },
    )
}

describe('count-catches', () => {
    let directory: string

    beforeEach(() => {
        directory = mkdtempSync(join(tmpdir(), 'count-catches-'))
        const run = generateRun({
            catchCount: 20,
            siteswap: '(4,4)',
            endsWithDrop: true,
        })
        for (const [name, samples] of Object.entries({
            ...generateCalibrationSamples('balls'),
            run,
        })) {
            writeWavFile(join(directory, `${name}.wav`), samples)
        }
    })

    afterEach(() => rmSync(directory, { recursive: true }))

    it('prints the attempts of the selected trick', () => {
        const { stdout } = runCommand(
            '--calibration',
            directory,
            '--siteswap',
            '(4,4)',
            join(directory, 'run.wav'),
        )

        expect(JSON.parse(stdout)).toMatchObject({
            calibrationStatus: 'ok',
            attempts: [{ catches: 20, endedBy: 'drop' }],
        })
    })

    it('prints the reason for a refused calibration', () => {
        writeWavFile(
            join(directory, 'catches.wav'),
            generateSilence({ durationMs: 1000 }),
        )

        const { stdout } = runCommand(
            '--calibration',
            directory,
            join(directory, 'run.wav'),
        )

        expect(JSON.parse(stdout)).toEqual({
            calibrationStatus: 'tooQuiet',
            attempts: [],
        })
    })

    it('exits with the usage when an argument is missing', () => {
        expect(runCommand()).toMatchObject({
            status: 1,
            stderr: expect.stringContaining('Usage'),
        })
    })
})
