import { getFixturePath } from '../helpers/history-files'
import { spawnSync } from 'node:child_process'

function runCheckHistory(fileName) {
    return spawnSync(
        process.execPath,
        [
            '--import',
            'tsx',
            require.resolve('../../dev/cli/check-history'),
            getFixturePath(`history-files/${fileName}`),
        ],
        { encoding: 'utf8' },
    )
}

it('prints the counts of an accepted file', () => {
    expect(runCheckHistory('accepted-clean.json')).toMatchObject({
        status: 0,
        stdout: '{"sessionCount":3,"attemptCount":5,"customTrickCount":2}\n',
    })
})

it("prints the user's message for a rejected file and exits with 1", () => {
    expect(runCheckHistory('rejected-newer-version.json')).toMatchObject({
        status: 1,
        stdout: '',
        stderr: expect.stringContaining(
            'The file is from a newer version of Dropless.',
        ),
    })
})
