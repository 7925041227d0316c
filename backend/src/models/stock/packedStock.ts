import type { Hold, Stock, StockBlock, StockOverride } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { epochMs } from '../../database/json'

// A stock's long lists come as text, with commas between rows and spaces between fields. As JSON objects they take
// twice as long to write and to read. None of these fields is a user's text, and only a row's last may be null.

type PackedList = 'holds' | 'blocks' | 'overrides'

/** A row with a stock in it, as the database sends it. */
export type Packed<Row> = { [Name in keyof Row]: Name extends PackedList ? string : Row[Name] }

// Each of these is a query's one column.

/** Of `holds h`. */
export const PACKED_HOLD = sql`concat_ws(' ',
  h.booking_id, h.car_unit_id, h.state, ${epochMs('h.from_at')}, ${epochMs('h.to_at')}, h.first_day, h.last_day,
  h.is_direct, ${epochMs('h.out_at')})`

/** Of `unit_blocks k`. */
export const PACKED_BLOCK = sql`concat_ws(' ', k.car_unit_id, k.first_day, k.last_day)`

/** Of a row of `allotment_overrides` that sets a limit. */
export const PACKED_LIMIT = sql`concat_ws(' ', date, open_units)`

export const packRows = (query: RawBuilder<unknown>): RawBuilder<string> => sql`array_to_string(array(${query}), ',')`

const unpackRows = <Row>(text: string, toRow: (fields: string[]) => Row): Row[] =>
  (text ? text.split(',').map((row) => toRow(row.split(' '))) : [])

const toHold = ([id = '', unitId = '', state, start, end, from = '', to = '', isDirect, outAt]: string[]): Hold => ({
  id,
  unitId,
  state: state as Hold['state'],
  start: Number(start),
  end: Number(end),
  from,
  to,
  outAt: outAt === undefined ? null : Number(outAt),
  isDirect: isDirect === 't',
})

const toBlock = ([unitId = '', from = '', to]: string[]): StockBlock => ({ unitId, from, to: to ?? null })

const toLimit = ([date = '', openUnits]: string[]): StockOverride =>
  ({ date, openUnits: Number(openUnits), note: null })

export const unpackBlocks = (text: string): StockBlock[] => unpackRows(text, toBlock)

/** Changes the row in place. */
export const unpackStock = <Row extends Record<PackedList, string>>(
  row: Row,
): Omit<Row, PackedList> & Pick<Stock, PackedList> => Object.assign(row, {
  holds: unpackRows(row.holds, toHold),
  blocks: unpackBlocks(row.blocks),
  overrides: unpackRows(row.overrides, toLimit),
})
