import {
  ANSWER_WINDOW_MS, type Clock, daysTouched, keepingPrices, listTariff, quote, type SellingTerms, type Span,
  type Tariff, totalOfLines,
} from '@rental/rules'
import type { BookingRow, PricedDates } from '../../database/bookingTables'
import { iso } from '../../utils/time'
import { priceLinesOf } from './view'

const dateColumns = (span: Span, zone: string): Pick<PricedDates, 'start_at' | 'end_at' | 'first_day' | 'last_day'> => {
  const { from, to } = daysTouched(span, zone)
  return { start_at: iso(span.start), end_at: iso(span.end), first_day: from, last_day: to }
}

/** The columns that say when a booking is, and what that costs at this tariff. */
export const pricedDates = (span: Span, tariff: Tariff, zone: string): PricedDates => {
  const price = quote(span, zone, tariff)
  return {
    ...dateColumns(span, zone),
    billed_days: price.days,
    daily_price: price.dailyPrice,
    price_lines: price.lines.length > 1 ? price.lines : null,
    total: price.total,
    platform_fee: price.platformFee,
  }
}

/**
 * A direct booking's new dates at their list price: a date that it is billed for keeps its price, as does the driver.
 */
export const repriced = (booking: BookingRow, span: Span, selling: SellingTerms, zone: string): PricedDates => {
  const today = listTariff(selling, { driverPrice: booking.driver_price, feePercent: 0 })
  return pricedDates(span, keepingPrices(today, priceLinesOf(booking)), zone)
}

/**
 * A booking's new dates at its present price.
 * The lines are written out, since they no longer follow from its first day.
 */
export const bookedDates = (booking: BookingRow, span: Span, zone: string): Partial<PricedDates> =>
  ({ ...dateColumns(span, zone), price_lines: priceLinesOf(booking) })

/** What a booking's billed days come to, whatever total was named for it. */
export const listTotalOf = (booking: BookingRow): number => totalOfLines(priceLinesOf(booking), booking.driver_price)

type Terms = PricedDates & Pick<BookingRow, 'driver_price' | 'created_at' | 'created_on' | 'expires_at'>

/** The columns that are settled when a booking is made. */
export const requestTerms = (span: Span, tariff: Tariff, { now, today, zone }: Omit<Clock, 'endOfToday'>): Terms => ({
  ...pricedDates(span, tariff, zone),
  driver_price: tariff.driverPrice,
  created_at: iso(now),
  created_on: today,
  expires_at: iso(now + ANSWER_WINDOW_MS),
})
