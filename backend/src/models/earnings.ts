import type { Day, DayRange } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { iso } from '../utils/time'
import type { Scope } from './scope'

/** What statistics are asked about: some days, of one model or of the whole fleet. */
export interface Slice extends DayRange {
  carId?: string
}

/** What the business keeps of `bookings as b`. */
export const NET = sql<number>`(b.total - b.platform_fee)`

/** A condition on `bookings as b`. */
export const ofFleet = ({ businessId }: Scope, carId?: string): RawBuilder<boolean> =>
  sql`b.business_id = ${businessId} ${carId ? sql`and b.car_model_id = ${carId}` : sql``}`

/** The bookings that earned in these days. Home, Statistics and the export all take this one condition. */
export const earnedIn = (scope: Scope, { from, to, carId }: Slice): RawBuilder<boolean> =>
  sql`${ofFleet(scope, carId)} and b.state = 'returned' and b.returned_on between ${from} and ${to}`

export const sumEarnings = async (scope: Scope, range: DayRange): Promise<number> => {
  const { earnings } = await scope.db.selectFrom('bookings as b').select(sql<number>`coalesce(sum(${NET}), 0)`.as('earnings'))
    .where(earnedIn(scope, range)).executeTakeFirstOrThrow()
  return earnings
}

export interface DayEarnings {
  day: Day
  earnings: number
  fees: number
  rentals: number
  billed_days: number
}

/** Days with no return have no row. */
export const earningsByDay = async (scope: Scope, slice: Slice): Promise<DayEarnings[]> => (await sql<DayEarnings>`
  select b.returned_on as day, sum(${NET}) as earnings, sum(b.platform_fee) as fees, count(*) as rentals, sum(b.billed_days) as billed_days
  from bookings b where ${earnedIn(scope, slice)} group by 1`.execute(scope.db)).rows

export interface UnitEarnings {
  earnings: number
  rentals: number
  kilometres: number
}

export const earningsByUnit = async (scope: Scope, slice: Slice): Promise<Map<string, UnitEarnings>> => {
  const { rows } = await sql<UnitEarnings & { id: string }>`
    select b.car_unit_id as id, sum(${NET}) as earnings, count(*) as rentals, sum(b.odometer_in - b.odometer_out) as kilometres
    from bookings b where ${earnedIn(scope, slice)} group by 1`.execute(scope.db)
  return new Map(rows.map(({ id, ...earned }) => [id, earned]))
}

export interface Upcoming {
  upcoming_earnings: number
  upcoming_bookings: number
  no_shows: number
}

/** An overdue car still counts, since it earns when it comes back. A no-show can no longer be picked up, so it never will. */
export const readUpcoming = (scope: Scope, carId?: string): Promise<Upcoming> => {
  const noShow = sql`(b.state = 'accepted' and b.end_at <= ${iso(scope.clock.now)})`
  return scope.db.selectFrom('bookings as b').select([
    sql<number>`coalesce(sum(${NET}) filter (where not ${noShow}), 0)`.as('upcoming_earnings'),
    sql<number>`count(*) filter (where not ${noShow})`.as('upcoming_bookings'),
    sql<number>`count(*) filter (where ${noShow})`.as('no_shows'),
  ]).where(ofFleet(scope, carId)).where(sql<boolean>`(b.state = 'accepted' or b.state = 'picked_up')`).executeTakeFirstOrThrow()
}
