import type { Booking, Checked, endpoints } from '@rental/contract'
import { type Span, spanOfTimes, totalAfterChange } from '@rental/rules'
import { requireOwner } from '../../middlewares/access'
import type { Membership } from '../../models/accounts/sessions'
import { type BookingRecord, claimOf, findRecord, requireState } from '../../models/bookings/locked'
import { bookedDates, listTotalOf, repriced } from '../../models/bookings/terms'
import { changeOf, requestedCarOf, stayOf } from '../../models/bookings/view'
import type { BookingChanges, Entry, Placement } from '../../models/bookings/writes'
import type { Scope } from '../../models/scope'
import { loadStockAhead } from '../../models/stock/stockAhead'
import { loadSellingTerms } from '../../models/stock/terms'
import { ApiError, found, invalid } from '../../utils/errors'
import type { Controller } from '../controller'
import { actOnBooking, type Desk } from './actOnBooking'
import { datesWant, requireChangeable } from './dateChecks'
import { requireAcceptable, requirePlan, showPlan } from './planning'

type NewDates = Checked<typeof endpoints.changeDates, 'body'>

/** Staff change a direct booking's dates, and no more. */
const requireRight = (member: Membership, booking: BookingRecord, namesTotal: boolean): void => {
  if (booking.source === 'marketplace' || namesTotal) {
    requireOwner(member)
  }
}

/** The owner may give a marketplace renter more time, at no charge. */
const widened = (booking: BookingRecord, span: Span, total: NewDates['total'], zone: string): BookingChanges => {
  const agreed_start_at = booking.agreed_start_at ?? booking.start_at
  const agreed_end_at = booking.agreed_end_at ?? booking.end_at
  if (span.start > Date.parse(agreed_start_at)) {
    throw invalid('start_at', 'agreed_dates')
  }
  if (span.end < Date.parse(agreed_end_at)) {
    throw invalid('end_at', 'agreed_dates')
  }
  if (total != null && total !== booking.total) {
    throw invalid('total', 'price_agreed')
  }
  return { ...bookedDates(booking, span, zone), agreed_start_at, agreed_end_at }
}

/** The columns that the business's new dates would set, once they have passed all but the stock. */
const columnsFor = async (scope: Scope, booking: BookingRecord, sent: NewDates): Promise<[Span, BookingChanges]> => {
  const { clock } = scope
  const span = spanOfTimes({ start_at: sent.start_at ?? booking.start_at, end_at: sent.end_at ?? booking.end_at })
  requireChangeable(booking, span, clock)
  if (booking.source === 'marketplace') {
    return [span, widened(booking, span, sent.total, clock.zone)]
  }
  const priced = repriced(booking, span, await loadSellingTerms(scope, requestedCarOf(booking), span), clock.zone)
  return [span, { ...priced, total: sent.total ?? totalAfterChange(booking.total, listTotalOf(booking), priced.total) }]
}

const placeDates = async (scope: Scope, booking: BookingRecord, span: Span, makeRoom?: boolean): Promise<Placement> => {
  const carId = booking.car_model_id
  const want = datesWant(booking, span, scope.clock)
  const stock = await loadStockAhead(scope, carId, claimOf(booking, want))
  return { carId, stock, plan: await requirePlan(scope, stock, want, { makeRoom, refusal: 'no_unit_free' }) }
}

const applyDates = async (
  desk: Desk<'new_dates'>,
  span: Span,
  set: BookingChanges,
  makeRoom?: boolean,
): Promise<Booking> => {
  const { scope, booking } = desk
  const placement = await placeDates(scope, booking, span, makeRoom)
  const { unitId } = placement.plan
  const entry: Entry = { kind: 'dates_changed', set, placement }
  return desk.save(unitId === booking.car_unit_id
    ? entry
    : { ...entry, uses: booking.uses.map((use) => ({ ...use, unitId })), event: { car_unit_id: unitId } })
}

export const changeDates: Controller<'changeDates'> = (call) => actOnBooking(call, {
  action: 'new_dates',
  guard: (booking) => requireRight(call.member, booking, call.request.body?.total != null),
}, async (desk) => {
  const { scope, booking } = desk
  const sent = call.body()
  const [span, set] = await columnsFor(scope, booking, sent)
  const { start_at, end_at, total = booking.total } = set
  return start_at === booking.start_at && end_at === booking.end_at && total === booking.total
    ? desk.unchanged()
    : applyDates(desk, span, set, sent.make_room)
})

export const previewDates: Controller<'previewDates'> = async ({ scope, member, params, query }) => {
  const booking = found(await findRecord(scope, params.id))
  requireRight(member, booking, false)
  requireState(booking, 'new_dates', scope.clock.now)
  const [span, { total = booking.total }] = await columnsFor(scope, booking, query())
  const { stock, plan } = await placeDates(scope, booking, span, true)
  return { ...await showPlan(scope, stock, plan), total }
}

const requirePending = ({ scope, booking }: Desk<'new_dates'>, changeId: string): void => {
  const change = changeOf(booking, scope.clock.now)
  if (change?.id !== changeId || change.state !== 'pending') {
    throw new ApiError('already_handled')
  }
}

export const acceptChange: Controller<'acceptChange'> = (call) => actOnBooking(call, 'new_dates', (desk) => {
  const { scope, booking } = desk
  requirePending(desk, call.params.change_id)
  const { make_room } = call.body()
  const terms = found(booking.change_terms)
  requireAcceptable(booking, terms.end_at, scope.clock.now)
  const agreed = { ...terms, change_state: 'accepted', agreed_start_at: null, agreed_end_at: null } as const
  return applyDates(desk, stayOf(terms), agreed, make_room)
})

export const rejectChange: Controller<'rejectChange'> = (call) => actOnBooking(call, 'new_dates', (desk) => {
  requirePending(desk, call.params.change_id)
  return desk.save({
    kind: 'change_rejected',
    set: { change_state: 'rejected', change_reject_reason: call.body().reason },
  })
})
