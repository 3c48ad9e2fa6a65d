import type { Calibration } from '../../src/models/calibration'
import type { StepOutcome } from '../../src/detection/calibration/calibration-step'
import { calibrateSamples } from './calibrate-samples'
import { join } from 'node:path'
import { readWavFile } from './wav-file'

export function calibrateDirectory(
    directory: string,
): StepOutcome<Calibration> {
    return calibrateSamples({
        silence: readWavFile(join(directory, 'silence.wav')),
        catches: readWavFile(join(directory, 'catches.wav')),
        drops: readWavFile(join(directory, 'drops.wav')),
    })
}
