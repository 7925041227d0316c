import type { CalendarDay } from '@rental/contract'
import { addDays, type Day, type StockDay, weekdayOf } from '@rental/rules'

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7]

/** A day that falls on this weekday, to get its name from. */
export const dayOnWeekday = (weekday: number): Day => addDays('2023-12-31', weekday)

export const CALENDAR_VIEWS = ['stock', 'prices'] as const
export type CalendarView = (typeof CALENDAR_VIEWS)[number]

export type DayState = 'short' | 'closed' | 'offRoad' | 'soldOut'

/** Why a day has nothing free; null while it has. */
export const stateOf = ({ free, short, open, in_service, override }: StockDay): DayState | null => {
  if (free > 0) {
    return null
  }
  if (short > 0) {
    return 'short'
  }
  if (open > 0) {
    return 'soldOut'
  }
  return in_service === 0 && override !== 0 ? 'offRoad' : 'closed'
}

/** Rows from Monday to Sunday, with gaps before the first day and after the last. */
export const inWeeks = (days: CalendarDay[]): (CalendarDay | undefined)[][] => {
  const lead = days[0] ? weekdayOf(days[0].date) - 1 : 0
  return Array.from({ length: Math.ceil((lead + days.length) / 7) }, (_, week) =>
    WEEKDAYS.map((weekday) => days[week * 7 + weekday - 1 - lead]))
}

/** One model's days. */
export interface NamedCalendar {
  id: string
  /** Only where there are several. */
  name?: string
  base_price: number
  days: CalendarDay[]
}

const SUMMED = ['in_service', 'open', 'booked', 'free', 'short', 'requests'] as const

/** The figures of both days added up, with the lower price and the stricter rules. */
const together = (a: CalendarDay, b: CalendarDay): CalendarDay => {
  const total = {
    ...a,
    override: null,
    note: null,
    daily_price: Math.min(a.daily_price, b.daily_price),
    price_override: a.price_override ?? b.price_override,
    min_days: Math.max(a.min_days, b.min_days),
    handover: a.handover && b.handover,
  }
  SUMMED.forEach((figure) => (total[figure] += b[figure]))
  return total
}

/** Several models' calendars of the same days, as one. */
export const totalDays = ([first, ...others]: NamedCalendar[]): CalendarDay[] =>
  first?.days.map((day, index) => others.reduce((total, { days }) => together(total, days[index] ?? day), day)) ?? []

/** Whether the day has a rule of its own or, among prices, a price of its own. */
export const hasTerms = (day: CalendarDay, view: CalendarView): boolean =>
  day.min_days > 1 || !day.handover || (view === 'prices' && day.price_override !== null)
