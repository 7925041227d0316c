import { type DayRange, dayOf, type SellingTerms, type Span, type TermsRun } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { jsonRows } from '../../database/json'
import { found } from '../../utils/errors'
import type { Scope } from '../scope'

/** The days whose terms bear on a rental. A return at 00:00 falls on the new date, though it takes none of its stock. */
export const termDays = ({ start, end }: Span, zone: string): DayRange =>
  ({ from: dayOf(start, zone), to: dayOf(end, zone) })

const RUN_COLUMNS = sql`
  t.first_day as "from", t.last_day as "to", t.daily_price as "dailyPrice", t.min_days as "minDays", t.handover`

const runsMeeting = ({ from, to }: DayRange): RawBuilder<boolean> => sql`t.last_day >= ${from} and t.first_day <= ${to}`

/** The runs of the model `c` that meet a range. */
export const termRuns = (range: DayRange): RawBuilder<TermsRun[]> => jsonRows(sql<TermsRun>`
  select ${RUN_COLUMNS} from terms_by_date t where t.car_model_id = c.id and ${runsMeeting(range)} order by t.last_day`)

/** The selling terms of the model `c`, good for the days of a range. */
export const sellingTerms = (range: DayRange): RawBuilder<SellingTerms> => sql`(
  select json_build_object(
    'dailyPrice', c.daily_price, 'driverPrice', c.driver_price, 'runs', ${termRuns(range)},
    'noticeMinutes', seller.notice_minutes, 'handoverHours', seller.handover_hours)
  from businesses seller where seller.id = c.business_id)`

const readTerms = async (scope: Scope, which: RawBuilder<boolean>, span: Span): Promise<Map<string, SellingTerms>> => {
  const { rows } = await sql<{ id: string, terms: SellingTerms }>`
    select c.id, ${sellingTerms(termDays(span, scope.clock.zone))} as terms
    from car_models c where c.business_id = ${scope.businessId} and ${which}`.execute(scope.db)
  return new Map(rows.map(({ id, terms }) => [id, terms]))
}

/** Enough to price a rental of one model over this time, and to test it against the selling rules. */
export const loadSellingTerms = async (scope: Scope, carId: string, span: Span): Promise<SellingTerms> =>
  found((await readTerms(scope, sql`c.id = ${carId}`, span)).get(carId))

/** The same for every model that is not deleted, by its id. */
export const loadFleetTerms = (scope: Scope, span: Span): Promise<Map<string, SellingTerms>> =>
  readTerms(scope, sql`c.deleted_at is null`, span)

export type CarTermsRun = TermsRun & { carId: string }

/** Removes the runs of these models that meet a range, and gives them in order. */
export const takeTermRuns = async (scope: Scope, carIds: string[], range: DayRange): Promise<CarTermsRun[]> => {
  const { rows } = await sql<CarTermsRun>`
    with taken as (
      delete from terms_by_date t
      where t.business_id = ${scope.businessId} and t.car_model_id = any(${carIds}::uuid[]) and ${runsMeeting(range)}
      returning t.car_model_id as "carId", ${RUN_COLUMNS})
    select * from taken order by "to"`.execute(scope.db)
  return rows
}

export const insertTermRuns = async ({ db, businessId }: Scope, runs: CarTermsRun[]): Promise<void> => {
  await sql`
    insert into terms_by_date (business_id, car_model_id, first_day, last_day, daily_price, min_days, handover)
    select ${businessId}::uuid, run.* from json_to_recordset(${JSON.stringify(runs)}::json)
      as run("carId" uuid, "from" date, "to" date, "dailyPrice" int, "minDays" int, handover boolean)`.execute(db)
}
