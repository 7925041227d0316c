import { type Booking, type Checked, type endpoints, idField, type MarketplaceBooking } from '@rental/contract'
import { spanOfTimes, utcDay } from '@rental/rules'
import { violates } from '../../database/connect'
import { findRenter, upsertRenter } from '../../models/bookings/renters'
import { requestTerms } from '../../models/bookings/terms'
import { isBookingIdTaken } from '../../models/bookings/view'
import { insertBooking } from '../../models/bookings/writes'
import { conversationForRequest } from '../../models/chat/conversations'
import { findOffer } from '../../models/marketplace/offers'
import { loadOnSale } from '../../models/marketplace/onSale'
import { type Scope, scopeOf, withStockLock } from '../../models/scope'
import { termDays } from '../../models/stock/terms'
import { ApiError, found, namedId } from '../../utils/errors'
import type { Controller } from '../controller'
import { findAnyBooking, forMarketplace } from './bookings'
import { checkRequest } from './checks'

type NewRequest = Checked<typeof endpoints.requestBooking, 'body'>

export const putRenter: Controller<'putRenter'> = ({ db, params, body }) => {
  const { completed_count, cancel_count, avg_rating, rating_count, ...profile } = body()
  // An average that comes with no count is taken to cover the completed rentals.
  const ratings = avg_rating ? rating_count ?? (completed_count || 1) : 0
  const history = { member_since: utcDay(Date.now()), completed_count, cancel_count, avg_rating, rating_count: ratings }
  return upsertRenter(db, { ...profile, id: params.id }, history)
}

/** Prices the request once and for all. The offer is read again under the lock, since it may just have been hidden. */
const placeRequest = async (scope: Scope, sent: NewRequest, feePercent: number): Promise<Booking> => {
  const { db, clock } = scope
  const { start_at, end_at, expected_total, ...request } = sent
  const { id: carId } = found(await findOffer(db, request.car_model_id))
  const span = spanOfTimes({ start_at, end_at })
  const onSale = (await loadOnSale(db, [carId], termDays(span, clock.zone)))(carId)
  const asked = { span, feePercent, withDriver: request.with_driver, expectedTotal: expected_total }
  const tariff = checkRequest(onSale, asked, clock)
  return insertBooking(scope, 'renter', {
    ...request,
    conversation_id: await conversationForRequest(scope, request.renter_id, request.id),
    ...requestTerms(span, tariff, clock),
  })
}

export const requestBooking: Controller<'requestBooking'> = async (call) => {
  const { db, settings, broadcast, requestMails, body, request: { body: sent }, response } = call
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
    const booking = await withStockLock(scope, { carId: request.car_model_id }, (locked) =>
      placeRequest(locked, request, settings.PLATFORM_FEE_PERCENT))
    broadcast.bookingChanged(booking)
    requestMails.wake()
    return forMarketplace(booking)
  } catch (error) {
    if (!violates(error, 'bookings_pkey')) {
      throw error
    }
    return repeated(await findAnyBooking(db, request.id))
  }
}
