/** @jest-environment ./test/setup/time-zone-environment.js */

import { createFakeServices } from '../../../fakes/fake-services'
import { exportHistory } from '../../../../src/services/data/transfer/export-history'
import { parseExportFile } from '../../../../src/services/data/transfer/parse-export-file'
import {
    buildFileText,
    exportText,
    importText,
    readAllTables,
} from '../../../helpers/history-files'
import {
    generateSampleHistory,
    insertHistory,
} from '../../../../dev/sample-history'

let services

beforeEach(async () => {
    services = await createFakeServices()
})

it('names the file after the local date', async () => {
    setTimeZone('Europe/Warsaw')
    services.clock.setDateTime('2026-05-01T00:30')

    const { file } = await exportHistory(services)

    expect(file.fileName).toBe('juggling-history-2026-05-01.json')
})

it('writes the specified format, with hidden tricks and flat props', async () => {
    await importText(services, buildFileText())
    services.clock.setDateTime('2026-03-30T18:00:00Z')

    expect(JSON.parse(await exportText(services))).toEqual(
        JSON.parse(buildFileText()),
    )
})

describe('a history of several chunks', () => {
    beforeEach(() =>
        insertHistory(
            services.database,
            generateSampleHistory({
                attemptCount: 2500,
                dayCount: 1095,
                today: '2026-05-21',
            }),
        ),
    )

    it('is restored in full', async () => {
        const otherServices = await createFakeServices()

        await importText(otherServices, await exportText(services), 'merge')

        expect(await readAllTables(otherServices)).toEqual(
            await readAllTables(services),
        )
    })

    it('reports the progress of the export', async () => {
        const onProgress = jest.fn()

        await exportHistory(services, onProgress)

        expect(onProgress.mock.calls).toEqual([[0.8], [1]])
    })

    it('lets timers run between two chunks of the validation', async () => {
        const events = []

        await parseExportFile(await exportText(services), fraction => {
            events.push(fraction)
            setTimeout(() => events.push('timer'), 0)
        })

        expect(events).toEqual([0.8, 'timer', 1])
    })

    it('locates an invalid record in a later chunk', async () => {
        const file = JSON.parse(await exportText(services))
        file.attempts[2400].catches = -1

        await expect(
            parseExportFile(JSON.stringify(file)),
        ).rejects.toMatchObject({
            rejection: { record: { listName: 'attempts', index: 2400 } },
        })
    })
})
