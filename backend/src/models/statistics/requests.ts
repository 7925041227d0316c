import {
  BOOKING_STATES, type Clock, clockChangesIn, type DayDecisions, type DayRange, type ExpiredInHour, MINUTE_MS,
  RESPONSE_BAND_ENDS, spanOfDays, type StateCount,
} from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { jsonRows } from '../../database/json'
import { iso } from '../../utils/time'
import { bookingsWithExpired, inStates } from '../bookings/states'
import type { Scope } from '../scope'
import { createdIn, NET, type Slice } from './slice'

const MOST_REASONS = 5

const SETTLED_STATES = sql.join(BOOKING_STATES.filter((state) => state !== 'requested').map((state) => sql.lit(state)))

const bandName = (minutes: number): RawBuilder<number> => sql.id(`before_${minutes}`)

const BAND_COUNTS = sql.join(RESPONSE_BAND_ENDS.map((minutes) =>
  sql`count(*) filter (where b.waited_ms < ${sql.lit(minutes * MINUTE_MS)}) as ${bandName(minutes)}`))

// A direct booking and a withdrawn request were never answered, so they have no wait.
const COUNTS = sql`count(*) as count, count(b.waited_ms) as answered, coalesce(sum(b.waited_ms), 0) as waited_ms`

const BY_DAY = { counts: sql`b.created_on as day, ${COUNTS}, ${BAND_COUNTS}`, groups: sql`b.created_on` }
const IN_ALL = { counts: COUNTS, groups: sql`()` }

/** The bookings created in a period, for each state now. A scan for each state needs no sorting. */
const countsBy = (scope: Scope, slice: Slice, { counts, groups }: typeof BY_DAY): RawBuilder<unknown> => sql`(
  select * from unnest(array[${SETTLED_STATES}]) states(state) cross join lateral (
    select ${counts} from bookings b where ${createdIn(scope, slice)} and b.state = states.state
    group by ${groups}) settled
  union all
  select case when ${inStates(['requested'], scope.clock)} then 'requested' else 'expired' end, ${counts}
  from bookings b where ${createdIn(scope, slice)} and b.state = 'requested' group by 1, ${groups})`

const sumByState = (counted: RawBuilder<unknown>): RawBuilder<StateCount> => sql`
  select state, sum(count) as count, sum(answered) as answered, sum(waited_ms) as "waitedMs"
  from ${counted} counted group by 1`

export const stateCounts = (scope: Scope, slice: Slice): RawBuilder<StateCount> =>
  sumByState(countsBy(scope, slice, IN_ALL))

export interface ChartedRequests {
  states: StateCount[]
  decisions: DayDecisions[]
  /** How many were answered before each of `RESPONSE_BAND_ENDS`. */
  answeredBefore: number[]
}

/** One row: `stateCounts` with what the charts need, from the same scan. */
export const chartedRequests = (scope: Scope, slice: Slice): RawBuilder<ChartedRequests> => sql`
  with days as ${countsBy(scope, slice, BY_DAY)}
  select ${jsonRows(sumByState(sql`days`))} as states,
    ${jsonRows(sql`
      select day, sum(case when state = 'rejected' then 0 else answered end) as accepted,
        sum(case when state = 'expired' then count else answered end) as decided
      from days group by 1`)} as decisions,
    (select array[${sql.join(RESPONSE_BAND_ENDS.map((minutes) => sql`coalesce(sum(${bandName(minutes)}), 0)`))}]
      from days) as "answeredBefore"`

/**
 * The hour on the business's clocks at which `b` was created, on one of these days.
 * The zone's offsets are passed in, since the database's own zone data may differ from the server's.
 */
export const createdHour = (range: DayRange, clock: Clock): RawBuilder<number> => {
  const { instants, leadsMs } = clockChangesIn(spanOfDays(range, clock.zone), clock.zone)
  const leadMs = sql`(${leadsMs}::float8[])[width_bucket(b.created_at, ${instants.map(iso)}::timestamptz[]) + 1]`
  return sql`floor((date_part('epoch', b.created_at) + ${leadMs} / 1000) / 3600)::int % 24`
}

/** The period's expired requests, recorded as such or not. */
export const expiredByHour = (scope: Scope, slice: Slice): RawBuilder<ExpiredInHour> => sql`
  select ${createdHour(slice, scope.clock)} as hour, count(*) as count, sum(${NET}) as net
  from ${bookingsWithExpired(['expired'], scope.clock)} b where ${createdIn(scope, slice)} group by 1`

export const topRejectReasons = (scope: Scope, slice: Slice): RawBuilder<{ reason: string, count: number }> => sql`
  select min(reason collate "C") as reason, sum(count) as count
  from (
    select b.reject_reason as reason, count(*) as count
    from bookings b where ${createdIn(scope, slice)} and b.state = 'rejected' group by 1) given
  group by lower(reason) order by 2 desc, 1 limit ${sql.lit(MOST_REASONS)}`
