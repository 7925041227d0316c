import { setImmediate } from 'node:timers/promises'
import { sql } from 'kysely'
import { iso } from '../../utils/time'
import { earnedIn, NET, type Slice } from './earnings'
import type { Scope } from '../scope'

const BATCH = 500

export interface ReturnedRental {
  id: string
  returned_on: string
  returned_at: string
  start_at: string
  end_at: string
  renter: string
  car: string
  plate: string
  billed_days: number
  kilometres: number
  total: number
  platform_fee: number
  net: number
}

const batchAfter = async (scope: Scope, slice: Slice, last?: ReturnedRental): Promise<ReturnedRental[]> => (await sql<ReturnedRental>`
  select b.id, b.returned_on, b.returned_at, b.start_at, b.end_at, b.billed_days, b.total, b.platform_fee, ${NET} as net,
    b.odometer_in - b.odometer_out as kilometres,
    (select display_name from renters where id = b.renter_id) as renter,
    (select make || ' ' || model from car_models where id = b.car_model_id) as car,
    (select plate from car_units where id = b.car_unit_id) as plate
  from bookings b
  where ${earnedIn(scope, { ...slice, from: last?.returned_on ?? slice.from })} and b.returned_at <= ${iso(scope.clock.now)}
    ${last ? sql`and (b.returned_at, b.id) > (${last.returned_at}, ${last.id})` : sql``}
  order by b.returned_on, b.returned_at, b.id limit ${sql.lit(BATCH)}`.execute(scope.db)).rows

/**
 * The bookings returned in a period and by the scope's instant, oldest first. A returned booking never changes,
 * so the batches agree without a transaction, which a slow download would hold open.
 */
export const returnedRentals = async function* (scope: Scope, slice: Slice): AsyncGenerator<ReturnedRental[]> {
  let batch = await batchAfter(scope, slice)
  yield batch
  while (batch.length === BATCH) {
    // The embedded database answers without leaving the event loop, so other calls get their turn here.
    await setImmediate()
    batch = await batchAfter(scope, slice, batch.at(-1))
    yield batch
  }
}
