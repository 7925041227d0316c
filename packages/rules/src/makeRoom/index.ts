import { fullDays, type Stock } from '../stock'
import { type Candidate, suitableUnits } from '../units'
import type { Clock } from '../zones'
import { byStart, lanesOf, pieceOf } from './lanes'
import { searchBetter } from './search'
import { sweep } from './sweep'

export interface RoomPlan {
  /** The unit for the request. */
  unitId: string
  /** In order of the bookings' start. They hold only as a whole: two bookings may swap units. */
  moves: { bookingId: string, toUnitId: string }[]
}

/**
 * How to accept a request while moving few `accepted` bookings to other units; no moves when a plain accept
 * works. Null when a day is full or no plan was found, which with no blocks ahead means that none exists.
 */
export const planRoom = (stock: Stock, request: Candidate, clock: Clock): RoomPlan | null => {
  if (fullDays(stock, request, clock).length > 0) {
    return null
  }
  const [unit] = suitableUnits(stock, request, clock)
  if (unit) {
    return { unitId: unit.id, moves: [] }
  }
  const lanes = lanesOf(stock, clock)
  const newcomer = pieceOf(request.id, request, null)
  const placements = searchBetter(lanes, newcomer, sweep(lanes, newcomer))
  const unitId = placements?.get(newcomer)?.unitId
  if (!placements || unitId === undefined) {
    return null
  }
  const moves = [...placements]
    .filter(([piece]) => piece !== newcomer)
    .sort(([a], [b]) => byStart(a, b))
    .map(([piece, lane]) => ({ bookingId: piece.id, toUnitId: lane.unitId }))
  return { unitId, moves }
}
