import { addDays, type BookingState, RESPONSE_BAND_ENDS, startOfDay } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { iso } from '../utils/time'
import { withLapsed } from './bookingStates'
import { NET, ofFleet, type Slice } from './earnings'
import type { Scope } from './scope'

const MOST_REASONS = 5

/** Every zone's hours begin on a quarter of a UTC hour. */
const SLOT_START = sql`floor(date_part('epoch', b.created_at) / 900)::int8 * 900000`

const WAIT = sql`b.responded_at - b.created_at`

const BAND_ENDS = sql`array[${sql.join(RESPONSE_BAND_ENDS.map((minutes) => sql.lit(`${minutes} minutes`)))}]::interval[]`

const createdIn = (scope: Scope, { from, to, carId }: Slice): RawBuilder<boolean> => sql`${ofFleet(scope, carId)}
  and b.created_at >= ${iso(startOfDay(from, scope.clock.zone))} and b.created_at < ${iso(startOfDay(addDays(to, 1), scope.clock.zone))}`

export interface AnswerGroup {
  /** As stored: some that are `requested` may have expired since. */
  state: BookingState
  /** An index into `RESPONSE_BAND_ENDS`; null for those with no answer. */
  band: number | null
  count: number
  seconds: number
}

/** The bookings created in a period, by their state and, if `charted`, by how long they waited for an answer. */
export const answerGroups = (scope: Scope, slice: Slice, { charted }: { charted: boolean }): RawBuilder<AnswerGroup> => sql`
  select b.state, ${charted ? sql`width_bucket(${WAIT}, ${BAND_ENDS})` : sql`null::int`} as band, count(*) as count,
    coalesce(extract(epoch from sum(${WAIT})), 0) as seconds
  from bookings b where ${createdIn(scope, slice)} group by 1, 2`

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
