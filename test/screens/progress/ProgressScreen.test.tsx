import { createFakeServices } from '../../fakes/fake-services'
import { openProgress } from '../../helpers/open-progress'
import { seedSession } from '../../helpers/seed-database'
import { fireEvent, screen } from '@testing-library/react-native'
import { pressControl, renderApp } from '../../helpers/render-app'

const THREE_DAYS = [
    { localDate: '2026-05-01', catches: 14 },
    { localDate: '2026-05-11', catches: 120 },
    { localDate: '2026-05-21', catches: 104 },
]

function layOutChart() {
    const chart = screen.getByRole('adjustable')
    fireEvent(chart, 'layout', {
        nativeEvent: { layout: { width: 300, height: 170 } },
    })
    return chart
}

describe('Progress', () => {
    it('leads from the empty state to Train', async () => {
        await openProgress([])
        expect(
            screen.getByText('No training yet — start your first session'),
        ).toBeVisible()

        await pressControl('Start training')

        expect(screen.getByRole('heading', { name: 'Train' })).toBeVisible()
    })

    it('loads on a retry after a failed read', async () => {
        const services = await createFakeServices()
        await seedSession(services)
        await renderApp(services)
        jest.spyOn(services.database, 'query').mockRejectedValueOnce(
            new Error('disk I/O error'),
        )
        await pressControl('Progress')

        await pressControl('Try again')

        expect(screen.getByLabelText('This week: 10 min')).toBeVisible()
    })
})

describe('the calendar', () => {
    it('offers only the practised days', async () => {
        await openProgress(THREE_DAYS)

        const labels = screen
            .getAllByLabelText(/day, \d+ May$/)
            .map(day => day.props.accessibilityLabel)

        expect(labels).toEqual([
            'Friday, 1 May',
            'Monday, 11 May',
            'Thursday, 21 May',
        ])
    })

    it('turns back as far as the first practised month', async () => {
        await openProgress([{ localDate: '2026-04-30' }])

        await pressControl('Previous month')

        expect(screen.getByLabelText('Thursday, 30 April')).toBeVisible()
        expect(screen.getByLabelText('Previous month')).toBeDisabled()
    })

    it('jumps to a month of an earlier year', async () => {
        await openProgress([{ localDate: '2023-02-14' }])

        await pressControl('May 2026, 0 training days')
        await pressControl('February 2023')

        expect(screen.getByLabelText('Tuesday, 14 February')).toBeVisible()
    })
})

describe('the chart', () => {
    it('has a text summary', async () => {
        await openProgress(THREE_DAYS)

        expect(layOutChart()).toHaveAccessibleName(
            'Best of day chart. From 14 on 1 May to 104 on 21 May. Highest: 120.',
        )
    })

    it('shows the best and the average of the touched day', async () => {
        await openProgress([
            ...THREE_DAYS,
            { localDate: '2026-05-11', catches: 20 },
        ])
        const chart = layOutChart()

        fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 150 } })

        expect(chart).toHaveAccessibilityValue({
            text: '11 May: Record 120, Average 70',
        })
    })

    it('opens the day that a screen reader selects', async () => {
        await openProgress(THREE_DAYS)

        fireEvent(layOutChart(), 'accessibilityAction', {
            nativeEvent: { actionName: 'decrement' },
        })
        await pressControl(/^Sessions of this day/)

        expect(
            screen.getByRole('heading', { name: '11 May 2026' }),
        ).toBeVisible()
    })

    it.each([
        ['Month', 'In 30 days: +90'],
        ['Year', 'In a year: −6'],
    ])('shows the change over the range %s', async (range, expectedLabel) => {
        await openProgress([
            { localDate: '2026-01-10', catches: 110 },
            ...THREE_DAYS,
        ])

        await pressControl(range)

        expect(screen.getByLabelText(expectedLabel)).toBeVisible()
    })

    it('explains a range without attempts', async () => {
        await openProgress([{ localDate: '2026-01-10' }])

        await pressControl('Month')

        expect(
            screen.getByText('No attempts at this trick in this period.'),
        ).toBeVisible()
    })
})

describe('the trick picker', () => {
    const TWO_TRICKS = [
        { localDate: '2026-05-20', catches: 30 },
        { trickId: 'mills-mess', catches: 8 },
    ]

    it('starts on the trick of Train and shows the picked one', async () => {
        await openProgress(TWO_TRICKS)

        await pressControl('Choose a trick: Three-ball cascade')
        await pressControl('Mills Mess')

        expect(screen.getByLabelText('Record: 8, Today')).toBeVisible()
    })
})

describe('the prop filter', () => {
    const TWO_PROPS = [
        { catches: 500, localDate: '2026-05-20' },
        { catches: 40, propId: 'clubs' },
    ]

    it('is absent for a trick with one prop', async () => {
        await openProgress(THREE_DAYS)

        expect(screen.queryByLabelText('All props')).toBeNull()
    })

    it('limits the record to the selected prop', async () => {
        await openProgress(TWO_PROPS)

        await pressControl('Clubs')

        expect(screen.getByLabelText('Record: 40, Today')).toBeVisible()
    })

    it("comes with each prop's best, which opens its session", async () => {
        await openProgress(TWO_PROPS)

        await pressControl('Best with clubs: 40, Today')

        expect(screen.getByLabelText(/^Attempt 1: 40 catches/)).toBeVisible()
    })
})
