import { type Clock, clockAt } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { prepared } from '../database/prepared'
import type { Db } from '../database/tables'

/** One business at one instant. Models take this and filter by it, so they cannot reach another business's rows. */
export interface Scope {
  db: Db
  businessId: string
  clock: Clock
}

export interface BusinessRef {
  businessId: string
  zone: string
}

export const scopeOf = (db: Db, { businessId, zone }: BusinessRef): Scope => ({
  db,
  businessId,
  clock: clockAt(Date.now(), zone),
})

/**
 * Joins the transaction that is already open, if any, so that locks can be nested:
 * the user's, the business's, then the stock's.
 */
export const inTransaction = <Result>(db: Db, work: (trx: Db) => Promise<Result>): Promise<Result> =>
  (db.isTransaction ? work(db) : db.transaction().execute(work))

/** The one statement that locks car models. It takes them in the order of their ids, so two calls cannot deadlock. */
export const lockModels = (businessId: string, which: RawBuilder<unknown>): RawBuilder<{ id: string }> =>
  sql`select id from car_models where business_id = ${businessId} and ${which} order by id for no key update`

const lockFleet = prepared(({ businessId }: { businessId: string }) => lockModels(businessId, sql`deleted_at is null`))

const lockModel = prepared(({ businessId, carId }: { businessId: string, carId: string }) =>
  lockModels(businessId, sql`deleted_at is null and id = ${carId}`))

/**
 * Runs a write to the stock or the bookings of some car models, in one transaction and one at a time for each model.
 * The work gets the clock as it is after the wait, and the ids of the models that exist and are not deleted.
 */
export const withStockLock = <Result>(
  { db: outer, businessId, clock }: Scope,
  target: { carId: string } | 'fleet',
  work: (locked: Scope, carIds: string[]) => Promise<Result>,
): Promise<Result> => inTransaction(outer, async (db) => {
  const rows = await (target === 'fleet' ? lockFleet(db, { businessId }) : lockModel(db, { businessId, ...target }))
  return work(scopeOf(db, { businessId, zone: clock.zone }), rows.map((row) => row.id))
})

/** Runs a write that depends on the business's zone or adds to its fleet, one at a time for each business. */
export const withBusinessLock = <Result>(scope: Scope, work: (locked: Scope) => Promise<Result>): Promise<Result> =>
  inTransaction(scope.db, async (db) => {
    const { time_zone } = await db.selectFrom('businesses')
      .select('time_zone')
      .where('id', '=', scope.businessId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow()
    return work(scopeOf(db, { businessId: scope.businessId, zone: time_zone }))
  })
