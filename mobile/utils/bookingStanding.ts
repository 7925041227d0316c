import type { Booking } from '@rental/contract'
import { type BookingState, EARLY_PICKUP_MS, isNoShow, isOverdue, pickupTimingProblem, stateAt } from '@rental/rules'

/** What the clock makes of a booking, which may be ahead of the server's last answer. */
export interface Standing {
  state: BookingState
  trouble: 'overdue' | 'noShow' | 'late' | null
  atRisk: boolean
  pickupOpen: boolean
  /** The booked time is over. A very short rental can end before its request expires. */
  ended: boolean
}

export const pickupOpensAt = (booking: Booking): number => Date.parse(booking.start_at) - EARLY_PICKUP_MS

/** The instants at which a booking's standing can change by itself. */
export const turningPoints = (booking: Booking): number[] =>
  [pickupOpensAt(booking), ...[booking.expires_at, booking.start_at, booking.end_at].map(Date.parse)]

const troubleOf = ({ state, start_at, end_at }: Booking, now: number): Standing['trouble'] => {
  if (isOverdue(state, Date.parse(end_at), now)) {
    return 'overdue'
  }
  if (isNoShow(state, Date.parse(end_at), now)) {
    return 'noShow'
  }
  return state === 'accepted' && now >= Date.parse(start_at) ? 'late' : null
}

export const standingOf = (booking: Booking, now: number): Standing => {
  const trouble = troubleOf(booking, now)
  const timing = pickupTimingProblem({ start: Date.parse(booking.start_at), end: Date.parse(booking.end_at) }, now)
  return {
    state: stateAt(booking.state, Date.parse(booking.expires_at), now),
    trouble,
    atRisk: booking.at_risk && trouble !== 'noShow',
    pickupOpen: timing === null,
    ended: timing === 'too_late',
  }
}

export const NET_KINDS = ['earned', 'expected', 'missed'] as const

/** The figure in Statistics that a booking counts in: earnings, upcoming earnings or missed earnings. */
export const netKindOf = ({ state, trouble }: Standing): (typeof NET_KINDS)[number] | undefined => {
  const kinds: Partial<Record<BookingState, (typeof NET_KINDS)[number]>> = { returned: 'earned', accepted: 'expected', picked_up: 'expected', expired: 'missed' }
  return trouble === 'noShow' ? undefined : kinds[state]
}
