import { addDays, type Day, type DayRange, eachDay, earlierDay, laterDay, MINUTE_MS, rangesMeet } from './days'
import { heldStay, type Hold, isLive, type Stay } from './holds'
import { firstPassing } from './sorted'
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

/** Where a run of days lies among `dates`: its first index, and the one after its last. */
export const indexesOf = (dates: Day[], { from, to }: { from: Day, to: Day | null }): [number, number] =>
  [firstPassing(dates, (date) => date >= from), firstPassing(dates, (date) => to !== null && date > to)]

export const zeros = (dates: Day[]): number[] => new Array<number>(dates.length).fill(0)

/** How many of the ranges cover each of `dates`, which are in order. */
export const countPerDay = (ranges: DayRange[], dates: Day[]): number[] => {
  const counts = zeros(dates)
  for (const range of ranges) {
    const [first, after] = indexesOf(dates, range)
    for (let index = first; index < after; index += 1) {
      counts[index] = (counts[index] ?? 0) + 1
    }
  }
  return counts
}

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
  const offRoad = new Map<string, Uint8Array>()
  for (const block of stock.blocks) {
    const isOffRoad = offRoad.get(block.unitId) ?? new Uint8Array(dates.length)
    offRoad.set(block.unitId, isOffRoad.fill(1, ...indexesOf(dates, block)))
  }
  for (const hold of stock.holds) {
    if (hold.outAt !== null) {
      offRoad.get(hold.unitId)?.fill(0, ...indexesOf(dates, daysOut(hold, hold.outAt, clock)))
    }
  }
  const counts = zeros(dates)
  for (const { id, addedOn, retiredOn } of stock.units) {
    const isOffRoad = offRoad.get(id)
    const retired = retiredOn === null ? dates.length : firstPassing(dates, (date) => date >= retiredOn)
    for (let index = firstPassing(dates, (date) => date >= addedOn); index < retired; index += 1) {
      counts[index] = (counts[index] ?? 0) + 1 - (isOffRoad?.[index] ?? 0)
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
    const index = firstPassing(dates, (day) => day >= date)
    if (dates[index] === date) {
      open[index] = openOf(open[index] ?? 0, openUnits)
    }
  }
  return { open, booked: countBooked(stock, dates, clock) }
}

/**
 * The calendar of one model. Fleet, the marketplace's search and Accept all read their numbers here.
 * A caller with many models can pass the range's `dates`, in order, so that they are listed once.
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
