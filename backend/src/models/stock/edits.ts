import { createHash } from 'node:crypto'
import {
  type Day, DAY_MS, type DayEdit, editedLimit, editedTerms, editsLimit, editsTerms, termsSetOn,
} from '@rental/rules'
import { type Selectable, sql } from 'kysely'
import type { AllotmentEditsTable, Db } from '../../database/tables'
import { iso } from '../../utils/time'
import type { Scope } from '../scope'
import type { CarRow } from './cars'
import type { Cells } from './cells'
import { changeOverrides, restoreOverrides } from './overrides'
import { changeTerms } from './terms'

/** How long an edit can be undone, at the least. */
const EDIT_KEPT_MS = DAY_MS

export type EditedCar = Pick<CarRow, 'id' | 'daily_price'>

export const listEditedCars = ({ db, businessId }: Scope, carIds: string[]): Promise<EditedCar[]> =>
  db.selectFrom('car_models').select(['id', 'daily_price']).where('business_id', '=', businessId)
    .where(sql<boolean>`id = any(${carIds}::uuid[])`).orderBy('id').execute()

/** The id of the business's latest edit, if that stands and was this same one. */
const findRepeated = async ({ db, businessId }: Scope, fingerprint: string): Promise<string | undefined> => {
  const latest = await db.selectFrom('allotment_edits').select(['id', 'fingerprint', 'undone'])
    .where('business_id', '=', businessId).orderBy('position', 'desc').limit(1).executeTakeFirst()
  return latest?.fingerprint === fingerprint && !latest.undone ? latest.id : undefined
}

/**
 * Applies an edit to some models' days, and gives its id. What it replaces is stored with it, so that an undo of any
 * size is a call with no body. A retry after a lost answer gets the first try's id, or its undo would restore nothing.
 */
export const saveEdit = async (scope: Scope, cars: EditedCar[], dates: Day[], edit: DayEdit): Promise<string> => {
  const basePrices = new Map(cars.map((car) => [car.id, car.daily_price]))
  const fingerprint = createHash('sha256').update(JSON.stringify([[...basePrices], dates, edit])).digest('base64')
  const repeated = await findRepeated(scope, fingerprint)
  if (repeated) {
    return repeated
  }
  const cells = { carIds: [...basePrices.keys()], dates }
  const replaced = editsLimit(edit) && await changeOverrides(scope, cells, (before) => editedLimit(before, edit))
  const replacedTerms = editsTerms(edit)
    && await changeTerms(scope, cells, (carId) => (before) => editedTerms(before, edit, basePrices.get(carId) ?? 0))
  const { id } = await scope.db.insertInto('allotment_edits').values({
    business_id: scope.businessId,
    car_model_ids: cells.carIds,
    dates,
    fingerprint,
    replaced: replaced ? JSON.stringify(replaced) : null,
    replaced_terms: replacedTerms ? JSON.stringify(replacedTerms) : null,
    created_at: iso(scope.clock.now),
  }).returning('id').executeTakeFirstOrThrow()
  return id
}

export type Edit = Omit<Selectable<AllotmentEditsTable>, 'business_id' | 'fingerprint' | 'created_at'>

export const findEdit = ({ db, businessId }: Scope, editId: string): Promise<Edit | undefined> =>
  db.selectFrom('allotment_edits')
    .select(['id', 'position', 'car_model_ids', 'replaced', 'replaced_terms', 'undone'])
    .select(sql<Day[]>`to_json(dates)`.as('dates'))
    .where('business_id', '=', businessId).where('id', '=', editId).executeTakeFirst()

/** Whether a later edit that still stands wrote any of these cells, even with the same value. */
export const isEditedSince = async (
  { db, businessId }: Scope,
  edit: Edit,
  { carIds, dates }: Cells,
): Promise<boolean> =>
  await db.selectFrom('allotment_edits').select('id')
    .where('business_id', '=', businessId).where('position', '>', edit.position)
    .where(sql<boolean>`not undone and car_model_ids && ${carIds}::uuid[] and dates && ${dates}::date[]`)
    .limit(1).executeTakeFirst() !== undefined

/** Puts back what the edit replaced, in these cells only. */
export const revertEdit = async (scope: Scope, { id, replaced, replaced_terms }: Edit, cells: Cells): Promise<void> => {
  if (replaced) {
    await restoreOverrides(scope, cells, replaced)
  }
  if (replaced_terms) {
    await changeTerms(scope, cells, (carId) => (_present, date) => termsSetOn(replaced_terms[carId] ?? [], date))
  }
  await scope.db.updateTable('allotment_edits').set({ undone: true }).where('id', '=', id).execute()
}

export const forgetOldEdits = async (db: Db, now: number): Promise<void> => {
  await db.deleteFrom('allotment_edits').where('created_at', '<', iso(now - EDIT_KEPT_MS)).execute()
}
