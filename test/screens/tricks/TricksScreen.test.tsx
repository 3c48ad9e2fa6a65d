import { createFakeServices } from '../../fakes/fake-services'
import { screen } from '@testing-library/react-native'
import { seedSession } from '../../helpers/seed-database'
import { updateSettings } from '../../../src/services/data/settings'
import { enterText, pressControl, renderApp } from '../../helpers/render-app'

let services

beforeEach(async () => {
    services = await createFakeServices()
})

async function openList() {
    await renderApp(services)
    await pressControl('Tricks')
}

function getRowNames() {
    return screen
        .queryAllByRole('button', { value: { text: /props/ } })
        .map(row => row.props.accessibilityLabel)
}

describe('Tricks', () => {
    it('gives a row its siteswap, prop count and record', async () => {
        await seedSession(services, { trickId: 'two-in-one-hand' }, [
            { catches: 27 },
        ])

        await openList()

        const row = screen.getByLabelText('Two in one hand')
        expect(row).toHaveTextContent(/40.*2 props.*27/)
        expect(row).toHaveAccessibilityValue({
            text: 'Siteswap 40, 2 props, Record: 27 catches',
        })
    })

    it('marks the selected trick, named for the selected prop', async () => {
        await updateSettings(services, { selectedPropId: 'clubs' })

        await openList()

        expect(screen.getByLabelText('Three-club cascade')).toBeSelected()
    })

    it('finds a trick by its name in the other language', async () => {
        await openList()

        await enterText('Search by name or siteswap', 'waz')

        expect(getRowNames()).toEqual(['Snake'])
    })

    it('filters by difficulty and prop count', async () => {
        await openList()

        await pressControl('4 props')
        await pressControl('Advanced')

        expect(getRowNames()).toEqual(['5551', '534'])
    })

    it('clears the search and the filters from the state without results', async () => {
        await openList()
        await pressControl('7 props')
        await enterText('Search by name or siteswap', 'box')

        await pressControl('Show all tricks')

        expect(getRowNames()).toContain('Two-ball exchange')
    })

    it('loads the list on a retry after a failed read', async () => {
        await renderApp(services)
        jest.spyOn(services.database, 'query').mockRejectedValueOnce(
            new Error('disk I/O error'),
        )
        await pressControl('Tricks')

        await pressControl('Try again')

        expect(getRowNames()).toContain('Two-ball exchange')
    })
})
