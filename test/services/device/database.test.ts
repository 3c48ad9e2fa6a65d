import type { Database } from '../../../src/types/database'
import {
    NitroModules,
    connections,
    nativeSqlite,
    resetNativeState,
} from './mocks/nitro-modules'

const INSERT_TRICK = 'INSERT INTO tricks VALUES (?, ?)'

/** Evaluates the adapter and the library's JavaScript afresh, as a launch or a reload does. */
function loadDatabase(): Database {
    jest.resetModules()
    jest.doMock('react-native-nitro-modules', () => ({ NitroModules }))
    return require('../../../src/services/device/database').createDatabase()
}

async function openDatabase(): Promise<Database> {
    const database = loadDatabase()
    await database.open()
    await database.query(
        'CREATE TABLE tricks (id TEXT PRIMARY KEY, propCount INTEGER)',
    )
    return database
}

beforeEach(resetNativeState)

describe('open', () => {
    it('opens the file that the backup rules name', async () => {
        await loadDatabase().open()

        expect([...connections.keys()]).toEqual(['dropless.sqlite'])
    })

    it('enables foreign keys', async () => {
        const database = await openDatabase()

        expect(await database.query('PRAGMA foreign_keys')).toEqual([
            { foreign_keys: 1 },
        ])
    })

    it('keeps the connection when called again', async () => {
        const database = await openDatabase()

        await database.open()

        expect(await database.query('SELECT id FROM tricks')).toEqual([])
    })

    it('succeeds after a JavaScript reload', async () => {
        await loadDatabase().open()

        await expect(loadDatabase().open()).resolves.toBeUndefined()
    })

    it('can be retried after a failure', async () => {
        const database = loadDatabase()
        nativeSqlite.open.mockImplementationOnce(() => {
            throw new Error('unable to open database file')
        })
        await expect(database.open()).rejects.toThrow('unable to open')

        await expect(database.open()).resolves.toBeUndefined()
    })
})

describe('query', () => {
    it('binds the parameters and returns the rows', async () => {
        const database = await openDatabase()

        const rows = await database.query(
            'SELECT ? AS name, ? AS catches, ? AS notes',
            ['Młynek', 31, null],
        )

        expect(rows).toEqual([{ name: 'Młynek', catches: 31, notes: null }])
    })

    it('waits for a running batch', async () => {
        const database = await openDatabase()

        const [, rows] = await Promise.all([
            database.executeBatch([
                { sql: INSERT_TRICK, parameters: ['cascade', 3] },
            ]),
            database.query('SELECT id FROM tricks'),
        ])

        expect(rows).toEqual([{ id: 'cascade' }])
    })

    it('rejects before open', async () => {
        await expect(loadDatabase().query('SELECT 1')).rejects.toThrow(
            'call open() first',
        )
    })
})

describe('executeBatch', () => {
    it.each([
        ['no', undefined],
        ['an empty array of', []],
    ])(
        'runs a statement with %s parameters',
        async (_description, parameters) => {
            const database = await openDatabase()

            await database.executeBatch([
                { sql: INSERT_TRICK, parameters: ['cascade', 3] },
                { sql: 'UPDATE tricks SET propCount = 5', parameters },
            ])

            expect(
                await database.query('SELECT propCount FROM tricks'),
            ).toEqual([{ propCount: 5 }])
        },
    )

    it('applies no statement when one fails', async () => {
        const database = await openDatabase()
        const statement = { sql: INSERT_TRICK, parameters: ['cascade', 3] }

        await expect(
            database.executeBatch([statement, statement]),
        ).rejects.toThrow('UNIQUE')

        expect(await database.query('SELECT id FROM tricks')).toEqual([])
    })

    it('rejects an empty array', async () => {
        const database = await openDatabase()

        await expect(database.executeBatch([])).rejects.toThrow(
            'No SQL batch commands',
        )
    })
})
