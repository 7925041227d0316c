import { type Booking, isWithdrawn, type MarketplaceBooking, marketplaceBookingSchema } from '@rental/contract'
import type { Db } from '../../database/tables'
import { countForRenter } from '../../models/bookings/renters'
import { findBooking } from '../../models/bookings/view'
import { cancellation } from '../../models/bookings/writes'
import { findScopeOf } from '../../models/marketplace/offers'
import { found } from '../../utils/errors'
import { actOnBooking } from '../bookings/actOnBooking'
import type { Controller } from '../controller'

/** Keeps only the fields that the contract lists for the marketplace. */
export const forMarketplace = (booking: Booking): MarketplaceBooking => marketplaceBookingSchema.parse(booking)

export const findAnyBooking = async (db: Db, bookingId: string): Promise<Booking | undefined> => {
  const scope = await findScopeOf(db, 'bookings', bookingId)
  return scope && findBooking(scope, bookingId)
}

export const readMarketplaceBooking: Controller<'readMarketplaceBooking'> = async ({ db, params }) =>
  forMarketplace(found(await findAnyBooking(db, params.id)))

export const cancelAsRenter: Controller<'cancelAsRenter'> = async ({ db, broadcast, params }) => {
  const call = { scope: found(await findScopeOf(db, 'bookings', params.id)), broadcast, params }
  return forMarketplace(await actOnBooking(call, 'cancel', async ({ scope, booking, save }) => {
    await countForRenter(scope.db, booking.renter_id, 'cancel_count')
    return save(cancellation(scope, 'renter'))
  }))
}

export const withdrawRequest: Controller<'withdrawRequest'> = async ({ db, broadcast, params }) => {
  const call = { scope: found(await findScopeOf(db, 'bookings', params.id)), broadcast, params }
  const steps = { action: 'withdraw', isRepeat: isWithdrawn } as const
  return forMarketplace(await actOnBooking(call, steps, ({ scope, save }) => save(cancellation(scope, 'renter'))))
}
