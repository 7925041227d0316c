import { type Day, DAY_MS, type DayRange, MINUTE_MS } from './days'
import { fits, fullDays, unitOptions, type Want } from './planner'
import type { Stock, StockDay } from './stock'
import { type Clock, daysTouched, endOfDay, type Span, startOfDay } from './zones'

// Whether the marketplace could have a car. The planner decides, as it does for Accept.

const marketplaceWant = (span: Span, zone: string): Want =>
  ({ id: '', ...span, ...daysTouched(span, zone), limit: 'open' })

/** Whether a request for this time could be accepted, plainly or by moving bookings. It needs all the stock ahead. */
export const hasRoomFor = (stock: Stock, span: Span, clock: Clock): boolean =>
  fits(stock, marketplaceWant(span, clock.zone), clock)

/** The days whose live holds can touch this rental, through a turnaround of up to 24 hours. */
export const daysAround = ({ start, end }: Span, zone: string): DayRange =>
  daysTouched({ start: start - DAY_MS, end: end + DAY_MS }, zone)

/**
 * What `hasRoomFor` would say, from only the live holds of the `daysAround` the rental. Null where those cannot tell:
 * other bookings would have to move, or a car that has just come back may still be in its turnaround.
 */
export const hasRoomNearby = (stock: Stock, span: Span, clock: Clock): boolean | null => {
  const want = marketplaceWant(span, clock.zone)
  const { turnaroundMinutes } = stock
  const mayFollowReturn = turnaroundMinutes !== null && span.start < clock.now + turnaroundMinutes * MINUTE_MS
  if (!mayFollowReturn && unitOptions(stock, want, clock).length > 0) {
    return true
  }
  return fullDays(stock, want, clock).length > 0 ? false : null
}

/** The first and the last minute that are left of a day. */
const edgesOf = (date: Day, { now, zone }: Clock): Span[] => {
  const first = Math.max(now, startOfDay(date, zone))
  const end = endOfDay(date, zone)
  return [{ start: first, end: Math.min(end, first + MINUTE_MS) }, { start: Math.max(first, end - MINUTE_MS), end }]
}

/**
 * Whether a date picker should offer a day. With a turnaround, a day with no unit free is still offered if a rental
 * could end early on it or start late. It needs all the stock ahead.
 */
export const isDayOffered = (stock: Stock, { date, open, free }: StockDay, clock: Clock): boolean => {
  if (date < clock.today || open === 0) {
    return false
  }
  return free > 0
    || (stock.turnaroundMinutes !== null && edgesOf(date, clock).some((edge) => hasRoomFor(stock, edge, clock)))
}
