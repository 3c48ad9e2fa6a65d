/** react-native-nitro-modules with the C++ object of react-native-nitro-sqlite, over sql.js. */
import initSqlJs, {
    type Database,
    type SqlJsStatic,
    type SqlValue,
} from 'sql.js'

let sqlJs: SqlJsStatic

/** The native connections by file name. They outlive a JavaScript reload. */
export const connections = new Map<string, Database>()

export async function resetNativeState(): Promise<void> {
    sqlJs ??= await initSqlJs()
    connections.clear()
}

function getConnection(name: string): Database {
    const connection = connections.get(name)
    if (!connection) {
        throw new Error(`${name} is not open`)
    }
    return connection
}

export const nativeSqlite = {
    open: jest.fn((name: string) => {
        if (connections.has(name)) {
            throw new Error(`${name} is already open`)
        }
        connections.set(name, new sqlJs.Database())
    }),

    close(name: string) {
        getConnection(name).close()
        connections.delete(name)
    },

    async executeAsync(name: string, query: string, params: SqlValue[] = []) {
        const results: object[] = []
        getConnection(name).each(query, params, row => results.push(row))
        return { results }
    },

    async executeBatchAsync(
        name: string,
        commands: { query: string; params?: SqlValue[] }[],
    ) {
        // An empty `params` converts to an empty list of parameter sets, which runs nothing.
        const statements = commands.filter(({ params }) => params?.length !== 0)
        if (statements.length === 0) {
            throw new Error('No SQL batch commands provided')
        }
        const connection = getConnection(name).run('BEGIN EXCLUSIVE')
        try {
            statements.forEach(({ query, params }) =>
                connection.run(query, params),
            )
            connection.run('COMMIT')
        } catch (error) {
            connection.run('ROLLBACK')
            throw error
        }
    },
}

export const NitroModules = { createHybridObject: () => nativeSqlite }
