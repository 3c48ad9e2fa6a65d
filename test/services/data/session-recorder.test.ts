import { createFakeServices } from '../../fakes/fake-services'
import { createSessionRecorder } from '../../../src/services/data/session-recorder'
import { exportText } from '../../helpers/history-files'
import { parseExportFile } from '../../../src/services/data/transfer/parse-export-file'
import { readAttempts, readSessions } from '../../helpers/read-database'

const MINUTE_MS = 60_000
const RESULT = { catches: 10, durationMs: 3000, endedBy: 'drop' }

let services
let recorder

beforeEach(async () => {
    services = await createFakeServices()
    services.clock.setDateTime('2026-05-21T23:50')
    recorder = createSessionRecorder(services, {
        trickId: 'cascade-3',
        propId: 'balls',
    })
})

function recordAttemptAfter(minuteCount) {
    services.clock.advanceTime(minuteCount * MINUTE_MS)
    recorder.recordAttempt(RESULT)
}

function resumeAfter(minuteCount) {
    services.clock.advanceTime(minuteCount * MINUTE_MS)
    recorder.resumeSession()
}

async function endSessionAfter(minuteCount) {
    services.clock.advanceTime(minuteCount * MINUTE_MS)
    recorder.endSession()
    await recorder.writeQueue()
}

async function readSessionMinutes() {
    const sessions = await readSessions(services)
    return sessions.map(
        ({ startedAt, endedAt }) => (endedAt - startedAt) / MINUTE_MS,
    )
}

it("writes the session's end with each attempt", async () => {
    recordAttemptAfter(2)

    await recorder.writeQueue()

    expect(await readSessionMinutes()).toEqual([2])
})

it('counts the time until Stop', async () => {
    recordAttemptAfter(2)

    await endSessionAfter(1)

    expect(await readSessionMinutes()).toEqual([3])
})

it('does not count the time until a forgotten Stop', async () => {
    recordAttemptAfter(20)

    await endSessionAfter(180)

    expect(await readSessionMinutes()).toEqual([20])
})

it('continues the session after a pause under five minutes', async () => {
    recordAttemptAfter(2)
    resumeAfter(4)
    recordAttemptAfter(1)

    await endSessionAfter(0)

    expect(await readSessionMinutes()).toEqual([7])
})

it('starts a new session after a pause of five minutes', async () => {
    recordAttemptAfter(2)
    resumeAfter(5)
    recordAttemptAfter(1)

    await endSessionAfter(0)

    expect(await readSessionMinutes()).toEqual([2, 1])
})

it('stores no session for a resume without attempts', async () => {
    recordAttemptAfter(2)
    resumeAfter(10)

    await endSessionAfter(1)

    expect(await readSessionMinutes()).toEqual([2])
})

it('dates a session from 23:50 to 00:20 by its start', async () => {
    recordAttemptAfter(30)

    await endSessionAfter(0)

    expect(await readSessions(services)).toMatchObject([
        { localDate: '2026-05-21' },
    ])
})

it('saves an attempt after the clock was set back', async () => {
    recordAttemptAfter(-60)

    await recorder.writeQueue()

    expect(await readAttempts(services)).toHaveLength(1)
})

it('writes a failed attempt together with the next one', async () => {
    jest.spyOn(services.database, 'executeBatch').mockRejectedValueOnce(
        new Error('disk is full'),
    )
    recordAttemptAfter(1)
    await expect(recorder.writeQueue()).rejects.toThrow('disk is full')
    recordAttemptAfter(1)

    await recorder.writeQueue()

    expect(await readAttempts(services)).toHaveLength(2)
})

it('writes an attempt once for concurrent calls', async () => {
    recordAttemptAfter(1)

    await Promise.all([recorder.writeQueue(), recorder.writeQueue()])

    expect(await readAttempts(services)).toHaveLength(1)
})

it.each([
    ['durationMs', 25 * 60 * MINUTE_MS, 86_400_000],
    ['catches', 1_000_001, 1_000_000],
])(
    'limits %s of %i to the %i that an import accepts',
    async (field, value, expectedValue) => {
        recorder.recordAttempt({ ...RESULT, [field]: value })
        await recorder.writeQueue()

        const { history } = await parseExportFile(await exportText(services))

        expect(history.attempts[0][field]).toBe(expectedValue)
    },
)

it('stores a session that an import accepts after the clock was set back', async () => {
    recordAttemptAfter(-60)
    await endSessionAfter(1)

    const { history } = await parseExportFile(await exportText(services))

    expect(history.sessions).toHaveLength(1)
})
