import { type Day, type DayRange, eachDay, earlierDay, laterDay, runsOf, weekdayOf } from './days'
import { percentOf } from './pricing'
import { type DayTerms, termsInForce, type TermsInForce, type TermsRun, termsSetOn, USUAL_TERMS } from './selling'
import { type StockDay, stockDay, type StockOverride } from './stock'

/** A range, narrowed to some weekdays and some dates if any are given. */
export interface DaySelection extends DayRange {
  weekdays?: number[] | null
  dates?: Day[] | null
}

/** The test of whether a day is among those selected. */
export const isAmong = ({ from, to, weekdays, dates }: DaySelection): ((day: Day) => boolean) => {
  const named = dates && new Set(dates)
  return (day) => day >= from && day <= to
    && (!weekdays || weekdays.includes(weekdayOf(day)))
    && (!named || named.has(day))
}

export const editedDays = (selection: DaySelection): Day[] => eachDay(selection).filter(isAmong(selection))

/** What an edit does to each of its days. A field that is left out stays as it is, and null clears one. */
export interface DayEdit {
  /** `all` lifts the limit. Null lifts it and removes the note. */
  open_units?: number | 'all' | null
  /** Closed days keep their limit of 0. */
  keep_closed?: boolean
  note?: string | null
  daily_price?: number | null
  /** Sets the price to the model's own, raised or lowered by this much. */
  price_percent?: number | null
  min_days?: number | null
  handover?: boolean
}

export const editsLimit = (edit: DayEdit): boolean => edit.open_units !== undefined || edit.note !== undefined

export const editsTerms = (edit: DayEdit): boolean =>
  [edit.daily_price, edit.price_percent, edit.min_days, edit.handover].some((value) => value !== undefined)

export type DayLimit = Omit<StockOverride, 'date'>

export const NO_LIMIT: DayLimit = { openUnits: null, note: null }

const named = <Value>(value: Value | undefined, present: Value): Value => (value === undefined ? present : value)

export const editedLimit = (before: DayLimit, { open_units, keep_closed, note }: DayEdit): DayLimit => {
  const staysClosed = keep_closed === true && before.openUnits === 0
  return {
    openUnits: staysClosed ? 0 : named(open_units === 'all' ? null : open_units, before.openUnits),
    note: open_units === null ? null : named(note, before.note),
  }
}

/** A price raised by a percentage, or lowered by a negative one, rounded half up. */
export const changedByPercent = (price: number, percent: number): number => percentOf(price, 100 + percent)

export const editedTerms = (before: DayTerms, edit: DayEdit, basePrice: number): DayTerms => {
  const { price_percent: percent } = edit
  const price = typeof percent === 'number' ? changedByPercent(basePrice, percent) : named(percent, edit.daily_price)
  return {
    dailyPrice: named(price, before.dailyPrice),
    minDays: named(edit.min_days === 1 ? null : edit.min_days, before.minDays),
    handover: edit.handover ?? before.handover,
  }
}

const termsKey = ({ dailyPrice, minDays, handover }: DayTerms): string => `${dailyPrice} ${minDays} ${handover}`

const USUAL_KEY = termsKey(USUAL_TERMS)

/** A model's runs after some dates, which are in order, have taken new terms. Days on the usual terms need no run. */
export const withTerms = (
  runs: TermsRun[],
  dates: Day[],
  change: (before: DayTerms, date: Day) => DayTerms,
): TermsRun[] => {
  const [firstDate, lastDate] = [dates[0], dates.at(-1)]
  if (!firstDate || !lastDate) {
    return runs
  }
  const changed = new Set(dates)
  const reach = {
    from: earlierDay(runs[0]?.from ?? firstDate, firstDate),
    to: laterDay(runs.at(-1)?.to ?? lastDate, lastDate),
  }
  const days = eachDay(reach).map((date) => {
    const before = termsSetOn(runs, date)
    const terms = changed.has(date) ? change(before, date) : before
    return { date, terms, key: termsKey(terms) }
  })
  return runsOf(days, ({ key }) => key)
    .filter(({ first }) => first.key !== USUAL_KEY)
    .map(({ from, to, first }) => {
      const { dailyPrice, minDays, handover } = first.terms
      return { from, to, dailyPrice, minDays, handover }
    })
}

/** A day's terms on a calendar. */
export interface CalendarTerms extends TermsInForce {
  /** The price that is set for this date, if any. */
  price_override: number | null
}

export const calendarTerms = (terms: DayTerms, basePrice: number): CalendarTerms =>
  Object.assign(termsInForce(terms, basePrice), { price_override: terms.dailyPrice })

/** A calendar's day as it would be after an edit. It is the same object if the edit changes nothing. */
export const previewDay = <Shown extends StockDay & CalendarTerms>(
  day: Shown,
  edit: DayEdit,
  basePrice: number,
): Shown => {
  const limit = editedLimit({ openUnits: day.override, note: day.note }, edit)
  const minDays = day.min_days > 1 ? day.min_days : null
  const present = { dailyPrice: day.price_override, minDays, handover: day.handover }
  const terms = editedTerms(present, edit, basePrice)
  const isSame = limit.openUnits === day.override && limit.note === day.note && termsKey(terms) === termsKey(present)
  return isSame
    ? day
    : { ...day, ...stockDay(day.date, day.in_service, day.booked, limit), ...calendarTerms(terms, basePrice) }
}
