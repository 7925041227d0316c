import type { Day, DayRange, Stock } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { jsonRows } from '../../database/json'
import type { Db } from '../../database/tables'
import type { Scope } from '../scope'

export const fromToday = ({ clock }: Scope): DayRange => ({ from: clock.today, to: '9999-12-31' })

const epochMs = (column: string): RawBuilder<number> => sql`round(date_part('epoch', ${sql.ref(column)}) * 1000)`

/** A condition on `unit_blocks k`. With no upper end, the planner would expect a third of all blocks ever, and plan each call anew. */
export const lastsTo = (day: Day): RawBuilder<boolean> => sql`coalesce(k.last_day, 'infinity') between ${day} and 'infinity'`

/** A condition on `unit_blocks k` of the model `c`. */
export const meetsRange = ({ from, to }: DayRange): RawBuilder<boolean> =>
  sql`k.car_model_id = c.id and ${lastsTo(from)} and k.first_day <= ${to}`

const outings = (range: DayRange): RawBuilder<unknown> => jsonRows(sql`
  select b.car_unit_id as "unitId", greatest(b.first_day, b.picked_up_on) as "from", b.held_to_day as "to"
  from unit_blocks k join bookings b on b.car_unit_id = k.car_unit_id and b.state = 'returned'
    and b.held_to_day >= greatest(k.first_day, ${range.from}::date) and b.first_day <= least(k.last_day, ${range.to}::date)
  where ${meetsRange(range)}`)

interface StockQuery {
  /** The days for which blocks, overrides and holds are read. */
  range: DayRange
  /** Also reads the holds that ended before the range. */
  everyHold?: boolean
  /** Also reads the outings, which only days in the past need. */
  past?: boolean
}

/** The columns of a `Stock`, for the model `c`. */
export const stockColumns = ({ range, everyHold, past }: StockQuery): RawBuilder<unknown> => sql`
  ${jsonRows(sql`
    select id, plate, added_on as "addedOn", retired_on as "retiredOn" from car_units where car_model_id = c.id order by position`)} as units,
  ${jsonRows(sql`
    select car_unit_id as "unitId", first_day as "from", last_day as "to" from unit_blocks k where ${meetsRange(range)}`)} as blocks,
  ${jsonRows(sql`
    select date, open_units as "openUnits", note from allotment_overrides
    where car_model_id = c.id and date between ${range.from} and ${range.to}`)} as overrides,
  ${jsonRows(sql`
    select id, car_unit_id as "unitId", state, ${epochMs('start_at')} as start, ${epochMs('end_at')} as "end",
      first_day as "from", last_day as "to", picked_up_on as "pickedUpOn"
    from bookings where car_model_id = c.id and state in ('accepted', 'picked_up')
      ${everyHold ? sql`` : sql`and first_day <= ${range.to} and (last_day >= ${range.from} or state = 'picked_up')`}`)} as holds,
  ${past ? outings(range) : sql`'[]'::json`} as outings`

const NO_STOCK: Stock = { units: [], blocks: [], overrides: [], holds: [] }

/** Gives the stock of one of the models that were asked for. */
export type StockOf = (carId: string) => Stock

/** One statement, so one consistent picture even without the lock. Its cost follows live bookings, not history. */
const readStocks = async (db: Db, owner: RawBuilder<boolean>, carIds: string[], query: Omit<StockQuery, 'everyHold'>): Promise<StockOf> => {
  const { rows } = await sql<Stock & { id: string }>`
    select c.id, ${stockColumns(query)}
    from car_models c
    where ${owner} and ${carIds.length === 1 ? sql`c.id = ${carIds[0]}` : sql`c.id = any(${carIds})`}`.execute(db)
  const stocks = new Map(rows.map(({ id, ...stock }) => [id, stock]))
  return (carId) => stocks.get(carId) ?? NO_STOCK
}

const ownedBy = (scope: Scope): RawBuilder<boolean> => sql`c.business_id = ${scope.businessId}`

/** Enough to work out the figures of some models on the days of a range. */
export const loadStocks = (scope: Scope, carIds: string[], range: DayRange): Promise<StockOf> =>
  readStocks(scope.db, ownedBy(scope), carIds, { range, past: range.from < scope.clock.today })

/** One model from today on, with all its live bookings: enough to choose a unit or to make room. */
export const stockAhead = (scope: Scope, carId: string | RawBuilder<string>): RawBuilder<Stock | null> => sql`(
  select to_json(stock) from (
    select ${stockColumns({ range: fromToday(scope), everyHold: true })} from car_models c where ${ownedBy(scope)} and c.id = ${carId}) stock)`

export const loadStockAhead = async (scope: Scope, carId: string): Promise<Stock> =>
  (await scope.db.selectNoFrom(stockAhead(scope, carId).as('stock')).executeTakeFirstOrThrow()).stock ?? NO_STOCK

/** For the marketplace's search, which spans businesses. */
export const loadOfferedStocks = (db: Db, carIds: string[], range: DayRange): Promise<StockOf> =>
  readStocks(db, sql`true`, carIds, { range })
