import type { Hold, Stock } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { epochMs } from '../../database/json'

// A stock is mostly holds, and as JSON objects they take twice as long to write and to read. So they come as text.

/** A row with a stock in it, as the database sends it. */
export type Packed<Row extends Stock> = Omit<Row, 'holds'> & { holds: string | null }

/** A row of `holds h`, for a query's one column. */
export const PACKED_HOLD = sql`concat_ws(' ',
  h.booking_id, h.car_unit_id, h.state, ${epochMs('h.from_at')}, ${epochMs('h.to_at')}, h.first_day, h.last_day,
  h.is_direct, ${epochMs('h.out_at')})`

export const packHolds = (query: RawBuilder<unknown>): RawBuilder<string> => sql`array_to_string(array(${query}), ',')`

const unpackHold = (text: string): Hold => {
  const [id = '', unitId = '', state, start, end, from = '', to = '', isDirect, outAt] = text.split(' ')
  return {
    id,
    unitId,
    state: state as Hold['state'],
    start: Number(start),
    end: Number(end),
    from,
    to,
    outAt: outAt === undefined ? null : Number(outAt),
    isDirect: isDirect === 't',
  }
}

export const unpackStock = <Row extends Pick<Packed<Stock>, 'holds'>>(row: Row): Omit<Row, 'holds'> & { holds: Hold[] } =>
  Object.assign(row, { holds: row.holds ? row.holds.split(',').map(unpackHold) : [] })
