import type { Day, DayRange, Stock } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { prepared } from '../../database/prepared'
import type { Scope } from '../scope'
import { type Packed, PACKED_BLOCK, PACKED_HOLD, PACKED_LIMIT, PACKED_UNIT, packRows, unpackStock } from './packedStock'

// The SQL here only narrows rows down to candidates. What they hold, and on which days, is for the rules to say.

const LAST_DAY = '9999-12-31'

export const fromToday = ({ today }: { today: Day }): DayRange => ({ from: today, to: LAST_DAY })

/**
 * The blocks `k` that had not ended before this day.
 * With no upper bound the database would expect a third of all blocks ever, and plan each call anew.
 */
export const notEndedBefore = (day: Day): RawBuilder<boolean> =>
  sql`coalesce(k.last_day, 'infinity') between ${day} and 'infinity'`

/** A condition on `unit_blocks k` of the model `c`. */
export const meetsRange = ({ from, to }: DayRange): RawBuilder<boolean> =>
  sql`k.car_model_id = c.id and ${notEndedBefore(from)} and k.first_day <= ${to}`

const LIVE_HOLDS = sql`select ${PACKED_HOLD} from holds h where h.car_model_id = c.id and h.state <> 'ended'`

const TURNAROUND = sql`(select turnaround_minutes from businesses where id = c.business_id)`

/** The units of the model `c`, packed. */
export const stockUnits = packRows(sql`
  select ${PACKED_UNIT} from car_units where car_model_id = c.id order by position`)

/** Its blocks that meet the range, packed. */
export const stockBlocks = (range: DayRange): RawBuilder<string> =>
  packRows(sql`select ${PACKED_BLOCK} from unit_blocks k where ${meetsRange(range)}`)

/** The columns of a `Packed<Stock>`, for the model `c`. Its overrides are those that set a limit, without notes. */
const columnsWith = (range: DayRange, holds: RawBuilder<unknown>): RawBuilder<unknown> => sql`
  ${stockUnits} as units,
  ${stockBlocks(range)} as blocks,
  ${packRows(sql`
    select ${PACKED_LIMIT} from allotment_overrides
    where car_model_id = c.id and date between ${range.from} and ${range.to} and open_units is not null`)} as overrides,
  ${packRows(holds)} as holds,
  ${TURNAROUND} as "turnaroundMinutes"`

type DayValue = Day | RawBuilder<unknown>

const LONGEST_ENDED = sql`(select max(last_day - first_day) from holds where car_model_id = c.id and state = 'ended')`

/**
 * The ended holds `h` that may touch some days, of a unit of the model `c`.
 * None that does ended longer after those days than the model's longest lasted, and the scan stops there.
 */
export const endedAround = (unitId: string, from: DayValue, to: DayValue): RawBuilder<boolean> => sql`
  h.car_unit_id = ${sql.ref(unitId)} and h.state = 'ended'
  and h.last_day between ${from} and ${to}::date + ${LONGEST_ENDED}`

/** Those that do, as a subquery. */
export const endedHoldsOf = (unitId: string, from: DayValue, to: DayValue): RawBuilder<unknown> =>
  sql`(select * from holds h where ${endedAround(unitId, from, to)} and h.first_day <= ${to} offset 0)`

/** A blocked unit counts as in service on the days that it was out, so past days need these. */
const endedUnderBlocks = (range: DayRange): RawBuilder<unknown> => {
  const from = sql`greatest(k.first_day, ${range.from}::date)`
  const to = sql`least(k.last_day, ${range.to}::date)`
  return sql`
    select ${PACKED_HOLD} from unit_blocks k cross join lateral ${endedHoldsOf('k.car_unit_id', from, to)} h
    where ${meetsRange(range)}`
}

interface StockQuery {
  range: DayRange
  /** Some of its days may lie before today. */
  past?: boolean
  /** A `datemultirange`, where only these days of the range will be looked at. */
  onlyOn?: RawBuilder<unknown>
}

/** Enough of the model `c` for its figures on the days of a range. */
export const stockColumns = ({ range, past, onlyOn }: StockQuery): RawBuilder<unknown> => {
  const isWanted = onlyOn
    ? sql`${onlyOn} && daterange(h.first_day, h.last_day, '[]')`
    : sql`h.last_day >= ${range.from}`
  return columnsWith(range, sql`
    ${LIVE_HOLDS} and h.first_day <= ${range.to} and (${isWanted} or h.state = 'picked_up')
    ${past ? sql`union all ${endedUnderBlocks(range)}` : sql``}`)
}

export interface Horizon {
  today: Day
  /** For a booking that may claim days that have passed: its first day. */
  endedSince?: Day | RawBuilder<unknown> | null
}

/**
 * The first day on which the model's ended holds matter, or null. They stand in the way of a direct booking, and with a
 * turnaround of any, which reaches at most two days back. A booking that a plan could move may have started already.
 */
const endedHoldsSince = ({ today, endedSince = null }: Horizon): RawBuilder<Day | null> => sql`(
  select least(min(first_day), ${endedSince}::date, case when ${TURNAROUND} is not null then ${today}::date end) - 2
  from holds where car_model_id = c.id and state = 'accepted' and first_day <= ${today} and last_day >= ${today}
    and (is_direct or ${TURNAROUND} is not null))`

/** Enough of the model `c` for the planner: all from today on, every live hold, and the ended ones that matter. */
export const plannerColumns = (horizon: Horizon): RawBuilder<unknown> =>
  columnsWith(fromToday(horizon), sql`
    ${LIVE_HOLDS}
    union all
    select ${PACKED_HOLD} from ${endedHoldsSince(horizon)} since(day) cross join lateral (
      select h.* from car_units u cross join lateral (
        select * from holds where car_unit_id = u.id and state = 'ended' and last_day >= since.day offset 0) h
      where u.car_model_id = c.id and since.day is not null offset 0) h`)

/** A condition on the model `c`. The ids are a subquery: the database plans each call anew if it can count them. */
export const isOneOf = (carIds: string[]): RawBuilder<boolean> => sql`c.id = any((select ${carIds}::uuid[])::uuid[])`

const NO_STOCK: Stock = { units: [], blocks: [], overrides: [], holds: [], turnaroundMinutes: null }

/** Gives the stock of one of the models that were asked for. */
export type StockOf = (carId: string) => Stock

type StockRow = Packed<Stock> & { id: string }

const byModel = (rows: StockRow[]): StockOf => {
  const stocks = new Map(rows.map((row) => [row.id, unpackStock(row)]))
  return (carId) => stocks.get(carId) ?? NO_STOCK
}

type Asked = Required<Horizon> & { businessId: string }

const readOneAhead = prepared((values: Asked & { carId: string }) => sql<StockRow>`
  select c.id, ${plannerColumns(values)} from car_models c
  where c.business_id = ${values.businessId} and c.id = ${values.carId}`)

const readFleetAhead = prepared((values: Asked) => sql<StockRow>`
  select c.id, ${plannerColumns(values)} from car_models c
  where c.business_id = ${values.businessId} and c.deleted_at is null`)

const readOfferedAhead = prepared((values: Required<Horizon> & { carIds: string[] }) => sql<StockRow>`
  select c.id, ${plannerColumns(values)} from car_models c where ${isOneOf(values.carIds)}`)

/** One model's stock, for the planner. */
export const loadStockAhead = async (
  { db, businessId, clock }: Scope,
  carId: string,
  endedSince: Day | null = null,
): Promise<Stock> =>
  byModel(await readOneAhead(db, { businessId, carId, today: clock.today, endedSince }))(carId)

/** The same for every model of the business. */
export const loadFleetAhead = async (
  { db, businessId, clock }: Scope,
  endedSince: Day | null = null,
): Promise<StockOf> =>
  byModel(await readFleetAhead(db, { businessId, today: clock.today, endedSince }))

/** The same for the marketplace's search, which spans businesses. `today` is the earliest of their todays. */
export const loadOfferedStocks = async (db: Scope['db'], carIds: string[], today: Day): Promise<StockOf> =>
  byModel(await readOfferedAhead(db, { carIds, today, endedSince: null }))
