import { addDays, type BookingState, MINUTE_MS, RESPONSE_BAND_ENDS, startOfDay } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { iso } from '../utils/time'
import { inStates } from './bookingStates'
import { NET, ofFleet, type Slice } from './earnings'
import type { Scope } from './scope'

const MOST_REASONS = 5

/** Every zone's hours begin on a quarter of a UTC hour. */
const SLOT_MS = 15 * MINUTE_MS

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

/** The bookings created in a period, by their state and by how long they waited for an answer. */
export const answerGroups = async (scope: Scope, slice: Slice): Promise<AnswerGroup[]> => (await sql<AnswerGroup>`
  select b.state, width_bucket(b.responded_at - b.created_at, ${BAND_ENDS}) as band, count(*) as count,
    coalesce(extract(epoch from sum(b.responded_at - b.created_at)), 0) as seconds
  from bookings b where ${createdIn(scope, slice)} group by 1, 2`.execute(scope.db)).rows

export interface ExpiredSlot {
  /** In epoch milliseconds. */
  start: number
  count: number
  missed: number
}

/** The period's expired requests, recorded as such or not, by the quarter of an hour in which they came. */
export const expiredSlots = async (scope: Scope, slice: Slice): Promise<ExpiredSlot[]> => (await sql<ExpiredSlot>`
  select floor(date_part('epoch', b.created_at) / ${sql.lit(SLOT_MS / 1000)}) * ${sql.lit(SLOT_MS)} as start, count(*) as count, sum(${NET}) as missed
  from bookings b where ${createdIn(scope, slice)} and ${inStates(['expired'], scope.clock)} group by 1`.execute(scope.db)).rows

export const topRejectReasons = async (scope: Scope, slice: Slice): Promise<{ reason: string, count: number }[]> =>
  (await sql<{ reason: string, count: number }>`
    select min(b.reject_reason collate "C") as reason, count(*) as count
    from bookings b where ${createdIn(scope, slice)} and b.state = 'rejected'
    group by lower(b.reject_reason) order by 2 desc, 1 limit ${sql.lit(MOST_REASONS)}`.execute(scope.db)).rows
