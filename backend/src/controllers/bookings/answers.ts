import { promisedUnit } from '../../models/bookings/holds'
import { cancellation } from '../../models/bookings/writes'
import { iso } from '../../utils/time'
import type { Controller } from '../controller'
import { actOnBooking } from './actOnBooking'
import { chooseUnit, requireAcceptable, requireOwnUnitFree } from './planning'

export const acceptBooking: Controller<'acceptBooking'> = (call) =>
  actOnBooking(call, 'accept', async ({ scope, booking, save }) => {
    const { now } = scope.clock
    const choice = call.body()
    requireAcceptable(booking, booking.end_at, now)
    const placement = await chooseUnit(scope, booking, choice)
    return save({
      kind: 'accepted',
      placement,
      uses: [promisedUnit(placement.carId, placement.plan.unitId)],
      set: { responded_at: iso(now), handled_by: call.user.id },
    })
  })

export const rejectBooking: Controller<'rejectBooking'> = (call) =>
  actOnBooking(call, 'reject', ({ scope, save }) => save({
    kind: 'rejected',
    set: {
      state: 'rejected',
      reject_reason: call.body().reason,
      responded_at: iso(scope.clock.now),
      handled_by: call.user.id,
    },
  }))

export const changeBookingUnit: Controller<'changeBookingUnit'> = (call) =>
  actOnBooking(call, 'change_unit', async ({ scope, booking, save, unchanged }) => {
    const choice = call.body()
    if (choice.unit_id === booking.car_unit_id) {
      await requireOwnUnitFree(scope, booking)
      return unchanged()
    }
    const placement = await chooseUnit(scope, booking, choice)
    return save({ kind: 'unit_changed', placement, uses: [promisedUnit(placement.carId, placement.plan.unitId)] })
  })

export const cancelBooking: Controller<'cancelBooking'> = (call) =>
  actOnBooking(call, 'cancel', ({ scope, save }) => save(cancellation(scope, 'business', call.body().reason)))
