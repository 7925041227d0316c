import { rentalTimesProblem } from '@rental/contract'
import {
  type Clock, type Day, daysAhead, daysTouched, keepingPrices, listTariff, notBookableCause, type PriceLine, quote,
  type Span, type Stock, stockDays, type Tariff,
} from '@rental/rules'
import type { OnSale } from '../../models/marketplace/onSale'
import { ApiError, invalid } from '../../utils/errors'

/** A booking as it stands, when its renter asks for new dates. */
export interface PresentBooking extends Span {
  lines: PriceLine[]
  driverPrice: number
}

/** What a renter asks for, in a search, a quote, a request or a change. */
export interface Asked {
  span: Span
  feePercent: number
  withDriver?: boolean
  /** The total that the renter was shown. */
  expectedTotal?: number | null
  /** For a change, which is tested only for what it changes, and keeps the prices that were agreed. */
  present?: PresentBooking
}

/** The days from today on that have nothing open, apart from those that the booking already has. */
const closedDays = (stock: Stock, { span, present }: Asked, clock: Clock): Day[] => {
  const had = present && daysTouched(present, clock.zone)
  return stockDays(stock, daysAhead(daysTouched(span, clock.zone), clock), clock)
    .filter(({ date, open }) => open === 0 && (!had || date < had.from || date > had.to))
    .map(({ date }) => date)
}

/**
 * The tariff on which the marketplace may ask for this rental, or why it may not. Search, quotes, requests and changes
 * all go by this. A sold-out day is no refusal, since someone may cancel.
 */
export const judgeRequest = ({ terms, stock }: OnSale, asked: Asked, clock: Clock): Tariff | ApiError => {
  const { span, feePercent, withDriver, expectedTotal, present } = asked
  const badTimes = rentalTimesProblem({ span, present, source: 'marketplace' }, clock)
  if (badTimes) {
    return invalid(...badTimes)
  }
  const driverPrice = present?.driverPrice ?? (withDriver ? terms.driverPrice : 0)
  if (driverPrice === null) {
    return invalid('with_driver', 'no_driver')
  }
  const days = closedDays(stock, asked, clock)
  if (days.length > 0) {
    return new ApiError('no_unit_free', { details: { days } })
  }
  const cause = notBookableCause(terms, span, clock, present)
  if (cause) {
    return new ApiError('not_bookable', { details: { cause } })
  }
  const tariff = keepingPrices(listTariff(terms, { driverPrice, feePercent }), present?.lines ?? [])
  const total = expectedTotal == null ? undefined : quote(span, clock.zone, tariff).total
  return total === undefined || total === expectedTotal ? tariff : new ApiError('price_changed', { details: { total } })
}

/** As `judgeRequest`, but it throws the refusal. */
export const checkRequest = (onSale: OnSale, asked: Asked, clock: Clock): Tariff => {
  const verdict = judgeRequest(onSale, asked, clock)
  if (verdict instanceof ApiError) {
    throw verdict
  }
  return verdict
}
