import {
    type BatchQueryCommand,
    NitroSQLite,
    type NitroSQLiteConnection,
    open,
} from 'react-native-nitro-sqlite'
import type { Database, SqlStatement, SqlValue } from '../../types/database'

/** Android's backup rules in res/xml name this file too. */
const DATABASE_FILE_NAME = 'dropless.sqlite'

function openConnection(): NitroSQLiteConnection {
    try {
        // A native connection outlives a JavaScript reload, and a name cannot be opened twice.
        NitroSQLite.native.close(DATABASE_FILE_NAME)
    } catch {
        // close throws when no connection is open, as on every cold start.
    }
    return open({ name: DATABASE_FILE_NAME })
}

function createBatchCommand({
    sql,
    parameters,
}: SqlStatement): BatchQueryCommand {
    // The library reads `params: []` as zero parameter sets and skips the statement.
    return parameters?.length
        ? { query: sql, params: parameters }
        : { query: sql }
}

/** Uses only the asynchronous calls: a synchronous one throws while the library's queue is busy. */
export function createDatabase(): Database {
    let connection: NitroSQLiteConnection | undefined

    function getConnection(): NitroSQLiteConnection {
        if (!connection) {
            throw new Error(
                `${DATABASE_FILE_NAME} is not open: call open() first`,
            )
        }
        return connection
    }

    return {
        async open() {
            connection ??= openConnection()
            await connection.executeAsync('PRAGMA foreign_keys = ON')
        },

        async query<Row>(sql: string, parameters?: SqlValue[]) {
            const { rows } = await getConnection().executeAsync(sql, parameters)
            return rows._array as Row[]
        },

        async executeBatch(statements) {
            await getConnection().executeBatchAsync(
                statements.map(createBatchCommand),
            )
        },
    }
}
