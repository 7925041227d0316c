import { ANSWER_WINDOW_MS, type Clock, daysTouched, quote, type Span, type Tariff } from '@rental/rules'
import { iso } from '../../utils/time'
import type { BookingRow } from './view'

type Terms = Pick<BookingRow,
  'start_at' | 'end_at' | 'first_day' | 'last_day' | 'billed_days' | 'daily_price' | 'driver_price' | 'total' | 'platform_fee' | 'created_at' | 'created_on' | 'expires_at'>

/** The columns that are settled once and for all when a booking is requested. */
export const requestTerms = (span: Span, tariff: Tariff, { now, today, zone }: Omit<Clock, 'endOfToday'>): Terms => {
  const touched = daysTouched(span, zone)
  const price = quote(span, zone, tariff)
  return {
    start_at: iso(span.start),
    end_at: iso(span.end),
    first_day: touched.from,
    last_day: touched.to,
    billed_days: price.days,
    daily_price: tariff.dailyPrice,
    driver_price: tariff.driverPrice,
    total: price.total,
    platform_fee: price.platformFee,
    created_at: iso(now),
    created_on: today,
    expires_at: iso(now + ANSWER_WINDOW_MS),
  }
}
