import { LIMITS } from '@rental/contract'
import type { Day, Hold, ModelAhead, ModelHistory, StayRuns, UnitDay } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { epochMs } from '../../database/json'
import { packRows, unpackRows } from '../../database/packed'
import { prepared } from '../../database/prepared'
import { bookingsWithExpired } from '../bookings/states'
import type { Scope } from '../scope'
import { type Packed, PACKED_HOLD, unpackHolds } from '../stock/packedStock'
import { columnsWith, endedAround, endedHoldsOf, LIVE_HOLDS } from '../stock/stock'
import { packRuns, type WithRuns } from './packedRuns'
import { type Asked, createdIn, type Fleet, NET, ofFleet } from './slice'

const modelsOf = ({ businessId, carId }: Fleet): RawBuilder<boolean> =>
  sql`c.business_id = ${businessId} ${carId ? sql`and c.id = ${carId}` : sql``}`

/** Deleted cars count: they keep their history. */
export const everHadCar = async ({ db, businessId }: Scope, carId: string): Promise<boolean> => {
  const cars = await db.selectFrom('car_models as c').select('c.id').where(modelsOf({ businessId, carId })).execute()
  return cars.length > 0
}

const turnedAway = ({ now }: Asked): RawBuilder<unknown> => bookingsWithExpired(['rejected', 'expired'], now)

/**
 * For each model, the slice's turned-away requests that had asked for today or later. Their origin is today.
 * It starts from the few requests for such days. The day is a subquery, or the database would plan each call anew.
 */
const wantedAhead = (asked: Asked): RawBuilder<unknown> => sql`
  select b.car_model_id, ${packRuns('b', asked.today)} as runs, array_agg(${NET}) as nets,
    range_agg(daterange(b.first_day, b.last_day, '[]')) as days, max(b.last_day) as last_day
  from (
    select * from ${turnedAway(asked)} b
    where ${ofFleet(asked)} and b.last_day between (select ${asked.today}::date) and 'infinity' offset 0) b
  where ${createdIn(asked)} group by 1`

/**
 * Every model that the business ever had, in the order added, with those requests. Its stock is that from `stockFrom`
 * to the slice's end, and that of the days that they had asked for. It has no ended holds.
 */
export const modelHistories = (asked: Asked): RawBuilder<WithRuns<Packed<ModelHistory & ModelAhead>>> => {
  const range = { from: asked.stockFrom, to: sql`greatest(${asked.to}::date, wanted.last_day)` }
  const holds = sql`
    ${LIVE_HOLDS} and h.first_day <= ${range.to}
      and (h.first_day <= ${asked.to} or wanted.days && daterange(h.first_day, h.last_day, '[]'))`
  return sql`
    select c.id as car_model_id, c.make, c.model, c.year, c.photos[1] as photo,
      wanted.runs, coalesce(wanted.nets, '{}') as nets, ${columnsWith(range, holds)}
    from car_models c left join (${wantedAhead(asked)}) wanted on wanted.car_model_id = c.id
    where ${modelsOf(asked)} order by c.position`
}

/** For each unit, the days of its ended holds, and maybe of some later ones. Their origin is the slice's first day. */
export const endedRuns = (asked: Asked): RawBuilder<string> => packRows(sql`
  select used.packed from car_models c cross join lateral (
    select concat(u.id, ' ', (
      select ${packRuns('h', asked.from)} from holds h where ${endedAround('u.id', asked.from, asked.to)})) as packed
    from car_units u where u.car_model_id = c.id offset 0) used
  where ${modelsOf(asked)}`)

export const splitEndedRuns = (text: string): WithRuns<{ id: string }>[] =>
  unpackRows(text, (next) => ({ id: next(), runs: next() }))

const readEndedOn = prepared((asked: { businessId: string, unitIds: string[], days: Day[] }) => sql<{ holds: string }>`
  select ${packRows(sql`
    select ${PACKED_HOLD} from unnest((select ${asked.unitIds}::uuid[]), (select ${asked.days}::date[])) ends(id, day)
    cross join lateral (
      select * from holds where business_id = ${asked.businessId}
        and car_unit_id = ends.id and state = 'ended' and last_day = ends.day offset 0) h`)} as holds`)

/** The holds that ended on these days of these units. */
export const holdsEndedOn = async ({ db, businessId }: Scope, ends: UnitDay[]): Promise<Hold[]> => {
  const asked = { businessId, unitIds: ends.map((end) => end.unitId), days: ends.map((end) => end.day) }
  const [row] = ends.length > 0 ? await readEndedOn(db, asked) : []
  return unpackHolds(row?.holds ?? '')
}

/** For each model, its ended holds with their times. None without a turnaround, which alone needs these. */
export const endedStays = (asked: Asked): RawBuilder<WithRuns<StayRuns & { id: string }>> => sql`
  select c.id, ended.* from car_models c cross join lateral (
    select ${packRuns('h', asked.from)} as runs,
      array_agg(${epochMs('h.from_at')}) as starts, array_agg(${epochMs('h.to_at')}) as ends
    from car_units u cross join lateral ${endedHoldsOf('u.id', asked.from, asked.to)} h
    where u.car_model_id = c.id having count(*) > 0) ended
  where ${modelsOf(asked)}
    and (select turnaround_minutes from businesses where id = ${asked.businessId}) is not null`

/**
 * For each model, the days that rejected and expired requests had asked for, where some lie in the slice.
 * The longest rental bounds the scan.
 */
export const turnedAwayRuns = (asked: Asked): RawBuilder<WithRuns<{ id: string }>> => sql`
  select b.car_model_id as id, ${packRuns('b', asked.from)} as runs from ${turnedAway(asked)} b
  where ${ofFleet(asked)} and b.first_day <= ${asked.to}
    and b.last_day between ${asked.from} and ${asked.to}::date + ${sql.lit(LIMITS.rangeDays + 1)}
  group by 1`
