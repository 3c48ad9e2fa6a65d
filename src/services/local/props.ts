import type { Prop } from '../../models/prop'
import { calibrationSchema } from '../../models/calibration'
import type { Database, SqlStatement } from '../../types/database'
import { type Table, buildSelect, buildUpdate } from './table'

const PROPS_TABLE: Table<keyof Prop> = {
    name: 'props',
    columns: {
        id: 'id',
        calibration: 'calibration',
        calibratedAt: 'calibrated_at',
    },
}

type PropRow = Omit<Prop, 'calibration'> & { calibration: string | null }

export async function selectProps(database: Database): Promise<Prop[]> {
    const rows = await database.query<PropRow>(
        `${buildSelect(PROPS_TABLE)} ORDER BY id`,
    )
    return rows.map(row => ({
        ...row,
        calibration:
            row.calibration === null
                ? null
                : calibrationSchema.parse(JSON.parse(row.calibration)),
    }))
}

export function buildPropUpdate({
    id,
    calibration,
    calibratedAt,
}: Prop): SqlStatement {
    return buildUpdate(PROPS_TABLE, id, {
        calibration: calibration === null ? null : JSON.stringify(calibration),
        calibratedAt,
    })
}
