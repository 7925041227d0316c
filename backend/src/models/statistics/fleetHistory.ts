import type { CarFigures } from '@rental/contract'
import { type Day, type DayRange, type Returned, RUN_LIMIT, type Runs, type Stock } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { withLapsed } from '../bookings/states'
import { ofFleet, type Slice } from './earnings'
import type { Scope } from '../scope'
import { stockColumns } from '../stock/stock'

export type ModelHistory = Stock & Pick<CarFigures, 'car_model_id' | 'make' | 'model' | 'year' | 'photo'>

const modelsOf = ({ businessId }: Scope, carId?: string): RawBuilder<boolean> =>
  sql`c.business_id = ${businessId} ${carId ? sql`and c.id = ${carId}` : sql``}`

/** Deleted cars count: they keep their history. */
export const everHadCar = async (scope: Scope, carId: string): Promise<boolean> =>
  await scope.db.selectFrom('car_models as c').select('c.id').where(modelsOf(scope, carId)).executeTakeFirst() !== undefined

/** Every model that the business ever had, in the order added, with its stock on these days. The outings follow from `returnedRuns`. */
export const modelHistories = (scope: Scope, { carId, ...range }: Slice): RawBuilder<ModelHistory> => sql`
  select c.id as car_model_id, c.make, c.model, c.year, c.photos[1] as photo, ${stockColumns({ range })}
  from car_models c where ${modelsOf(scope, carId)} order by c.position`

const runsOf = (first: RawBuilder<Day>, last: RawBuilder<Day>, origin: Day, filter = sql``): RawBuilder<Runs> =>
  sql`coalesce(array_agg((${first} - ${origin}::date) * ${sql.lit(RUN_LIMIT)} + (${last} - ${first} + 1)) ${filter}, '{}')`

/** For each unit, the days that it spent on bookings since returned, counted from the slice's first day. */
export const returnedRuns = (scope: Scope, { from, to, carId }: Slice): RawBuilder<Returned & { id: string }> => sql`
  select u.id, runs.* from car_models c join car_units u on u.car_model_id = c.id cross join lateral (
    select ${runsOf(sql`greatest(b.first_day, b.picked_up_on)`, sql`b.held_to_day`, from)} as out,
      ${runsOf(sql`b.first_day`, sql`b.held_to_day`, from, sql`filter (where b.picked_up_on > b.first_day)`)} as late
    from bookings b where b.car_unit_id = u.id and b.state = 'returned' and b.held_to_day >= ${from} and b.first_day <= ${to}
  ) runs where ${modelsOf(scope, carId)}`

/** For each model, the days that its rejected and expired requests had asked for, counted from the first of `days`. */
export const turnedDownRuns = (scope: Scope, { from, to, carId }: Slice, days: DayRange): RawBuilder<{ id: string, runs: Runs }> => sql`
  select b.car_model_id as id, ${runsOf(sql`b.first_day`, sql`b.last_day`, days.from)} as runs
  from ${withLapsed(['rejected', 'expired'], scope.clock)} b
  where ${ofFleet(scope, carId)} and b.last_day >= ${from} and b.first_day <= ${to} group by 1`
