import { StyleSheet } from 'react-native'
import { createFakeServices } from '../../fakes/fake-services'
import { openProgress } from '../../helpers/open-progress'
import { seedCustomTrick } from '../../helpers/seed-database'
import { fireEvent, screen } from '@testing-library/react-native'
import { flushUpdates, pressControl } from '../../helpers/render-app'

const RESULTS = [
    { localDate: '2026-03-02', catches: 14, durationMs: 65_000 },
    { localDate: '2026-04-12', catches: 40, propId: 'clubs' },
    { localDate: '2026-05-21', catches: 104, durationMs: 41_000 },
]

async function openShareImage(results = RESULTS, existingServices) {
    const services = await openProgress(results, existingServices)
    await pressControl('Share progress')
    return services
}

function getVisibleTexts() {
    return screen.getAllByText(/./).map(text => String(text.props.children))
}

describe('the share card', () => {
    it.each([
        [
            ['Record'],
            ['New personal record', '104', 'catches\nin 0:41', '21 May 2026'],
        ],
        [['Longest'], ['Longest run', '1:05', '14 catches', '2 March 2026']],
        [
            ['Progress'],
            ['14', '104', 'Balls · Clubs', '2 Mar 2026 – 21 May 2026'],
        ],
        [
            ['Record', 'Clubs'],
            ['Best with clubs', 'Three-club cascade', '40', '12 April 2026'],
        ],
    ])(
        'shows for the choices %j the texts %j',
        async (labels, expectedTexts) => {
            await openShareImage()

            for (const label of labels) {
                await pressControl(label)
            }

            expect(getVisibleTexts()).toEqual(
                expect.arrayContaining(['Dropless', ...expectedTexts]),
            )
        },
    )

    it('is in Polish on a Polish phone', async () => {
        const services = await createFakeServices()
        services.deviceLocale.getLanguageCode.mockReturnValue('pl')
        await openProgress(
            [{ localDate: '2026-05-12', catches: 25, durationMs: 0 }],
            services,
        )

        await pressControl('Rekordy')
        await pressControl('Udostępnij: Kaskada na trzy piłki')

        expect(getVisibleTexts()).toEqual(
            expect.arrayContaining([
                'Rekord osobisty',
                'złapań',
                '12 maja 2026',
            ]),
        )
    })

    it('shows a name with markup as typed', async () => {
        const name = '{{count}} <b>$t(app)</b>'
        const services = await createFakeServices()
        const trick = await seedCustomTrick(services, { name })

        await openShareImage([{ trickId: trick.id }], services)

        expect(screen.getByText(name)).toBeOnTheScreen()
    })

    it('ignores the system font size', async () => {
        await openShareImage()

        expect(screen.getByText('104')).toHaveProp('allowFontScaling', false)
    })

    it('is not offered for a duration of 0', async () => {
        await openShareImage([{ durationMs: 0 }])

        expect(screen.queryByLabelText('Longest')).toBeNull()
    })
})

describe('Share image', () => {
    it('captures an opaque 4:5 view', async () => {
        const { shareService } = await openShareImage()

        await pressControl('Share image')

        const [viewRef] = shareService.shareView.mock.lastCall
        expect(StyleSheet.flatten(viewRef.current.props.style)).toEqual({
            width: 360,
            height: 450,
            backgroundColor: '#262626',
        })
    })

    it('shares one dated file on a double tap', async () => {
        const { shareService } = await openShareImage()

        fireEvent.press(screen.getByLabelText('Share image'))
        fireEvent.press(screen.getByLabelText('Share image'))
        await flushUpdates()

        expect(
            shareService.shareView.mock.calls.map(([, fileName]) => fileName),
        ).toEqual(['dropless-progress-2026-05-21.png'])
    })

    it('reports a failure', async () => {
        const { shareService } = await openShareImage()
        shareService.shareView.mockRejectedValue(new Error('ENOSPC'))

        await pressControl('Share image')

        expect(
            screen.getByText(/The image could not be shared/),
        ).toBeOnTheScreen()
    })

    it('is disabled for a range without attempts', async () => {
        await openShareImage([{ localDate: '2026-01-10' }])

        await pressControl('Month')

        expect(screen.getByLabelText('Share image')).toBeDisabled()
    })

    it('leads to Train for a trick without attempts', async () => {
        const { database } = await openProgress([{}, { trickId: 'mills-mess' }])
        await pressControl('Records')
        await database.executeBatch([{ sql: 'DELETE FROM sessions' }])
        await pressControl('Share: Mills Mess')

        await pressControl('Train this trick')

        expect(getVisibleTexts()).toEqual(
            expect.arrayContaining(['Mills Mess', 'Start']),
        )
    })
})
