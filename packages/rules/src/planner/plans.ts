import type { Stock, StockUnit } from '../stock'
import type { Clock } from '../zones'
import { bestArrangement, canArrange } from './arrange'
import { type Board, boardOf, byStart } from './board'
import { type Arrangement, COST, waitsForOverdue } from './costs'
import { fullDays } from './count'
import { type Caution, plainCost, type PlainFit, plainFits, type Warning, warningOn } from './options'
import type { Want } from './want'

export interface UnitOption extends Warning {
  unit: StockUnit
}

export interface Move {
  bookingId: string
  toUnitId: string
  /** The booking will wait for a car that is overdue. */
  atRisk: boolean
}

export interface Plan {
  /** The unit for the wanted booking, and its caution once the moves are made. */
  unitId: string
  caution: Caution | null
  /** In order of the bookings' start. They hold only as a whole: two bookings may trade units. */
  moves: Move[]
}

const passesCount = (stock: Stock, want: Want, clock: Clock): boolean => fullDays(stock, want, clock).length === 0

/** The units that can take the booking with nothing moved, best first. None while a day is full. */
export const unitOptions = (stock: Stock, want: Want, clock: Clock): UnitOption[] => {
  const options = passesCount(stock, want, clock) ? plainFits(boardOf(stock, want, clock)) : []
  return options.map(({ schedule, caution, neighbour }) => ({ unit: schedule.unit, caution, neighbour }))
}

const planOf = (board: Board, { units }: Arrangement): Plan | null => {
  const { wanted } = board
  const schedule = units.get(wanted)
  if (!schedule) {
    return null
  }
  const moved = [...units].filter(([rental]) => rental !== wanted).sort(([a], [b]) => byStart(a, b))
  const staying = schedule.movable.filter((rental) => !units.has(rental))
  const arriving = moved.filter(([, target]) => target === schedule).map(([rental]) => rental)
  return {
    unitId: schedule.unit.id,
    caution: warningOn(board, schedule, [...schedule.fixed, ...staying, ...arriving]).caution,
    moves: moved.map(([rental, target]) =>
      ({ bookingId: rental.id, toUnitId: target.unit.id, atRisk: waitsForOverdue(board, rental, target) })),
  }
}

/**
 * Where the booking goes, or null if it does not fit. Without `makeRoom`, that is its present unit if it may stay,
 * and else the best option. With it, accepted bookings may move: plans rank by the cautions that they add, and then
 * by their moves.
 */
export const planFor = (stock: Stock, want: Want, clock: Clock, { makeRoom }: { makeRoom?: boolean }): Plan | null => {
  if (!passesCount(stock, want, clock)) {
    return null
  }
  const board = boardOf(stock, want, clock)
  const isAway = ({ schedule }: PlainFit): number => Number(schedule !== board.wanted.home)
  const [fit] = plainFits(board).sort((a, b) => (makeRoom ? a.cost - b.cost : 0) || isAway(a) - isAway(b))
  const plain = fit ? { units: new Map([[board.wanted, fit.schedule]]), cost: fit.cost } : null
  const arrangement = makeRoom ? bestArrangement(board, plain) : plain
  if (fit && arrangement === plain) {
    return { unitId: fit.schedule.unit.id, caution: fit.caution, moves: [] }
  }
  return arrangement && planOf(board, arrangement)
}

/** Whether `planFor` with `makeRoom` would find a plan. Search and quotes ask this of many models at once. */
export const fits = (stock: Stock, want: Want, clock: Clock): boolean => {
  if (!passesCount(stock, want, clock)) {
    return false
  }
  const board = boardOf(stock, want, clock)
  return board.schedules.some((schedule) => plainCost(board, schedule) < COST.refused) || canArrange(board)
}
