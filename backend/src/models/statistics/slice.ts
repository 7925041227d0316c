import { clockChangesIn, type Day, type DayRange, spanOfDays } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { iso } from '../../utils/time'
import type { Scope } from '../scope'

// The conditions on `bookings as b` that the figures, the lists behind them and the export share, so that they agree.

/** What statistics are asked about: some days, of one model or of the whole fleet. */
export interface Slice extends DayRange {
  carId?: string
  /** An earlier day from which its stock is to be read, so that one read also serves the compared period. */
  stockFrom?: Day
}

/** A slice of one business, with every value that a statement about it needs. */
export interface Asked extends Slice {
  businessId: string
  today: Day
  stockFrom: Day
  now: string
  /** The first instant of its days, and the one after them. */
  start: string
  end: string
  /** When the zone's clocks change in those days, and their lead on UTC before, between and after. */
  clockChanges: string[]
  leadsMs: number[]
}

export const askedOf = ({ businessId, clock }: Scope, { from, to, carId, stockFrom = from }: Slice): Asked => {
  const span = spanOfDays({ from, to }, clock.zone)
  const { instants, leadsMs } = clockChangesIn(span, clock.zone)
  return {
    businessId,
    carId,
    from,
    to,
    today: clock.today,
    stockFrom,
    now: iso(clock.now),
    start: iso(span.start),
    end: iso(span.end),
    clockChanges: instants.map(iso),
    leadsMs,
  }
}

export type Fleet = Pick<Asked, 'businessId' | 'carId'>

/** What the business keeps. */
export const NET = sql<number>`(b.total - b.platform_fee)`

export const ofFleet = ({ businessId, carId }: Fleet): RawBuilder<boolean> =>
  sql`b.business_id = ${businessId} ${carId ? sql`and b.car_model_id = ${carId}` : sql``}`

export const earnedIn = (asked: Fleet & DayRange): RawBuilder<boolean> =>
  sql`${ofFleet(asked)} and b.state = 'returned' and b.returned_on between ${asked.from} and ${asked.to}`

export const createdIn = (asked: Asked): RawBuilder<boolean> =>
  sql`${ofFleet(asked)} and b.created_on between ${asked.from} and ${asked.to}`

/** Its booked end lies in these days. */
export const dueIn = ({ start, end }: Asked): RawBuilder<boolean> => sql`(b.end_at >= ${start} and b.end_at < ${end})`

/** Still `accepted` after its end, so it can no longer be picked up. */
export const noShow = (now: string): RawBuilder<boolean> => sql`(b.state = 'accepted' and b.end_at <= ${now})`
