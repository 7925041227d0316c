import type { Day } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import type { BookingRow } from '../../database/bookingTables'
import { type NextField, orNull } from '../../database/packed'
import { type BookingView, summaries } from './summaries'

// Both drivers take longer over each field of a row than the database does, and a booking has fifty. So in a list,
// they come as one text. It ends in one JSON array, which cannot hold the separator, of all that users have typed.

const SEPARATOR = '\x1f'

/** The fields in order. `next` gives one's text, empty for null, and `json` the array's next value. */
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
  start_at: next(),
  end_at: next(),
  first_day: next(),
  last_day: next(),
  agreed_start_at: next() || null,
  agreed_end_at: next() || null,
  with_driver: next() === 't',
  delivery_lat: orNull(next(), Number),
  delivery_lng: orNull(next(), Number),
  billed_days: Number(next()),
  daily_price: Number(next()),
  driver_price: Number(next()),
  total: Number(next()),
  platform_fee: Number(next()),
  created_at: next(),
  created_on: next(),
  expires_at: next(),
  responded_at: next() || null,
  handled_by: next() || null,
  picked_up_at: next() || null,
  odometer_out: orNull(next(), Number),
  returned_at: next() || null,
  returned_on: next() || null,
  odometer_in: orNull(next(), Number),
  cancelled_at: next() || null,
  cancelled_by: (next() || null) as BookingRow['cancelled_by'],
  change_id: next() || null,
  change_state: (next() || null) as BookingRow['change_state'],
  change_expires_at: next() || null,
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

const FIELDS: [string, unknown][] = Object.entries(readFields(() => '', <Value>() => AS_JSON as Value))

const JSON_NAMES = FIELDS.filter(([, value]) => value === AS_JSON).map(([name]) => name)

/**
 * The database writes instants as the API gives them, since it has more cores than the server's one thread.
 * The ids' casts make it count the text as costly, so that is made after sorting, and for one page only.
 */
const plainText = (name: string): string => (name.endsWith('_at')
  ? `to_char(b.${name} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
  : `b.${name}${name.endsWith('id') ? '::text' : ''}`)

const PLAIN_PARTS = sql.raw(FIELDS.filter(([, value]) => value !== AS_JSON)
  .map(([name]) => `${plainText(name)}, '${SEPARATOR}'`).join(', '))

/** Of the booking `b`, with its summaries. `concat` takes at most a hundred values, two for each plain field. */
export const packedRow = (today: Day, mayBeAtRisk?: RawBuilder<boolean>): RawBuilder<string> => {
  const others: Partial<Record<string, RawBuilder<unknown>>> = summaries(today, mayBeAtRisk)
  const values = JSON_NAMES.map((name) => others[name] ?? sql.raw(`b.${name}`))
  return sql`concat(${PLAIN_PARTS}, json_build_array(${sql.join(values)}))`
}

export const unpackRow = ({ packed }: { packed: string }): BookingView => {
  const fields = packed.split(SEPARATOR)
  const values = JSON.parse(fields.at(-1) ?? '') as unknown[]
  let field = 0
  let value = 0
  return readFields(() => fields[field++] ?? '', <Value>() => values[value++] as Value)
}
