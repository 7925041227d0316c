import { dayOf, isBlocked, pickupTimingProblem } from '@rental/rules'
import { promisedUnit } from '../../models/bookings/holds'
import { countForRenter } from '../../models/bookings/renters'
import { stayOf } from '../../models/bookings/view'
import { ApiError } from '../../utils/errors'
import type { Controller } from '../controller'
import { actOnBooking } from './actOnBooking'
import { enteredTime, lastUse, requireAlone, requireForward, withLastUse } from './custody'
import { chooseUnit } from './planning'

export const pickUpBooking: Controller<'pickUpBooking'> = (call) =>
  actOnBooking(call, 'pickup', async ({ scope, booking, save }) => {
    const { now, today, zone } = scope.clock
    const { odometer_out, picked_up_at } = call.body()
    const outAt = enteredTime('picked_up_at', picked_up_at, now)
    const timing = pickupTimingProblem(stayOf(booking), outAt)
    if (timing) {
      throw new ApiError(timing)
    }
    const use = { ...lastUse(booking), outAt, odometerOut: odometer_out }
    await requireAlone(scope, booking, use)
    // A pickup of an earlier day has happened, whatever has become of the unit since.
    if (dayOf(outAt, zone) === today && isBlocked(booking.stock.blocks, use.unitId, { from: today, to: today })) {
      throw new ApiError('unit_unavailable', { details: { cause: 'blocked' } })
    }
    return save({ kind: 'picked_up', uses: [use] })
  })

export const returnBooking: Controller<'returnBooking'> = (call) =>
  actOnBooking(call, 'return', async ({ scope, booking, save }) => {
    const { odometer_in, returned_at, notes } = call.body()
    const backAt = enteredTime('returned_at', returned_at, scope.clock.now)
    const use = { ...lastUse(booking), backAt, odometerIn: odometer_in }
    requireForward(use)
    await countForRenter(scope.db, booking.renter_id, 'completed_count')
    return save({ kind: 'returned', uses: withLastUse(booking, use), set: { notes } })
  })

export const swapUnit: Controller<'swapUnit'> = (call) =>
  actOnBooking(call, 'swap', async ({ scope, booking, save }) => {
    const { now } = scope.clock
    const { odometer_in, odometer_out, ...choice } = call.body()
    const handedIn = { ...lastUse(booking), backAt: now, odometerIn: odometer_in }
    requireForward(handedIn)
    const placement = await chooseUnit(scope, booking, choice)
    const handedOut = { ...promisedUnit(placement.carId, placement.plan.unitId), outAt: now, odometerOut: odometer_out }
    return save({ kind: 'swapped', placement, uses: [...withLastUse(booking, handedIn), handedOut] })
  })
