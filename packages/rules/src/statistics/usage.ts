import { addDays, type Day, dayCount, dayNumber, type DayRange, eachDay } from '../days'
import { heldStay } from '../holds'
import { isNoShow } from '../lifecycle'
import {
  fleetDays, type Indexes, indexesOf, openAndBooked, type Stock, type StockBlock, type StockUnit, zeros,
} from '../stock'
import type { Clock } from '../zones'

/** A range with its days listed once, for all the models that are counted on it. An index is a position in `dates`. */
export interface ListedDays extends DayRange {
  dates: Day[]
  /** The `dayNumber` of the first. */
  origin: number
}

export const listDays = ({ from, to }: DayRange): ListedDays =>
  ({ from, to, dates: eachDay({ from, to }), origin: dayNumber(from) })

/**
 * Runs of days, as the `dayNumber` of each one's first day and of its last. A run may reach beyond the listed days.
 * A large fleet has tens of thousands in a year, which as objects with dates would cost more than all else.
 */
export interface DayRuns {
  firsts: number[]
  lasts: number[]
}

/** How one model was used, with a value for each of the listed days. */
export interface Usage {
  calendar: Record<'open' | 'booked', number[]>
  /** For each unit, 1 where a booking held it. */
  held: Map<string, Uint8Array>
  /** The units held. One counts once a day, also when one renter returns it and the next takes it. */
  booked: number[]
  /** The calendar's open units, but never fewer than `booked`, so utilisation cannot pass 100%. */
  open: number[]
  /** How many ended holds touch the day. */
  ended: number[]
}

/** A unit that stands for this many days in a row is worth the owner's notice. */
export const IDLE_DAYS = 7

/** Calls `visit` with each listed day of each run. */
export const eachDayOfRuns = (
  { firsts, lasts }: DayRuns,
  { origin, dates: { length } }: ListedDays,
  visit: (index: number, run: number) => void,
): void => {
  for (let run = 0; run < firsts.length; run += 1) {
    const last = Math.min((lasts[run] ?? 0) - origin, length - 1)
    for (let index = Math.max((firsts[run] ?? 0) - origin, 0); index <= last; index += 1) {
      visit(index, run)
    }
  }
}

/** The sum of the values from one index up to another, which is left out. */
export const sumBetween = (values: ArrayLike<number>, [first, after]: Indexes, step = 1): number => {
  let sum = 0
  for (let index = first; index < after; index += step) {
    sum += values[index] ?? 0
  }
  return sum
}

const NO_RUNS: DayRuns = { firsts: [], lasts: [] }

/** The live holds are the stock's, and the ended ones come as runs for each unit. A no-show holds nothing. */
export const usageOf = (stock: Stock, endedByUnit: Map<string, DayRuns>, days: ListedDays, clock: Clock): Usage => {
  const { dates } = days
  const held = new Map(stock.units.map((unit) => [unit.id, new Uint8Array(dates.length)]))
  const booked = zeros(dates)
  const ended = zeros(dates)
  const markHeld = (marks: Uint8Array, index: number): void => {
    booked[index] = (booked[index] ?? 0) + 1 - (marks[index] ?? 0)
    marks[index] = 1
  }

  for (const hold of stock.holds) {
    const marks = held.get(hold.unitId)
    if (marks && hold.state !== 'ended' && !isNoShow(hold.state, hold.end, clock.now)) {
      const [first, after] = indexesOf(dates, heldStay(hold, clock))
      for (let index = first; index < after; index += 1) {
        markHeld(marks, index)
      }
    }
  }
  held.forEach((marks, unitId) => eachDayOfRuns(endedByUnit.get(unitId) ?? NO_RUNS, days, (index) => {
    markHeld(marks, index)
    ended[index] = (ended[index] ?? 0) + 1
  }))

  const calendar = openAndBooked(stock, dates, clock)
  const open = calendar.open.map((units, index) => Math.max(units, booked[index] ?? 0))
  return { calendar, held, booked, open, ended }
}

/** A unit's days in the fleet, up to today. */
export const fleetIndexes = (unit: StockUnit, { dates, from }: ListedDays, today: Day): Indexes => {
  const [first, after] = fleetDays(dates, unit)
  return [first, Math.max(first, Math.min(after, dayCount({ from, to: today })))]
}

export interface IdleRun extends DayRange {
  days: number
}

/**
 * The longest run of days up to today on which a unit was on sale and had no booking; the latest of equals.
 * Null if none lasted `IDLE_DAYS`. A day of its `blocks`, or a closed one, ends a run.
 */
export const longestIdleRun = (
  unit: StockUnit,
  blocks: StockBlock[],
  usage: Usage,
  days: ListedDays,
  today: Day,
): IdleRun | null => {
  const taken = usage.held.get(unit.id)?.slice() ?? new Uint8Array()
  for (const block of blocks) {
    taken.fill(1, ...indexesOf(days.dates, block))
  }
  const [first, after] = fleetIndexes(unit, days, today)
  const { open } = usage.calendar
  let longest: { length: number, last: number } | undefined
  for (let index = first, length = 0; index < after; index += 1) {
    length = taken[index] || open[index] === 0 ? 0 : length + 1
    if (length >= (longest?.length ?? IDLE_DAYS)) {
      longest = { length, last: index }
    }
  }
  if (!longest) {
    return null
  }
  const to = addDays(days.from, longest.last)
  return { from: addDays(to, 1 - longest.length), to, days: longest.length }
}
