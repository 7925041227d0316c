import type { Hold, Stock, StockBlock, StockOverride, StockUnit } from '@rental/rules'
import { sql } from 'kysely'
import { epochMs } from '../../database/json'
import { type NextField, orNull, unpackRows } from '../../database/packed'

// A stock's lists come as packed text.

type PackedList = 'units' | 'holds' | 'blocks' | 'overrides'

/** A row with a stock in it, as the database sends it. */
export type Packed<Row> = { [Name in keyof Row]: Name extends PackedList ? string : Row[Name] }

// Each of these is a query's one column.

/** Of a row of `car_units`. Its plate is the only field that a user has typed, and is escaped as in a URL. */
export const PACKED_UNIT = sql`concat_ws(' ',
  id, replace(replace(plate, '%', '%25'), ' ', '%20'), added_on, coalesce(retired_on::text, ''))`

/** Of `holds h`. */
export const PACKED_HOLD = sql`concat_ws(' ',
  h.booking_id, h.car_unit_id, h.state, ${epochMs('h.from_at')}, ${epochMs('h.to_at')}, h.first_day, h.last_day,
  coalesce(${epochMs('h.out_at')}::text, ''), h.is_direct)`

/** Of `unit_blocks k`. */
export const PACKED_BLOCK = sql`concat_ws(' ', k.car_unit_id, k.first_day, coalesce(k.last_day::text, ''))`

/** Of a row of `allotment_overrides` that sets a limit. */
export const PACKED_LIMIT = sql`concat_ws(' ', date, open_units)`

const readUnit = (next: NextField): StockUnit =>
  ({ id: next(), plate: decodeURIComponent(next()), addedOn: next(), retiredOn: next() || null })

const readHold = (next: NextField): Hold => ({
  id: next(),
  unitId: next(),
  state: next() as Hold['state'],
  start: Number(next()),
  end: Number(next()),
  from: next(),
  to: next(),
  outAt: orNull(next(), Number),
  isDirect: next() === 't',
})

const readBlock = (next: NextField): StockBlock => ({ unitId: next(), from: next(), to: next() || null })

const readLimit = (next: NextField): StockOverride => ({ date: next(), openUnits: Number(next()), note: null })

export const unpackUnits = (text: string): StockUnit[] => unpackRows(text, readUnit)

export const unpackHolds = (text: string): Hold[] => unpackRows(text, readHold)

export const unpackBlocks = (text: string): StockBlock[] => unpackRows(text, readBlock)

/** Changes the row in place. */
export const unpackStock = <Row extends Record<PackedList, string>>(
  row: Row,
): Omit<Row, PackedList> & Pick<Stock, PackedList> => Object.assign(row, {
  units: unpackUnits(row.units),
  holds: unpackHolds(row.holds),
  blocks: unpackBlocks(row.blocks),
  overrides: unpackRows(row.overrides, readLimit),
})
