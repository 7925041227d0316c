import { addDays, type Day, type DayRange, earlierDay, laterDay } from '../days'
import { isNoShow } from '../lifecycle'
import { heldStay, indexesOf, type Outing, type Stock, stockDays, type StockUnit } from '../stock'
import type { Clock } from '../zones'

/** The days that are reported on, in order. A place is an index into `dates`. */
export interface Days extends DayRange {
  dates: Day[]
}

/** Longer than any rental, however overdue: 44 years. */
export const RUN_LIMIT = 16_384

/**
 * Runs of days, each as `first place × RUN_LIMIT + number of days`. A run may lie beyond either end of the days.
 * A large fleet has tens of thousands in a year, which as objects with dates would cost more than all else.
 */
export type Runs = number[]

/** What one unit did on bookings that have since been returned. */
export interface Returned {
  /** The days that it was with the renter. */
  out: Runs
  /** The whole of those bookings that were picked up after their first day. */
  late: Runs
}

/** One model, with a value for each place. */
export interface Usage {
  /** For each unit, 1 where a booking held it. */
  held: Map<string, Uint8Array>
  /** For each unit, 1 where it was blocked. */
  blocked: Map<string, Uint8Array>
  booked: number[]
  /** Never less than `booked`, so utilisation cannot pass 100%. */
  open: number[]
}

/** A unit that stands for this many days in a row is worth the owner's notice. */
export const IDLE_DAYS = 7

/** Calls `visit` with each place of each run that lies among the days. */
const eachPlace = (runs: Runs, { dates }: Days, visit: (place: number, run: number) => void): void => {
  for (let run = 0; run < runs.length; run += 1) {
    const packed = runs[run] ?? 0
    const first = Math.floor(packed / RUN_LIMIT)
    const length = packed - first * RUN_LIMIT
    const after = Math.min(first + length, dates.length)
    for (let place = Math.max(first, 0); place < after; place += 1) {
      visit(place, run)
    }
  }
}

const marksByUnit = (units: StockUnit[], ranges: Outing[], days: Days): Map<string, Uint8Array> => {
  const marks = new Map(units.map((unit) => [unit.id, new Uint8Array(days.dates.length)]))
  for (const range of ranges) {
    marks.get(range.unitId)?.fill(1, ...indexesOf(days.dates, range))
  }
  return marks
}

/** A unit counts once a day, also when one renter returns it and the next takes it. A no-show holds nothing. */
export const usageOf = (stock: Stock, returnedByUnit: Map<string, Returned>, days: Days, clock: Clock): Usage => {
  const stays = stock.holds.filter(({ state, end }) => !isNoShow(state, end, clock.now)).map((hold) => ({ ...heldStay(hold, clock), unitId: hold.unitId }))
  const held = marksByUnit(stock.units, stays, days)
  const blocked = marksByUnit(stock.units, stock.blocks.map((block) => ({ ...block, to: block.to ?? days.to })), days)
  const booked = days.dates.map(() => 0)
  const outings: Outing[] = []
  for (const [unitId, marks] of held) {
    const returned = returnedByUnit.get(unitId)
    const isBlocked = blocked.get(unitId)
    if (returned) {
      eachPlace(returned.late, days, (place) => (marks[place] = 1))
      eachPlace(returned.out, days, (place) => {
        marks[place] = 1
        if (isBlocked?.[place]) {
          outings.push({ unitId, from: addDays(days.from, place), to: addDays(days.from, place) })
        }
      })
    }
    for (let place = 0; place < marks.length; place += 1) {
      booked[place] = (booked[place] ?? 0) + (marks[place] ?? 0)
    }
  }
  const open = stockDays({ ...stock, outings }, days, clock, days.dates).map((day, place) => Math.max(day.open, booked[place] ?? 0))
  return { held, blocked, booked, open }
}

/** The longest run of days within `range` on which a unit was in the fleet with no booking and no block; the latest of equals. */
export const longestIdleRun = (unit: StockUnit, usage: Usage, days: Days, range: DayRange): DayRange & { days: number } | null => {
  const [held, blocked] = [usage.held.get(unit.id), usage.blocked.get(unit.id)]
  const [start, after] = indexesOf(days.dates, {
    from: laterDay(range.from, unit.addedOn), to: earlierDay(range.to, unit.retiredOn ? addDays(unit.retiredOn, -1) : range.to),
  })
  let longest = { length: IDLE_DAYS, last: -1 }
  for (let place = start, length = 0; place < after; place += 1) {
    length = held?.[place] || blocked?.[place] ? 0 : length + 1
    longest = length >= longest.length ? { length, last: place } : longest
  }
  const { length, last } = longest
  return last < 0 ? null : { from: addDays(days.from, last - length + 1), to: addDays(days.from, last), days: length }
}

/** The days on which every open unit was booked and that some of these requests had asked for, and how many of them had. */
export const soldOutDays = ({ booked, open }: Usage, turnedDown: Runs, days: Days, range: DayRange): { dates: Day[], requests: number } => {
  const [start, after] = indexesOf(days.dates, range)
  const places = new Set<number>()
  const requests = new Set<number>()
  eachPlace(turnedDown, days, (place, request) => {
    if (place >= start && place < after && booked[place] && booked[place] === open[place]) {
      places.add(place)
      requests.add(request)
    }
  })
  return { dates: days.dates.filter((_, place) => places.has(place)), requests: requests.size }
}
