import type { SqlJsStatic } from 'sql.js'
import type { Database, SqlValue } from '../../src/types/database'

export interface SqlJsDatabase extends Database {
    /** Returns the bytes of the database file. */
    exportFile(): Uint8Array
}

/** The phone's SQLite is compiled without these functions. */
const MATH_FUNCTION_PATTERN =
    /\b(a?cosh?|a?sinh?|a?tanh?|atan2|ceil|ceiling|degrees|exp|floor|ln|log|log2|log10|mod|pi|pow|power|radians|sqrt|trunc)\s*\(/i

function assertPhoneSupportsSql(sql: string): void {
    if (/;\s*\S/.test(sql)) {
        throw new Error(`sql must be a single statement, got: ${sql}`)
    }
    if (MATH_FUNCTION_PATTERN.test(sql)) {
        throw new Error(`sql must not call a math function, got: ${sql}`)
    }
}

/** Real SQLite in memory, as strict as the phone's. `fileBytes` is a previously exported file. */
export function createSqlJsDatabase(
    sqlJs: SqlJsStatic,
    fileBytes?: Uint8Array,
): SqlJsDatabase {
    // sql.js writes into the array that it is given.
    const connection = new sqlJs.Database(
        fileBytes && new Uint8Array(fileBytes),
    )

    function runStatement<Row>(
        sql: string,
        parameters: SqlValue[] = [],
    ): Row[] {
        assertPhoneSupportsSql(sql)
        const statement = connection.prepare(sql, parameters)
        try {
            const rows: Row[] = []
            while (statement.step()) {
                rows.push(statement.getAsObject() as Row)
            }
            return rows
        } finally {
            statement.free()
        }
    }

    function enableForeignKeys(): void {
        connection.run('PRAGMA foreign_keys = ON')
    }

    return {
        open: async () => enableForeignKeys(),
        query: async (sql, parameters) => runStatement(sql, parameters),
        async executeBatch(statements) {
            if (statements.length === 0) {
                throw new RangeError('statements must not be empty')
            }
            connection.run('BEGIN')
            try {
                statements.forEach(({ sql, parameters }) =>
                    runStatement(sql, parameters),
                )
                connection.run('COMMIT')
            } catch (error) {
                connection.run('ROLLBACK')
                throw error
            }
        },
        exportFile() {
            // export() reopens the connection, which resets its pragmas.
            const exportedBytes = connection.export()
            enableForeignKeys()
            return exportedBytes
        },
    }
}
