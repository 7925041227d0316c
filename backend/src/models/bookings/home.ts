import type { Booking, Home } from '@rental/contract'
import { addDays, type Day, startOfDay } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { prepared } from '../../database/prepared'
import { iso } from '../../utils/time'
import type { Scope } from '../scope'
import { notEndedBefore } from '../stock/stock'
import { pendingAt } from './states'
import { type BookingView, summaries, toBooking } from './view'

type Lists = Pick<Home, 'requests' | 'changes' | 'overdue' | 'at_risk' | 'pickups' | 'returns' | 'tomorrow'>

interface Moment {
  businessId: string
  now: string
  today: Day
  endOfToday: string
  endOfTomorrow: string
  limit: number
}

/** The bookings `b` that pass, each with the time by which its list is ordered. */
const due = ({ businessId }: Moment, time: string, condition: RawBuilder<unknown>): RawBuilder<unknown> =>
  sql`select b.id, ${sql.ref(time)} as due_at from bookings b where b.business_id = ${businessId} and ${condition}`

const startsIn = (moment: Moment, from: string, to: string): RawBuilder<unknown> =>
  due(moment, 'b.start_at', sql`b.state = 'accepted' and b.start_at >= ${from} and b.start_at < ${to}`)

const endsIn = (moment: Moment, from: string, to: string): RawBuilder<unknown> =>
  due(moment, 'b.end_at', sql`b.state = 'picked_up' and b.end_at > ${from} and b.end_at <= ${to}`)

/**
 * The accepted bookings that the rule may find at risk: those near a block of their unit, or soon due on an overdue one.
 * It starts from the blocks and the overdue cars, which are few. `offset 0` holds the database to that order.
 */
const maybeAtRisk = ({ businessId, now, today }: Moment): RawBuilder<unknown> => sql`
  select distinct h.booking_id as id, h.from_at as due_at from (
    select car_unit_id, greatest(first_day, ${today}::date) as first_day, coalesce(last_day, 'infinity') as last_day
    from unit_blocks k where business_id = ${businessId} and ${notEndedBefore(today)}
    union all
    select car_unit_id, ${today}::date, ${today}::date + 1
    from bookings where business_id = ${businessId} and state = 'picked_up' and end_at <= ${now}
  ) gone cross join lateral (
    select booking_id, from_at from holds
    where car_unit_id = gone.car_unit_id and state = 'accepted' and last_day >= gone.first_day and first_day <= gone.last_day
    offset 0) h`

const listed = (name: keyof Lists, rows: RawBuilder<unknown>, limit?: number): RawBuilder<unknown> => sql`
  select * from (
    select ${sql.lit(name)} as list, id, due_at, row_number() over (order by due_at, id) as rank, count(*) over () as full_length
    from (${rows}) due) ranked
  ${limit === undefined ? sql`` : sql`where rank <= ${limit}`}`

const readLists = prepared((moment: Moment) => {
  const { now, today, endOfToday, endOfTomorrow, limit } = moment
  const tomorrow = sql`${startsIn(moment, endOfToday, endOfTomorrow)} union all ${endsIn(moment, endOfToday, endOfTomorrow)}`
  const lists = [
    listed('requests', due(moment, 'b.expires_at', pendingAt(now))),
    listed('changes', due(moment, 'b.change_expires_at', sql`b.change_state = 'pending' and b.change_expires_at > ${now}`)),
    listed('overdue', endsIn(moment, '-infinity', now)),
    listed('at_risk', maybeAtRisk(moment)),
    listed('pickups', startsIn(moment, '-infinity', endOfToday), limit),
    listed('returns', endsIn(moment, now, endOfToday), limit),
    listed('tomorrow', tomorrow, limit),
  ]
  return sql<BookingView & { list: keyof Lists, rank: number, full_length: number }>`
    select due.list, due.rank, due.full_length, b.*, ${sql.join(summaries(today))}
    from (${sql.join(lists, sql` union all `)}) due cross join lateral (select * from bookings where id = due.id offset 0) b`
})

/** Home's lists, each in order of what is due next. `limit` cuts the three lists of handovers. */
export const loadHomeLists = async ({ db, businessId, clock }: Scope, limit = Number.MAX_SAFE_INTEGER): Promise<Lists & Pick<Home, 'counts'>> => {
  const rows = await readLists(db, {
    businessId,
    limit,
    now: iso(clock.now),
    today: clock.today,
    endOfToday: iso(clock.endOfToday),
    endOfTomorrow: iso(startOfDay(addDays(clock.today, 2), clock.zone)),
  })
  rows.sort((a, b) => a.rank - b.rank)
  const list = (name: keyof Lists): Booking[] => rows.filter((row) => row.list === name).map((row) => toBooking(row, clock))
  const count = (name: keyof Lists): number => rows.find((row) => row.list === name)?.full_length ?? 0
  return {
    requests: list('requests'),
    changes: list('changes'),
    overdue: list('overdue'),
    at_risk: list('at_risk').filter((booking) => booking.at_risk),
    pickups: list('pickups'),
    returns: list('returns'),
    tomorrow: list('tomorrow'),
    counts: { pickups: count('pickups'), returns: count('returns'), tomorrow: count('tomorrow') },
  }
}
