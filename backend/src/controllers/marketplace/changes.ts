import { idField } from '@rental/contract'
import { ANSWER_WINDOW_MS, spanOfTimes } from '@rental/rules'
import type { BookingRecord } from '../../models/bookings/locked'
import { pricedDates } from '../../models/bookings/terms'
import { priceLinesOf, requestedCarOf, stayOf } from '../../models/bookings/view'
import { differences, hasAskedFor } from '../../models/bookings/writes'
import { findOffer, findScopeOf } from '../../models/marketplace/offers'
import type { Scope } from '../../models/scope'
import { loadStockAhead } from '../../models/stock/stockAhead'
import { loadSellingTerms } from '../../models/stock/terms'
import { found } from '../../utils/errors'
import { iso } from '../../utils/time'
import { actOnBooking } from '../bookings/actOnBooking'
import { requireChangeable } from '../bookings/dateChecks'
import type { Controller } from '../controller'
import { forMarketplace } from './bookings'
import { checkRequest } from './checks'

export const askForChange: Controller<'askForChange'> = async ({
  db, settings, broadcast, requestMails, params, body, request, response,
}) => {
  const call = { scope: found(await findScopeOf(db, 'bookings', params.id)), broadcast, params }
  const sentId = idField.safeParse(request.body?.id).data
  const isRepeat = async (booking: BookingRecord, scope: Scope): Promise<boolean> =>
    sentId !== undefined && hasAskedFor(scope, booking, sentId)
  response.status(200)

  const changed = await actOnBooking(call, { action: 'new_dates', isRepeat }, async ({ scope, booking, save }) => {
    const { clock } = scope
    const { id, expected_total, ...times } = body()
    const span = spanOfTimes(times)
    requireChangeable(booking, span, clock)
    const onSale = {
      terms: await loadSellingTerms(scope, found(await findOffer(scope.db, requestedCarOf(booking))).id, span),
      stock: await loadStockAhead(scope, booking.car_model_id),
    }
    const present = { ...stayOf(booking), lines: priceLinesOf(booking), driverPrice: booking.driver_price }
    const asked = { span, present, feePercent: settings.PLATFORM_FEE_PERCENT, expectedTotal: expected_total }
    const terms = pricedDates(span, checkRequest(onSale, asked, clock), clock.zone)
    response.status(201)
    return save({
      kind: 'change_asked',
      set: {
        change_id: id,
        change_state: 'pending',
        change_expires_at: iso(clock.now + ANSWER_WINDOW_MS),
        change_terms: terms,
        change_reject_reason: null,
      },
      event: { change_id: id, changes: differences(booking, { ...booking, ...terms }) },
    })
  })
  requestMails.wake()
  return forMarketplace(changed)
}
