import type { Day } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import type { BookingRow } from '../../database/bookingTables'
import { isoInstant } from '../../database/connect'
import { type NextField, orNull } from '../../database/packed'
import { type BookingView, type Summaries, summaries } from './summaries'

// Both drivers take longer over each field of a row than the database does, and a booking has fifty. So in a list,
// they come as one text. What a user has typed is written there as JSON, which cannot hold the separator.

const SEPARATOR = '\x1f'

/** The fields in order, with the summaries last. `next` gives one's text, empty for null, and `json` its value. */
const readFields = (next: NextField, json: <Value>() => Value): BookingView => ({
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
  change_terms: json(),
  change_reject_reason: json(),
  price_lines: json(),
  delivery_address: json(),
  renter_note: json(),
  notes: json(),
  reject_reason: json(),
  cancel_reason: json(),
  renter: json(),
  car: json(),
  plate: json(),
  unit_blocks: json(),
  unit_due_at: json(),
})

const AS_JSON = Symbol('JSON')

const FIELDS: [string, unknown][] = Object.entries(readFields(() => '+00', <Value>() => AS_JSON as Value))

const SUMMARY_KEYS = Object.keys(summaries(''))

const isSummary = (name: string): name is keyof Summaries => SUMMARY_KEYS.includes(name)

/** The ids' casts make the database count the text as costly, so it is made after sorting, and for one page only. */
const OWN_PARTS = sql.raw(FIELDS.filter(([name]) => !isSummary(name)).map(([name, value]) => {
  const column = `b.${name}${name.endsWith('id') ? '::text' : ''}`
  return `${value === AS_JSON ? `to_json(${column})` : column}, '${SEPARATOR}'`
}).join(', '))

const SUMMARY_NAMES = FIELDS.map(([name]) => name).filter(isSummary)

/** The booking `b`, and then its summaries. It takes two calls, since one takes at most a hundred values. */
export const packedRow = (today: Day, mayBeAtRisk?: RawBuilder<boolean>): RawBuilder<string> => {
  const values = summaries(today, mayBeAtRisk)
  const parts = SUMMARY_NAMES.map((name) => sql`to_json(${values[name]}), ${sql.lit(SEPARATOR)}`)
  return sql`concat(${OWN_PARTS}) || concat(${sql.join(parts)})`
}

export const unpackRow = ({ packed }: { packed: string }): BookingView => {
  const fields = packed.split(SEPARATOR)
  let index = 0
  const next = (): string => fields[index++] ?? ''
  return readFields(next, () => orNull(next(), JSON.parse))
}
