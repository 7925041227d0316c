import type { Booking, BusinessStatus } from '@rental/contract'
import { type Clock, isOverdue, stateAt } from '@rental/rules'
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely'
import type { BookingsTable, Tables } from '../../database/tables'
import { isAtRisk } from './states'
import type { Scope } from '../scope'

export type BookingRow = Selectable<BookingsTable>

export type BookingToAnswer = BookingRow & { business_status: BusinessStatus }

/** Of the booking `b`. Only an active business may accept. */
export const BUSINESS_STATUS = sql<BusinessStatus>`(select status from businesses where id = b.business_id)`.as('business_status')

export type BookingView = BookingRow & Pick<Booking, 'at_risk' | 'plate'> & {
  renter: [name: string, photo: string | null]
  car: [make: string, model: string, year: string, photo: string | null]
}

export type BookingQuery = SelectQueryBuilder<Tables & { b: BookingsTable }, 'b', BookingView>

/** Arrays, since building two JSON objects for each row is a quarter of a list's statement. */
export const SUMMARIES = [
  sql<BookingView['plate']>`(select plate from car_units where id = b.car_unit_id)`.as('plate'),
  sql<BookingView['renter']>`(select to_json(array[display_name, photo_url]) from renters where id = b.renter_id)`.as('renter'),
  sql<BookingView['car']>`(select to_json(array[make, model, year::text, photos[1]]) from car_models where id = b.car_model_id limit 1)`.as('car'),
] as const

/** The business's bookings as `b`, with all that `toBooking` needs. */
export const selectBookings = (scope: Scope): BookingQuery =>
  scope.db.selectFrom('bookings as b').selectAll('b').select(SUMMARIES)
    .select(isAtRisk(scope).as('at_risk'))
    .where('b.business_id', '=', scope.businessId)

export const toBooking = (row: BookingView, { now }: Clock): Booking => ({
  id: row.id,
  business_id: row.business_id,
  car_model_id: row.car_model_id,
  car_unit_id: row.car_unit_id,
  renter_id: row.renter_id,
  conversation_id: row.conversation_id,
  state: stateAt(row.state, Date.parse(row.expires_at), now),
  start_at: row.start_at,
  end_at: row.end_at,
  with_driver: row.with_driver,
  delivery_lat: row.delivery_lat,
  delivery_lng: row.delivery_lng,
  total: row.total,
  platform_fee: row.platform_fee,
  price: { days: row.billed_days, daily_price: row.daily_price, driver_price: row.driver_price },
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
  overdue: isOverdue(row.state, Date.parse(row.end_at), now),
  at_risk: row.at_risk,
  plate: row.plate,
  renter: { id: row.renter_id, display_name: row.renter[0], photo_url: row.renter[1] },
  car: { id: row.car_model_id, make: row.car[0], model: row.car[1], year: Number(row.car[2]), photo: row.car[3] },
})

export const findBooking = async (scope: Scope, bookingId: string): Promise<Booking | undefined> => {
  const row = await selectBookings(scope).where('b.id', '=', bookingId).executeTakeFirst()
  return row && toBooking(row, scope.clock)
}
