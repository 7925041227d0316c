import {
  BOOKING_STATES, type DayDecisions, type ExpiredInHour, MINUTE_MS, RESPONSE_BAND_BORDERS, type StateCount,
} from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { jsonRows } from '../../database/json'
import { bookingsWithExpired, pendingAt } from '../bookings/states'
import { type Asked, createdIn, NET } from './slice'

const MOST_REASONS = 5

const SETTLED_STATES = sql.join(BOOKING_STATES.filter((state) => state !== 'requested').map((state) => sql.lit(state)))

const bandName = (minutes: number): RawBuilder<number> => sql.id(`after_${minutes}`)

const BAND_COUNTS = sql.join(RESPONSE_BAND_BORDERS.map((minutes) =>
  sql`count(*) filter (where b.waited_ms >= ${sql.lit(minutes * MINUTE_MS)}) as ${bandName(minutes)}`))

// A direct booking and a withdrawn request were never answered, so they have no wait.
const COUNTS = sql`count(*) as count, count(b.waited_ms) as answered, coalesce(sum(b.waited_ms), 0) as waited_ms`

const BY_DAY = { counts: sql`b.created_on as day, ${COUNTS}, ${BAND_COUNTS}`, groups: sql`b.created_on` }
const IN_ALL = { counts: COUNTS, groups: sql`()` }

/** The bookings created in a period, for each state now. A scan for each state needs no sorting. */
const countsBy = (asked: Asked, { counts, groups }: typeof BY_DAY): RawBuilder<unknown> => sql`(
  select * from unnest(array[${SETTLED_STATES}]) states(state) cross join lateral (
    select ${counts} from bookings b where ${createdIn(asked)} and b.state = states.state
    group by ${groups}) settled
  union all
  select case when ${pendingAt(asked.now)} then 'requested' else 'expired' end, ${counts}
  from bookings b where ${createdIn(asked)} and b.state = 'requested' group by 1, ${groups})`

const sumByState = (counted: RawBuilder<unknown>): RawBuilder<StateCount> => sql`
  select state, sum(count) as count, sum(answered) as answered, sum(waited_ms) as "waitedMs"
  from ${counted} counted group by 1`

export const stateCounts = (asked: Asked): RawBuilder<StateCount> =>
  sumByState(countsBy(asked, IN_ALL))

export interface ChartedRequests {
  states: StateCount[]
  decisions: DayDecisions[]
  /** How many were answered at or after each of `RESPONSE_BAND_BORDERS`. */
  answeredAfter: number[]
}

/** One row: `stateCounts` with what the charts need, from the same scan. */
export const chartedRequests = (asked: Asked): RawBuilder<ChartedRequests> => sql`
  with days as ${countsBy(asked, BY_DAY)}
  select ${jsonRows(sumByState(sql`days`))} as states,
    ${jsonRows(sql`
      select day, sum(case when state = 'rejected' then 0 else answered end) as accepted,
        sum(case when state = 'expired' then count else answered end) as decided
      from days group by 1`)} as decisions,
    (select array[${sql.join(RESPONSE_BAND_BORDERS.map((minutes) => sql`coalesce(sum(${bandName(minutes)}), 0)`))}]
      from days) as "answeredAfter"`

/**
 * The hour on the business's clocks at which `b` was created, on one of these days.
 * The zone's offsets are passed in, since the database's own zone data may differ from the server's.
 */
export const createdHour = ({ clockChanges, leadsMs }: Asked): RawBuilder<number> => {
  const leadMs = sql`(${leadsMs}::float8[])[width_bucket(b.created_at, ${clockChanges}::timestamptz[]) + 1]`
  return sql`floor((date_part('epoch', b.created_at) + ${leadMs} / 1000) / 3600)::int % 24`
}

/** The period's expired requests, recorded as such or not. */
export const expiredByHour = (asked: Asked): RawBuilder<ExpiredInHour> => sql`
  select ${createdHour(asked)} as hour, count(*) as count, sum(${NET}) as net
  from ${bookingsWithExpired(['expired'], asked.now)} b where ${createdIn(asked)} group by 1`

export const topRejectReasons = (asked: Asked): RawBuilder<{ reason: string, count: number }> => sql`
  select min(reason collate "C") as reason, sum(count) as count
  from (
    select b.reject_reason as reason, count(*) as count
    from bookings b where ${createdIn(asked)} and b.state = 'rejected' group by 1) given
  group by lower(reason) order by 2 desc, 1 limit ${sql.lit(MOST_REASONS)}`
