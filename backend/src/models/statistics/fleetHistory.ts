import { LIMITS } from '@rental/contract'
import {
  addDays, type Day, type DayRange, type DayRuns, type ModelAhead, type ModelHistory, type Stay,
} from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { epochMs, jsonRows } from '../../database/json'
import { bookingsWithExpired } from '../bookings/states'
import type { Scope } from '../scope'
import type { Packed } from '../stock/packedHolds'
import { fromToday, stockColumns } from '../stock/stock'
import { createdIn, NET, ofFleet, type Slice } from './slice'

const modelsOf = ({ businessId }: Scope, carId?: string): RawBuilder<boolean> =>
  sql`c.business_id = ${businessId} ${carId ? sql`and c.id = ${carId}` : sql``}`

/** Deleted cars count: they keep their history. */
export const everHadCar = async (scope: Scope, carId: string): Promise<boolean> => {
  const cars = await scope.db.selectFrom('car_models as c').select('c.id').where(modelsOf(scope, carId)).execute()
  return cars.length > 0
}

/**
 * The holds `h` of the unit `u` that have ended, and that touch these days.
 * The subquery hides the day from the planner, which would otherwise plan each call anew, for the same plan.
 */
const endedOn = ({ from, to }: DayRange): RawBuilder<boolean> =>
  sql`h.car_unit_id = u.id and h.state = 'ended' and h.last_day >= (select ${from}::date) and h.first_day <= ${to}`

/** Of the model `c`. None without a turnaround, which alone needs their times. */
const endedStays = (range: DayRange): RawBuilder<Stay> => sql`
  select ${epochMs('h.from_at')} as start, ${epochMs('h.to_at')} as "end", h.first_day as "from", h.last_day as "to"
  from car_units u cross join lateral (select * from holds h where ${endedOn(range)} offset 0) h
  where u.car_model_id = c.id and (select turnaround_minutes from businesses where id = c.business_id) is not null`

/** Every model that the business ever had, in the order added, with its stock on these days. */
export const modelHistories = (
  scope: Scope,
  { carId, ...range }: Slice,
  { withEndedStays = false } = {},
): RawBuilder<Packed<ModelHistory>> => sql`
  select c.id as car_model_id, c.make, c.model, c.year, c.photos[1] as photo, ${stockColumns({ range, past: true })},
    ${withEndedStays ? jsonRows(endedStays(range)) : sql`'[]'::json`} as "endedStays"
  from car_models c where ${modelsOf(scope, carId)} order by c.position`

/** The days of a table's rows as `DayRuns`, counted from `origin`. Packing each into one number saves little. */
const runsOf = (table: 'b' | 'h', origin: Day): RawBuilder<unknown> => sql`
  array_agg(${sql.ref(`${table}.first_day`)} - ${origin}::date) as firsts,
  array_agg(${sql.ref(`${table}.last_day`)} - ${origin}::date) as lasts`

/** For each unit that has any, the days of its ended holds. */
export const endedRuns = (scope: Scope, slice: Slice): RawBuilder<DayRuns & { id: string }> => sql`
  select u.id, runs.* from car_models c join car_units u on u.car_model_id = c.id
  cross join lateral (select ${runsOf('h', slice.from)} from holds h where ${endedOn(slice)} having count(*) > 0) runs
  where ${modelsOf(scope, slice.carId)}`

const turnedAway = ({ clock }: Scope): RawBuilder<unknown> => bookingsWithExpired(['rejected', 'expired'], clock)

/**
 * For each model, the days that rejected and expired requests had asked for, where some lie in the slice.
 * The longest rental bounds the scan.
 */
export const turnedAwayRuns = (scope: Scope, { from, to, carId }: Slice): RawBuilder<DayRuns & { id: string }> => sql`
  select b.car_model_id as id, ${runsOf('b', from)} from ${turnedAway(scope)} b
  where ${ofFleet(scope, carId)} and b.first_day <= ${to}
    and b.last_day between ${from} and ${addDays(to, LIMITS.rangeDays + 1)}
  group by 1`

/** The models with a turned-away request of the slice that had asked for today or later, in the order added. */
export const modelsAhead = (scope: Scope, slice: Slice): RawBuilder<Packed<ModelAhead>> => sql`
  select car_model_id, firsts, lasts, nets, ${stockColumns({ range: fromToday(scope), onlyOn: sql`asked.days` })}
  from (
    select b.car_model_id, ${runsOf('b', scope.clock.today)}, array_agg(${NET}) as nets,
      range_agg(daterange(b.first_day, b.last_day, '[]')) as days
    from ${turnedAway(scope)} b
    where ${createdIn(scope, slice)} and b.last_day >= ${scope.clock.today} group by 1) asked
  join car_models c on c.id = asked.car_model_id order by c.position`
