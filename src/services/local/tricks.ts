import type { Trick } from '../../models/trick'
import type { Database, SqlStatement } from '../../types/database'
import {
    type Row,
    type Table,
    buildInserts,
    buildSelect,
    buildUpdate,
} from './table'

const TRICKS_TABLE: Table<keyof Trick> = {
    name: 'tricks',
    columns: {
        id: 'id',
        name: 'name',
        nameKey: 'name_key',
        siteswap: 'siteswap',
        propCount: 'prop_count',
        difficulty: 'difficulty',
        hasAnimation: 'has_animation',
        builtIn: 'built_in',
        notes: 'notes',
        createdAt: 'created_at',
        deleted: 'deleted',
    },
}

function convertRow(row: Row<Trick>): Trick {
    return {
        ...row,
        hasAnimation: row.hasAnimation === 1,
        builtIn: row.builtIn === 1,
        deleted: row.deleted === 1,
    }
}

/** Returns built-in, custom and hidden tricks in insertion order. */
export async function selectTricks(database: Database): Promise<Trick[]> {
    const rows = await database.query<Row<Trick>>(
        `${buildSelect(TRICKS_TABLE)} ORDER BY rowid`,
    )
    return rows.map(convertRow)
}

export async function selectTrick(
    database: Database,
    trickId: string,
): Promise<Trick | null> {
    const [row] = await database.query<Row<Trick>>(
        `${buildSelect(TRICKS_TABLE)} WHERE id = ?`,
        [trickId],
    )
    return row ? convertRow(row) : null
}

export async function selectTrickAttemptCount(
    database: Database,
    trickId: string,
): Promise<number> {
    const [{ attemptCount }] = await database.query<{ attemptCount: number }>(
        'SELECT COUNT(*) AS attemptCount FROM attempts WHERE trick_id = ?',
        [trickId],
    )
    return attemptCount
}

export function buildTrickUpserts(tricks: Trick[]): SqlStatement[] {
    const assignments = Object.values(TRICKS_TABLE.columns)
        .filter(column => column !== 'id')
        .map(column => `${column} = excluded.${column}`)
    return buildInserts(
        TRICKS_TABLE,
        tricks,
        `ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    )
}

/** The statement leaves a built-in trick unchanged. */
export function buildCustomTrickUpdate(
    trickId: string,
    changes: Partial<Trick>,
): SqlStatement {
    const { sql, parameters } = buildUpdate(TRICKS_TABLE, trickId, changes)
    return { sql: `${sql} AND built_in = 0`, parameters }
}

/** Clears `selectedTrickId` if it refers to a hidden trick. */
export function buildHiddenTrickDeselection(): SqlStatement {
    return {
        sql: `UPDATE settings SET selected_trick_id = NULL
              WHERE selected_trick_id IN (SELECT id FROM tricks WHERE deleted = 1)`,
    }
}

/** The foreign keys delete the trick's history and clear it from the settings. */
export function buildTrickDelete(trickId: string): SqlStatement {
    return {
        sql: 'DELETE FROM tricks WHERE id = ? AND built_in = 0',
        parameters: [trickId],
    }
}

/** The statement leaves a trick that has attempts unchanged. */
export function buildUntrainedTrickDelete(trickId: string): SqlStatement {
    const { sql, parameters } = buildTrickDelete(trickId)
    return {
        sql: `${sql} AND NOT EXISTS (SELECT 1 FROM attempts WHERE trick_id = tricks.id)`,
        parameters,
    }
}
