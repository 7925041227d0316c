import { addDays, type Day, type DayRange, daysBetween, earlierDay, laterDay } from '../days'
import { isNoShow } from '../lifecycle'
import { heldStay, type Stock, stockDays, type StockUnit } from '../stock'
import type { Clock } from '../zones'

/** The days that are reported on, in order. A place is an index into `dates`. */
export interface Days extends DayRange {
  dates: Day[]
}

/**
 * Runs of days, both ends included, as places that may lie beyond either end of the days.
 * A large fleet has tens of thousands in a year, which as objects with dates would cost more than all else.
 */
export interface Runs {
  firsts: number[]
  lasts: number[]
}

/** One model, with a value for each place. */
export interface Usage {
  /** For each unit, 1 where a booking held it. */
  held: Map<string, Uint8Array>
  booked: number[]
  /** Never less than `booked`, so utilisation cannot pass 100%. */
  open: number[]
}

/** A unit that stands for this many days in a row is worth the owner's notice. */
export const IDLE_DAYS = 7

const mark = (marks: Uint8Array | undefined, first: number, last: number): void => {
  marks?.fill(1, Math.max(0, first), Math.max(0, last + 1))
}

const markRange = (marks: Uint8Array | undefined, days: Days, { from, to }: DayRange): void =>
  mark(marks, daysBetween(days.from, from), daysBetween(days.from, to))

/** A unit counts once a day, also when one renter returns it and the next takes it. A no-show holds nothing. */
export const usageOf = (stock: Stock, returnedByUnit: Map<string, Runs>, days: Days, clock: Clock): Usage => {
  const held = new Map(stock.units.map((unit) => [unit.id, new Uint8Array(days.dates.length)]))
  for (const hold of stock.holds.filter(({ state, end }) => !isNoShow(state, end, clock.now))) {
    markRange(held.get(hold.unitId), days, heldStay(hold, clock))
  }
  const booked = days.dates.map(() => 0)
  for (const [unitId, marks] of held) {
    const runs = returnedByUnit.get(unitId)
    runs?.firsts.forEach((first, index) => mark(marks, first, runs.lasts[index] ?? first))
    for (let place = 0; place < marks.length; place += 1) {
      booked[place] = (booked[place] ?? 0) + (marks[place] ?? 0)
    }
  }
  return { held, booked, open: stockDays(stock, days, clock, days.dates).map((day, place) => Math.max(day.open, booked[place] ?? 0)) }
}

/** The longest run of days within `range` on which a unit was in the fleet with no booking and no block; the latest of equals. */
export const longestIdleRun = (unit: StockUnit, stock: Stock, usage: Usage, days: Days, range: DayRange): DayRange & { days: number } | null => {
  const busy = Uint8Array.from(usage.held.get(unit.id) ?? [])
  for (const block of stock.blocks.filter(({ unitId }) => unitId === unit.id)) {
    markRange(busy, days, { from: block.from, to: block.to ?? days.to })
  }
  const end = daysBetween(days.from, earlierDay(range.to, unit.retiredOn ? addDays(unit.retiredOn, -1) : range.to))
  let longest = { length: 0, last: 0 }
  for (let place = daysBetween(days.from, laterDay(range.from, unit.addedOn)), length = 0; place <= end; place += 1) {
    length = busy[place] ? 0 : length + 1
    longest = length >= longest.length ? { length, last: place } : longest
  }
  const { length, last } = longest
  return length >= IDLE_DAYS ? { from: addDays(days.from, last - length + 1), to: addDays(days.from, last), days: length } : null
}

/** The days on which every open unit was booked and that some of these requests had asked for, and how many of them had. */
export const soldOutDays = ({ booked, open }: Usage, turnedDown: Runs, days: Days, range: DayRange): { dates: Day[], requests: number } => {
  const [start, end] = [daysBetween(days.from, range.from), daysBetween(days.from, range.to)]
  const wanted = new Uint8Array(days.dates.length)
  const requests = turnedDown.firsts.filter((first, index) => {
    let met = false
    for (let place = Math.max(first, start); place <= Math.min(turnedDown.lasts[index] ?? first, end); place += 1) {
      if (booked[place] && booked[place] === open[place]) {
        wanted[place] = 1
        met = true
      }
    }
    return met
  })
  return { dates: days.dates.filter((_, place) => wanted[place]), requests: requests.length }
}
