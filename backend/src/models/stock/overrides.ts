import { type Day, DAY_MS, type DaySetting } from '@rental/rules'
import { type RawBuilder, type Selectable, sql } from 'kysely'
import type { AllotmentEditsTable, Db } from '../../database/tables'
import { iso } from '../../utils/time'
import type { Scope } from '../scope'

/** How long an edit can be undone, at the least. */
const EDIT_KEPT_MS = DAY_MS

/** Each of these models on each of these days. */
export interface Cells {
  carIds: string[]
  dates: Day[]
}

const inCells = ({ businessId }: Scope, { carIds, dates }: Cells): RawBuilder<boolean> =>
  sql`business_id = ${businessId} and car_model_id = any(${carIds}::uuid[]) and date = any(${dates}::date[])`

/** The business's latest edit, if it wrote just this. It wrote all its cells alike, so one of them tells. */
const findRepeated = async (scope: Scope, { carIds, dates }: Cells, { openUnits, note }: DaySetting): Promise<string | undefined> => {
  const { rows: [edit] } = await sql<{ id: string }>`
    select e.id
    from (select * from allotment_edits where business_id = ${scope.businessId} order by position desc limit 1) e
      left join allotment_overrides o on o.car_model_id = e.car_model_ids[1] and o.date = e.dates[1]
    where not e.undone and e.car_model_ids = ${carIds}::uuid[] and e.dates = ${dates}::date[]
      and o.open_units is not distinct from ${openUnits}::int and o.note is not distinct from ${note}::text`.execute(scope.db)
  return edit?.id
}

/**
 * Gives the id of the edit. What it replaces stays in the database, so that an undo of any size is a call with no body.
 * A retry after a lost answer gets the first try's id, or its undo would restore nothing.
 */
export const saveOverrides = async (scope: Scope, cells: Cells, { openUnits, note }: DaySetting): Promise<string> => {
  const { db, businessId, clock } = scope
  const repeated = await findRepeated(scope, cells, { openUnits, note })
  if (repeated) {
    return repeated
  }
  const { id } = await db
    .with('replaced', (query) => query.deleteFrom('allotment_overrides').where(inCells(scope, cells)).returning(['car_model_id', 'date', 'open_units', 'note']))
    .insertInto('allotment_edits')
    .values({
      business_id: businessId,
      car_model_ids: cells.carIds,
      dates: cells.dates,
      replaced: sql`(select coalesce(json_agg(replaced), '[]') from replaced)`,
      created_at: iso(clock.now),
    })
    .returning('id').executeTakeFirstOrThrow()
  if (openUnits !== null || note !== null) {
    await sql`
      insert into allotment_overrides (business_id, car_model_id, date, open_units, note)
      select ${businessId}::uuid, car_id, date, ${openUnits}::int, ${note}::text
      from unnest(${cells.carIds}::uuid[]) car_id, unnest(${cells.dates}::date[]) date`.execute(db)
  }
  return id
}

export type Edit = Pick<Selectable<AllotmentEditsTable>, 'id' | 'position' | 'car_model_ids' | 'dates' | 'undone'>

export const findEdit = ({ db, businessId }: Scope, editId: string): Promise<Edit | undefined> =>
  db.selectFrom('allotment_edits').select(['id', 'position', 'car_model_ids', sql<Day[]>`to_json(dates)`.as('dates'), 'undone'])
    .where('business_id', '=', businessId).where('id', '=', editId).executeTakeFirst()

/** Whether a later edit that still stands wrote any of these cells, even with the same value. */
export const isEditedSince = async ({ db, businessId }: Scope, edit: Edit, { carIds, dates }: Cells): Promise<boolean> =>
  await db.selectFrom('allotment_edits').select('id').where('business_id', '=', businessId).where('position', '>', edit.position)
    .where(sql<boolean>`not undone and car_model_ids && ${carIds}::uuid[] and dates && ${dates}::date[]`).limit(1).executeTakeFirst() !== undefined

/** Puts back what the edit replaced, in these cells only. */
export const restoreOverrides = async (scope: Scope, edit: Edit, cells: Cells): Promise<void> => {
  const { db } = scope
  await db.deleteFrom('allotment_overrides').where(inCells(scope, cells)).execute()
  await sql`
    insert into allotment_overrides (business_id, car_model_id, date, open_units, note)
    select business_id, car_model_id, date, open_units, note
    from allotment_edits e, json_to_recordset(e.replaced) as r(car_model_id uuid, date date, open_units int, note text)
    where e.id = ${edit.id} and ${inCells(scope, cells)}`.execute(db)
  await db.updateTable('allotment_edits').set({ undone: true }).where('id', '=', edit.id).execute()
}

export const forgetOldEdits = async (db: Db, now: number): Promise<void> => {
  await db.deleteFrom('allotment_edits').where('created_at', '<', iso(now - EDIT_KEPT_MS)).execute()
}
