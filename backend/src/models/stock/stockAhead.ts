import { type Claim, type Clock, type Day, endedHoldsSince, type Stock } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { packRows } from '../../database/packed'
import { prepared } from '../../database/prepared'
import type { Db } from '../../database/tables'
import type { Scope } from '../scope'
import { type Packed, PACKED_HOLD, unpackHolds, unpackStock } from './packedStock'
import { columnsWith, fromToday, isOneOf, LIVE_HOLDS } from './stock'

// The stock as the planner needs it: all from today on, every live hold, and the ended ones that matter.

export interface ModelStock extends Stock {
  carId: string
}

/** The columns of a `Packed<ModelStock>`, for the model `c`. `completeStocks` adds the ended holds. */
export const plannerColumns = (today: Day): RawBuilder<unknown> =>
  sql`c.id as "carId", ${columnsWith(fromToday({ today }), LIVE_HOLDS)}`

const readEnded = prepared(({ carIds, days }: { carIds: string[], days: Day[] }) => sql<{ id: string, holds: string }>`
  select c.id, ${packRows(sql`
    select ${PACKED_HOLD} from car_units u cross join lateral (
      select * from holds where car_unit_id = u.id and state = 'ended' and last_day >= c.since offset 0) h
    where u.car_model_id = c.id`)} as holds
  from unnest((select ${carIds}::uuid[]), (select ${days}::date[])) c(id, since)`)

/** Unpacks rows with `plannerColumns`. Ended holds seldom matter, so they take a read of their own where they do. */
export const completeStocks = async <Row extends ModelStock>(
  { db, clock }: { db: Db, clock: Pick<Clock, 'now' | 'today'> },
  rows: Packed<Row>[],
  claim?: Claim,
): Promise<Row[]> => {
  const stocks = rows.map(unpackStock) as Row[]
  const needy = stocks.flatMap((stock) => {
    const since = endedHoldsSince(stock, clock, claim)
    return since ? { stock, since } : []
  })
  if (needy.length > 0) {
    const asked = { carIds: needy.map(({ stock }) => stock.carId), days: needy.map(({ since }) => since) }
    const ended = new Map((await readEnded(db, asked)).map(({ id, holds }) => [id, holds]))
    for (const { stock } of needy) {
      stock.holds = stock.holds.concat(unpackHolds(ended.get(stock.carId) ?? ''))
    }
  }
  return stocks
}

const NO_STOCK: Stock = { units: [], blocks: [], overrides: [], holds: [], turnaroundMinutes: null }

/** Gives the stock of one of the models that were asked for. */
export type StockOf = (carId: string) => Stock

const byModel = (stocks: ModelStock[]): StockOf => {
  const byId = new Map(stocks.map((stock) => [stock.carId, stock]))
  return (carId) => byId.get(carId) ?? NO_STOCK
}

const ofModels = (today: Day, which: RawBuilder<unknown>): RawBuilder<Packed<ModelStock>> =>
  sql`select ${plannerColumns(today)} from car_models c where ${which}`

const readOne = prepared(({ businessId, carId, today }: { businessId: string, carId: string, today: Day }) =>
  ofModels(today, sql`c.business_id = ${businessId} and c.id = ${carId}`))

const readFleet = prepared(({ businessId, today }: { businessId: string, today: Day }) =>
  ofModels(today, sql`c.business_id = ${businessId} and c.deleted_at is null`))

const readOffered = prepared(({ carIds, today }: { carIds: string[], today: Day }) => ofModels(today, isOneOf(carIds)))

/** One model's. */
export const loadStockAhead = async (scope: Scope, carId: string, claim?: Claim): Promise<Stock> => {
  const rows = await readOne(scope.db, { businessId: scope.businessId, carId, today: scope.clock.today })
  return byModel(await completeStocks<ModelStock>(scope, rows, claim))(carId)
}

/** Every model's of the business. */
export const loadFleetAhead = async (scope: Scope, claim?: Claim): Promise<StockOf> => {
  const rows = await readFleet(scope.db, { businessId: scope.businessId, today: scope.clock.today })
  return byModel(await completeStocks<ModelStock>(scope, rows, claim))
}

/** For the marketplace's search, which spans businesses. `today` is the earliest of their todays. */
export const loadOfferedStocks = async (
  db: Db,
  carIds: string[],
  clock: Pick<Clock, 'now' | 'today'>,
): Promise<StockOf> =>
  byModel(await completeStocks<ModelStock>({ db, clock }, await readOffered(db, { carIds, today: clock.today })))
