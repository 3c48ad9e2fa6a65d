import { createFakeServices } from '../fakes/fake-services'
import { screen } from '@testing-library/react-native'
import { seedCustomTrick } from '../helpers/seed-database'
import {
    enterText,
    pressControl,
    renderApp,
    runEvent,
} from '../helpers/render-app'
import { openProgress, seedResults } from '../helpers/open-progress'

const YESTERDAY = { localDate: '2026-05-20' }
const TODAY = { localDate: '2026-05-21' }

async function returnToForeground({ appLifecycle, clock }, dateTime) {
    await runEvent(() => appLifecycle.setInForeground(false))
    clock.setDateTime(dateTime)
    await runEvent(() => appLifecycle.setInForeground(true))
}

async function deleteOpenSession() {
    await pressControl('Delete session')
    await pressControl('Delete')
}

describe('acceptance check 6: streak across days', () => {
    it('shows 2 after attempts yesterday and today', async () => {
        await openProgress([YESTERDAY, TODAY])

        expect(screen.getByLabelText('Streak: 2 days · best 2')).toBeVisible()
    })

    it('still shows 2 until the next day ends', async () => {
        const services = await openProgress([YESTERDAY, TODAY])

        await returnToForeground(services, '2026-05-22T23:59')

        expect(screen.getByLabelText('Streak: 2 days · best 2')).toBeVisible()
    })

    it('shows 0 after a day without an attempt', async () => {
        const services = await openProgress([YESTERDAY, TODAY])

        await returnToForeground(services, '2026-05-23T00:01')

        expect(screen.getByLabelText('Streak: 0 days · best 2')).toBeVisible()
    })
})

describe('a return to the foreground on a later date', () => {
    it('resets the training time on Monday', async () => {
        const services = await openProgress([TODAY])

        await returnToForeground(services, '2026-05-25T00:01')

        expect(screen.getByLabelText('This week: 0 min')).toBeVisible()
    })

    it('turns the calendar to the new month', async () => {
        const services = await openProgress([TODAY])

        await returnToForeground(services, '2026-06-01T00:01')

        expect(screen.getByText('June 2026')).toBeVisible()
    })
})

describe('history', () => {
    it('lists the sessions of a calendar day', async () => {
        await openProgress([
            { ...YESTERDAY, propId: 'clubs', catches: 12 },
            TODAY,
        ])

        await pressControl('Wednesday, 20 May')

        expect(screen.getByLabelText(/1 attempt, Best/)).toHaveAccessibleName(
            'Three-club cascade, 10:00, Clubs, 1 attempt, Best: 12',
        )
    })

    it('gives the training time of a day with its unit', async () => {
        await openProgress([YESTERDAY])

        await pressControl('Wednesday, 20 May')

        expect(screen.getByLabelText('Time: 10 min')).toBeVisible()
    })

    it('shortens the streak when a session is deleted', async () => {
        await openProgress([YESTERDAY, TODAY])
        await pressControl('Wednesday, 20 May')
        await pressControl(/1 attempt, Best/)

        await deleteOpenSession()
        await pressControl('Back to calendar')

        expect(screen.getByLabelText('Streak: 1 day · best 1')).toBeVisible()
    })

    it('recomputes the record and the chart when 375 is corrected to 37', async () => {
        await openProgress([
            { localDate: '2026-05-14', catches: 375 },
            { catches: 52 },
        ])
        await pressControl('Record: 375, 14 May')

        await pressControl(/^Attempt 1/)
        await enterText('Catches', '37')
        await pressControl('Save')
        await pressControl('Done')

        expect(screen.getByLabelText('Record: 52, Today')).toBeVisible()
        expect(screen.getByLabelText(/From 37 on 14 May/)).toBeVisible()
    })
})

describe('personal records', () => {
    it('lists every trained trick, the latest record first', async () => {
        await openProgress([
            { ...YESTERDAY, catches: 30 },
            { trickId: 'mills-mess', catches: 8 },
        ])

        await pressControl('Records')

        const labels = screen
            .getAllByLabelText(/^Record: /)
            .map(figure => figure.props.accessibilityLabel)
        expect(labels).toEqual(['Record: 8, Today', 'Record: 30, Yesterday'])
    })

    it('keeps the name of a hidden trick', async () => {
        const services = await createFakeServices()
        const trick = await seedCustomTrick(services, {
            name: 'Old routine',
            deleted: true,
        })
        await openProgress([{ trickId: trick.id }], services)

        await pressControl('Records')

        expect(screen.getByText('Old routine')).toBeVisible()
    })

    it('opens the detail of a trick', async () => {
        await openProgress([{ trickId: 'mills-mess' }])
        await pressControl('Records')

        await pressControl('Mills Mess, Balls, 1 attempt')

        expect(
            screen.getByRole('heading', { name: 'Mills Mess' }),
        ).toBeVisible()
    })

    it('is empty after the last session is deleted', async () => {
        await openProgress([TODAY])
        await pressControl('Records')
        await pressControl('Record: 10, Today')

        await deleteOpenSession()

        expect(screen.getByText('No records yet')).toBeVisible()
    })
})

describe('the statistics on Trick detail', () => {
    async function openTrickDetail(results) {
        const services = await createFakeServices()
        await seedResults(services, results)
        await renderApp(services)
        await pressControl('Tricks')
        await pressControl('Three-ball cascade')
    }

    it('explain that there are no attempts', async () => {
        await openTrickDetail([])

        expect(screen.getByText('No attempts yet')).toBeVisible()
    })

    it('follow the prop filter', async () => {
        await openTrickDetail([
            { catches: 500 },
            { catches: 40, propId: 'clubs' },
        ])

        await pressControl('Clubs')

        expect(
            screen.getByLabelText('Hundred, 100 catches: 60 to go'),
        ).toBeVisible()
    })

    it('open the session of a recent attempt', async () => {
        await openTrickDetail([{ ...YESTERDAY, catches: 24 }, { catches: 30 }])

        await pressControl('24 catches, Yesterday')

        expect(screen.getByLabelText(/^Attempt 1: 24 catches/)).toBeVisible()
    })
})
