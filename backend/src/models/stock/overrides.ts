import { type DayLimit, NO_LIMIT } from '@rental/rules'
import { sql } from 'kysely'
import type { OverrideRow } from '../../database/tables'
import type { Scope } from '../scope'
import type { Cells } from './cells'

/** Removes the overrides of these cells, and gives them. */
const takeOverrides = ({ db, businessId }: Scope, { carIds, dates }: Cells): Promise<OverrideRow[]> =>
  db.deleteFrom('allotment_overrides').where('business_id', '=', businessId)
    .where(sql<boolean>`car_model_id = any(${carIds}::uuid[]) and date = any(${dates}::date[])`)
    .returning(['car_model_id', 'date', 'open_units', 'note']).execute()

const insertOverrides = async ({ db, businessId }: Scope, rows: OverrideRow[]): Promise<void> => {
  await sql`
    insert into allotment_overrides (business_id, car_model_id, date, open_units, note)
    select ${businessId}::uuid, r.* from json_to_recordset(${JSON.stringify(rows)}::json)
      as r(car_model_id uuid, date date, open_units int, note text)`.execute(db)
}

/** Gives each cell its new limit and note, and gives back the rows that this replaced. */
export const changeOverrides = async (
  scope: Scope,
  cells: Cells,
  change: (before: DayLimit) => DayLimit,
): Promise<OverrideRow[]> => {
  const replaced = await takeOverrides(scope, cells)
  const limits = new Map(replaced.map((row) =>
    [row.car_model_id + row.date, { openUnits: row.open_units, note: row.note }]))
  const rows = cells.carIds.flatMap((carId) => cells.dates.map((date) => {
    const { openUnits, note } = change(limits.get(carId + date) ?? NO_LIMIT)
    return { car_model_id: carId, date, open_units: openUnits, note }
  }))
  await insertOverrides(scope, rows.filter((row) => row.open_units !== null || row.note !== null))
  return replaced
}

/** Makes these cells hold what `earlier` has for them. */
export const restoreOverrides = async (scope: Scope, cells: Cells, earlier: OverrideRow[]): Promise<void> => {
  const [carIds, dates] = [new Set(cells.carIds), new Set(cells.dates)]
  await takeOverrides(scope, cells)
  await insertOverrides(scope, earlier.filter((row) => carIds.has(row.car_model_id) && dates.has(row.date)))
}
