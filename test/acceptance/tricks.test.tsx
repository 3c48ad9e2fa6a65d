import { createFakeServices } from '../fakes/fake-services'
import { readCustomTricks } from '../helpers/read-custom-tricks'
import { screen } from '@testing-library/react-native'
import { enterText, pressControl, renderApp } from '../helpers/render-app'

async function submitNewTrick(siteswap) {
    const services = await createFakeServices()
    await renderApp(services)
    await pressControl('Tricks')
    await pressControl('Add a trick')
    await enterText('Name', 'Festival routine')
    await enterText('Siteswap (optional)', siteswap)
    await pressControl('Save')
    return services
}

describe('acceptance check 5: custom trick validation', () => {
    it.each([
        [
            '54',
            'Invalid siteswap: the throws average 4.5, which is not a whole number of props.',
        ],
        ['543', 'Invalid siteswap: the 5 and the 4 land on the same beat.'],
    ])('rejects %s with its cause', async (siteswap, expectedMessage) => {
        const services = await submitNewTrick(siteswap)

        expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage)
        expect(await readCustomTricks(services)).toEqual([])
    })

    it('saves the offered reordering of 543 with propCount 4', async () => {
        const services = await submitNewTrick('543')

        await pressControl('Use 534')
        await pressControl('Save')

        expect(await readCustomTricks(services)).toMatchObject([
            { name: 'Festival routine', siteswap: '534', propCount: 4 },
        ])
    })
})
