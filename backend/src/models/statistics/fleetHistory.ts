import { LIMITS } from '@rental/contract'
import {
  addDays, type Day, dayNumber, type DayRange, type DayRuns, type ModelAhead, type ModelHistory, type StayRuns,
} from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { epochMs } from '../../database/json'
import { bookingsWithExpired } from '../bookings/states'
import type { Scope } from '../scope'
import type { Packed } from '../stock/packedStock'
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

/** Every model that the business ever had, in the order added, with its stock on these days. */
export const modelHistories = (scope: Scope, { carId, ...range }: Slice): RawBuilder<Packed<ModelHistory>> => sql`
  select c.id as car_model_id, c.make, c.model, c.year, c.photos[1] as photo, ${stockColumns({ range, past: true })}
  from car_models c where ${modelsOf(scope, carId)} order by c.position`

/** A run of days as one number: its first day, counted from an origin, times this, and then its further days. */
const RUN_BASE = 2 ** 16

/** A year has tens of thousands of runs, and two numbers for each take a third longer. */
export type WithRuns<Row> = Omit<Row, keyof DayRuns> & { runs: number[] }

const packRuns = (table: 'b' | 'h', origin: Day): RawBuilder<number[]> => {
  const [first, last] = [sql.ref(`${table}.first_day`), sql.ref(`${table}.last_day`)]
  return sql`array_agg((${first} - ${origin}::date) * ${sql.lit(RUN_BASE)} + (${last} - ${first})) as runs`
}

export const unpackRuns = <Row extends { runs: number[] }>(rows: Row[], origin: Day): (Row & DayRuns)[] => {
  const base = dayNumber(origin)
  return rows.map((row) => Object.assign(row, {
    firsts: row.runs.map((run) => base + Math.floor(run / RUN_BASE)),
    lasts: row.runs.map((run) => base + Math.floor(run / RUN_BASE) + (run & (RUN_BASE - 1))),
  }))
}

/** For each unit that has any, the days of its ended holds. Their origin is the slice's first day. */
export const endedRuns = (scope: Scope, slice: Slice): RawBuilder<WithRuns<{ id: string }>> => sql`
  select u.id, ended.runs from car_models c join car_units u on u.car_model_id = c.id
  cross join lateral (
    select ${packRuns('h', slice.from)} from holds h where ${endedOn(slice)} having count(*) > 0) ended
  where ${modelsOf(scope, slice.carId)}`

/** For each model, its ended holds with their times. None without a turnaround, which alone needs these. */
export const endedStays = (scope: Scope, slice: Slice): RawBuilder<WithRuns<StayRuns & { id: string }>> => sql`
  select c.id, ended.* from car_models c cross join lateral (
    select ${packRuns('h', slice.from)},
      array_agg(${epochMs('h.from_at')}) as starts, array_agg(${epochMs('h.to_at')}) as ends
    from car_units u cross join lateral (select * from holds h where ${endedOn(slice)} offset 0) h
    where u.car_model_id = c.id having count(*) > 0) ended
  where ${modelsOf(scope, slice.carId)}
    and (select turnaround_minutes from businesses where id = ${scope.businessId}) is not null`

const turnedAway = ({ clock }: Scope): RawBuilder<unknown> => bookingsWithExpired(['rejected', 'expired'], clock)

/**
 * For each model, the days that rejected and expired requests had asked for, where some lie in the slice.
 * The longest rental bounds the scan.
 */
export const turnedAwayRuns = (scope: Scope, { from, to, carId }: Slice): RawBuilder<WithRuns<{ id: string }>> => sql`
  select b.car_model_id as id, ${packRuns('b', from)} from ${turnedAway(scope)} b
  where ${ofFleet(scope, carId)} and b.first_day <= ${to}
    and b.last_day between ${from} and ${addDays(to, LIMITS.rangeDays + 1)}
  group by 1`

/** The models with a turned-away request of the slice that had asked for today or later, in the order added. */
export const modelsAhead = (scope: Scope, slice: Slice): RawBuilder<WithRuns<Packed<ModelAhead>>> => sql`
  select car_model_id, runs, nets, ${stockColumns({ range: fromToday(scope), onlyOn: sql`asked.days` })}
  from (
    select b.car_model_id, ${packRuns('b', scope.clock.today)}, array_agg(${NET}) as nets,
      range_agg(daterange(b.first_day, b.last_day, '[]')) as days
    from ${turnedAway(scope)} b
    where ${createdIn(scope, slice)} and b.last_day >= ${scope.clock.today} group by 1) asked
  join car_models c on c.id = asked.car_model_id order by c.position`
