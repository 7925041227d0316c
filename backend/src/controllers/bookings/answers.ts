import { type Booking, ERRORS } from '@rental/contract'
import {
  acceptableUnits, type Candidate, type Clock, daysTouched, fullDays, handoverProblem, pickupTimingProblem, planRoom, type RoomPlan, type Stock, suitableUnits,
} from '@rental/rules'
import { findBooking } from '../../models/bookings/view'
import { changeBooking, stayOf } from '../../models/bookings/writes'
import { countForRenter } from '../../models/bookings/renters'
import { recordOdometer } from '../../models/stock/units'
import type { Controller } from '../controller'
import { ApiError, found, invalid } from '../../utils/errors'
import { iso } from '../../utils/time'
import { actOnBooking } from './actOnBooking'

const plainPlan = (stock: Stock, stay: Candidate, clock: Clock, namedUnitId?: string | null): RoomPlan | null => {
  const unit = acceptableUnits(stock, stay, clock).find(({ id }) => !namedUnitId || id === namedUnitId)
  return unit ? { unitId: unit.id, moves: [] } : null
}

export const acceptBooking: Controller<'acceptBooking'> = async (call) => {
  const actor = { userId: call.user.id }
  const moved: Booking[] = []
  const accepted = await actOnBooking(call, 'accept', async (scope, booking) => {
    const { clock } = scope
    const { unit_id, make_room } = call.body()
    const stay = stayOf(booking)
    if (booking.business_status !== 'active') {
      throw new ApiError('business_not_active')
    }
    if (stay.end <= clock.now) {
      throw new ApiError('too_late')
    }
    const { stock } = booking
    const plan = make_room ? planRoom(stock, stay, clock) : plainPlan(stock, stay, clock, unit_id)
    if (!plan) {
      throw new ApiError('no_unit_free', { fields: { unit_id: ERRORS.no_unit_free.message }, details: { days: fullDays(stock, stay, clock) } })
    }
    for (const { bookingId, toUnitId } of plan.moves) {
      moved.push(await changeBooking(scope, bookingId, actor, { car_unit_id: toUnitId }))
    }
    return changeBooking(scope, booking.id, actor, { state: 'accepted', car_unit_id: plan.unitId, responded_at: iso(clock.now), handled_by: actor.userId })
  })
  moved.forEach(call.broadcast.bookingChanged)
  return accepted
}

export const rejectBooking: Controller<'rejectBooking'> = (call) => actOnBooking(call, 'reject', (scope, booking) =>
  changeBooking(scope, booking.id, { userId: call.user.id }, {
    state: 'rejected', reject_reason: call.body().reason, responded_at: iso(scope.clock.now), handled_by: call.user.id,
  }))

export const changeBookingUnit: Controller<'changeBookingUnit'> = (call) => actOnBooking(call, 'change_unit', async (scope, booking) => {
  const { unit_id } = call.body()
  if (!suitableUnits(booking.stock, stayOf(booking), scope.clock).some((unit) => unit.id === unit_id)) {
    throw new ApiError('unit_unavailable', { fields: { unit_id: ERRORS.unit_unavailable.message } })
  }
  return unit_id === booking.car_unit_id
    ? found(await findBooking(scope, booking.id))
    : changeBooking(scope, booking.id, { userId: call.user.id }, { car_unit_id: unit_id })
})

export const pickUpBooking: Controller<'pickUpBooking'> = (call) => actOnBooking(call, 'pickup', async (scope, booking) => {
  const { clock } = scope
  const { odometer_out } = call.body()
  const timing = pickupTimingProblem(stayOf(booking), clock.now)
  if (timing) {
    throw new ApiError(timing)
  }
  const cause = handoverProblem(booking.stock, found(booking.car_unit_id), clock)
  if (cause) {
    throw new ApiError('unit_unavailable', { details: { cause } })
  }
  return changeBooking(scope, booking.id, { userId: call.user.id }, { state: 'picked_up', odometer_out, picked_up_at: iso(clock.now), picked_up_on: clock.today })
})

export const returnBooking: Controller<'returnBooking'> = (call) => actOnBooking(call, 'return', async (scope, booking) => {
  const { now, today, zone } = scope.clock
  const { odometer_in, notes } = call.body()
  if (odometer_in < (booking.odometer_out ?? 0)) {
    throw invalid('odometer_in', 'odometer_backwards')
  }
  const held = daysTouched({ start: stayOf(booking).start, end: now }, zone)
  await recordOdometer(scope, found(booking.car_unit_id), odometer_in)
  await countForRenter(scope.db, booking.renter_id, 'completed_count')
  return changeBooking(scope, booking.id, { userId: call.user.id }, {
    state: 'returned', odometer_in, notes, returned_at: iso(now), returned_on: today, held_to_day: held.to,
  })
})

export const cancelBooking: Controller<'cancelBooking'> = (call) => actOnBooking(call, 'cancel', (scope, booking) =>
  changeBooking(scope, booking.id, { userId: call.user.id }, {
    state: 'cancelled', cancelled_at: iso(scope.clock.now), cancelled_by: 'business', cancel_reason: call.body().reason,
  }))
