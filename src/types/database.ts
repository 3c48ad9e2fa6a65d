export type SqlValue = string | number | null

export interface SqlStatement {
    /** Exactly one statement: the phone's SQLite binding ignores any further ones. */
    sql: string
    parameters?: SqlValue[]
}

export interface Database {
    /** Opens or creates the file and enables foreign keys. May be called again after a failure. */
    open(): Promise<void>
    /** Runs one statement and returns its rows. */
    query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>
    /** Runs `statements` in one transaction: all apply or none. Rejects an empty array. */
    executeBatch(statements: SqlStatement[]): Promise<void>
}
