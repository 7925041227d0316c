import type { Booking } from '@rental/contract'
import { dayOf, heldTime, type Plan, type Stock } from '@rental/rules'
import { promisedUnit, type UnitUse } from '../../models/bookings/holds'
import { type BookingRecord, findRecord, undoDeadlineOf } from '../../models/bookings/locked'
import { countForRenter } from '../../models/bookings/renters'
import { stayOf } from '../../models/bookings/view'
import type { Scope } from '../../models/scope'
import { loadStockAhead } from '../../models/stock/stockAhead'
import { ApiError, found } from '../../utils/errors'
import type { Controller } from '../controller'
import { actOnBooking, type Desk } from './actOnBooking'
import { lastUse, requireAlone, withLastUse } from './custody'
import { requirePlan, showPlan } from './planning'

const requireUndoable = (booking: BookingRecord, state: string, now: number): void => {
  if (booking.state !== state) {
    throw new ApiError('already_handled')
  }
  const deadline = undoDeadlineOf(booking)
  if (deadline === null || now >= deadline) {
    const message = deadline === null ? 'A pickup cannot be undone after a swap' : 'It is too late to undo this'
    throw new ApiError('too_late', { message })
  }
}

const stillOut = (booking: BookingRecord): UnitUse => ({ ...lastUse(booking), backAt: null, odometerIn: null })

/** How the unit is taken back for the rest of the booked time. */
const planTakingBack = async (scope: Scope, booking: BookingRecord, stock: Stock): Promise<Plan> => {
  const use = stillOut(booking)
  const { unitId } = use
  if (stock.units.find(({ id }) => id === unitId)?.retiredOn !== null) {
    throw new ApiError('unit_unavailable', { details: { cause: 'retired' } })
  }
  await requireAlone(scope, booking, use)
  const uses = withLastUse(booking, use)
  const { bookedFrom, end, to } = heldTime(stayOf(booking), uses, uses.length - 1, scope.clock.zone)
  if (bookedFrom === end) {
    // It got this unit while overdue, so none of its booked time is left to take back.
    return { unitId, caution: null, moves: [] }
  }
  const from = dayOf(bookedFrom, scope.clock.zone)
  const want = {
    id: booking.id,
    start: bookedFrom,
    end,
    from,
    to,
    unitId,
    limit: 'in_service',
    ignoresBlocks: true,
  } as const
  return requirePlan(scope, stock, want, { makeRoom: true, refusal: 'unit_unavailable' })
}

const undoPickup = ({ booking, save }: Desk<'undo'>): Promise<Booking> =>
  save({ kind: 'undone', uses: [promisedUnit(booking.car_model_id, lastUse(booking).unitId)] })

const undoReturn = async ({ scope, booking, save }: Desk<'undo'>): Promise<Booking> => {
  const { stock } = booking
  const placement = { carId: booking.car_model_id, stock, plan: await planTakingBack(scope, booking, stock) }
  await countForRenter(scope.db, booking.renter_id, 'completed_count', -1)
  return save({ kind: 'undone', placement, uses: withLastUse(booking, stillOut(booking)) })
}

export const undoHandover: Controller<'undoHandover'> = (call) => actOnBooking(call, 'undo', (desk) => {
  const { state } = call.body()
  requireUndoable(desk.booking, state, desk.scope.clock.now)
  return state === 'picked_up' ? undoPickup(desk) : undoReturn(desk)
})

export const previewUndo: Controller<'previewUndo'> = async ({ scope, params }) => {
  const booking = found(await findRecord(scope, params.id))
  requireUndoable(booking, 'returned', scope.clock.now)
  const stock = await loadStockAhead(scope, booking.car_model_id)
  return showPlan(scope, stock, await planTakingBack(scope, booking, stock))
}
