import type { BookingDetail, BookingEvent, Renter } from '@rental/contract'
import { ACTIVE_STATES, type Day, isActive, type Stay } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { epochMs, jsonRows } from '../../database/json'
import { prepared } from '../../database/prepared'
import { iso } from '../../utils/time'
import type { Scope } from '../scope'
import type { Packed } from '../stock/packedStock'
import { completeStocks, type ModelStock, plannerColumns } from '../stock/stockAhead'
import { lastOdometer } from './holds'
import { bookingAndModel, type BookingRecord, type BookingRef, claimOf, RECORD_COLUMNS } from './locked'
import { RENTER_COLUMNS } from './renters'
import { OWN_REVIEW } from './reviews'
import { pendingAt } from './states'
import { type BookingView, summaryColumns } from './summaries'

/** Another pending request for the same model, around the same days. */
export interface Rival extends Stay {
  id: string
  renter_name: string
  total: number
  platform_fee: number
}

type OwnRow = BookingView & BookingRecord
  & Pick<BookingDetail, 'review' | 'last_odometer' | 'requested_car'>
  & {
    renter_profile: Renter
    events: (Omit<BookingEvent, 'at'> & { at: number })[]
    /** The plate of each of its uses. */
    plates: string[]
  }

/** The stock of a booking that could still be given a unit. */
export interface StockAround extends ModelStock {
  /** While it is a request. */
  rivals: Rival[]
  /** While it is out: the last reading of each unit, by id. */
  odometers: Record<string, number | null> | null
}

export type DetailRow = OwnRow & { stock?: StockAround }

/** Changes with each write of the booking `b`. */
const VERSION = sql`b.xmin as version`

interface Versioned {
  version: string
}

const RENTER_NAME = sql`(select display_name from renters where id = b.renter_id) as renter_name`

const EVENTS = jsonRows(sql`
  select kind, ${epochMs('at')} as at, by, user_id, coalesce(changes, '[]') as changes,
    (select email from users where id = user_id and closed_at is null) as user_email,
    (select plate from car_units where id = booking_events.car_unit_id) as plate
  from booking_events where booking_id = b.id order by position`)

interface Asked extends BookingRef {
  today: Day
  now: string
}

const readOwn = prepared(({ businessId, bookingId, today }: Asked) => sql<OwnRow & Versioned>`
  select ${VERSION}, ${RECORD_COLUMNS}, ${summaryColumns(today)}, ${OWN_REVIEW}, ${EVENTS} as events,
    (select to_json(r) from (select ${sql.join(RENTER_COLUMNS.map(sql.ref))} from renters where id = b.renter_id) r)
      as renter_profile,
    case when b.requested_car_model_id is not null then (
      select json_build_object('make', make, 'model', model) from car_models where id = b.requested_car_model_id)
      end as requested_car,
    to_json(array(
      select (select plate from car_units where id = h.car_unit_id) from holds h
      where h.booking_id = b.id order by h.position)) as plates,
    case when b.car_unit_id is not null then ${lastOdometer(sql`b.car_unit_id`)} end as last_odometer
  from bookings b where b.id = ${bookingId} and b.business_id = ${businessId}`)

const rivalsAt = (now: string): RawBuilder<Rival[]> => sql`(
  select ${jsonRows(sql`
    select b.id, ${RENTER_NAME}, b.total, b.platform_fee,
      ${epochMs('b.start_at')} as start, ${epochMs('b.end_at')} as "end", b.first_day as "from", b.last_day as "to"
    from bookings b where own.state = 'requested' and b.business_id = own.business_id and ${pendingAt(now)}
      and b.id <> own.id and b.car_model_id = own.car_model_id
      and b.first_day <= own.last_day + 1 and b.last_day >= own.first_day - 1
    order by b.start_at`)}
  from (select b.*) own)`

const readAround = prepared((asked: Asked) => sql<Packed<StockAround> & Versioned>`
  select ${VERSION}, ${plannerColumns(asked.today)}, ${rivalsAt(asked.now)} as rivals,
    case when b.state = 'picked_up' then (
      select json_object_agg(u.id, ${lastOdometer(sql`u.id`)}) from car_units u
      where u.car_model_id = c.id and u.retired_on is null) end as odometers
  from ${bookingAndModel(asked)} and b.state in (${sql.join(ACTIVE_STATES.map(sql.lit))})`)

/** The booking and its stock are read side by side, and read again if it changed between the two. */
export const findBookingDetail = async (scope: Scope, bookingId: string): Promise<DetailRow | undefined> => {
  const { db, businessId, clock } = scope
  const asked = { businessId, bookingId, today: clock.today, now: iso(clock.now) }
  const [[row], around] = await Promise.all([readOwn(db, asked), readAround(db, asked)])
  if (row && isActive(row.state) && row.version !== around[0]?.version) {
    return findBookingDetail(scope, bookingId)
  }
  return row && Object.assign(row, { stock: (await completeStocks<StockAround>(scope, around, claimOf(row)))[0] })
}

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
