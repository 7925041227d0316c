import { type AvailableCar, type Booking, type Checked, type endpoints, idField } from '@rental/contract'
import {
  type Clock, daysTouched, earlierDay, fits, listTariff, quote, type SellingTerms, type Span, spanOfTimes, type Stock,
  type Tariff, unitOptions, type Want,
} from '@rental/rules'
import { violates } from '../../database/connect'
import { requireOwner } from '../../middlewares/access'
import { customerFor } from '../../models/bookings/customers'
import { requestTerms } from '../../models/bookings/terms'
import { findBooking, isBookingIdTaken } from '../../models/bookings/view'
import { type Actor, applyMoves, insertBooking, type MovedBooking } from '../../models/bookings/writes'
import { type Scope, withStockLock } from '../../models/scope'
import { findCar } from '../../models/stock/cars'
import { loadPricedFleet, loadPricedStock } from '../../models/stock/pricedStock'
import { ApiError, found, invalid, namedId } from '../../utils/errors'
import type { Controller } from '../controller'
import { requireRentable } from './dateChecks'
import { requirePlan, showOption, showPlan } from './planning'

type NewBooking = Checked<typeof endpoints.createDirectBooking, 'body'>

/** Stands for a booking that is only being considered. */
const NO_ID = ''

/** What a direct booking at these times asks of a model. Overrides limit only the marketplace. */
const directWant = (
  { id = NO_ID, ...times }: { id?: string, start_at: string, end_at: string },
  clock: Clock,
): Want => {
  const span = spanOfTimes(times)
  requireRentable({ span, source: 'direct' }, clock)
  return { id, ...span, ...daysTouched(span, clock.zone), limit: 'in_service', clearOfEnded: true }
}

const directTariff = (terms: SellingTerms, driverPrice: number): Tariff =>
  listTariff(terms, { driverPrice, feePercent: 0 })

const listPrices = (
  terms: SellingTerms,
  span: Span,
  zone: string,
): Pick<AvailableCar, 'total' | 'total_with_driver'> => {
  const totalWith = (driverPrice: number): number => quote(span, zone, directTariff(terms, driverPrice)).total
  return { total: totalWith(0), total_with_driver: terms.driverPrice === null ? null : totalWith(terms.driverPrice) }
}

const roomIn = (stock: Stock, want: Want, clock: Clock): Pick<AvailableCar, 'unit_options' | 'needs_moves'> | null => {
  const options = unitOptions(stock, want, clock)
  return options.length > 0 || fits(stock, want, clock)
    ? { unit_options: options.map(showOption), needs_moves: options.length === 0 }
    : null
}

export const readAvailability: Controller<'readAvailability'> = async ({ scope, query }) => {
  const { clock } = scope
  const want = directWant(query(), clock)
  const items = (await loadPricedFleet(scope, want)).flatMap((stock) => {
    const room = roomIn(stock, want, clock)
    return room ? [{ car_model_id: stock.carId, ...room, ...listPrices(stock.terms, want, clock.zone) }] : []
  })
  return { items }
}

export const planDirectBooking: Controller<'planDirectBooking'> = async ({ scope, params, query }) => {
  found(await findCar(scope, params.id))
  const want = directWant(query(), scope.clock)
  const stock = await loadPricedStock(scope, params.id, want)
  return showPlan(scope, stock, await requirePlan(scope, stock, want, { makeRoom: true, refusal: 'no_unit_free' }))
}

/** Gives the new booking, and those that moved for it. The model is locked. */
const placeBooking = async (scope: Scope, userId: string, sent: NewBooking): Promise<[Booking, ...MovedBooking[]]> => {
  const { clock } = scope
  const { id, car_model_id: carId, with_driver, notes = null } = sent
  const actor: Actor = { userId }
  const want = { ...directWant(sent, clock), unitId: sent.unit_id ?? undefined }
  const stock = await loadPricedStock(scope, carId, want)
  const { terms } = stock
  const driverPrice = with_driver ? terms.driverPrice : 0
  if (driverPrice === null) {
    throw invalid('with_driver', 'no_driver')
  }
  const plan = await requirePlan(scope, stock, want, { makeRoom: sent.make_room, refusal: 'no_unit_free' })

  const moved = await applyMoves(scope, actor, { carId, stock, plan })
  const listed = requestTerms(want, directTariff(terms, driverPrice), clock)
  const booking = await insertBooking(scope, actor, {
    ...listed,
    id,
    source: 'direct',
    car_model_id: carId,
    car_unit_id: plan.unitId,
    renter_id: await customerFor(scope, sent.customer, earlierDay(want.from, clock.today)),
    with_driver,
    notes,
    total: sent.total ?? listed.total,
    handled_by: userId,
  })
  return [booking, ...moved]
}

export const createDirectBooking: Controller<'createDirectBooking'> = async (call) => {
  const { member, user, body, request: { body: sent } } = call
  if (sent?.total != null) {
    requireOwner(member)
  }
  const id = idField.safeParse(sent?.id).data
  const carId = namedId(sent, 'car_model_id') ?? body().car_model_id

  const { answer, changed } = await withStockLock(call.scope, { carId }, async (scope, [liveCarId]) => {
    const isTaken = id !== undefined && await isBookingIdTaken(scope.db, id)
    const earlier = isTaken ? await findBooking(scope, id) : undefined
    if (earlier?.source === 'direct') {
      call.response.status(200)
      return { answer: earlier, changed: [] }
    }
    found(liveCarId)
    if (isTaken) {
      throw new ApiError('already_handled')
    }
    const placed = await placeBooking(scope, user.id, body())
    return { answer: placed[0], changed: placed }
  }).catch((error: unknown) => {
    // Another call stored this id in the same moment, under another model's lock.
    throw violates(error, 'bookings_pkey') ? new ApiError('already_handled') : error
  })
  changed.forEach((booking) => call.broadcast.bookingChanged(booking))
  return answer
}
