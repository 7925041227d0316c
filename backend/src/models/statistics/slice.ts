import { type Clock, type DayRange, spanOfDays } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { iso } from '../../utils/time'
import type { Scope } from '../scope'

// The conditions on `bookings as b` that the figures, the lists behind them and the export share, so that they agree.

/** What statistics are asked about: some days, of one model or of the whole fleet. */
export interface Slice extends DayRange {
  carId?: string
}

/** What the business keeps. */
export const NET = sql<number>`(b.total - b.platform_fee)`

export const ofFleet = ({ businessId }: Pick<Scope, 'businessId'>, carId?: string): RawBuilder<boolean> =>
  sql`b.business_id = ${businessId} ${carId ? sql`and b.car_model_id = ${carId}` : sql``}`

export const earnedIn = (scope: Pick<Scope, 'businessId'>, { from, to, carId }: Slice): RawBuilder<boolean> =>
  sql`${ofFleet(scope, carId)} and b.state = 'returned' and b.returned_on between ${from} and ${to}`

export const createdIn = (scope: Scope, { from, to, carId }: Slice): RawBuilder<boolean> =>
  sql`${ofFleet(scope, carId)} and b.created_on between ${from} and ${to}`

/** Its booked end lies in these days. */
export const dueIn = (range: DayRange, clock: Clock): RawBuilder<boolean> => {
  const { start, end } = spanOfDays(range, clock.zone)
  return sql`(b.end_at >= ${iso(start)} and b.end_at < ${iso(end)})`
}

/** Still `accepted` after its end, so it can no longer be picked up. */
export const noShow = ({ now }: Clock): RawBuilder<boolean> => sql`(b.state = 'accepted' and b.end_at <= ${iso(now)})`
