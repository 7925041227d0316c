import type { Day } from '../days'
import type { Stock } from '../stock'
import type { Clock } from '../zones'
import { type Board, boardOf, byStart, type Rental } from './board'
import { COST, endedCost, fixedCost, mayHave, pairCost } from './costs'
import { fullDays } from './count'
import { fits, unitOptions } from './plans'
import type { Want } from './want'

/** A unit that comes back on a full day, in time for a rental that starts later that day. */
export interface Changeover {
  unitId: string
  backAt: number
}

/** Why a booking does not fit. */
export interface Obstacles {
  /** The days that have no room for it. */
  days: Day[]
  /** The bookings in its way on the units that it could otherwise have, in order of start. */
  bookingIds: string[]
  /** Filled only where it would fit if a unit could go out again on the day of its return. Earliest first. */
  changeovers: Changeover[]
}

const rentalsInTheWay = (board: Board): Rental[] => {
  const { wanted } = board
  return board.schedules.filter((schedule) => mayHave(board, wanted, schedule)).flatMap((schedule) => [
    ...schedule.movable.filter((other) => pairCost(board, wanted, other) === COST.refused),
    ...schedule.fixed.filter((other) => fixedCost(board, wanted, other) === COST.refused),
    ...schedule.ended.filter((other) => endedCost(board, wanted, other) === COST.refused),
  ])
}

/** Each unit's first changeover on the full days. Where the wanted booking comes first, its own end is the return. */
const changeoversOn = (board: Board, days: Day[]): Changeover[] => {
  const { wanted, schedules } = board
  const isFull = new Set(days)
  const follows = (earlier: Rental, later: Rental): boolean =>
    earlier.to === later.from && earlier.end <= later.start && isFull.has(later.from)
  const starting = [wanted, ...schedules.flatMap(({ movable }) => movable.filter(({ from }) => isFull.has(from)))]
  return schedules.flatMap(({ unit, fixed, movable }) => {
    const rentals = [...fixed, ...movable].sort(byStart)
    const returning = rentals.filter((rental) => follows(rental, wanted)).at(-1)
      ?? (rentals.some((rental) => follows(wanted, rental)) ? wanted : undefined)
      ?? rentals.find((rental) => isFull.has(rental.to) && starting.some((later) => follows(rental, later)))
    return returning ? [{ unitId: unit.id, backAt: returning.end }] : []
  })
}

/** The changeovers that a turnaround would allow: on the units that could then take the booking plainly, if any. */
const missedChangeovers = (stock: Stock, board: Board, days: Day[]): Changeover[] => {
  const { want, clock } = board
  const byTheHour = { ...stock, turnaroundMinutes: 0 }
  if (stock.turnaroundMinutes !== null || days.length === 0 || !fits(byTheHour, want, clock)) {
    return []
  }
  const changeovers = changeoversOn(board, days).sort((a, b) => a.backAt - b.backAt)
  const plainIds = new Set(unitOptions(byTheHour, want, clock).map(({ unit }) => unit.id))
  const onPlainUnits = changeovers.filter(({ unitId }) => plainIds.has(unitId))
  return onPlainUnits.length > 0 ? onPlainUnits : changeovers
}

/** What a refusal should name. */
export const obstaclesTo = (stock: Stock, want: Want, clock: Clock): Obstacles => {
  const board = boardOf(stock, want, clock)
  const days = fullDays(stock, want, clock)
  const ids = rentalsInTheWay(board).sort(byStart).map((rental) => rental.id)
  return { days, bookingIds: [...new Set(ids)], changeovers: missedChangeovers(stock, board, days) }
}
