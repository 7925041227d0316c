import { type Booking, type DateChange, isWithdrawn } from '@rental/contract'
import {
  type BookingState, EARLY_PICKUP_MS, isNoShow, isOverdue, pickupTimingProblem, spanOfTimes, stateAt,
} from '@rental/rules'

/** What the clock makes of a booking, which may be ahead of the server's last answer. */
export interface Standing {
  state: BookingState
  /** What its chip reads. */
  label: BookingState | 'withdrawn'
  /** The renter's change of dates, while it waits for an answer. */
  change: DateChange | null
  trouble: 'overdue' | 'noShow' | 'late' | null
  atRisk: boolean
  pickupOpen: boolean
  /** The booked time is over. A very short rental can end before its request expires. */
  ended: boolean
}

export const pickupOpensAt = (booking: Booking): number => Date.parse(booking.start_at) - EARLY_PICKUP_MS

/** The instants at which a booking's standing can change by itself. */
export const turningPoints = (booking: Booking): number[] => {
  const { expires_at, start_at, end_at, change } = booking
  return [pickupOpensAt(booking), ...[expires_at, start_at, end_at, change?.expires_at ?? expires_at].map(Date.parse)]
}

const pendingChange = ({ change }: Booking, now: number): DateChange | null =>
  (change?.state === 'pending' && now < Date.parse(change.expires_at) ? change : null)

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
  const timing = pickupTimingProblem(spanOfTimes(booking), now)
  const state = stateAt(booking.state, Date.parse(booking.expires_at), now)
  return {
    state,
    label: isWithdrawn(booking) ? 'withdrawn' : state,
    change: pendingChange(booking, now),
    trouble,
    atRisk: booking.at_risk && trouble !== 'noShow',
    pickupOpen: timing === null,
    ended: timing === 'too_late',
  }
}

/** Until when a request, or a renter's change, can be answered. */
export const answerDueAt = ({ state, expires_at, change }: Booking): number =>
  Date.parse(state === 'requested' ? expires_at : change?.expires_at ?? expires_at)

/** Any member may change a direct booking's dates, and only the owner a marketplace booking's. */
export const mayChangeDates = ({ state, source }: Booking, isOwner: boolean): boolean =>
  (state === 'accepted' || state === 'picked_up') && (isOwner || source === 'direct')

/** An overdue rental offers "Extend", unless its renter has already asked for that. */
export const mayExtend = (booking: Booking, { trouble, change }: Standing, isOwner: boolean): boolean =>
  trouble === 'overdue' && !change && mayChangeDates(booking, isOwner)

type NetKind = 'earned' | 'expected' | 'missed'

const NET_KINDS: Partial<Record<BookingState, NetKind>> = {
  returned: 'earned', accepted: 'expected', picked_up: 'expected', expired: 'missed',
}

/** The figure in Statistics that a booking counts in: earnings, upcoming earnings or missed earnings. */
export const netKindOf = ({ state, trouble }: Standing): NetKind | undefined =>
  (trouble === 'noShow' ? undefined : NET_KINDS[state])
