import { calibrateDirectory } from '../audio/calibration-files'
import { countSamples } from '../audio/count-samples'
import { parseArgs } from 'node:util'
import { readWavFile } from '../audio/wav-file'

const USAGE =
    'Usage: npm run -s count-catches -- --calibration DIRECTORY [--siteswap TEXT] FILE.wav'

function countCatches(): object {
    const { values, positionals } = parseArgs({
        options: {
            calibration: { type: 'string' },
            siteswap: { type: 'string' },
        },
        allowPositionals: true,
    })
    if (!values.calibration || positionals.length !== 1) {
        throw new Error(USAGE)
    }
    const samples = readWavFile(positionals[0])
    const outcome = calibrateDirectory(values.calibration)
    if (outcome.status === 'failed') {
        return { calibrationStatus: outcome.reason, attempts: [] }
    }
    const { attempts } = countSamples(samples, {
        calibration: outcome.result,
        sensitivity: 'normal',
        siteswap: values.siteswap ?? null,
    })
    return { calibrationStatus: 'ok', attempts }
}

try {
    console.log(JSON.stringify(countCatches()))
} catch (error) {
    console.error(error instanceof Error ? error.message : error)
    process.exitCode = 1
}
