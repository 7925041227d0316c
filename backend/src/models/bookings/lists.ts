import type { Booking, bookingsQuery, Page } from '@rental/contract'
import { ACTIVE_STATES, addDays, type BookingState, type Clock, type Day, startOfDay } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import type { z } from 'zod'
import { iso } from '../../utils/time'
import { atRiskIds, inStates } from './states'
import { type BookingView, selectBookings, toBooking } from './view'
import { byTime, mapPage, type Order, readPage } from '../../database/paging'
import type { Scope } from '../scope'

type Filter = z.output<typeof bookingsQuery>

const NEWEST_FIRST = byTime('b', 'created_at', 'desc')

/** Live bookings come by what is due next. */
const ORDERS: Partial<Record<BookingState, Order<BookingView>>> = {
  requested: byTime('b', 'expires_at', 'asc'),
  accepted: byTime('b', 'start_at', 'asc'),
  picked_up: byTime('b', 'end_at', 'asc'),
}

const createdBy = (day: Day, { zone }: Clock): RawBuilder<boolean> => sql`b.created_at < ${iso(startOfDay(addDays(day, 1), zone))}`

const conditionsOf = (filter: Filter, { clock }: Scope): RawBuilder<boolean>[] => [
  filter.state?.length ? inStates(filter.state, clock) : undefined,
  filter.car_model_id && sql<boolean>`b.car_model_id = ${filter.car_model_id}`,
  filter.car_unit_id && sql<boolean>`b.car_unit_id = ${filter.car_unit_id}`,
  filter.on && sql<boolean>`b.first_day <= ${filter.on}
    and (b.last_day >= ${filter.on} or (b.state = 'picked_up' and ${filter.on <= clock.today}))`,
  filter.created_from && sql<boolean>`b.created_at >= ${iso(startOfDay(filter.created_from, clock.zone))}`,
  filter.created_to && createdBy(filter.created_to, clock),
  filter.returned_from && sql<boolean>`b.state = 'returned' and b.returned_on >= ${filter.returned_from}`,
  // It was created before it was returned. Saying so lets the newest-first index skip all that came later.
  filter.returned_to && sql<boolean>`b.state = 'returned' and b.returned_on <= ${filter.returned_to} and ${createdBy(filter.returned_to, clock)}`,
].filter((condition) => typeof condition === 'object')

export const pageOfBookings = async (scope: Scope, filter: Filter): Promise<Page<Booking>> => {
  const [state, ...otherStates] = new Set(filter.state)
  const order = (state && otherStates.length === 0 && ORDERS[state]) || NEWEST_FIRST
  const query = conditionsOf(filter, scope).reduce((narrowed, condition) => narrowed.where(condition), selectBookings(scope))
  return mapPage(await readPage(query, order, filter), (row) => toBooking(row, scope.clock))
}

/** Pending requests, pickups and returns due by the end of today, and bookings at risk, in no order. */
export const bookingsDueToday = async (scope: Scope): Promise<Booking[]> => {
  const { businessId, clock } = scope
  const own = sql`select b.id from bookings b where b.business_id = ${businessId}`
  const rows = await selectBookings(scope).where('b.id', '=', sql<string>`any(array(
    ${own} and ${inStates(['requested'], clock)}
    union all ${own} and b.state = 'accepted' and b.start_at < ${iso(clock.endOfToday)}
    union all ${own} and b.state = 'picked_up' and b.end_at <= ${iso(clock.endOfToday)}
    union all ${atRiskIds(scope)}))`).execute()
  return rows.map((row) => toBooking(row, clock))
}

/** Of one car model, or of the whole business. */
export const hasActiveBookings = async ({ db, businessId, clock }: Scope, carId?: string): Promise<boolean> => {
  const active = db.selectFrom('bookings as b').select('b.id').where('b.business_id', '=', businessId).where(inStates(ACTIVE_STATES, clock))
  return await (carId ? active.where('b.car_model_id', '=', carId) : active).limit(1).executeTakeFirst() !== undefined
}
