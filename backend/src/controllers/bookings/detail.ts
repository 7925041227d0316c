import type { BookingDetail, BookingEvent, Substitute } from '@rental/contract'
import { type Clock, heldStay, heldTime, isActive, unitOptions } from '@rental/rules'
import { type DetailRow, findBookingDetail } from '../../models/bookings/detail'
import { lastOdometers } from '../../models/bookings/holds'
import { claimOf, findRecord, undoDeadlineOf } from '../../models/bookings/locked'
import { otherModels } from '../../models/bookings/substitutes'
import { stateOf, stayOf, toBooking } from '../../models/bookings/view'
import { loadFleetAhead } from '../../models/stock/stockAhead'
import { found } from '../../utils/errors'
import { iso } from '../../utils/time'
import type { Controller } from '../controller'
import { changeOutlook } from './dateChecks'
import { outlookOf } from './outlook'
import { showOption, unitWant } from './planning'

const holdsOf = (row: DetailRow, clock: Clock): BookingDetail['holds'] => row.uses.map((use, position) => {
  const held = heldStay({ id: row.id, ...use, ...heldTime(stayOf(row), row.uses, position, clock.zone) }, clock)
  return {
    car_unit_id: use.unitId,
    plate: row.plates[position] ?? '',
    from: iso(held.start),
    to: iso(held.end),
    odometer_out: use.odometerOut,
    odometer_in: use.odometerIn,
  }
})

/** With a request's expiry, also before the job has recorded it. */
const historyOf = (row: DetailRow, clock: Clock): BookingEvent[] => {
  const events = row.events.map((event) => ({ ...event, at: iso(event.at) }))
  if (stateOf(row, clock.now) === row.state) {
    return events
  }
  return [
    ...events,
    { kind: 'expired', at: row.expires_at, by: 'system', user_id: null, user_email: null, plate: null, changes: [] },
  ]
}

export const readBooking: Controller<'readBooking'> = async ({ scope, params }) => {
  const { clock } = scope
  const row = found(await findBookingDetail(scope, params.id))
  const undoDeadline = undoDeadlineOf(row)
  const detail: BookingDetail = Object.assign(toBooking(row, clock), {
    renter: row.renter_profile,
    requested_car: row.requested_car,
    agreed_start_at: row.agreed_start_at ?? row.start_at,
    agreed_end_at: row.agreed_end_at ?? row.end_at,
    events: historyOf(row, clock),
    holds: holdsOf(row, clock),
    undo_until: undoDeadline !== null && undoDeadline > clock.now ? iso(undoDeadline) : null,
    review: row.review,
    last_odometer: row.last_odometer,
  })
  if (row.stock && isActive(detail.state)) {
    Object.assign(detail, await outlookOf(scope, row, row.stock, detail))
  }
  if (row.stock && detail.change?.state === 'pending') {
    detail.change_outlook = await changeOutlook(scope, row, row.stock)
  }
  return detail
}

export const listSubstitutes: Controller<'listSubstitutes'> = async ({ scope, params }) => {
  const { clock } = scope
  const booking = found(await findRecord(scope, params.id))
  if (!isActive(stateOf(booking, clock.now))) {
    return { items: [] }
  }
  const [models, stockOf] = await Promise.all([
    otherModels(scope, booking),
    loadFleetAhead(scope, claimOf(booking)),
  ])
  const items = models.flatMap(({ id, summary: [make, model], upgrade }): Substitute[] => {
    const [best] = unitOptions(stockOf(id), unitWant(booking, id, clock), clock)
    return best ? [{ ...showOption(best), make, model, upgrade, car_model_id: id }] : []
  })
  const readings = await lastOdometers(scope, items.map((item) => item.id))
  return {
    items: items.map((item) => ({ ...item, last_odometer: readings.get(item.id) }))
      .sort((a, b) => Number(b.upgrade) - Number(a.upgrade)),
  }
}
