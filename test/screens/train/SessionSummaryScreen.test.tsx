import { createFakeServices } from '../../fakes/fake-services'
import { screen } from '@testing-library/react-native'
import { seedSession } from '../../helpers/seed-database'
import { enterText, pressControl, renderApp } from '../../helpers/render-app'
import { readAttempts, readSessions } from '../../helpers/read-database'

let services

beforeEach(async () => {
    services = await createFakeServices()
})

async function submitAttemptForm(controlLabel, catches, seconds = 0) {
    await pressControl(controlLabel)
    await enterText('Catches', String(catches))
    await enterText('Seconds (optional)', String(seconds))
    await pressControl('Save')
}

async function openSummary(catches, seconds) {
    await renderApp(services)
    await submitAttemptForm('Log an attempt by hand', catches, seconds)
}

describe('records', () => {
    it("words a trick's first attempt as its first record", async () => {
        await openSummary(12)

        expect(screen.getByText('First record')).toBeVisible()
    })

    it('offers nothing to share for a tie', async () => {
        await seedSession(services, {}, [{ catches: 30 }])

        await openSummary(30)

        expect(screen.queryByLabelText('Share')).toBeNull()
    })

    it("announces a prop's best below the trick's record", async () => {
        await seedSession(services, { propId: 'clubs' }, [{ catches: 500 }])
        await seedSession(services, { propId: 'balls' }, [{ catches: 40 }])

        await openSummary(41)

        expect(screen.getByText('New best with balls')).toBeVisible()
    })

    it('announces a duration record alone', async () => {
        await seedSession(services, {}, [{ catches: 30, durationMs: 10_000 }])

        await openSummary(25, 14)

        expect(screen.getByText('Longest run yet')).toBeVisible()
    })
})

describe('editing', () => {
    it('includes an added attempt in the average', async () => {
        await openSummary(10)

        await submitAttemptForm('Add attempt', 30)

        expect(screen.getByLabelText('Average: 20')).toBeVisible()
    })

    it.each(['Add attempt', /^Attempt 1/])(
        "keeps the session's times after %s",
        async controlLabel => {
            await openSummary(10, 8)

            await submitAttemptForm(controlLabel, 300, 100)

            expect(screen.getByLabelText('Total time: 0:08')).toBeVisible()
        },
    )

    it('recomputes the record after a correction', async () => {
        await seedSession(services, {}, [{ catches: 50 }])
        await openSummary(375)

        await submitAttemptForm(/^Attempt 1/, 37)
        await pressControl('Done')

        expect(screen.getByLabelText('Record: 50')).toBeVisible()
    })

    it('deletes one attempt after a confirmation', async () => {
        await openSummary(10)
        await submitAttemptForm('Add attempt', 30)

        await pressControl(/^Attempt 1/)
        await pressControl('Delete')
        await pressControl('Delete')

        expect(await readAttempts(services)).toMatchObject([{ catches: 30 }])
    })

    it('deletes the session with its last attempt', async () => {
        await openSummary(10)

        await pressControl(/^Attempt 1/)
        await pressControl('Delete')
        await pressControl('Delete')

        expect(await readSessions(services)).toEqual([])
    })

    it('withdraws the retry of a failed deletion when the screen closes', async () => {
        await openSummary(10)
        jest.spyOn(services.database, 'executeBatch').mockRejectedValueOnce(
            new Error('disk I/O error'),
        )
        await pressControl('Delete session')
        await pressControl('Delete')
        await pressControl('Cancel')
        expect(screen.getByLabelText('Try again')).toBeOnTheScreen()

        await pressControl('Done')

        expect(screen.queryByLabelText('Try again')).toBeNull()
    })

    it('returns to Train without a record after the session is deleted', async () => {
        await openSummary(10)

        await pressControl('Delete session')
        await pressControl('Delete')

        expect(screen.getByLabelText('Record: –')).toBeVisible()
    })
})
