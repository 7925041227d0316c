import type { Booking, BusinessStatus } from '@rental/contract'
import { type BookingAction, type Candidate, stateAllows, stateAt, type Stock } from '@rental/rules'
import { type Insertable, sql, type Updateable } from 'kysely'
import type { BookingsTable } from '../../database/tables'
import { ApiError, found } from '../../utils/errors'
import { iso } from '../../utils/time'
import { isAtRisk } from './states'
import { type BookingRow, type BookingView, BUSINESS_STATUS, SUMMARIES, toBooking } from './view'
import { type Scope, withStockLock } from '../scope'
import { stockAhead } from '../stock/stock'

const LOCKED_COLUMNS = ['id', 'car_model_id', 'car_unit_id', 'renter_id', 'state', 'start_at', 'end_at', 'first_day', 'last_day', 'expires_at', 'odometer_out'] as const

/** These get their model's stock with the booking, which saves a statement while the lock is held. */
const NEED_STOCK = { accept: true, change_unit: true, pickup: true } as const

export type LockedBooking<Action extends BookingAction> = Pick<BookingRow, (typeof LOCKED_COLUMNS)[number]> & {
  business_status: BusinessStatus
  stock: Action extends keyof typeof NEED_STOCK ? Stock : null
}

/** Who acts: a member, or with no user the renter. */
export type Actor = { userId: string } | 'renter'

export const stayOf = (row: Pick<BookingRow, 'id' | 'start_at' | 'end_at' | 'first_day' | 'last_day'>): Candidate =>
  ({ id: row.id, start: Date.parse(row.start_at), end: Date.parse(row.end_at), from: row.first_day, to: row.last_day })

/**
 * Runs one action on a booking under its model's stock lock, if its state still allows that action.
 * The booking's own row is locked too, against the job that records expiries.
 */
export const withBooking = <Action extends BookingAction, Result>(
  scope: Scope,
  bookingId: string,
  action: Action,
  work: (locked: Scope, booking: LockedBooking<Action>) => Promise<Result>,
): Promise<Result> => withStockLock(scope, { bookingId }, async (locked) => {
  const { rows } = await sql<LockedBooking<Action>>`
    select ${sql.raw(LOCKED_COLUMNS.join())}, ${BUSINESS_STATUS}, ${action in NEED_STOCK ? stockAhead(locked, sql`b.car_model_id`) : sql`null`} as stock
    from bookings b where b.id = ${bookingId} and b.business_id = ${locked.businessId} for no key update`.execute(locked.db)
  const booking = found(rows[0])
  if (!stateAllows(stateAt(booking.state, Date.parse(booking.expires_at), locked.clock.now), action)) {
    throw new ApiError('already_handled')
  }
  return work(locked, booking)
})

/** Changes a booking, records who did it, and gives it as it then is. A change that sets no state is a change of unit. */
export const changeBooking = async (scope: Scope, bookingId: string, actor: Actor, changes: Updateable<BookingsTable>): Promise<Booking> => {
  const assignments = Object.entries(changes).map(([column, value]) => sql`${sql.ref(column)} = ${value ?? null}`)
  const [by, userId] = actor === 'renter' ? ['renter', null] : ['business', actor.userId]
  const { rows } = await sql<BookingView>`
    with b as (
      update bookings set ${sql.join(assignments)} where id = ${bookingId} and business_id = ${scope.businessId} returning *
    ), event as (
      insert into booking_events (booking_id, kind, at, by, user_id, car_unit_id)
      values ((select id from b), ${changes.state ?? 'unit_changed'}, ${iso(scope.clock.now)}, ${by}, ${userId}, ${changes.car_unit_id ?? null})
    )
    select b.*, ${sql.join(SUMMARIES)}, ${isAtRisk(scope)} as at_risk from b`.execute(scope.db)
  return toBooking(found(rows[0]), scope.clock)
}

export const insertRequest = async (scope: Scope, request: Omit<Insertable<BookingsTable>, 'business_id' | 'state'>): Promise<void> => {
  await scope.db.insertInto('bookings').values({ ...request, business_id: scope.businessId, state: 'requested' }).execute()
  await scope.db.insertInto('booking_events').values({ booking_id: request.id, kind: 'requested', at: request.created_at, by: 'renter' }).execute()
}
