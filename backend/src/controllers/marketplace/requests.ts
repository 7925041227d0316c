import { type Booking, type Checked, type endpoints, idField, LIMITS, type MarketplaceBooking } from '@rental/contract'
import { addDays, billedDays, clockAt, DAY_MS, daysAhead, daysTouched, fullDays, MINUTE_MS, type Span, stockDays, utcDay } from '@rental/rules'
import { violates } from '../../database/connect'
import type { Db } from '../../database/tables'
import { findBooking } from '../../models/bookings/view'
import { changeBooking, insertRequest } from '../../models/bookings/writes'
import { toCarModel } from '../../models/stock/cars'
import { conversationForRequest } from '../../models/chat/conversations'
import { findOffer, findScopeOf, OFFER_ORDER, type OfferRow, pageOfOffers } from '../../models/marketplace/offers'
import { cursorAfter } from '../../database/paging'
import { countForRenter, findRenter, upsertRenter } from '../../models/bookings/renters'
import { requestTerms } from '../../models/bookings/terms'
import { type Scope, scopeOf, withStockLock } from '../../models/scope'
import { loadOfferedStocks, loadStocks } from '../../models/stock/stock'
import type { Controller } from '../controller'
import { ApiError, found, invalid, namedId } from '../../utils/errors'
import { iso } from '../../utils/time'
import { actOnBooking } from '../bookings/actOnBooking'

type NewRequest = Checked<typeof endpoints.requestBooking, 'body'>

const forMarketplace = ({ notes: _notes, handled_by: _handledBy, at_risk: _atRisk, ...booking }: Booking): MarketplaceBooking => booking

const findAnyBooking = async (db: Db, bookingId: string): Promise<Booking | undefined> => {
  const scope = await findScopeOf(db, 'bookings', bookingId)
  return scope && findBooking(scope, bookingId)
}

/** The time of a rental that could be requested now. */
const requestableSpan = (startAt: string, endAt: string, now: number, zone: string): Span => {
  const span = { start: Date.parse(startAt), end: Date.parse(endAt) }
  if (span.start < now - LIMITS.lateRequestMinutes * MINUTE_MS) {
    throw invalid('start_at', 'in_the_past')
  }
  if (span.start > now + LIMITS.horizonDays * DAY_MS) {
    throw invalid('start_at', 'too_far_ahead')
  }
  if (span.end <= span.start) {
    throw invalid('end_at', 'end_before_start')
  }
  if (billedDays(span, zone) > LIMITS.rangeDays) {
    throw invalid('end_at', 'range_too_long')
  }
  return span
}

export const putRenter: Controller<'putRenter'> = ({ db, params, body }) => {
  const { completed_count, cancel_count, avg_rating, rating_count, ...profile } = body()
  // An average that comes with no count is taken to cover the completed rentals.
  const ratings = avg_rating ? rating_count ?? (completed_count || 1) : 0
  return upsertRenter(db, { ...profile, id: params.id }, { member_since: utcDay(Date.now()), completed_count, cancel_count, avg_rating, rating_count: ratings })
}

const keepFree = async (db: Db, offers: OfferRow[], span: Span, now: number): Promise<OfferRow[]> => {
  // A day either side covers the span's days in every zone.
  const stockOf = await loadOfferedStocks(db, offers.map((offer) => offer.id), { from: addDays(utcDay(span.start), -1), to: addDays(utcDay(span.end), 1) })
  return offers.filter(({ id, business }) => fullDays(stockOf(id), daysTouched(span, business.time_zone), clockAt(now, business.time_zone)).length === 0)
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
  await insertRequest(scope, {
    ...request,
    conversation_id: await conversationForRequest(scope, request.renter_id, request.id),
    ...requestTerms(span, { dailyPrice: offer.daily_price, driverPrice, feePercent }, clock),
  })
  return found(await findBooking(scope, request.id))
}

export const requestBooking: Controller<'requestBooking'> = async ({ db, settings, broadcast, requestMails, body, request: { body: sent }, response }) => {
  const repeated = (first: Booking): MarketplaceBooking => {
    response.status(200)
    return forMarketplace(first)
  }
  const id = idField.safeParse(sent?.id).data
  const earlier = id && await findAnyBooking(db, id)
  if (earlier) {
    return repeated(earlier)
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
    return repeated(found(await findAnyBooking(db, request.id)))
  }
}

export const readMarketplaceBooking: Controller<'readMarketplaceBooking'> = async ({ db, params }) =>
  forMarketplace(found(await findAnyBooking(db, params.id)))

export const cancelAsRenter: Controller<'cancelAsRenter'> = async ({ db, broadcast, params }) => {
  const scope = found(await findScopeOf(db, 'bookings', params.id))
  return forMarketplace(await actOnBooking({ scope, broadcast, params }, 'cancel', async (locked, booking) => {
    await countForRenter(locked.db, booking.renter_id, 'cancel_count')
    return changeBooking(locked, booking.id, 'renter', { state: 'cancelled', cancelled_at: iso(locked.clock.now), cancelled_by: 'renter' })
  }))
}
