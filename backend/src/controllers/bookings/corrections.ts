import { isDeepStrictEqual } from 'node:util'
import type { Checked, endpoints } from '@rental/contract'
import { pickupTimingProblem } from '@rental/rules'
import type { UnitUse } from '../../models/bookings/holds'
import type { BookingRecord } from '../../models/bookings/locked'
import { countForRenter } from '../../models/bookings/renters'
import { stayOf } from '../../models/bookings/view'
import { ApiError, invalid } from '../../utils/errors'
import type { Controller } from '../controller'
import { actOnBooking } from './actOnBooking'
import { enteredTime, requireAlone, requireForward } from './custody'

type Correction = Checked<typeof endpoints.correctHandover, 'body'>

const WHOLE_RENTAL = ['picked_up_at', 'odometer_out', 'returned_at', 'odometer_in'] as const

/** Refuses the fields that the booking's state does not have; or, for a rental that nobody recorded, lacks. */
const requireFieldsOfState = ({ state, uses }: BookingRecord, sent: Correction, position: number): void => {
  const missing = state === 'accepted' ? WHOLE_RENTAL.filter((field) => sent[field] === undefined) : []
  if (missing.length > 0) {
    throw new ApiError('invalid', { problems: Object.fromEntries(missing.map((field) => [field, 'required'])) })
  }
  if (position >= uses.length) {
    throw invalid('hold', 'out_of_range')
  }
  if (state === 'picked_up' && sent.returned_at) {
    throw invalid('returned_at', 'not_back_yet')
  }
  if (state === 'picked_up' && sent.odometer_in !== undefined && position === uses.length - 1) {
    throw invalid('odometer_in', 'not_back_yet')
  }
}

/** The pickup belongs to the first use, the return to the last, and the readings to the one at `position`. */
const corrected = ({ uses }: BookingRecord, sent: Correction, position: number, now: number): UnitUse[] =>
  uses.map((use, index) => ({
    ...use,
    ...index === 0 && sent.picked_up_at && { outAt: enteredTime('picked_up_at', sent.picked_up_at, now) },
    ...index === uses.length - 1 && sent.returned_at && { backAt: enteredTime('returned_at', sent.returned_at, now) },
    ...index === position && {
      odometerOut: sent.odometer_out ?? use.odometerOut,
      odometerIn: sent.odometer_in ?? use.odometerIn,
    },
  }))

/** Where only the start of a use was changed, that is the field at fault. */
const requireSound = (booking: BookingRecord, before: UnitUse, after: UnitUse): void => {
  const { outAt, backAt, odometerOut, odometerIn } = after
  if (outAt !== null && outAt !== before.outAt && pickupTimingProblem(stayOf(booking), outAt)) {
    throw invalid('picked_up_at', 'pickup_window')
  }
  if (backAt === before.backAt && (outAt ?? 0) > (backAt ?? Infinity)) {
    throw invalid('picked_up_at', 'pickup_after_return')
  }
  if (odometerIn === before.odometerIn && (odometerOut ?? 0) > (odometerIn ?? Infinity)) {
    throw invalid('odometer_out', 'odometer_past_return')
  }
  requireForward(after)
}

export const correctHandover: Controller<'correctHandover'> = (call) =>
  actOnBooking(call, 'correct', async ({ scope, booking, save, unchanged }) => {
    const sent = call.body()
    const { notes = booking.notes, hold: position = booking.uses.length - 1 } = sent
    requireFieldsOfState(booking, sent, position)
    const uses = corrected(booking, sent, position, scope.clock.now)
    for (const [index, use] of uses.entries()) {
      const before = booking.uses[index] ?? use
      requireSound(booking, before, use)
      if (use.outAt !== before.outAt || use.backAt !== before.backAt) {
        await requireAlone(scope, booking, use)
      }
    }
    if (booking.state === 'accepted') {
      await countForRenter(scope.db, booking.renter_id, 'completed_count')
      await save({ kind: 'picked_up', uses: uses.map((use) => ({ ...use, backAt: null, odometerIn: null })) })
      return save({ kind: 'returned', uses, set: { notes } })
    }
    return isDeepStrictEqual([uses, notes], [booking.uses, booking.notes])
      ? unchanged()
      : save({ kind: 'corrected', uses, position, set: { notes } })
  })
