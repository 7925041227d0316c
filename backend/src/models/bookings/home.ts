import type { Home } from '@rental/contract'
import { addDays, type Day, lastDayAtRisk, monthOf, startOfDay } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { prepared } from '../../database/prepared'
import { found } from '../../utils/errors'
import { iso } from '../../utils/time'
import { unreadConversations } from '../chat/conversations'
import type { Scope } from '../scope'
import { earningsIn } from '../statistics/earnings'
import { notEndedBefore } from '../stock/stock'
import { packedRow, unpackRow } from './packedRow'
import { pendingAt } from './states'
import { toBooking } from './view'

type Figures = Pick<Home, 'counts' | 'unread_chats' | 'month_earnings'>
type Lists = Omit<Home, keyof Figures>
type Rows = RawBuilder<unknown>

interface Moment {
  businessId: string
  now: string
  today: Day
  lastDayAtRisk: Day
  endOfToday: string
  endOfTomorrow: string
  monthFrom: Day
  monthTo: Day
  limit: number | null
}

/** The bookings `b` that pass, each with the time by which its list is ordered. */
const due = ({ businessId }: Moment, time: string, condition: Rows): Rows =>
  sql`select b.id, ${sql.ref(time)} as due_at from bookings b where b.business_id = ${businessId} and ${condition}`

const startsIn = (moment: Moment, from: string, to: string): Rows =>
  due(moment, 'b.start_at', sql`b.state = 'accepted' and b.start_at >= ${from} and b.start_at < ${to}`)

const endsIn = (moment: Moment, from: string, to: string): Rows =>
  due(moment, 'b.end_at', sql`b.state = 'picked_up' and b.end_at > ${from} and b.end_at <= ${to}`)

/**
 * The accepted bookings that the rule may find at risk: those near a block of their unit, or soon due on an overdue
 * one. It starts from the blocks and the overdue cars, which are few. `offset 0` holds the database to that order,
 * and to the index that has the days.
 */
const maybeAtRisk = ({ businessId, now, today, lastDayAtRisk }: Moment): Rows => sql`
  select distinct h.booking_id as id, h.from_at as due_at from (
    select car_model_id, car_unit_id,
      greatest(first_day, ${today}::date) as first_day, coalesce(last_day, 'infinity') as last_day
    from unit_blocks k where business_id = ${businessId} and ${notEndedBefore(today)}
    union all
    select car_model_id, car_unit_id, ${today}::date, ${lastDayAtRisk}::date
    from bookings where business_id = ${businessId} and state = 'picked_up' and end_at <= ${now}
  ) gone cross join lateral (
    select booking_id, from_at from holds
    where car_model_id = gone.car_model_id and car_unit_id = gone.car_unit_id and state = 'accepted'
      and last_day >= gone.first_day and first_day <= gone.last_day offset 0) h`

/** The three lists that a limit cuts. */
const handovers = (moment: Moment): Record<keyof Home['counts'], Rows> => {
  const { now, endOfToday, endOfTomorrow } = moment
  return {
    pickups: startsIn(moment, '-infinity', endOfToday),
    returns: endsIn(moment, now, endOfToday),
    tomorrow: sql`
      ${startsIn(moment, endOfToday, endOfTomorrow)} union all ${endsIn(moment, endOfToday, endOfTomorrow)}`,
  }
}

const wholeLists = (moment: Moment): Partial<Record<keyof Lists, Rows>> => {
  const { now } = moment
  return {
    requests: due(moment, 'b.expires_at', pendingAt(now)),
    changes: due(moment, 'b.change_expires_at', sql`b.change_state = 'pending' and b.change_expires_at > ${now}`),
    overdue: endsIn(moment, '-infinity', now),
    at_risk: sql`table maybe_at_risk`,
  }
}

const listed = (lists: Record<string, Rows>, limit: Rows): Rows[] => Object.entries(lists).map(([name, rows]) => sql`(
  select ${sql.lit(name)} as list, id, row_number() over (order by due_at, id) as rank
  from (${rows}) due order by due_at, id limit ${limit})`)

const figures = (moment: Moment): RawBuilder<Figures> => {
  const { businessId, monthFrom, monthTo } = moment
  const counts = Object.entries(handovers(moment))
    .map(([name, rows]) => sql`${sql.lit(name)}, (select count(*) from (${rows}) due)`)
  return sql`json_build_object(
    'counts', json_build_object(${sql.join(counts)}),
    'unread_chats', ${unreadConversations(businessId)},
    'month_earnings', ${earningsIn({ businessId, from: monthFrom, to: monthTo })})`
}

/** A row for each listed booking, and one with no list for the figures. So all of Home is of one instant. */
const readHome = prepared((moment: Moment) => {
  // As a subquery, the limit does not make the database plan each call anew.
  const cut = listed(handovers(moment), sql`(select ${moment.limit}::int)`)
  const lists = sql.join([...listed(wholeLists(moment), sql`all`), ...cut], sql` union all `)
  return sql<{ list: keyof Lists | null, rank: number, packed: string }>`
    with maybe_at_risk as (${maybeAtRisk(moment)})
    select due.list, due.rank, ${packedRow(moment.today, sql`b.id in (select id from maybe_at_risk)`)} as packed
    from (${lists}) due cross join lateral (select * from bookings where id = due.id offset 0) b
    union all select null, 0, ${figures(moment)}::text`
})

/** Home's figures, and its lists in order of what is due next. `limit` cuts the three lists of handovers. */
export const loadHome = async ({ db, businessId, clock }: Scope, limit: number | null = null): Promise<Home> => {
  const month = monthOf(clock.today)
  const moment: Moment = {
    businessId,
    limit,
    now: iso(clock.now),
    today: clock.today,
    lastDayAtRisk: lastDayAtRisk(clock),
    endOfToday: iso(clock.endOfToday),
    endOfTomorrow: iso(startOfDay(addDays(clock.today, 2), clock.zone)),
    monthFrom: month.from,
    monthTo: month.to,
  }
  const rows = (await readHome(db, moment)).sort((a, b) => a.rank - b.rank)
  const lists: Lists = { requests: [], changes: [], overdue: [], at_risk: [], pickups: [], returns: [], tomorrow: [] }
  for (const row of rows) {
    if (row.list) {
      lists[row.list].push(toBooking(unpackRow(row), clock))
    }
  }
  lists.at_risk = lists.at_risk.filter((booking) => booking.at_risk)
  return Object.assign(lists, JSON.parse(found(rows.find((row) => !row.list)).packed) as Figures)
}
