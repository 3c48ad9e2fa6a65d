import type { SqlStatement, SqlValue } from '../../types/database'

type FieldValue = SqlValue | boolean

/** Maps the fields of a model to the columns of its table. */
export interface Table<Field extends string> {
    name: string
    columns: Record<Field, string>
}

/** A model as SQLite returns it, with booleans as 0 and 1. */
export type Row<Model> = {
    [Field in keyof Model]: Model[Field] extends boolean ? number : Model[Field]
}

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const ROWS_PER_INSERT = 500

function convertToSqlValue(value: FieldValue): SqlValue {
    return typeof value === 'boolean' ? Number(value) : value
}

function getFields<Field extends string>(table: Table<Field>): Field[] {
    return Object.keys(table.columns) as Field[]
}

/** Returns `SELECT … FROM table`, with each column named after its field. */
export function buildSelect<Field extends string>(table: Table<Field>): string {
    const columns = getFields(table).map(
        field => `${table.name}.${table.columns[field]} AS ${field}`,
    )
    return `SELECT ${columns.join(', ')} FROM ${table.name}`
}

export function buildInserts<Field extends string>(
    table: Table<Field>,
    models: Record<NoInfer<Field>, FieldValue>[],
    conflictClause = '',
): SqlStatement[] {
    const fields = getFields(table)
    const columns = fields.map(field => table.columns[field]).join(', ')
    const placeholders = `(${fields.map(() => '?').join(', ')})`
    const statements: SqlStatement[] = []
    for (let start = 0; start < models.length; start += ROWS_PER_INSERT) {
        const chunk = models.slice(start, start + ROWS_PER_INSERT)
        const values = chunk.map(() => placeholders).join(', ')
        statements.push({
            sql: `INSERT INTO ${table.name} (${columns}) VALUES ${values} ${conflictClause}`,
            parameters: chunk.flatMap(model =>
                fields.map(field => convertToSqlValue(model[field])),
            ),
        })
    }
    return statements
}

/** Builds the update of the row with `id`. `changes` must define at least one field. */
export function buildUpdate<Field extends string>(
    table: Table<Field>,
    id: string | number,
    changes: Partial<Record<NoInfer<Field>, FieldValue>>,
): SqlStatement {
    const assignments: string[] = []
    const parameters: SqlValue[] = []
    for (const field of getFields(table)) {
        const value = changes[field]
        if (value !== undefined) {
            assignments.push(`${table.columns[field]} = ?`)
            parameters.push(convertToSqlValue(value))
        }
    }
    return {
        sql: `UPDATE ${table.name} SET ${assignments.join(', ')} WHERE id = ?`,
        parameters: [...parameters, id],
    }
}
