import { setImmediate } from 'node:timers/promises'
import type { Booking } from '@rental/contract'
import { sql } from 'kysely'
import { epochMs } from '../../database/json'
import type { Scope } from '../scope'
import { earnedIn, NET, type Slice } from './slice'

const BATCH = 500

export interface ReturnedRental {
  id: string
  /** These three in epoch milliseconds. */
  returned_at: number
  start_at: number
  end_at: number
  renter: string
  car: string
  plate: string
  billed_days: number
  kilometres: number
  total: number
  platform_fee: number
  net: number
  source: Booking['source']
}

/** As the text of one array for each batch, which is a fraction of the memory that a string for each id takes. */
const idsByBatch = async (scope: Scope, slice: Slice): Promise<string[]> => {
  const { rows } = await sql<{ ids: string }>`
    select array_agg(id order by place)::text as ids
    from (
      select b.id, row_number() over (order by b.returned_at, b.id) - 1 as place
      from bookings b where ${earnedIn(scope, slice)}) listed
    group by place / ${sql.lit(BATCH)} order by min(place)`.execute(scope.db)
  return rows.map((row) => row.ids)
}

/** Two fields for each row, since the embedded database's driver takes longer over a field than the database does. */
interface PackedRental {
  texts: [id: string, renter: string, car: string, plate: string, source: Booking['source']]
  numbers: [
    returned: number, start: number, end: number, days: number, km: number, total: number, fee: number, net: number,
  ]
}

const unpack = ({ texts, numbers }: PackedRental): ReturnedRental => {
  const [id, renter, car, plate, source] = texts
  const [returned_at, start_at, end_at, billed_days, kilometres, total, platform_fee, net] = numbers
  return {
    id, renter, car, plate, source, returned_at, start_at, end_at, billed_days, kilometres, total, platform_fee, net,
  }
}

const readBatch = async (scope: Scope, slice: Slice, ids: string): Promise<ReturnedRental[]> => {
  const { rows } = await sql<PackedRental>`
    select to_json(array[
      b.id::text,
      (select display_name from renters where id = b.renter_id),
      (select make || ' ' || model from car_models where id = b.car_model_id limit 1),
      (select plate from car_units where id = b.car_unit_id),
      b.source]) as texts,
    to_json(array[
      ${epochMs('b.returned_at')}, ${epochMs('b.start_at')}, ${epochMs('b.end_at')}, b.billed_days,
      (select sum(odometer_in - odometer_out) from holds where booking_id = b.id),
      b.total, b.platform_fee, ${NET}]) as numbers
    from unnest(${ids}::uuid[]) with ordinality listed(id, place)
    cross join lateral (select * from bookings where id = listed.id offset 0) b
    where ${earnedIn(scope, slice)} order by listed.place`.execute(scope.db)
  return rows.map(unpack)
}

/**
 * The bookings returned in a period, oldest first, a batch at a time. One statement fixes which they are and their
 * order, so a return that is corrected meanwhile is neither repeated nor skipped; one that leaves the period before its
 * batch is read is left out. That needs no transaction, which a slow download would hold open.
 */
export const returnedRentals = async function* (scope: Scope, slice: Slice): AsyncGenerator<ReturnedRental[]> {
  const [first, ...rest] = await idsByBatch(scope, slice)
  let batch = first ? await readBatch(scope, slice, first) : []
  for (const ids of rest) {
    // The next batch is read while this one is written. Nobody waits for it if the download is broken off.
    const next = readBatch(scope, slice, ids)
    next.catch(() => undefined)
    // The embedded database answers without leaving the event loop, so other calls get their turn here.
    await setImmediate()
    yield batch
    batch = await next
  }
  yield batch
}
