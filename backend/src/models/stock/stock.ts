import type { Day, DayRange } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { packRows } from '../../database/packed'
import { PACKED_BLOCK, PACKED_HOLD, PACKED_LIMIT, PACKED_UNIT } from './packedStock'

// The SQL here only narrows rows down to candidates. What they hold, and on which days, is for the rules to say.

type DayValue = Day | RawBuilder<unknown>

/** A range whose end the database may work out. */
interface SqlRange {
  from: Day
  to: DayValue
}

const LAST_DAY = '9999-12-31'

export const fromToday = ({ today }: { today: Day }): DayRange => ({ from: today, to: LAST_DAY })

/**
 * The blocks `k` that had not ended before this day.
 * With no upper bound the database would expect a third of all blocks ever, and plan each call anew.
 */
export const notEndedBefore = (day: Day): RawBuilder<boolean> =>
  sql`coalesce(k.last_day, 'infinity') between ${day} and 'infinity'`

/** A condition on `unit_blocks k` of the model `c`. */
export const meetsRange = ({ from, to }: SqlRange): RawBuilder<boolean> =>
  sql`k.car_model_id = c.id and ${notEndedBefore(from)} and k.first_day <= ${to}`

export const LIVE_HOLDS = sql`select ${PACKED_HOLD} from holds h where h.car_model_id = c.id and h.state <> 'ended'`

/** The units of the model `c`, packed. */
export const stockUnits = packRows(sql`
  select ${PACKED_UNIT} from car_units where car_model_id = c.id order by position`)

/** Its blocks that meet the range, packed. */
export const stockBlocks = (range: SqlRange): RawBuilder<string> =>
  packRows(sql`select ${PACKED_BLOCK} from unit_blocks k where ${meetsRange(range)}`)

/** The columns of a `Packed<Stock>`, for the model `c`. Its overrides are those that set a limit, without notes. */
export const columnsWith = (range: SqlRange, holds: RawBuilder<unknown>): RawBuilder<unknown> => sql`
  ${stockUnits} as units,
  ${stockBlocks(range)} as blocks,
  ${packRows(sql`
    select ${PACKED_LIMIT} from allotment_overrides
    where car_model_id = c.id and date between ${range.from} and ${range.to} and open_units is not null`)} as overrides,
  ${packRows(holds)} as holds,
  (select turnaround_minutes from businesses where id = c.business_id) as "turnaroundMinutes"`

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

/** Enough of the model `c` for its figures on the days of a range, of which some may lie before today. */
export const stockColumns = ({ range, past }: { range: DayRange, past?: boolean }): RawBuilder<unknown> =>
  columnsWith(range, sql`
    ${LIVE_HOLDS} and h.first_day <= ${range.to} and (h.last_day >= ${range.from} or h.state = 'picked_up')
    ${past ? sql`union all ${endedUnderBlocks(range)}` : sql``}`)

/** A condition on the model `c`. The ids are a subquery: the database plans each call anew if it can count them. */
export const isOneOf = (carIds: string[]): RawBuilder<boolean> => sql`c.id = any((select ${carIds}::uuid[])::uuid[])`
