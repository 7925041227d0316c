import { type Selectable, sql } from 'kysely'
import type { BookingsTable } from '../../database/bookingTables'
import { isoInstant } from '../../database/connect'

// Both drivers take longer over each field of a row than the database does, and a booking has fifty. So in a list,
// all but its free text and its JSON come as one field.

export type BookingRow = Selectable<BookingsTable>

export const LOOSE_COLUMNS = [
  'b.delivery_address', 'b.renter_note', 'b.notes', 'b.reject_reason', 'b.cancel_reason', 'b.change_reject_reason',
  'b.price_lines', 'b.change_terms',
] as const

type Loose = Pick<BookingRow, (typeof LOOSE_COLUMNS)[number] extends `b.${infer Name}` ? Name : never>

export type PackedRow = Loose & { packed: string }

const SEPARATOR = '|'

const orNull = <Value>(text: string, parse: (text: string) => Value): Value | null => (text ? parse(text) : null)

/** The packed columns, in their order. `next` gives each one's text, which is empty for null. */
const readPacked = (next: () => string): Omit<BookingRow, keyof Loose> => ({
  id: next(),
  source: next() as BookingRow['source'],
  state: next() as BookingRow['state'],
  business_id: next(),
  car_model_id: next(),
  requested_car_model_id: next() || null,
  car_unit_id: next() || null,
  renter_id: next(),
  conversation_id: next() || null,
  start_at: isoInstant(next()),
  end_at: isoInstant(next()),
  first_day: next(),
  last_day: next(),
  agreed_start_at: orNull(next(), isoInstant),
  agreed_end_at: orNull(next(), isoInstant),
  with_driver: next() === 't',
  delivery_lat: orNull(next(), Number),
  delivery_lng: orNull(next(), Number),
  billed_days: Number(next()),
  daily_price: Number(next()),
  driver_price: Number(next()),
  total: Number(next()),
  platform_fee: Number(next()),
  created_at: isoInstant(next()),
  created_on: next(),
  expires_at: isoInstant(next()),
  responded_at: orNull(next(), isoInstant),
  handled_by: next() || null,
  picked_up_at: orNull(next(), isoInstant),
  odometer_out: orNull(next(), Number),
  returned_at: orNull(next(), isoInstant),
  returned_on: next() || null,
  odometer_in: orNull(next(), Number),
  cancelled_at: orNull(next(), isoInstant),
  cancelled_by: (next() || null) as BookingRow['cancelled_by'],
  change_id: next() || null,
  change_state: (next() || null) as BookingRow['change_state'],
  change_expires_at: orNull(next(), isoInstant),
})

/** The ids' casts make the database count the field as costly, so it is made after sorting, and for one page only. */
const PACKED_PARTS = Object.keys(readPacked(() => '+00'))
  .map((name) => `b.${name}${name.endsWith('id') ? '::text' : ''}`)
  .join(`, '${SEPARATOR}', `)

/** Of the booking `b`. With `LOOSE_COLUMNS` it makes a `PackedRow`. */
export const PACKED_COLUMN = sql<string>`concat(${sql.raw(PACKED_PARTS)})`.as('packed')

export const unpackRow = <Row extends PackedRow>(row: Row): Row & BookingRow => {
  const fields = row.packed.split(SEPARATOR)
  let index = 0
  return Object.assign(readPacked(() => fields[index++] ?? ''), row)
}
