import type { CarFigures } from '@rental/contract'
import type { Day, DayRange, Runs, Stock } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { inStates } from './bookingStates'
import { ofFleet, type Slice } from './earnings'
import type { Scope } from './scope'
import { stockColumns } from './stock'

export type ModelHistory = Stock & Pick<CarFigures, 'car_model_id' | 'make' | 'model' | 'year' | 'photo'>

const modelsOf = ({ businessId }: Scope, carId?: string): RawBuilder<boolean> =>
  sql`c.business_id = ${businessId} ${carId ? sql`and c.id = ${carId}` : sql``}`

/** Deleted cars count: they keep their history. */
export const everHadCar = async (scope: Scope, carId: string): Promise<boolean> =>
  await scope.db.selectFrom('car_models as c').select('c.id').where(modelsOf(scope, carId)).executeTakeFirst() !== undefined

/** Every model that the business ever had, in the order added, with its stock on these days. */
export const loadModels = async (scope: Scope, { carId, ...range }: Slice): Promise<ModelHistory[]> => (await sql<ModelHistory>`
  select c.id as car_model_id, c.make, c.model, c.year, c.photos[1] as photo, ${stockColumns({ range, past: true })}
  from car_models c where ${modelsOf(scope, carId)} order by c.position`.execute(scope.db)).rows

const runsOf = (lastDay: string, origin: Day): RawBuilder<Runs> =>
  sql`to_json(array_agg(b.first_day - ${origin}::date)) as firsts, to_json(array_agg(${sql.ref(lastDay)} - ${origin}::date)) as lasts`

const byId = async (scope: Scope, query: RawBuilder<Runs & { id: string }>): Promise<Map<string, Runs>> =>
  new Map((await query.execute(scope.db)).rows.map((row) => [row.id, row]))

/** For each unit, the days that it spent on bookings since returned, counted from the slice's first day. */
export const returnedRuns = (scope: Scope, { from, to, carId }: Slice): Promise<Map<string, Runs>> => byId(scope, sql`
  select u.id, runs.* from car_models c join car_units u on u.car_model_id = c.id cross join lateral (
    select ${runsOf('b.held_to_day', from)} from bookings b
    where b.car_unit_id = u.id and b.state = 'returned' and b.held_to_day >= ${from} and b.first_day <= ${to} having count(*) > 0
  ) runs where ${modelsOf(scope, carId)}`)

/** For each model, the days that its rejected and expired requests had asked for, counted from the first of `days`. */
export const turnedDownRuns = (scope: Scope, { from, to, carId }: Slice, days: DayRange): Promise<Map<string, Runs>> => byId(scope, sql`
  select b.car_model_id as id, ${runsOf('b.last_day', days.from)} from bookings b
  where ${ofFleet(scope, carId)} and ${inStates(['rejected', 'expired'], scope.clock)} and b.last_day >= ${from} and b.first_day <= ${to}
  group by 1`)
