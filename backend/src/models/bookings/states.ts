import type { BookingState, Clock } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { iso } from '../../utils/time'
import type { Scope } from '../scope'
import { lastsTo } from '../stock/stock'

// Conditions on `bookings as b`. States are literals, so that prepared statements can use the partial indexes.

const inState = (state: BookingState, { now }: Clock): RawBuilder<boolean> => {
  switch (state) {
    case 'requested':
      return sql`(b.state = 'requested' and b.expires_at > ${iso(now)})`
    case 'expired':
      return sql`(b.state = 'expired' or (b.state = 'requested' and b.expires_at <= ${iso(now)}))`
    default:
      return sql`b.state = ${sql.lit(state)}`
  }
}

/** By the state now: an unanswered request is expired from `expires_at` on, whatever is stored. */
export const inStates = (states: readonly BookingState[], clock: Clock): RawBuilder<boolean> =>
  sql`(${sql.join([...new Set(states)].sort().map((state) => inState(state, clock)), sql` or `)})`

/** The days from today on when a unit cannot be given: it is blocked, or for today it is overdue. */
const unitsGone = ({ businessId, clock }: Scope): RawBuilder<unknown> => sql`(
  select car_unit_id, greatest(first_day, ${clock.today}::date) as first_day, coalesce(last_day, 'infinity') as last_day
  from unit_blocks k where business_id = ${businessId} and ${lastsTo(clock.today)}
  union all
  select car_unit_id, ${clock.today}::date, ${clock.today}::date
  from bookings where business_id = ${businessId} and state = 'picked_up' and end_at <= ${iso(clock.now)}) gone`

const needsGoneUnit = ({ clock }: Scope): RawBuilder<boolean> => sql`
  b.state = 'accepted' and b.end_at > ${iso(clock.now)} and b.car_unit_id = gone.car_unit_id and b.first_day <= gone.last_day and b.last_day >= gone.first_day`

// At risk: accepted, and its unit is gone on one of its days. `offset 0` holds the planner to the order written.

/** For the rows of a page: it looks only at each one's own unit. */
export const isAtRisk = (scope: Scope): RawBuilder<boolean> =>
  sql`(b.state = 'accepted' and exists (select from ${unitsGone(scope)} where ${needsGoneUnit(scope)} offset 0))`

/** For the whole business: it starts from the blocks and the overdue cars, which are few. */
export const atRiskIds = (scope: Scope): RawBuilder<string> =>
  sql`(select a.id from ${unitsGone(scope)} cross join lateral (select b.id from bookings b where ${needsGoneUnit(scope)} offset 0) a)`

/**
 * A table of the bookings stored in these states and of the requests that have expired but are not yet recorded.
 * Each half can be read from an index alone, which the `or` of `inStates` rules out.
 */
export const withLapsed = (stored: readonly BookingState[], clock: Clock): RawBuilder<unknown> => sql`(
  select * from bookings where state in (${sql.join(stored.map((state) => sql.lit(state)))})
  union all select * from bookings b where b.state = 'requested' and not ${inState('requested', clock)})`
