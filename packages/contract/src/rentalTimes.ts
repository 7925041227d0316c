import { billedDays, type Clock, DAY_MS, MINUTE_MS, type Span } from '@rental/rules'
import type { BookingSource } from './bookings'
import { LIMITS } from './limits'
import type { Problem } from './problems'

/** How long ago a rental may start: a request may be a little late, and the business may catch up on its own. */
const EARLIEST_START = {
  marketplace: { ms: LIMITS.lateRequestMinutes * MINUTE_MS, problem: 'in_the_past' },
  direct: { ms: LIMITS.lateDirectDays * DAY_MS, problem: 'too_long_ago' },
} as const

export interface RentalTimes {
  span: Span
  source: BookingSource
  /**
   * For new dates: the booking's times as they are. A start that stays is not tested again, and the end must be ahead.
   */
  present?: Span
}

/** What is wrong with a rental's times, whatever the car. */
export const rentalTimesProblem = (
  { span, source, present }: RentalTimes,
  { now, zone }: Pick<Clock, 'now' | 'zone'>,
): [field: 'start_at' | 'end_at', problem: Problem] | null => {
  if (span.start !== present?.start && span.start < now - EARLIEST_START[source].ms) {
    return ['start_at', EARLIEST_START[source].problem]
  }
  if (span.start > now + LIMITS.horizonDays * DAY_MS) {
    return ['start_at', 'too_far_ahead']
  }
  if (span.end <= span.start) {
    return ['end_at', 'end_before_start']
  }
  if (present && span.end <= now) {
    return ['end_at', 'in_the_past']
  }
  return billedDays(span, zone) > LIMITS.rangeDays ? ['end_at', 'range_too_long'] : null
}
