import { type Booking, type bookingsFilter, type bookingsQuery, LIMITS, type Page } from '@rental/contract'
import { ACTIVE_STATES, type BookingState, type Clock, type Day, endOfDay, startOfDay } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import type { z } from 'zod'
import { byTime, mapPage, type Order, readPage } from '../../database/paging'
import { iso } from '../../utils/time'
import type { Scope } from '../scope'
import { figureConditions } from '../statistics/figureFilters'
import { unpackRow } from './packedRow'
import { matchingText } from './search'
import { inStates } from './states'
import type { BookingView } from './summaries'
import { selectBookings, toBooking } from './view'

type Filter = z.output<typeof bookingsQuery>

const NEWEST_FIRST = byTime('b', 'created_at', 'desc')
const LATEST_START_FIRST = byTime('b', 'start_at', 'desc')

/** Live bookings come by what is due next. */
const ORDERS: Partial<Record<BookingState, Order<BookingView>>> = {
  requested: byTime('b', 'expires_at', 'asc'),
  accepted: byTime('b', 'start_at', 'asc'),
  picked_up: byTime('b', 'end_at', 'asc'),
}

const orderOf = ({ state: states, order }: Filter): Order<BookingView> => {
  if (order === 'start') {
    return LATEST_START_FIRST
  }
  const [state, ...otherStates] = new Set(states)
  return (state && otherStates.length === 0 && ORDERS[state]) || NEWEST_FIRST
}

const endOf = (day: Day, { zone }: Clock): string => iso(endOfDay(day, zone))

/**
 * The longest that any of the business's bookings was entered after its car had come back, as a back-dated one may be.
 * The extra day covers a clock change.
 */
const longestLateEntry = ({ businessId }: Scope): RawBuilder<unknown> => sql`make_interval(days => (
  select coalesce(max(created_on - returned_on) + 1, 0) from bookings
  where business_id = ${businessId} and created_on > returned_on))`

/** The bookings whose booked time touches a day, or whose car has been out on it and is not back yet. */
const onDay = (day: Day, clock: Clock): RawBuilder<boolean> => {
  const booked = sql<boolean>`b.first_day <= ${day} and b.last_day >= ${day}`
  return day > clock.today
    ? booked
    : sql`(${booked} or (b.state = 'picked_up' and b.picked_up_at < ${endOf(day, clock)}))`
}

/** Conditions on `bookings as b`, one for each field of the filter that is set. */
export const conditionsOf = async (
  filter: z.output<typeof bookingsFilter>,
  scope: Scope,
): Promise<RawBuilder<boolean>[]> => {
  const { clock } = scope
  return [
    filter.state?.length ? inStates(filter.state, clock) : undefined,
    filter.source && sql<boolean>`b.source = ${sql.lit(filter.source)}`,
    filter.car_model_id && sql<boolean>`b.car_model_id = ${filter.car_model_id}`,
    filter.car_unit_id && sql<boolean>`b.car_unit_id = ${filter.car_unit_id}`,
    filter.on && onDay(filter.on, clock),
    filter.from && sql<boolean>`b.last_day >= ${filter.from}`,
    filter.to && sql<boolean>`b.start_at < ${endOf(filter.to, clock)}`,
    filter.created_from && sql<boolean>`b.created_at >= ${iso(startOfDay(filter.created_from, clock.zone))}`,
    filter.created_to && sql<boolean>`b.created_at < ${endOf(filter.created_to, clock)}`,
    filter.returned_from && sql<boolean>`b.state = 'returned' and b.returned_on >= ${filter.returned_from}`,
    // The bound on its creation lets the newest-first index skip all that came later.
    filter.returned_to && sql<boolean>`b.state = 'returned' and b.returned_on <= ${filter.returned_to}
      and b.created_at < ${endOf(filter.returned_to, clock)}::timestamptz + ${longestLateEntry(scope)}`,
    filter.q && await matchingText(scope, filter.q),
    ...figureConditions(filter, scope),
  ].filter((condition) => typeof condition === 'object')
}

export const pageOfBookings = async (scope: Scope, filter: Filter): Promise<Page<Booking>> => {
  const conditions = await conditionsOf(filter, scope)
  const query = conditions.reduce((narrowed, condition) => narrowed.where(condition), selectBookings(scope))
  const order = orderOf(filter)
  const page = await readPage(query, { ...order, sortKey: (row) => order.sortKey(unpackRow(row)) }, filter)
  return mapPage(page, (row) => toBooking(unpackRow(row), scope.clock))
}

/** The bookings that keep one car model, or the whole business, from being deleted. */
export const activeBookingIds = async ({ db, businessId, clock }: Scope, carId?: string): Promise<string[]> => {
  const active = db.selectFrom('bookings as b').select('b.id')
    .where('b.business_id', '=', businessId).where(inStates(ACTIVE_STATES, clock))
  const rows = await (carId ? active.where('b.car_model_id', '=', carId) : active).limit(LIMITS.page.default).execute()
  return rows.map(({ id }) => id)
}
