import type { BookingState, Clock } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { iso } from '../utils/time'
import type { Scope } from './scope'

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

/**
 * The ids of accepted bookings whose unit is blocked on one of their days ahead, or is held today by an overdue booking.
 * It starts from the blocks and the overdue cars, which are few.
 */
export const atRiskIds = ({ businessId, clock }: Scope): RawBuilder<string> => sql`(
  select a.id
  from (
    select car_unit_id, greatest(first_day, ${clock.today}::date) as first_day, coalesce(last_day, 'infinity') as last_day
    from unit_blocks where business_id = ${businessId} and coalesce(last_day, 'infinity') >= ${clock.today}
    union all
    select car_unit_id, ${clock.today}::date, ${clock.today}::date
    from bookings where business_id = ${businessId} and state = 'picked_up' and end_at <= ${iso(clock.now)}
  ) gone cross join lateral (
    select id from bookings
    where car_unit_id = gone.car_unit_id and state = 'accepted' and end_at > ${iso(clock.now)}
      and first_day <= gone.last_day and last_day >= gone.first_day
    offset 0
  ) a)`
