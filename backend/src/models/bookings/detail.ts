import type { BookingDetail, BookingEvent, Renter } from '@rental/contract'
import type { Day, Stay, Stock } from '@rental/rules'
import { sql } from 'kysely'
import { epochMs, jsonRows } from '../../database/json'
import { prepared } from '../../database/prepared'
import { iso } from '../../utils/time'
import type { Scope } from '../scope'
import { lastOdometer } from './holds'
import { type BookingRecord, RECORD_COLUMNS, stockAround } from './locked'
import { RENTER_COLUMNS } from './renters'
import { OWN_REVIEW } from './reviews'
import { pendingAt } from './states'
import { type BookingView, summaries } from './view'

/** Another pending request for the same model, around the same days. */
export interface Rival extends Stay {
  id: string
  renter_name: string
  total: number
  platform_fee: number
}

export type DetailRow = BookingView & BookingRecord
  & Pick<BookingDetail, 'review' | 'last_odometer' | 'requested_car'>
  & {
    renter_profile: Renter
    events: (Omit<BookingEvent, 'at'> & { at: number })[]
    /** The plate of each of its uses. */
    plates: string[] | null
    /** While it could still be given a unit. */
    stock: Stock | null
    rivals: Rival[] | null
  }

const RENTER_NAME = sql`(select display_name from renters where id = b.renter_id) as renter_name`

const EVENTS = jsonRows(sql`
  select kind, ${epochMs('at')} as at, by, user_id, coalesce(changes, '[]') as changes,
    (select email from users where id = user_id and closed_at is null) as user_email,
    (select plate from car_units where id = booking_events.car_unit_id) as plate
  from booking_events where booking_id = b.id order by position`)

interface Asked {
  businessId: string
  bookingId: string
  today: Day
  now: string
}

const readDetail = prepared(({ businessId, bookingId, today, now }: Asked) => sql<DetailRow>`
  select ${RECORD_COLUMNS}, ${sql.join(summaries(today))}, ${OWN_REVIEW}, ${EVENTS} as events,
    (select to_json(r) from (select ${sql.join(RENTER_COLUMNS.map(sql.ref))} from renters where id = b.renter_id) r)
      as renter_profile,
    (select json_build_object('make', make, 'model', model) from car_models where id = b.requested_car_model_id)
      as requested_car,
    (select json_agg(plate order by h.position) from holds h join car_units u on u.id = h.car_unit_id
      where h.booking_id = b.id) as plates,
    ${lastOdometer(sql`b.car_unit_id`)} as last_odometer,
    case when b.state in ('requested', 'accepted', 'picked_up') then ${stockAround(today)} end as stock,
    case when b.state = 'requested' then (
      select ${jsonRows(sql`
        select b.id, ${RENTER_NAME}, b.total, b.platform_fee,
          ${epochMs('b.start_at')} as start, ${epochMs('b.end_at')} as "end",
          b.first_day as "from", b.last_day as "to"
        from bookings b where b.business_id = own.business_id and ${pendingAt(now)} and b.id <> own.id
          and b.car_model_id = own.car_model_id and b.first_day <= own.last_day + 1 and b.last_day >= own.first_day - 1
        order by b.start_at`)}
      from (select b.*) own) end as rivals
  from bookings b where b.id = ${bookingId} and b.business_id = ${businessId}`)

/** One statement, so the booking and the stock around it are of the same instant. */
export const findBookingDetail = async (
  { db, businessId, clock }: Scope,
  bookingId: string,
): Promise<DetailRow | undefined> =>
  (await readDetail(db, { businessId, bookingId, today: clock.today, now: iso(clock.now) }))[0]

export interface BriefBooking {
  id: string
  renter_name: string
  start_at: string
  end_at: string
  plate: string | null
}

const readBriefs = prepared(({ businessId, ids }: { businessId: string, ids: string[] }) => sql<BriefBooking>`
  select b.id, b.start_at, b.end_at, ${RENTER_NAME}, (select plate from car_units where id = b.car_unit_id) as plate
  from bookings b where b.business_id = ${businessId} and b.id = any(${ids}) order by b.start_at`)

export const briefBookingsById = async ({ db, businessId }: Scope, ids: string[]): Promise<BriefBooking[]> =>
  (ids.length > 0 ? readBriefs(db, { businessId, ids }) : [])
