import type { Day, DayRange } from './days'
import type { Stay } from './holds'
import { planFor, unitOptions } from './planner'
import { daysAhead, isBlocked, type Stock, stockDays, type StockUnit } from './stock'
import type { Clock } from './zones'

/** The calls that the server still makes, on top of the planner. This file goes once the server stores holds. */

export interface Candidate extends Stay {
  id: string
}

export interface RoomPlan {
  unitId: string
  moves: { bookingId: string, toUnitId: string }[]
}

const byDays = (stock: Stock): Stock => ({ ...stock, turnaroundMinutes: null })

export const fullDays = (stock: Stock, stay: DayRange, clock: Clock): Day[] =>
  stockDays(stock, daysAhead(stay, clock), clock).filter((day) => day.free === 0).map((day) => day.date)

export const suitableUnits = (stock: Stock, stay: Candidate, clock: Clock): StockUnit[] =>
  unitOptions(byDays(stock), { ...stay, limit: 'none' }, clock).map(({ unit }) => unit)

export const acceptableUnits = (stock: Stock, stay: Candidate, clock: Clock): StockUnit[] =>
  unitOptions(byDays(stock), { ...stay, limit: 'open' }, clock).map(({ unit }) => unit)

export const planRoom = (stock: Stock, stay: Candidate, clock: Clock): RoomPlan | null =>
  planFor(byDays(stock), { ...stay, limit: 'open' }, clock, { makeRoom: true })

export const handoverProblem = (stock: Stock, unitId: string, clock: Clock): 'still_out' | 'blocked' | null => {
  if (stock.holds.some((hold) => hold.unitId === unitId && hold.state === 'picked_up')) {
    return 'still_out'
  }
  return isBlocked(stock.blocks, unitId, { from: clock.today, to: clock.today }) ? 'blocked' : null
}
