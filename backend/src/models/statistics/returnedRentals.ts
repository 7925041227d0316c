import { setImmediate } from 'node:timers/promises'
import type { Booking } from '@rental/contract'
import { sumOf } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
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

export interface RentalList {
  /** The batches hold at most so many. */
  count: number
  batches: AsyncIterable<ReturnedRental[]>
}

/** As the text of one array for each batch, which is a fraction of the memory that a string for each id takes. */
const idsByBatch = async (scope: Scope, slice: Slice): Promise<{ ids: string, count: number }[]> => {
  const { rows } = await sql<{ ids: string, count: number }>`
    select array_agg(id order by place)::text as ids, count(*)
    from (
      select b.id, row_number() over (order by b.returned_at, b.id) - 1 as place
      from bookings b where ${earnedIn({ businessId: scope.businessId, ...slice })}) listed
    group by place / ${sql.lit(BATCH)} order by min(place)`.execute(scope.db)
  return rows
}

type UnitNames = Map<string, Pick<ReturnedRental, 'car' | 'plate'>>

/** Of every unit that the business ever had. Looking them up for each row would be a third of an export's reading. */
const unitNames = async ({ db, businessId }: Scope): Promise<UnitNames> => {
  const { rows } = await sql<{ id: string, car: string, plate: string }>`
    select u.id, c.make || ' ' || c.model as car, u.plate
    from car_models c join car_units u on u.car_model_id = c.id where c.business_id = ${businessId}`.execute(db)
  return new Map(rows.map((unit) => [unit.id, unit]))
}

/** Two fields for each row, since the embedded database's driver takes longer over a field than the database does. */
interface PackedRental {
  texts: [id: string, renter: string, unitId: string, source: Booking['source']]
  numbers: [
    returned: number, start: number, end: number, days: number, km: number, total: number, fee: number, net: number,
  ]
}

const unpack = ({ texts, numbers }: PackedRental, units: UnitNames): ReturnedRental => {
  const [id, renter, unitId, source] = texts
  const [returned_at, start_at, end_at, billed_days, kilometres, total, platform_fee, net] = numbers
  const { car = '', plate = '' } = units.get(unitId) ?? {}
  return {
    id, renter, car, plate, source, returned_at, start_at, end_at, billed_days, kilometres, total, platform_fee, net,
  }
}

/** The sum over the holds of the booking `b`. Only a swapped one has more than the readings that it shows itself. */
const kilometres = (businessId: string): RawBuilder<number> => sql`
  case when b.id in (select booking_id from holds where business_id = ${businessId} and position > 0)
    then (select sum(odometer_in - odometer_out) from holds where booking_id = b.id)
    else b.odometer_in - b.odometer_out end`

const readBatch = async ({ db, businessId }: Scope, slice: Slice, ids: string): Promise<PackedRental[]> => {
  const { rows } = await sql<PackedRental>`
    select
      to_json(array[
        b.id::text, (select display_name from renters where id = b.renter_id), b.car_unit_id::text, b.source]) as texts,
      to_json(array[
        ${epochMs('b.returned_at')}, ${epochMs('b.start_at')}, ${epochMs('b.end_at')}, b.billed_days,
        ${kilometres(businessId)}, b.total, b.platform_fee, ${NET}]) as numbers
    from unnest(${ids}::uuid[]) with ordinality listed(id, place)
    cross join lateral (select * from bookings where id = listed.id offset 0) b
    where ${earnedIn({ businessId, ...slice })} order by listed.place`.execute(db)
  return rows
}

const readBatches = async function* (scope: Scope, slice: Slice, [first, ...rest]: string[]): RentalList['batches'] {
  const units = await unitNames(scope)
  const named = (rows: PackedRental[]): ReturnedRental[] => rows.map((row) => unpack(row, units))
  let batch = first ? await readBatch(scope, slice, first) : []
  for (const ids of rest) {
    // The next batch is read while this one is written. Nobody waits for it if the download is broken off.
    const next = readBatch(scope, slice, ids)
    next.catch(() => undefined)
    // The embedded database answers without leaving the event loop, so other calls get their turn here.
    await setImmediate()
    yield named(batch)
    batch = await next
  }
  yield named(batch)
}

/**
 * The bookings returned in a period, oldest first, a batch at a time. One statement fixes which they are and their
 * order, so a return that is corrected meanwhile is neither repeated nor skipped; one that leaves the period before its
 * batch is read is left out. That needs no transaction, which a slow download would hold open.
 */
export const returnedRentals = async (scope: Scope, slice: Slice): Promise<RentalList> => {
  const listed = await idsByBatch(scope, slice)
  return {
    count: sumOf(listed, ({ count }) => count),
    batches: readBatches(scope, slice, listed.map(({ ids }) => ids)),
  }
}
