import { createFakeServices } from './fakes/fake-services'
import { createUnpreparedDatabase } from './fakes/test-database'
import { screen } from '@testing-library/react-native'
import { seedSession } from './helpers/seed-database'
import { pressControl, renderApp, runEvent } from './helpers/render-app'

describe('startup', () => {
    it('creates the database at the first launch', async () => {
        const services = await createFakeServices({
            database: await createUnpreparedDatabase(),
        })

        await renderApp(services)

        expect(screen.getByRole('heading', { name: 'Train' })).toBeVisible()
    })

    it('shows an error for a corrupt database', async () => {
        const database = await createUnpreparedDatabase(
            new Uint8Array(4096).fill(7),
        )

        await renderApp(await createFakeServices({ database }))

        expect(screen.getByText('Your history will not open')).toBeVisible()
    })

    it('writes nothing to a corrupt database', async () => {
        const database = await createUnpreparedDatabase(
            new Uint8Array(4096).fill(7),
        )
        const executeBatch = jest.spyOn(database, 'executeBatch')

        await renderApp(await createFakeServices({ database }))

        expect(executeBatch).not.toHaveBeenCalled()
    })

    it('opens the database on a retry', async () => {
        const services = await createFakeServices()
        jest.spyOn(services.database, 'open').mockRejectedValueOnce(
            new Error('disk I/O error'),
        )
        await renderApp(services)

        await pressControl('Try again')

        expect(screen.getByRole('heading', { name: 'Train' })).toBeVisible()
    })

    it('asks for an update when the database is from a newer version', async () => {
        const services = await createFakeServices()
        await services.database.executeBatch([
            { sql: 'PRAGMA user_version = 999' },
        ])

        await renderApp(services)

        expect(screen.getByText('Dropless needs an update')).toBeVisible()
    })
})

describe('a crashing screen', () => {
    it('offers a retry that returns with the history intact', async () => {
        const services = await createFakeServices()
        await seedSession(services, {}, [{ catches: 86 }])
        await renderApp(services)
        // React logs each error that a boundary catches.
        console.error.mockImplementation()
        jest.spyOn(services.appInfo, 'getVersion').mockImplementation(() => {
            throw new Error('getVersion failed')
        })
        await pressControl('Settings')

        await pressControl('Try again')

        expect(screen.getByLabelText('Record: 86')).toBeVisible()
    })
})

describe('system language', () => {
    it.each([
        ['pl', 'Ustawienia'],
        ['de', 'Settings'],
    ])(
        'labels the last tab for the system language %s as %s',
        async (languageCode, expectedLabel) => {
            const services = await createFakeServices()
            services.deviceLocale.getLanguageCode.mockReturnValue(languageCode)

            await renderApp(services)

            expect(screen.getByLabelText(expectedLabel)).toBeVisible()
        },
    )

    it('is read again on a return to the foreground', async () => {
        const services = await createFakeServices()
        await renderApp(services)
        services.deviceLocale.getLanguageCode.mockReturnValue('pl')

        await runEvent(() => services.appLifecycle.setInForeground(true))

        expect(screen.getByLabelText('Ustawienia')).toBeVisible()
    })
})
