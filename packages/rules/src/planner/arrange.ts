import { type Board, byStart } from './board'
import { type Arrangement, COST } from './costs'
import { type Bounds, improve } from './search'
import { sweep } from './sweep'

/** Moving others is pointless in a rescue that leaves the booking at risk. */
const highestCeiling = (board: Board): number => (board.isRescue ? COST.wantedAtRisk : COST.refused)

/** The ceilings to sweep under, lowest first: each lets in one more kind of caution that this board can have. */
const ceilingsOf = (board: Board): number[] => {
  const hasOverdue = board.schedules.some((schedule) => schedule.overdueId !== null)
  return [
    ...(board.turnaroundMinutes === null ? [COST.tightPair] : []),
    ...(hasOverdue ? [board.isRescue ? COST.otherAtRisk : COST.wantedAtRisk] : []),
    highestCeiling(board),
  ]
}

/** Sweeps under one ceiling after another, until that gives an arrangement or could not beat `plain`. */
const firstArrangement = (board: Board, plain: Arrangement | null): { first: Arrangement | null, bounds: Bounds } => {
  const rentals = [board.wanted]
  for (const schedule of board.schedules) {
    schedule.movable.sort(byStart).forEach((rental) => rentals.push(rental))
  }
  rentals.sort(byStart)

  const bounds = { floor: 0, ceiling: highestCeiling(board) }
  for (const ceiling of ceilingsOf(board)) {
    if (plain && plain.cost < ceiling) {
      break
    }
    const found = sweep(board, rentals, ceiling)
    if (typeof found === 'object') {
      return { first: plain && plain.cost <= found.cost ? plain : found, bounds }
    }
    if (found === 'impossible') {
      bounds.floor = ceiling
    }
  }
  return { first: plain, bounds }
}

/** The cheapest arrangement that could be found. It is `plain`, the best with no moves, unless another costs less. */
export const bestArrangement = (board: Board, plain: Arrangement | null): Arrangement | null => {
  if (plain?.cost === 0) {
    return plain
  }
  const { first, bounds } = firstArrangement(board, plain)
  return bounds.floor < bounds.ceiling ? improve(board, first, bounds) : first
}

/** Whether `bestArrangement(board, null)` would find one, without the work of making it better. */
export const canArrange = (board: Board): boolean => {
  const { first, bounds } = firstArrangement(board, null)
  return first !== null || (bounds.floor < bounds.ceiling && improve(board, null, bounds) !== null)
}
