import { createFakeServices } from '../../fakes/fake-services'
import { readCustomTricks } from '../../helpers/read-custom-tricks'
import { seedCustomTrick } from '../../helpers/seed-database'
import {
    doublePressControl,
    enterText,
    pressAndroidBackButton,
    pressControl,
    renderApp,
    runEvent,
} from '../../helpers/render-app'
import { fireEvent, screen } from '@testing-library/react-native'

let services

beforeEach(async () => {
    services = await createFakeServices()
})

describe('new trick', () => {
    beforeEach(async () => {
        await renderApp(services)
        await pressControl('Tricks')
        await pressControl('Add your own trick')
    })

    it('requires a name', async () => {
        await pressControl('Save')

        expect(screen.getByText('Give the trick a name.')).toBeVisible()
    })

    it('previews a synchronous pattern with its warning and prop count', async () => {
        await enterText('Siteswap (optional)', '(6X, 4)*')

        expect(
            screen.getByLabelText(
                'Animation of a juggler performing siteswap (6x,4)*',
            ),
        ).toBeVisible()
        expect(screen.getByText(/^Not validated/)).toBeVisible()
        expect(screen.getByLabelText('5 props')).toBeVisible()
    })

    it('is saved once, with every field, on a double tap', async () => {
        await enterText('Name', 'Neck stall')
        await pressControl('Fewer props')
        await pressControl('Advanced')
        await enterText('Notes', 'Chin up')

        await doublePressControl('Save')

        expect(await readCustomTricks(services)).toMatchObject([
            {
                name: 'Neck stall',
                siteswap: null,
                propCount: 2,
                difficulty: 'advanced',
                notes: 'Chin up',
            },
        ])
    })

    it('keeps typed text after the back button and "Keep editing"', async () => {
        await enterText('Name', 'Neck stall')

        await pressAndroidBackButton()
        await pressControl('Keep editing')

        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Neck stall')
    })

    it('returns to the unchanged list on Discard', async () => {
        await enterText('Name', 'Neck stall')

        await pressControl('Cancel')
        await pressControl('Discard')

        expect(screen.getByLabelText('Add your own trick')).toBeVisible()
    })

    describe('after a failed save', () => {
        beforeEach(async () => {
            jest.spyOn(services.database, 'executeBatch').mockRejectedValueOnce(
                new Error('database or disk is full'),
            )
            await enterText('Name', 'Neck stall')
            await pressControl('Save')
            // A failure dismisses the keyboard.
            await runEvent(() =>
                fireEvent(screen.getByLabelText('Name'), 'blur'),
            )
        })

        it('opens the saved trick on a retry', async () => {
            await pressControl('Try again')

            expect(
                screen.getByRole('heading', { name: 'Neck stall' }),
            ).toBeVisible()
        })

        it('offers no retry of the old values after an edit', async () => {
            await enterText('Notes', 'Chin up')

            expect(screen.queryByText('Try again')).toBeNull()
        })
    })
})

describe('stored trick', () => {
    beforeEach(async () => {
        await seedCustomTrick(services, { name: 'Routine' })
        await renderApp(services)
        await pressControl('Tricks')
        await pressControl('Routine')
        await pressControl('Edit trick')
    })

    it('shows a saved change in the list', async () => {
        await enterText('Name', 'Finale')

        await pressControl('Save')
        await pressControl('Back')

        expect(screen.getByLabelText('Finale')).toBeVisible()
    })

    it('closes without a question if nothing has changed', async () => {
        await pressControl('Cancel')

        expect(screen.getByLabelText('Train this')).toBeVisible()
    })
})
