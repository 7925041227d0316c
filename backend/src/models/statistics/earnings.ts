import type { Day, DayRange } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { iso } from '../../utils/time'
import type { Scope } from '../scope'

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
export const earningsByDay = (scope: Scope, slice: Slice): RawBuilder<DayEarnings> => sql`
  select b.returned_on as day, sum(${NET}) as earnings, sum(b.platform_fee) as fees, count(*) as rentals, sum(b.billed_days) as billed_days
  from bookings b where ${earnedIn(scope, slice)} group by 1`

export interface UnitEarnings {
  id: string
  earnings: number
  rentals: number
  kilometres: number
}

export const earningsByUnit = (scope: Scope, slice: Slice): RawBuilder<UnitEarnings> => sql`
  select b.car_unit_id as id, sum(${NET}) as earnings, count(*) as rentals, sum(b.odometer_in - b.odometer_out) as kilometres
  from bookings b where ${earnedIn(scope, slice)} group by 1`

/** The bookings that are accepted or out, as no-shows and the rest. An overdue car earns when it comes back; a no-show never will. */
export const liveBookings = (scope: Scope, carId?: string): RawBuilder<{ no_show: boolean, count: number, net: number }> => sql`
  select b.state = 'accepted' and b.end_at <= ${iso(scope.clock.now)} as no_show, count(*) as count, sum(${NET}) as net
  from bookings b where ${ofFleet(scope, carId)} and (b.state = 'accepted' or b.state = 'picked_up') group by 1`
