import { type Day, type DayRange, MINUTE_MS } from './days'
import { billedDays, type Tariff } from './pricing'
import { firstPassing } from './sorted'
import { type Clock, dayOf, type Span, wallClock } from './zones'

/** Local times as `HH:mm`, both included. With `from` after `to`, the hours cross midnight. */
export interface HandoverHours {
  from: string
  to: string
}

/** What the owner has set for one model on one date. */
export interface DayTerms {
  /** Null: the model's own price. */
  dailyPrice: number | null
  /** The fewest billed days of a rental that starts on the date. Null: any length. */
  minDays: number | null
  /** False: no pickup or return on the date. A rental may run through it. */
  handover: boolean
}

export const USUAL_TERMS: DayTerms = { dailyPrice: null, minDays: null, handover: true }

/** Days on which a model has the same terms. A year of prices is a few of these, where it would be 365 days. */
export interface TermsRun extends DayRange, DayTerms {}

/** What is set for a date. The runs are in order, and do not overlap. */
export const termsSetOn = (runs: TermsRun[], date: Day): DayTerms => {
  const run = runs[firstPassing(runs, ({ to }) => to >= date)]
  return run && run.from <= date ? run : USUAL_TERMS
}

/** All that decides whether the marketplace may ask for one model, and at what price. Stock is tested apart. */
export interface SellingTerms {
  dailyPrice: number
  /** Null: not offered with a driver. */
  driverPrice: number | null
  /** A date that none covers has the usual terms. */
  runs: TermsRun[]
  noticeMinutes: number | null
  handoverHours: HandoverHours | null
}

/** A day's terms as they are in force, and as the API gives them. */
export interface TermsInForce {
  daily_price: number
  min_days: number
  handover: boolean
}

export const termsInForce = ({ dailyPrice, minDays, handover }: DayTerms, basePrice: number): TermsInForce =>
  ({ daily_price: dailyPrice ?? basePrice, min_days: minDays ?? 1, handover })

export const termsOn = ({ runs, dailyPrice }: SellingTerms, date: Day): TermsInForce =>
  termsInForce(termsSetOn(runs, date), dailyPrice)

/** Today's list prices of a model, with the driver's extra and the fee that apply to one booking. */
export const listTariff = (terms: SellingTerms, extras: Pick<Tariff, 'driverPrice' | 'feePercent'>): Tariff => ({
  dailyPrice: terms.dailyPrice,
  priceOn: (date) => termsSetOn(terms.runs, date).dailyPrice,
  ...extras,
})

export const NOT_BOOKABLE_CAUSES = ['min_days', 'no_handover', 'notice', 'hours'] as const
export type NotBookableCause = typeof NOT_BOOKABLE_CAUSES[number]

/** Seconds are dropped, so 20:00:30 is within hours that end at 20:00. */
const isWithinHours = (instant: number, { from, to }: HandoverHours, zone: string): boolean => {
  const time = new Date(wallClock(instant, zone)).toISOString().slice(11, 16)
  return from <= to ? time >= from && time <= to : time >= from || time <= to
}

const isTooShort = (terms: SellingTerms, span: Span, zone: string, present?: Span): boolean => {
  const firstDay = dayOf(span.start, zone)
  const days = billedDays(span, zone)
  const losesNothing = present && dayOf(present.start, zone) === firstDay && days >= billedDays(present, zone)
  return !losesNothing && days < termsOn(terms, firstDay).min_days
}

/**
 * The selling rule that a rental breaks, or null. With a booking's `present` times, only what changes is tested:
 * a pickup or a return that moves, and the length if it shrinks or starts on another day.
 */
export const notBookableCause = (
  terms: SellingTerms,
  span: Span,
  { now, zone }: Pick<Clock, 'now' | 'zone'>,
  present?: Span,
): NotBookableCause | null => {
  const { noticeMinutes, handoverHours } = terms
  const startMoves = span.start !== present?.start
  const endMoves = span.end !== present?.end
  const handovers = [...startMoves ? [span.start] : [], ...endMoves ? [span.end] : []]
  if (isTooShort(terms, span, zone, present)) {
    return 'min_days'
  }
  if (handovers.some((instant) => !termsOn(terms, dayOf(instant, zone)).handover)) {
    return 'no_handover'
  }
  if (startMoves && noticeMinutes !== null && span.start - now < noticeMinutes * MINUTE_MS) {
    return 'notice'
  }
  if (handoverHours && handovers.some((instant) => !isWithinHours(instant, handoverHours, zone))) {
    return 'hours'
  }
  return null
}
