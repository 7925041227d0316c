import { custodiesClash } from '@rental/rules'
import { custodiesNear, type UnitUse } from '../../models/bookings/holds'
import type { BookingRecord } from '../../models/bookings/locked'
import type { Scope } from '../../models/scope'
import { ApiError, found, invalid } from '../../utils/errors'
import { showBookings } from './planning'

// The checks that a pickup, a return, a swap, a correction and an undo share.

/** The time that was entered in a field, or now. A handover may be dated back, never ahead. */
export const enteredTime = (field: string, instant: string | null | undefined, now: number): number => {
  const time = instant ? Date.parse(instant) : now
  if (time > now) {
    throw invalid(field, 'in_the_future')
  }
  return time
}

export const lastUse = (booking: BookingRecord): UnitUse => found(booking.uses.at(-1))

/** The booking's uses, with the last one as given. */
export const withLastUse = (booking: BookingRecord, use: UnitUse): UnitUse[] => [...booking.uses.slice(0, -1), use]

/** Refuses a use that would end before it began, by the clock or by the odometer. */
export const requireForward = ({ outAt, backAt, odometerOut, odometerIn }: UnitUse): void => {
  if (backAt !== null && backAt < (outAt ?? 0)) {
    throw invalid('returned_at', 'return_before_pickup')
  }
  if (odometerIn !== null && odometerIn < (odometerOut ?? 0)) {
    throw invalid('odometer_in', 'odometer_backwards')
  }
}

/** Refuses times that would put the unit with two renters at once, and names the other booking. */
export const requireAlone = async (scope: Scope, booking: BookingRecord, use: UnitUse): Promise<void> => {
  const clashes = (await custodiesNear(scope, booking.id, use)).filter((other) => custodiesClash(use, other))
  if (clashes.length > 0) {
    const cause = clashes.some((other) => other.backAt === null) ? 'still_out' : 'with_another'
    const others = await showBookings(scope, clashes.map((other) => other.id))
    throw new ApiError('unit_unavailable', { details: { cause, ...others } })
  }
}
