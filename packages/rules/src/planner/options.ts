import { DAY_MS } from '../days'
import { areTight, type Hold } from '../holds'
import { type Board, byStart, type Rental, type Schedule } from './board'
import { COST, pairCost, unitCost, waitsForOverdue } from './costs'

export type Caution = 'tight' | 'overdue'

export interface Warning {
  caution: Caution | null
  /** The hold that causes the caution. */
  neighbour: Hold | null
}

/** A unit that can take the wanted rental with no booking moved. */
export interface PlainFit extends Warning {
  schedule: Schedule
  cost: number
}

/** A side with no booking counts as a gap this long, so that empty units stay whole for long rentals. */
const OPEN_GAP_MS = 1000 * DAY_MS

const CAUTION_RANKS = [null, 'tight', 'overdue']

/** The unit's caution for the wanted rental, if these are its other live holds. */
export const warningOn = (board: Board, schedule: Schedule, others: Rental[]): Warning => {
  const { wanted, turnaroundMinutes } = board
  if (waitsForOverdue(board, wanted, schedule)) {
    return { caution: 'overdue', neighbour: others.find((other) => other.id === schedule.overdueId)?.hold ?? null }
  }
  const tight = others.filter((other) => areTight(other, wanted, turnaroundMinutes)).sort(byStart)
  // The rental before matters most, since its return may run late.
  const neighbour = tight.filter((other) => other.start < wanted.start).at(-1) ?? tight[0]
  return neighbour ? { caution: 'tight', neighbour: neighbour.hold } : { caution: null, neighbour: null }
}

const idleAround = (wanted: Rental, others: Rental[]): number => {
  let before = OPEN_GAP_MS
  let after = OPEN_GAP_MS
  for (const other of others) {
    if (other.end <= wanted.start) {
      before = Math.min(before, wanted.start - other.end)
    } else if (other.start >= wanted.end) {
      after = Math.min(after, other.start - wanted.end)
    }
  }
  return before + after
}

/** The cost of giving the wanted rental this unit as things stand. */
export const plainCost = (board: Board, schedule: Schedule): number =>
  schedule.movable.reduce(
    (cost, other) => cost + pairCost(board, board.wanted, other),
    unitCost(board, board.wanted, schedule),
  )

/** Best first: by caution; then a unit that is not overdue now; then the closest fit; then the order added. */
export const plainFits = (board: Board): PlainFit[] =>
  board.schedules
    .map((schedule) => ({ schedule, cost: plainCost(board, schedule) }))
    .filter(({ cost }) => cost < COST.refused)
    .map(({ schedule, cost }) => {
      const others = schedule.fixed.concat(schedule.movable)
      const { caution, neighbour } = warningOn(board, schedule, others)
      const isOverdue = Number(schedule.overdueId !== null)
      const rank = CAUTION_RANKS.indexOf(caution)
      return { schedule, cost, caution, neighbour, rank, isOverdue, idleMs: idleAround(board.wanted, others) }
    })
    .sort((a, b) => a.rank - b.rank || a.isOverdue - b.isOverdue || a.idleMs - b.idleMs)
