import type { DayEarnings, DayRange, LiveSum, NetSum, PeriodRecords, UnitEarnings } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { type NextField, packRows, unpackRows } from '../../database/packed'
import { type Asked, dueIn, earnedIn, type Fleet, NET, noShow, ofFleet } from './slice'

export const earningsIn = (asked: Fleet & DayRange): RawBuilder<number> =>
  sql`(select coalesce(sum(${NET}), 0) from bookings b where ${earnedIn(asked)})`

/**
 * Packed rows, each of one day or of one unit, from one scan. A booking's own unit and readings are those of its last
 * hold.
 */
export const earningsByDayAndUnit = (asked: Asked): RawBuilder<string> => packRows(sql`
  select concat(b.returned_on, ' ', b.car_unit_id, ' ', sum(${NET}), ' ', sum(b.platform_fee), ' ', count(*), ' ',
    sum(b.billed_days), ' ', sum(b.odometer_in - b.odometer_out))
  from bookings b where ${earnedIn(asked)} group by grouping sets (b.returned_on, b.car_unit_id)`)

const readEarnings = (next: NextField): DayEarnings & UnitEarnings => ({
  day: next(),
  id: next(),
  earnings: Number(next()),
  fees: Number(next()),
  rentals: Number(next()),
  billed_days: Number(next()),
  kilometres: Number(next()),
})

export const splitEarnings = (text: string): Pick<PeriodRecords, 'dayEarnings' | 'unitEarnings'> => {
  const rows = unpackRows(text, readEarnings)
  return { dayEarnings: rows.filter((row) => row.day), unitEarnings: rows.filter((row) => row.id) }
}

/**
 * For each unit, what the period's returned bookings drove on it before they were swapped off it. The search starts
 * from the holds that follow a swap, which are few. A hold that ends at midnight has the day before as its last.
 */
export const kilometresBeforeSwaps = (
  { businessId, from, to }: Asked,
): RawBuilder<{ id: string, kilometres: number }> => sql`
  select h.car_unit_id as id, sum(h.odometer_in - h.odometer_out) as kilometres
  from (
    select booking_id, max(position) as last_position from holds
    where business_id = ${businessId} and position > 0 and last_day >= ${from}::date - 1 group by 1) swapped
  cross join lateral (
    select from bookings b
    where b.id = swapped.booking_id and ${earnedIn({ businessId, from, to })} offset 0) earned
  join holds h on h.booking_id = swapped.booking_id and h.position < swapped.last_position
  group by 1`

const NET_SUM = sql`count(*) as count, coalesce(sum(${NET}), 0) as net`

export const directEarnings = (asked: Asked): RawBuilder<NetSum> => sql`
  select ${NET_SUM} from bookings b where ${earnedIn(asked)} and b.source = 'direct'`

/** The returned bookings whose booked end is in the period, whenever they came back. */
export const returnedAndDue = (asked: Asked): RawBuilder<NetSum> => sql`
  select ${NET_SUM} from bookings b
  where ${ofFleet(asked)} and b.state = 'returned' and ${dueIn(asked)}`

/** All the bookings that are accepted or out. */
export const liveBookings = (asked: Asked): RawBuilder<LiveSum> => sql`
  select ${noShow(asked.now)} as "isNoShow", ${dueIn(asked)} as "isDue", ${NET_SUM}
  from bookings b where ${ofFleet(asked)} and (b.state = 'accepted' or b.state = 'picked_up')
  group by 1, 2`
