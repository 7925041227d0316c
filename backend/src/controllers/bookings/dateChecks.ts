import { type BookingDetail, type RentalTimes, rentalTimesProblem } from '@rental/contract'
import { type Clock, daysTouched, heldTime, planFor, type Span, type Stock, type Want } from '@rental/rules'
import type { BookingRecord } from '../../models/bookings/locked'
import { stayOf } from '../../models/bookings/view'
import type { Scope } from '../../models/scope'
import { found, invalid } from '../../utils/errors'
import { acceptRefusal, showObstacles, showPlan } from './planning'

// What new dates must pass, whether the renter or the business names them.

export const requireRentable = (times: RentalTimes, clock: Pick<Clock, 'now' | 'zone'>): void => {
  const problem = rentalTimesProblem(times, clock)
  if (problem) {
    throw invalid(...problem)
  }
}

/** Once the car is out, only the end may change. */
export const requireChangeable = (booking: BookingRecord, span: Span, clock: Clock): void => {
  const present = stayOf(booking)
  if (booking.state === 'picked_up' && span.start !== present.start) {
    throw invalid('start_at', 'start_fixed')
  }
  requireRentable({ span, source: booking.source, present }, clock)
}

/** What a booking asks of its model for new dates. A car that is out stays with its renter. */
export const datesWant = (booking: BookingRecord, span: Span, { zone }: Clock): Want => {
  const { id, uses } = booking
  const isOut = booking.state === 'picked_up'
  const isDirect = booking.source === 'direct'
  const held = { start: heldTime(span, uses, uses.length - 1, zone).bookedFrom, end: span.end }
  return {
    id,
    ...held,
    ...daysTouched(held, zone),
    limit: isDirect ? 'in_service' : 'open',
    unitId: isOut ? found(booking.car_unit_id) : undefined,
    clearOfEnded: isDirect && !isOut,
  }
}

/** What accepting the renter's pending change would do, or what is in its way. */
export const changeOutlook = async (
  scope: Scope,
  booking: BookingRecord,
  stock: Stock,
): Promise<BookingDetail['change_outlook']> => {
  const { clock } = scope
  const terms = found(booking.change_terms)
  if (acceptRefusal(booking, terms.end_at, clock.now)) {
    return { plan: null, obstacles: null }
  }
  const want = datesWant(booking, stayOf(terms), clock)
  const plan = planFor(stock, want, clock, { makeRoom: true })
  return plan
    ? { plan: await showPlan(scope, stock, plan), obstacles: null }
    : { plan: null, obstacles: await showObstacles(scope, stock, want) }
}
