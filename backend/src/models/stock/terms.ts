import {
  type Day, type DayRange, dayOf, type DayTerms, type SellingTerms, type Span, type TermsRun, withTerms,
} from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { jsonRows } from '../../database/json'
import { prepared } from '../../database/prepared'
import type { RunsByCar } from '../../database/tables'
import { found } from '../../utils/errors'
import type { Scope } from '../scope'
import type { Cells } from './cells'

/** The days whose terms bear on a rental. A return at 00:00 falls on the new date, though it takes no stock there. */
export const termDays = ({ start, end }: Span, zone: string): DayRange =>
  ({ from: dayOf(start, zone), to: dayOf(end, zone) })

const RUN_COLUMNS = sql`
  t.first_day as "from", t.last_day as "to", t.daily_price as "dailyPrice", t.min_days as "minDays", t.handover`

/** The runs of the model `c` that meet a range. Runs do not overlap, so the scan ends at the first to outlast it. */
export const termRuns = ({ from, to }: DayRange): RawBuilder<TermsRun[]> => jsonRows(sql<TermsRun>`
  select ${RUN_COLUMNS} from terms_by_date t
  where t.car_model_id = c.id and t.first_day <= ${to} and t.last_day between ${from} and (
    select coalesce(min(last_day), 'infinity') from terms_by_date where car_model_id = c.id and last_day >= ${to})
  order by t.last_day`)

/** The selling terms of the model `c`, good for the days of a range. */
export const sellingTerms = (range: DayRange): RawBuilder<SellingTerms> => sql`(
  select json_build_object(
    'dailyPrice', c.daily_price, 'driverPrice', c.driver_price, 'runs', ${termRuns(range)},
    'noticeMinutes', seller.notice_minutes, 'handoverHours', seller.handover_hours)
  from businesses seller where seller.id = c.business_id)`

const readTerms = prepared((asked: DayRange & { businessId: string, carId: string }) => sql<{ terms: SellingTerms }>`
  select ${sellingTerms(asked)} as terms
  from car_models c where c.business_id = ${asked.businessId} and c.id = ${asked.carId}`)

/** Enough to price a rental of one model over this time, and to test it against the selling rules. */
export const loadSellingTerms = async (scope: Scope, carId: string, span: Span): Promise<SellingTerms> => {
  const [row] = await readTerms(scope.db, { ...termDays(span, scope.clock.zone), businessId: scope.businessId, carId })
  return found(row).terms
}

/** Removes the runs that reach into these cells' days, and gives them by model. */
const takeRuns = async ({ db, businessId }: Scope, { carIds, dates }: Cells): Promise<RunsByCar> => {
  const { rows } = await sql<{ id: string, runs: TermsRun[] }>`
    with taken as (
      delete from terms_by_date t
      where t.business_id = ${businessId} and t.car_model_id = any(${carIds}::uuid[])
        and t.last_day >= ${dates[0] ?? null} and t.first_day <= ${dates.at(-1) ?? null}
      returning t.*)
    select t.car_model_id as id, json_agg(run order by t.last_day) as runs
    from taken t, lateral (select ${RUN_COLUMNS}) run group by t.car_model_id`.execute(db)
  return Object.fromEntries(rows.map(({ id, runs }) => [id, runs]))
}

/** Gives each cell the terms that its model's `change` works out, and gives back the runs that this replaced. */
export const changeTerms = async (
  scope: Scope,
  cells: Cells,
  changeOf: (carId: string) => (before: DayTerms, date: Day) => DayTerms,
): Promise<RunsByCar> => {
  const replaced = await takeRuns(scope, cells)
  const runs = cells.carIds.flatMap((carId) =>
    withTerms(replaced[carId] ?? [], cells.dates, changeOf(carId)).map((run) => ({ carId, ...run })))
  await sql`
    insert into terms_by_date (business_id, car_model_id, first_day, last_day, daily_price, min_days, handover)
    select ${scope.businessId}::uuid, run.* from json_to_recordset(${JSON.stringify(runs)}::json)
      as run("carId" uuid, "from" date, "to" date, "dailyPrice" int, "minDays" int, handover boolean)`.execute(scope.db)
  return replaced
}
