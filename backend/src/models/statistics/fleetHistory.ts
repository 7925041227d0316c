import { LIMITS } from '@rental/contract'
import { type Day, dayNumber, type DayRuns, type ModelAhead, type ModelHistory, type StayRuns } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { epochMs } from '../../database/json'
import { bookingsWithExpired } from '../bookings/states'
import type { Scope } from '../scope'
import type { Packed } from '../stock/packedStock'
import { endedAround, endedHoldsOf, fromToday, stockColumns } from '../stock/stock'
import { type Asked, createdIn, type Fleet, NET, ofFleet } from './slice'

const modelsOf = ({ businessId, carId }: Fleet): RawBuilder<boolean> =>
  sql`c.business_id = ${businessId} ${carId ? sql`and c.id = ${carId}` : sql``}`

/** Deleted cars count: they keep their history. */
export const everHadCar = async ({ db, businessId }: Scope, carId: string): Promise<boolean> => {
  const cars = await db.selectFrom('car_models as c').select('c.id').where(modelsOf({ businessId, carId })).execute()
  return cars.length > 0
}

/** Every model that the business ever had, in the order added, with its stock on these days. */
export const modelHistories = (asked: Asked): RawBuilder<Packed<ModelHistory>> => sql`
  select c.id as car_model_id, c.make, c.model, c.year, c.photos[1] as photo,
    ${stockColumns({ range: asked, past: true })}
  from car_models c where ${modelsOf(asked)} order by c.position`

/** A run of days as one number: its first day, counted from an origin, and in so many low bits its further days. */
const LENGTH_BITS = 16

/** A year has tens of thousands of runs, and two numbers for each take a third longer. */
export type WithRuns<Row> = Omit<Row, keyof DayRuns> & { runs: number[] }

const packedRun = (table: 'b' | 'h', origin: Day): RawBuilder<number> => {
  const [first, last] = [sql.ref(`${table}.first_day`), sql.ref(`${table}.last_day`)]
  return sql`(${first} - ${origin}::date) * ${sql.lit(1 << LENGTH_BITS)} + (${last} - ${first})`
}

const packRuns = (table: 'b' | 'h', origin: Day): RawBuilder<number[]> =>
  sql`array_agg(${packedRun(table, origin)}) as runs`

export const unpackRuns = <Row extends { runs: number[] }>(rows: Row[], origin: Day): (Row & DayRuns)[] => {
  const base = dayNumber(origin)
  return rows.map((row) => Object.assign(row, {
    firsts: row.runs.map((run) => base + (run >> LENGTH_BITS)),
    lasts: row.runs.map((run) => base + (run >> LENGTH_BITS) + (run & ((1 << LENGTH_BITS) - 1))),
  }))
}

/** For each unit, the days of its ended holds, and maybe of some later ones. Their origin is the slice's first day. */
export const endedRuns = (asked: Asked): RawBuilder<WithRuns<{ id: string }>> => sql`
  select used.* from car_models c cross join lateral (
    select u.id, array(
      select ${packedRun('h', asked.from)} from holds h where ${endedAround('u.id', asked.from, asked.to)}) as runs
    from car_units u where u.car_model_id = c.id offset 0) used
  where ${modelsOf(asked)}`

/** For each model, its ended holds with their times. None without a turnaround, which alone needs these. */
export const endedStays = (asked: Asked): RawBuilder<WithRuns<StayRuns & { id: string }>> => sql`
  select c.id, ended.* from car_models c cross join lateral (
    select ${packRuns('h', asked.from)},
      array_agg(${epochMs('h.from_at')}) as starts, array_agg(${epochMs('h.to_at')}) as ends
    from car_units u cross join lateral ${endedHoldsOf('u.id', asked.from, asked.to)} h
    where u.car_model_id = c.id having count(*) > 0) ended
  where ${modelsOf(asked)}
    and (select turnaround_minutes from businesses where id = ${asked.businessId}) is not null`

const turnedAway = ({ now }: Asked): RawBuilder<unknown> => bookingsWithExpired(['rejected', 'expired'], now)

/**
 * For each model, the days that rejected and expired requests had asked for, where some lie in the slice.
 * The longest rental bounds the scan.
 */
export const turnedAwayRuns = (asked: Asked): RawBuilder<WithRuns<{ id: string }>> => sql`
  select b.car_model_id as id, ${packRuns('b', asked.from)} from ${turnedAway(asked)} b
  where ${ofFleet(asked)} and b.first_day <= ${asked.to}
    and b.last_day between ${asked.from} and ${asked.to}::date + ${sql.lit(LIMITS.rangeDays + 1)}
  group by 1`

/**
 * The models with a turned-away request of the slice that had asked for today or later, in the order added.
 * It starts from the few requests for such days. The day is a subquery, or the database would plan each call anew.
 */
export const modelsAhead = (asked: Asked): RawBuilder<WithRuns<Packed<ModelAhead>>> => sql`
  select car_model_id, runs, nets, ${stockColumns({ range: fromToday(asked), onlyOn: sql`wanted.days` })}
  from (
    select b.car_model_id, ${packRuns('b', asked.today)}, array_agg(${NET}) as nets,
      range_agg(daterange(b.first_day, b.last_day, '[]')) as days
    from (
      select * from ${turnedAway(asked)} b
      where ${ofFleet(asked)} and b.last_day between (select ${asked.today}::date) and 'infinity' offset 0) b
    where ${createdIn(asked)} group by 1) wanted
  join car_models c on c.id = wanted.car_model_id order by c.position`
