import { DAY_MS } from './days'
import { type Span, wallClock } from './zones'

/** All amounts are whole minor units. */
export interface Tariff {
  dailyPrice: number
  /** The extra per day; 0 without a driver. */
  driverPrice: number
  /** At most two decimals. */
  feePercent: number
}

export interface Quote {
  days: number
  total: number
  platformFee: number
}

/** Counted on the wall clock, so 10:00 to 10:00 across a clock change is one day. */
export const billedDays = ({ start, end }: Span, zone: string): number =>
  Math.max(1, Math.ceil((wallClock(end, zone) - wallClock(start, zone)) / DAY_MS))

/** Rounded half up, in whole numbers throughout so that no float error can tip a half. */
export const platformFee = (total: number, percent: number): number =>
  Math.floor((total * Math.round(percent * 100) + 5000) / 10_000)

export const quote = (span: Span, zone: string, tariff: Tariff): Quote => {
  const days = billedDays(span, zone)
  const total = days * (tariff.dailyPrice + tariff.driverPrice)
  return { days, total, platformFee: platformFee(total, tariff.feePercent) }
}

/** What the business keeps of a booking. */
export const netOf = (booking: { total: number, platform_fee: number }): number => booking.total - booking.platform_fee
