import { earlierDay, laterDay } from '../days'
import { areTight, isLive } from '../holds'
import { isAtRisk, needsCarSoon } from '../risk'
import { firstPassing } from '../sorted'
import { daysAhead } from '../stock'
import { spansOverlap } from '../zones'
import type { Board, Rental, Schedule } from './board'

/**
 * The Unit test and the ranking of plans, as one number. A plan's cost is the sum of what it adds, and each kind
 * outweighs any number of the kinds above it.
 */
export const COST = {
  move: 1,
  tightPair: 1e5,
  /** A booking that is moved would wait for an overdue car. */
  otherAtRisk: 1e10,
  /** The wanted booking would. */
  wantedAtRisk: 1e14,
  refused: Infinity,
}

/** A way to place the wanted rental: its unit, and the new unit of each rental that moves. */
export interface Arrangement {
  units: Map<Rental, Schedule>
  cost: number
}

/** A pair that is tight on one unit already does not become so, wherever the two go together. */
const becomeTight = ({ turnaroundMinutes }: Board, a: Rental, b: Rental): boolean =>
  areTight(a, b, turnaroundMinutes) && !(a.home === b.home && areTight(a.present, b.present, turnaroundMinutes))

const tightnessCost = (board: Board, a: Rental, b: Rental): number => {
  if (!becomeTight(board, a, b)) {
    return 0
  }
  return board.turnaroundMinutes === null ? COST.tightPair : COST.refused
}

/** The cost of having two rentals that can move, or one and the wanted rental, on one unit. */
export const pairCost = (board: Board, a: Rental, b: Rental): number =>
  (spansOverlap(a, b) ? COST.refused : tightnessCost(board, a, b))

/**
 * An early pickup or the last renter's late return can make two holds overlap. That is a fact of the past, and does
 * not keep a booking from staying longer on its unit.
 */
const overlapsAnew = ({ clock }: Board, rental: Rental, other: Rental): boolean => {
  const { hold, home } = rental
  const overlappedBefore = hold !== null && home === other.home
    && rental.start >= hold.start && other.end <= Math.min(hold.end, clock.now)
  return !overlappedBefore && spansOverlap(rental, other)
}

/** The cost of putting a rental beside a live hold that cannot move. */
export const fixedCost = (board: Board, rental: Rental, other: Rental): number => {
  const areBothOut = rental === board.wanted && board.want.ignoresBlocks && other.hold?.state === 'picked_up'
  return areBothOut || overlapsAnew(board, rental, other) ? COST.refused : tightnessCost(board, rental, other)
}

/** The cost of putting a rental beside an ended hold, which matters only to a turnaround or a direct booking. */
export const endedCost = (board: Board, rental: Rental, other: Rental): number => {
  const isDirect = rental === board.wanted ? board.want.clearOfEnded : rental.hold?.isDirect
  if (isDirect && overlapsAnew(board, rental, other)) {
    return COST.refused
  }
  return board.turnaroundMinutes === null ? 0 : tightnessCost(board, rental, other)
}

/** Whether the unit is in service on the rental's days from today on, leaving out those that it has there now. */
const isInService = ({ clock }: Board, rental: Rental, schedule: Schedule): boolean => {
  const days = daysAhead(rental, clock)
  const kept = schedule === rental.home && rental.hold && isLive(rental.hold) ? rental.present : null
  return schedule.unit.addedOn <= days.from && schedule.blocks.every((block) => {
    const from = laterDay(block.from, days.from)
    const to = earlierDay(block.to ?? days.to, days.to)
    return from > to || (kept !== null && kept.from <= from && to <= kept.to)
  })
}

/** Whether the rental may have this unit, other holds aside. */
export const mayHave = (board: Board, rental: Rental, schedule: Schedule): boolean => {
  if (rental !== board.wanted) {
    return isInService(board, rental, schedule)
  }
  const { unitId = schedule.unit.id, leavesUnit, ignoresBlocks } = board.want
  if (unitId !== schedule.unit.id || (leavesUnit && schedule === rental.home)) {
    return false
  }
  return ignoresBlocks || isInService(board, rental, schedule)
}

/** The `overdue` caution. */
export const waitsForOverdue = ({ clock }: Board, rental: Rental, { overdueId }: Schedule): boolean =>
  overdueId !== null && overdueId !== rental.id && needsCarSoon(rental, clock)

/** Only a rescue may put another booking at risk, and only one that starts later. */
const overdueCost = (board: Board, rental: Rental, schedule: Schedule): number => {
  if (!waitsForOverdue(board, rental, schedule)) {
    return 0
  }
  const { home } = rental
  const { wanted, isRescue, clock } = board
  if (rental === wanted) {
    return schedule === home && needsCarSoon(rental.present, clock) ? 0 : COST.wantedAtRisk
  }
  if (home && waitsForOverdue(board, rental, home)) {
    return 0
  }
  const isAllowed = (isRescue && rental.start > wanted.start) || (home && isAtRisk(rental, home, clock))
  return isAllowed ? COST.otherAtRisk : COST.refused
}

/** The cost of a rental on a unit, leaving out the rentals that can move. Staying put is free, even at risk. */
export const unitCost = (board: Board, rental: Rental, schedule: Schedule): number => {
  if (schedule === rental.home && rental !== board.wanted) {
    return 0
  }
  if (!mayHave(board, rental, schedule)) {
    return COST.refused
  }
  let cost = overdueCost(board, rental, schedule)
  for (const other of schedule.fixed) {
    cost += fixedCost(board, rental, other)
  }
  for (const other of schedule.ended) {
    cost += endedCost(board, rental, other)
  }
  return cost
}

/** The unit's movable rentals that are tight with this one. They must be in order of time. */
export const neighboursOn = ({ turnaroundMinutes }: Board, rental: Rental, { movable }: Schedule): Rental[] => {
  const isTight = (other?: Rental): boolean => other !== undefined && areTight(other, rental, turnaroundMinutes)
  let first = firstPassing(movable, (other) => other.end > rental.start)
  let after = first
  while (first > 0 && isTight(movable[first - 1])) {
    first -= 1
  }
  while (isTight(movable[after])) {
    after += 1
  }
  return movable.slice(first, after)
}
