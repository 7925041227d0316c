import { addDays, type Day, DAY_MS, dayCount, daysBetween, eachDay, MINUTE_MS, runsOf } from './days'
import { dayOf, type Span, wallClock } from './zones'

/** All amounts are whole minor units. */
export interface Tariff {
  dailyPrice: number
  /** A date's own price, where it has one. It replaces `dailyPrice`. */
  priceOn?: (date: Day) => number | null | undefined
  /** The extra per day; 0 without a driver. */
  driverPrice: number
  /** At most two decimals. */
  feePercent: number
}

/** A run of billed days at one price, without the driver. */
export interface PriceLine {
  from: Day
  days: number
  daily_price: number
}

export interface Quote {
  days: number
  lines: PriceLine[]
  /** The first day's price. */
  dailyPrice: number
  total: number
  platformFee: number
}

/**
 * The days that a rental is charged for. They are counted on the wall clock, so 10:00 to 10:00 across a clock change
 * is one day, and in whole minutes, so stray milliseconds do not cost a day.
 */
export const billedDays = ({ start, end }: Span, zone: string): number => {
  const minutes = Math.floor((wallClock(end, zone) - wallClock(start, zone)) / MINUTE_MS)
  return Math.max(1, Math.ceil(minutes * MINUTE_MS / DAY_MS))
}

/** A percentage of an amount, rounded half up. Whole numbers throughout, so that no float error can tip a half. */
export const percentOf = (amount: number, percent: number): number =>
  Math.floor((amount * Math.round(percent * 100) + 5000) / 10_000)

export const platformFee = percentOf

const priceLines = (dates: Day[], { dailyPrice, priceOn }: Tariff): PriceLine[] => {
  const priced = dates.map((date) => ({ date, price: priceOn?.(date) ?? dailyPrice }))
  return runsOf(priced, ({ price }) => price)
    .map((run) => ({ from: run.from, days: dayCount(run), daily_price: run.first.price }))
}

export const totalOfLines = (lines: PriceLine[], driverPrice: number): number =>
  lines.reduce((sum, line) => sum + line.days * (line.daily_price + driverPrice), 0)

/** What a rental costs. Billed day n takes the price of the start's date + n − 1. */
export const quote = (span: Span, zone: string, tariff: Tariff): Quote => {
  const days = billedDays(span, zone)
  const from = dayOf(span.start, zone)
  const lines = priceLines(eachDay({ from, to: addDays(from, days - 1) }), tariff)
  const total = totalOfLines(lines, tariff.driverPrice)
  return {
    days,
    lines,
    dailyPrice: lines[0]?.daily_price ?? tariff.dailyPrice,
    total,
    platformFee: platformFee(total, tariff.feePercent),
  }
}

/** The tariff for a booking's new dates: a date that it is already billed for keeps its price. */
export const keepingPrices = (tariff: Tariff, agreed: PriceLine[]): Tariff => ({
  ...tariff,
  priceOn: (date) => {
    const line = agreed.find(({ from, days }) => date >= from && daysBetween(from, date) < days)
    return line?.daily_price ?? tariff.priceOn?.(date)
  },
})

/** A total that the owner named changes only by the days added or removed, and never falls below 0. */
export const totalAfterChange = (total: number, listBefore: number, listAfter: number): number =>
  Math.max(0, total + listAfter - listBefore)

/** What the business keeps of a booking. */
export const netOf = (booking: { total: number, platform_fee: number }): number => booking.total - booking.platform_fee
