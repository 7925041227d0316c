import type { BookingDetail, BookingEvent, Renter } from '@rental/contract'
import type { DayRange } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { iso } from '../../utils/time'
import { inStates } from './states'
import { type BookingRow, type BookingToAnswer, type BookingView, BUSINESS_STATUS, selectBookings } from './view'
import { RENTER_COLUMNS } from './renters'
import { OWN_REVIEW } from './reviews'
import type { Scope } from '../scope'

type DetailRow = BookingView & BookingToAnswer & Pick<BookingDetail, 'events' | 'review' | 'last_odometer'> & { renter_profile: Renter }

const DETAILS = [
  sql<Renter>`(
    select to_json(r) from (select ${sql.join(RENTER_COLUMNS.map(sql.ref))} from renters where id = b.renter_id) r)`.as('renter_profile'),
  sql<BookingEvent[]>`(select coalesce(json_agg(e), '[]') from (
    select kind, at, by, user_id,
      (select email from users where id = user_id and closed_at is null) as user_email,
      (select plate from car_units where id = booking_events.car_unit_id) as plate
    from booking_events where booking_id = b.id order by position) e)`.as('events'),
  OWN_REVIEW,
  BUSINESS_STATUS,
  sql<number | null>`(select odometer from car_units where id = b.car_unit_id)`.as('last_odometer'),
] as const

export const findBookingDetail = async (scope: Scope, bookingId: string): Promise<DetailRow | undefined> => {
  const row = await selectBookings(scope).select(DETAILS).where('b.id', '=', bookingId).executeTakeFirst()
  return row && { ...row, events: row.events.map((event) => ({ ...event, at: iso(Date.parse(event.at)) })) }
}

export type BriefBooking = Pick<BookingRow, 'id' | 'start_at' | 'end_at' | 'first_day' | 'last_day' | 'total' | 'platform_fee'> & { renter_name: string }

const briefBookings = ({ db, businessId }: Scope, which: RawBuilder<boolean>): Promise<BriefBooking[]> =>
  db.selectFrom('bookings as b').innerJoin('renters as r', 'r.id', 'b.renter_id')
    .select(['b.id', 'b.start_at', 'b.end_at', 'b.first_day', 'b.last_day', 'b.total', 'b.platform_fee', 'r.display_name as renter_name'])
    .where('b.business_id', '=', businessId).where(which).orderBy('b.start_at').execute()

export const briefBookingsById = (scope: Scope, ids: string[]): Promise<BriefBooking[]> => briefBookings(scope, sql`b.id = any(${ids})`)

export const pendingRequestsDuring = (scope: Scope, carId: string, { from, to }: DayRange): Promise<BriefBooking[]> =>
  briefBookings(scope, sql`b.car_model_id = ${carId} and ${inStates(['requested'], scope.clock)} and b.first_day <= ${to} and b.last_day >= ${from}`)
