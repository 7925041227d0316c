import type { BookingState, Clock } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { iso } from '../../utils/time'

// Conditions on `bookings as b`. States are literals, so that prepared statements can use the partial indexes.

/** The requests that can still be answered at this instant. */
export const pendingAt = (now: string): RawBuilder<boolean> => sql`(b.state = 'requested' and b.expires_at > ${now})`

const unrecordedExpiry = (now: string): RawBuilder<boolean> => sql`(b.state = 'requested' and b.expires_at <= ${now})`

const inState = (state: BookingState, { now }: Clock): RawBuilder<boolean> => {
  switch (state) {
    case 'requested':
      return pendingAt(iso(now))
    case 'expired':
      return sql`(b.state = 'expired' or ${unrecordedExpiry(iso(now))})`
    default:
      return sql`b.state = ${sql.lit(state)}`
  }
}

/** By the state now: an unanswered request is expired from `expires_at` on, whatever is stored. */
export const inStates = (states: readonly BookingState[], clock: Clock): RawBuilder<boolean> =>
  sql`(${sql.join([...new Set(states)].sort().map((state) => inState(state, clock)), sql` or `)})`

/**
 * A table of the bookings stored in these states and of the requests that have expired but are not yet recorded.
 * Each half can be read from an index alone, which the `or` of `inStates` rules out.
 * With its condition outside the union, no step of the plan copies its rows.
 */
export const bookingsWithExpired = (stored: readonly BookingState[], now: string): RawBuilder<unknown> => sql`(
  select * from (select true as is_stored, * from bookings union all select false, * from bookings) b
  where case when is_stored then b.state in (${sql.join(stored.map((state) => sql.lit(state)))})
    else ${unrecordedExpiry(now)} end)`
