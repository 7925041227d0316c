import {
  addDays, type Day, type DayRange, daysBetween, eachDay, earlierDay, laterDay, MINUTE_MS, rangesMeet,
} from './days'
import { heldStay, type Hold, isLive, type Stay } from './holds'
import { type Clock, dayOf } from './zones'

export interface StockUnit {
  id: string
  plate: string
  addedOn: Day
  retiredOn: Day | null
}

export interface StockBlock {
  unitId: string
  from: Day
  /** Null: until further notice. */
  to: Day | null
}

export interface StockOverride {
  date: Day
  /** Null: no limit, only a note. */
  openUnits: number | null
  note: string | null
}

/** All that decides what one car model can give. Units are in the order added. */
export interface Stock {
  units: StockUnit[]
  blocks: StockBlock[]
  overrides: StockOverride[]
  /**
   * The live holds, and the ended ones that matter: those on past days under a block, those that a turnaround still
   * follows, and those that a direct booking could overlap.
   */
  holds: Hold[]
  /** The time that a unit needs between two rentals. Null: a unit serves one rental a day. */
  turnaroundMinutes: number | null
}

export interface StockDay {
  date: Day
  in_service: number
  open: number
  booked: number
  free: number
  short: number
  override: number | null
  note: string | null
}

export const blockMeets = (block: Omit<StockBlock, 'unitId'>, range: DayRange): boolean =>
  rangesMeet({ from: block.from, to: block.to ?? range.to }, range)

export const isBlocked = (blocks: StockBlock[], unitId: string, range: DayRange): boolean =>
  blocks.some((block) => block.unitId === unitId && blockMeets(block, range))

// Below, `dates` are the days of one range, as `eachDay` lists them.

/** A run of `dates`: its first index, and the one after its last. */
export type Indexes = [first: number, after: number]

/** The index of the day that comes `shift` days after this one, or the nearer end of `dates`. */
const indexOf = (dates: Day[], day: Day, shift = 0): number =>
  Math.max(0, Math.min(daysBetween(dates[0] ?? day, day) + shift, dates.length))

/** Where a run of days lies among `dates`. One with no end takes all the rest. */
export const indexesOf = (dates: Day[], { from, to }: { from: Day, to: Day | null }): Indexes =>
  [indexOf(dates, from), to === null ? dates.length : indexOf(dates, to, 1)]

/** A unit's days in the fleet. */
export const fleetDays = (dates: Day[], { addedOn, retiredOn }: StockUnit): Indexes =>
  [indexOf(dates, addedOn), retiredOn === null ? dates.length : indexOf(dates, retiredOn)]

export const zeros = (dates: Day[]): number[] => dates.map(() => 0)

/** How many of the runs cover each of `dates`. Only their ends are visited, however long they are. */
const countCovering = (runs: Indexes[], dates: Day[]): number[] => {
  const steps = [...zeros(dates), 0]
  for (const [first, after] of runs) {
    if (first < after) {
      steps[first] = (steps[first] ?? 0) + 1
      steps[after] = (steps[after] ?? 0) - 1
    }
  }
  let count = 0
  return dates.map((_, index) => (count += steps[index] ?? 0))
}

/** How many of the ranges cover each of `dates`. */
export const countPerDay = (ranges: DayRange[], dates: Day[]): number[] =>
  countCovering(ranges.map((range) => indexesOf(dates, range)), dates)

/** A unit that goes out, or that is ready again. */
interface UseChange {
  at: number
  units: 1 | -1
}

/** The most units that are taken at once, on a day that begins with `taken` of them out. */
const mostAtOnce = (taken: number, changes: UseChange[]): number => {
  let current = taken
  let most = taken
  for (const change of changes.sort((a, b) => a.at - b.at || a.units - b.units)) {
    current += change.units
    most = Math.max(most, current)
  }
  return most
}

/** For each of `dates`, the fewest units that could serve the stays that touch it, with no two tight on one unit. */
export const bookedPerDay = (stays: Stay[], dates: Day[], turnaroundMinutes: number | null): number[] => {
  const counts = countPerDay(stays, dates)
  if (turnaroundMinutes === null) {
    return counts
  }
  const changesByDay = new Map(dates.map((date): [Day, UseChange[]] => [date, []]))
  for (const { start, end, from, to } of stays) {
    changesByDay.get(from)?.push({ at: start, units: 1 })
    changesByDay.get(to)?.push({ at: end + turnaroundMinutes * MINUTE_MS, units: -1 })
  }
  return dates.map((date, index) => {
    const changes = changesByDay.get(date) ?? []
    const starting = changes.filter((change) => change.units === 1).length
    return mostAtOnce((counts[index] ?? 0) - starting, changes)
  })
}

/** The days on which a hold's unit counts as out with the renter. One that came back today is back for all of today. */
const daysOut = (hold: Hold, outAt: number, clock: Clock): DayRange => ({
  from: laterDay(hold.from, dayOf(outAt, clock.zone)),
  to: isLive(hold) ? heldStay(hold, clock).to : earlierDay(hold.to, addDays(clock.today, -1)),
})

/** A blocked unit that is out with a renter still counts, or its booking would subtract it a second time. */
const countInService = (stock: Stock, dates: Day[], clock: Clock): number[] => {
  const { units, holds } = stock
  const inFleet = new Map(units.map((unit) => [unit.id, fleetDays(dates, unit)]))
  const counts = countCovering([...inFleet.values()], dates)
  const range = { from: dates[0] ?? '', to: dates.at(-1) ?? '' }
  const blocks = stock.blocks.filter((block) => blockMeets(block, range))
  // For each blocked unit, 1 on the days that a block can still take from the count.
  const standing = new Map<string, Uint8Array>()
  for (const { unitId } of blocks) {
    if (!standing.has(unitId)) {
      standing.set(unitId, new Uint8Array(dates.length).fill(1, ...inFleet.get(unitId) ?? [0, 0]))
    }
  }
  for (const hold of holds) {
    if (hold.outAt !== null) {
      standing.get(hold.unitId)?.fill(0, ...indexesOf(dates, daysOut(hold, hold.outAt, clock)))
    }
  }
  for (const block of blocks) {
    const marks = standing.get(block.unitId) ?? []
    const [first, after] = indexesOf(dates, block)
    for (let index = first; index < after; index += 1) {
      counts[index] = (counts[index] ?? 0) - (marks[index] ?? 0)
      marks[index] = 0
    }
  }
  return counts
}

/** An override never counts for more than is in service: the calendar must not show a car that Accept cannot give. */
const openOf = (inService: number, limit?: number | null): number => Math.min(limit ?? inService, inService)

/** The booked units that a day's open ones cannot serve. */
export const shortOf = (open: number, booked: number): number => Math.max(0, booked - open)

export const stockDay = (
  date: Day, inService: number, booked: number, override?: Omit<StockOverride, 'date'>,
): StockDay => {
  const open = openOf(inService, override?.openUnits)
  return {
    date,
    in_service: inService,
    open,
    booked,
    free: Math.max(0, open - booked),
    short: shortOf(open, booked),
    override: override?.openUnits ?? null,
    note: override?.note ?? null,
  }
}

const countBooked = (stock: Stock, dates: Day[], clock: Clock): number[] =>
  bookedPerDay(stock.holds.filter(isLive).map((hold) => heldStay(hold, clock)), dates, stock.turnaroundMinutes)

/** The calendar's `open` and `booked` alone, for each of `dates`. For what counts many days or models. */
export const openAndBooked = (stock: Stock, dates: Day[], clock: Clock): Record<'open' | 'booked', number[]> => {
  const open = countInService(stock, dates, clock)
  for (const { date, openUnits } of stock.overrides) {
    const index = indexOf(dates, date)
    if (dates[index] === date) {
      open[index] = openOf(open[index] ?? 0, openUnits)
    }
  }
  return { open, booked: countBooked(stock, dates, clock) }
}

/**
 * The calendar of one model. Fleet, the marketplace's search and Accept all read their numbers here.
 * A caller with many models can pass the range's `dates`, so that they are listed once.
 */
export const stockDays = (stock: Stock, range: DayRange, clock: Clock, dates: Day[] = eachDay(range)): StockDay[] => {
  const inServiceCounts = countInService(stock, dates, clock)
  const bookedCounts = countBooked(stock, dates, clock)
  const overrides = new Map(stock.overrides.map((override) => [override.date, override]))
  return dates.map((date, index) =>
    stockDay(date, inServiceCounts[index] ?? 0, bookedCounts[index] ?? 0, overrides.get(date)))
}

/** The part of a range that can still be sold. Empty (`from` after `to`) when it is all past. */
export const daysAhead = ({ from, to }: DayRange, clock: Clock): DayRange =>
  ({ from: laterDay(from, clock.today), to })
