import { type Booking, type DateChange, referenceOf } from '@rental/contract'
import { type BookingState, type Clock, isAtRisk, isOverdue, type PriceLine, stateAt, type Stay } from '@rental/rules'
import { type SelectQueryBuilder, sql } from 'kysely'
import type { BookingRow, BookingsTable } from '../../database/bookingTables'
import { prepared } from '../../database/prepared'
import type { Tables } from '../../database/tables'
import type { Scope } from '../scope'
import { packedRow, unpackRow } from './packedRow'
import type { BookingView } from './summaries'

type BookingQuery = SelectQueryBuilder<Tables & { b: BookingsTable }, 'b', { packed: string }>

/** The business's bookings as `b`, with all that `toBooking` needs once they are unpacked. */
export const selectBookings = ({ db, businessId, clock }: Scope): BookingQuery =>
  db.selectFrom('bookings as b').select(packedRow(clock.today).as('packed')).where('b.business_id', '=', businessId)

/** The booked time, and the days that it touches. */
export const stayOf = (row: Pick<BookingRow, 'start_at' | 'end_at' | 'first_day' | 'last_day'>): Stay =>
  ({ start: Date.parse(row.start_at), end: Date.parse(row.end_at), from: row.first_day, to: row.last_day })

export const priceLinesOf = (row: BookingRow): PriceLine[] =>
  row.price_lines ?? [{ from: row.first_day, days: row.billed_days, daily_price: row.daily_price }]

/** Its state now: an unanswered request is expired from its deadline on, whatever is stored. */
export const stateOf = (row: BookingRow, now: number): BookingState =>
  stateAt(row.state, Date.parse(row.expires_at), now)

export const requestedCarOf = (row: BookingRow): string => row.requested_car_model_id ?? row.car_model_id

/** The renter's latest change. Like a request, it is expired from its deadline on, whatever is stored. */
export const changeOf = (row: BookingRow, now: number): DateChange | null => {
  const { change_id: id, change_state: stored, change_expires_at: expires_at, change_terms: terms } = row
  if (!id || !stored || !expires_at || !terms) {
    return null
  }
  const { start_at, end_at, total, platform_fee } = terms
  const state = stored === 'pending' && now >= Date.parse(expires_at) ? 'expired' : stored
  return { id, state, start_at, end_at, total, platform_fee, expires_at, reject_reason: row.change_reject_reason }
}

const atRisk = (row: BookingView, clock: Clock): boolean =>
  row.state === 'accepted' && isAtRisk(stayOf(row), { blocks: row.unit_blocks ?? [], dueAt: row.unit_due_at }, clock)

export const toBooking = (row: BookingView, clock: Clock): Booking => {
  const [display_name, photo_url] = row.renter
  const [make, model, year, photo] = row.car
  return {
    id: row.id,
    reference: referenceOf(row.id),
    source: row.source,
    business_id: row.business_id,
    car_model_id: row.car_model_id,
    requested_car_model_id: requestedCarOf(row),
    car_unit_id: row.car_unit_id,
    renter_id: row.renter_id,
    conversation_id: row.conversation_id,
    state: stateOf(row, clock.now),
    start_at: row.start_at,
    end_at: row.end_at,
    with_driver: row.with_driver,
    delivery_lat: row.delivery_lat,
    delivery_lng: row.delivery_lng,
    delivery_address: row.delivery_address,
    renter_note: row.renter_note,
    total: row.total,
    platform_fee: row.platform_fee,
    price: {
      days: row.billed_days,
      daily_price: row.daily_price,
      driver_price: row.driver_price,
      lines: priceLinesOf(row),
    },
    change: changeOf(row, clock.now),
    created_at: row.created_at,
    expires_at: row.expires_at,
    responded_at: row.responded_at,
    handled_by: row.handled_by,
    reject_reason: row.reject_reason,
    picked_up_at: row.picked_up_at,
    odometer_out: row.odometer_out,
    returned_at: row.returned_at,
    odometer_in: row.odometer_in,
    notes: row.notes,
    cancelled_at: row.cancelled_at,
    cancelled_by: row.cancelled_by,
    cancel_reason: row.cancel_reason,
    overdue: isOverdue(row.state, Date.parse(row.end_at), clock.now),
    at_risk: atRisk(row, clock),
    plate: row.plate,
    renter: { id: row.renter_id, display_name, photo_url },
    car: { id: row.car_model_id, make, model, year: Number(year), photo },
  }
}

export const findBooking = async (scope: Scope, bookingId: string): Promise<Booking | undefined> => {
  const row = await selectBookings(scope).where('b.id', '=', bookingId).executeTakeFirst()
  return row && toBooking(unpackRow(row), scope.clock)
}

const readId = prepared(({ bookingId }: { bookingId: string }) => sql`select from bookings where id = ${bookingId}`)

/** Ids come from clients, and are unique across businesses and sources. This tells nothing else of the booking. */
export const isBookingIdTaken = async (db: Scope['db'], bookingId: string): Promise<boolean> =>
  (await readId(db, { bookingId })).length > 0
