import { BOOKING_STATES, type BookingState, MINUTE_MS, RESPONSE_BAND_ENDS } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { withLapsed } from '../bookings/states'
import { NET, ofFleet, type Slice } from './earnings'
import type { Scope } from '../scope'

const MOST_REASONS = 5

/** Every zone's hours begin on a quarter of a UTC hour. */
const SLOT_START = sql`floor(date_part('epoch', b.created_at) / 900)::int8 * 900000`

const WITHIN_BANDS = sql.join(RESPONSE_BAND_ENDS.map((minutes) => sql`count(*) filter (where b.waited_ms < ${sql.lit(minutes * MINUTE_MS)})`))

const createdIn = (scope: Scope, { from, to, carId }: Slice): RawBuilder<boolean> => sql`${ofFleet(scope, carId)} and b.created_on between ${from} and ${to}`

export interface AnswerGroup {
  /** As stored: some that are `requested` may have expired since. */
  state: BookingState
  count: number
  waitedMs: number
  /** How many were answered before each of `RESPONSE_BAND_ENDS`. */
  within: number[]
}

/** The bookings created in a period, by their state and, if `charted`, by how long they waited. A scan for each state is faster than grouping. */
export const answerGroups = (scope: Scope, slice: Slice, { charted }: { charted: boolean }): RawBuilder<AnswerGroup> => sql`
  select * from unnest(array[${sql.join(BOOKING_STATES.map((state) => sql.lit(state)))}]) states(state) cross join lateral (
    select count(*) as count, coalesce(sum(b.waited_ms), 0) as "waitedMs", array[${charted ? WITHIN_BANDS : sql``}]::int[] as within
    from bookings b where ${createdIn(scope, slice)} and b.state = states.state) counts`

export interface ExpiredSlot {
  /** In epoch milliseconds. */
  start: number
  count: number
  missed: number
}

/** The period's expired requests, recorded as such or not; if `charted`, by the quarter of an hour in which they came. */
export const expiredSlots = (scope: Scope, slice: Slice, { charted }: { charted: boolean }): RawBuilder<ExpiredSlot> => sql`
  select ${charted ? SLOT_START : sql`0`} as start, count(*) as count, sum(${NET}) as missed
  from ${withLapsed(['expired'], scope.clock)} b where ${createdIn(scope, slice)} group by 1`

export const topRejectReasons = (scope: Scope, slice: Slice): RawBuilder<{ reason: string, count: number }> => sql`
  select min(reason collate "C") as reason, sum(count) as count
  from (select b.reject_reason as reason, count(*) as count from bookings b where ${createdIn(scope, slice)} and b.state = 'rejected' group by 1) given
  group by lower(reason) order by 2 desc, 1 limit ${sql.lit(MOST_REASONS)}`
