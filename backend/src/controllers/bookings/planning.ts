import type { ShownObstacles, ShownPlan, UnitChoice } from '@rental/contract'
import {
  type Clock, daysTouched, obstaclesTo, type Plan, planFor, type Stay, type Stock, type UnitOption, type Want,
} from '@rental/rules'
import { briefBookingsById } from '../../models/bookings/detail'
import { type BookingRecord, claimOf } from '../../models/bookings/locked'
import { otherModels } from '../../models/bookings/substitutes'
import { stayOf } from '../../models/bookings/view'
import type { Placement } from '../../models/bookings/writes'
import type { Scope } from '../../models/scope'
import { loadStockAhead } from '../../models/stock/stockAhead'
import { ApiError, found, invalid } from '../../utils/errors'
import { iso } from '../../utils/time'

// Between the planner and the API: what a booking asks of it, and its answers in words.

const MOST_NAMED = 10

type Refusal = 'no_unit_free' | 'unit_unavailable'

const plateIn = (stock: Stock, unitId: string): string => stock.units.find(({ id }) => id === unitId)?.plate ?? ''

export const showOption = ({ unit, caution, neighbour }: UnitOption): UnitChoice => ({
  id: unit.id,
  plate: unit.plate,
  caution,
  neighbour: neighbour && { start_at: iso(neighbour.start), end_at: iso(neighbour.end) },
})

export const showPlan = async (scope: Scope, stock: Stock, { unitId, caution, moves }: Plan): Promise<ShownPlan> => {
  const briefs = await briefBookingsById(scope, moves.map((move) => move.bookingId))
  const moveOf = new Map(moves.map((move) => [move.bookingId, move]))
  return {
    unit: { id: unitId, plate: plateIn(stock, unitId), caution },
    moves: briefs.map(({ id, plate, ...brief }) => {
      const { toUnitId = '', atRisk = false } = moveOf.get(id) ?? {}
      const to_plate = plateIn(stock, toUnitId)
      return { ...brief, booking_id: id, from_plate: plate ?? '', to_unit_id: toUnitId, to_plate, at_risk: atRisk }
    }),
  }
}

/** Some of the bookings that are in the way, by id and in words. */
export const showBookings = async (
  scope: Scope,
  ids: string[],
): Promise<Pick<ShownObstacles, 'booking_ids' | 'bookings'>> => {
  const booking_ids = [...new Set(ids)].slice(0, MOST_NAMED)
  return { booking_ids, bookings: await briefBookingsById(scope, booking_ids) }
}

/** Refuses to remove what these bookings still need. */
export const requireNoneActive = async (scope: Scope, ids: string[]): Promise<void> => {
  if (ids.length > 0) {
    throw new ApiError('has_active_bookings', { details: await showBookings(scope, ids) })
  }
}

export const showObstacles = async (scope: Scope, stock: Stock, want: Want): Promise<ShownObstacles> => {
  const { days, bookingIds, changeovers } = obstaclesTo(stock, want, scope.clock)
  return {
    days,
    ...await showBookings(scope, bookingIds),
    changeovers: changeovers.map(({ unitId, backAt }) => ({ plate: plateIn(stock, unitId), back_at: iso(backAt) })),
  }
}

/** The plan for a want, or the refusal that names what is in its way. */
export const requirePlan = async (
  scope: Scope,
  stock: Stock,
  want: Want,
  { makeRoom = false, refusal }: { makeRoom?: boolean, refusal: Refusal },
): Promise<Plan> => {
  const plan = planFor(stock, want, scope.clock, { makeRoom })
  if (!plan) {
    throw new ApiError(refusal, { problems: { unit_id: refusal }, details: await showObstacles(scope, stock, want) })
  }
  return plan
}

/** A car that is out needs another from now on. The planner adds the overdue stretch. */
const timeLeft = (booking: BookingRecord, { now, zone }: Clock): Stay => {
  const span = { start: now, end: Date.parse(booking.end_at) }
  return { ...span, ...daysTouched(span, zone) }
}

/**
 * What a booking asks of a model that is to give it a unit, or another one. Overrides limit only a request,
 * and within its own model a booking that has a unit takes no more stock than before.
 */
export const unitWant = (booking: BookingRecord, carId: string, clock: Clock): Want => {
  const { id, state } = booking
  if (state === 'requested') {
    return { id, ...stayOf(booking), limit: 'open' }
  }
  return {
    id,
    ...state === 'picked_up' ? timeLeft(booking, clock) : stayOf(booking),
    limit: carId === booking.car_model_id ? 'none' : 'in_service',
    leavesUnit: true,
    clearOfEnded: booking.source === 'direct' && state === 'accepted',
  }
}

/** Why neither a request nor a renter's change can be accepted, whatever the stock. */
export const acceptRefusal = (
  booking: BookingRecord,
  endAt: string,
  now: number,
): 'business_not_active' | 'too_late' | null => {
  if (booking.business_status !== 'active') {
    return 'business_not_active'
  }
  return Date.parse(endAt) <= now ? 'too_late' : null
}

export const requireAcceptable = (booking: BookingRecord, endAt: string, now: number): void => {
  const refusal = acceptRefusal(booking, endAt, now)
  if (refusal) {
    throw new ApiError(refusal)
  }
}

/**
 * Refuses a booking its own unit where that is blocked or has another renter, so that naming it cannot pass for a
 * rescue. Staying makes no pair tight, so the turnaround is left out.
 */
export const requireOwnUnitFree = async (scope: Scope, booking: BookingRecord & { stock: Stock }): Promise<void> => {
  const { id, stock, car_unit_id } = booking
  const others = { ...stock, holds: stock.holds.filter((hold) => hold.id !== id), turnaroundMinutes: null }
  const want: Want = { id, ...stayOf(booking), limit: 'none', unitId: found(car_unit_id) }
  await requirePlan(scope, others, want, { refusal: 'unit_unavailable' })
}

interface Choice {
  unit_id?: string | null
  substitute?: boolean
  make_room?: boolean
}

/** Finds a booking the unit that its member chose, or the best one. The models concerned are locked. */
export const chooseUnit = async (
  scope: Scope,
  booking: BookingRecord & { stock: Stock },
  { unit_id, substitute, make_room }: Choice,
): Promise<Placement> => {
  const isRequest = booking.state === 'requested'
  const [other] = substitute && unit_id ? await otherModels(scope, booking, unit_id) : []
  if (other && isRequest && !other.upgrade) {
    throw invalid('unit_id', 'not_an_upgrade')
  }
  const carId = other?.id ?? booking.car_model_id
  const stock = other ? await loadStockAhead(scope, carId, claimOf(booking)) : booking.stock
  const want = { unitId: unit_id ?? undefined, ...unitWant(booking, carId, scope.clock) }
  const refusal = isRequest ? 'no_unit_free' : 'unit_unavailable'
  const plan = await requirePlan(scope, stock, want, { makeRoom: make_room, refusal })
  return { carId, stock, plan, car: other?.summary }
}
