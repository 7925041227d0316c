import { type Booking, type Checked, type endpoints, idField, type MarketplaceBooking } from '@rental/contract'
import { addDays, clockAt, daysAhead, daysTouched, fits, type Span, stockDays, utcDay } from '@rental/rules'
import { violates } from '../../database/connect'
import type { Db } from '../../database/tables'
import { isBookingIdTaken } from '../../models/bookings/view'
import { insertBooking } from '../../models/bookings/writes'
import { toCarModel } from '../../models/stock/cars'
import { conversationForRequest } from '../../models/chat/conversations'
import { findOffer, OFFER_ORDER, type OfferRow, pageOfOffers } from '../../models/marketplace/offers'
import { cursorAfter } from '../../database/paging'
import { findRenter, upsertRenter } from '../../models/bookings/renters'
import { requestTerms } from '../../models/bookings/terms'
import { type Scope, scopeOf, withStockLock } from '../../models/scope'
import { loadOfferedStocks, loadStocks } from '../../models/stock/stock'
import type { Controller } from '../controller'
import { ApiError, found, invalid, namedId } from '../../utils/errors'
import { requireRentable } from '../bookings/dateChecks'
import { findAnyBooking, forMarketplace } from './bookings'

type NewRequest = Checked<typeof endpoints.requestBooking, 'body'>

/** The time of a rental that could be requested now. */
const requestableSpan = (startAt: string, endAt: string, now: number, zone: string): Span => {
  const span = { start: Date.parse(startAt), end: Date.parse(endAt) }
  requireRentable({ span, source: 'marketplace' }, { now, zone })
  return span
}

export const putRenter: Controller<'putRenter'> = ({ db, params, body }) => {
  const { completed_count, cancel_count, avg_rating, rating_count, ...profile } = body()
  // An average that comes with no count is taken to cover the completed rentals.
  const ratings = avg_rating ? rating_count ?? (completed_count || 1) : 0
  return upsertRenter(db, { ...profile, id: params.id }, { member_since: utcDay(Date.now()), completed_count, cancel_count, avg_rating, rating_count: ratings })
}

const keepFree = async (db: Db, offers: OfferRow[], span: Span, now: number): Promise<OfferRow[]> => {
  // No zone's today is before this day.
  const stockOf = await loadOfferedStocks(db, offers.map((offer) => offer.id), addDays(utcDay(now), -1))
  return offers.filter(({ id, business: { time_zone } }) =>
    fits(stockOf(id), { id: '', ...span, ...daysTouched(span, time_zone), limit: 'open' }, clockAt(now, time_zone)))
}

export const searchCars: Controller<'searchCars'> = async ({ db, query }) => {
  const { city, start_at, end_at, limit, cursor } = query()
  const now = Date.now()
  const span = start_at && end_at ? requestableSpan(start_at, end_at, now, 'UTC') : undefined
  const matches: OfferRow[] = []
  let next: string | null | undefined = cursor
  do {
    const page = await pageOfOffers(db, city, { cursor: next, limit: limit * 2 })
    matches.push(...span ? await keepFree(db, page.items, span, now) : page.items)
    next = page.next_cursor
  } while (next && matches.length <= limit)
  const last = matches.length > limit ? matches[limit - 1] : undefined
  return {
    items: matches.slice(0, limit).map((offer) => ({ ...toCarModel(offer), business: offer.business })),
    next_cursor: last ? cursorAfter(OFFER_ORDER, last) : null,
  }
}

/** Prices the request once and for all. The offer is read again under the lock, since it may just have been hidden. */
const placeRequest = async (scope: Scope, { start_at, end_at, ...request }: NewRequest, feePercent: number): Promise<Booking> => {
  const { db, clock } = scope
  const offer = found(await findOffer(db, request.car_model_id))
  const span = requestableSpan(start_at, end_at, clock.now, clock.zone)
  const driverPrice = request.with_driver ? offer.driver_price : 0
  if (driverPrice === null) {
    throw invalid('with_driver', 'no_driver')
  }
  const ahead = daysAhead(daysTouched(span, clock.zone), clock)
  const closed = stockDays((await loadStocks(scope, [offer.id], ahead))(offer.id), ahead, clock).filter((day) => day.open === 0)
  if (closed.length > 0) {
    throw new ApiError('no_unit_free', { details: { days: closed.map((day) => day.date) } })
  }
  return insertBooking(scope, 'renter', {
    ...request,
    conversation_id: await conversationForRequest(scope, request.renter_id, request.id),
    ...requestTerms(span, { dailyPrice: offer.daily_price, driverPrice, feePercent }, clock),
  })
}

export const requestBooking: Controller<'requestBooking'> = async ({ db, settings, broadcast, requestMails, body, request: { body: sent }, response }) => {
  const repeated = (first?: Booking): MarketplaceBooking => {
    if (!first) {
      // The id is taken, by a direct booking.
      throw new ApiError('already_handled')
    }
    response.status(200)
    return forMarketplace(first)
  }
  const id = idField.safeParse(sent?.id).data
  if (id && await isBookingIdTaken(db, id)) {
    return repeated(await findAnyBooking(db, id))
  }
  const { business } = found(await findOffer(db, namedId(sent, 'car_model_id') ?? body().car_model_id))
  found(await findRenter(db, namedId(sent, 'renter_id') ?? body().renter_id))
  const request = body()
  const scope = scopeOf(db, { businessId: business.id, zone: business.time_zone })
  try {
    const booking = await withStockLock(scope, { carId: request.car_model_id }, (locked) => placeRequest(locked, request, settings.PLATFORM_FEE_PERCENT))
    broadcast.bookingChanged(booking)
    requestMails.announce(scope, booking)
    return forMarketplace(booking)
  } catch (error) {
    if (!violates(error, 'bookings_pkey')) {
      throw error
    }
    return repeated(await findAnyBooking(db, request.id))
  }
}
