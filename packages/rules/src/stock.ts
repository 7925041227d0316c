import { addDays, type Day, type DayRange, eachDay, earlierDay, laterDay, rangesMeet } from './days'
import { isOverdue } from './lifecycle'
import { firstPassing } from './sorted'
import type { Clock, Span } from './zones'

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

/** The time that a booking asks for, and the days that this touches. */
export interface Stay extends Span, DayRange {}

/** An `accepted` or `picked_up` booking, with its times as booked. */
export interface Hold extends Stay {
  id: string
  unitId: string
  state: 'accepted' | 'picked_up'
  pickedUpOn: Day | null
}

/** The days on which a unit was out with a renter who has since brought it back. */
export interface Outing extends DayRange {
  unitId: string
}

/** All that decides what one car model can give. Units are in the order added. */
export interface Stock {
  units: StockUnit[]
  blocks: StockBlock[]
  overrides: StockOverride[]
  holds: Hold[]
  /** Needed only for past days under a block, so that a return does not change their figure. */
  outings?: Outing[]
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

/** What a booking holds as of now: an overdue one keeps its unit to the end of today, and one picked up early has it already. */
export const heldStay = (hold: Hold, clock: Clock): Stay => {
  if (isOverdue(hold.state, hold.end, clock.now)) {
    return { ...hold, end: clock.endOfToday, to: clock.today }
  }
  return hold.state === 'picked_up' && hold.start > clock.now ? { ...hold, start: clock.now } : hold
}

export const blockMeets = (block: Omit<StockBlock, 'unitId'>, range: DayRange): boolean =>
  rangesMeet({ from: block.from, to: block.to ?? range.to }, range)

export const isBlocked = (blocks: StockBlock[], unitId: string, range: DayRange): boolean =>
  blocks.some((block) => block.unitId === unitId && blockMeets(block, range))

/** Whether the unit belongs to the fleet on every day of the range. */
export const inFleet = (unit: StockUnit, { from, to }: DayRange): boolean =>
  unit.addedOn <= from && (unit.retiredOn === null || unit.retiredOn > to)

/** Where a run of days lies among `dates`: its first index, and the one after its last. */
export const indexesOf = (dates: Day[], { from, to }: { from: Day, to: Day | null }): [number, number] =>
  [firstPassing(dates, (date) => date >= from), firstPassing(dates, (date) => to !== null && date > to)]

/** How many of the ranges cover each of `dates`, which are in order. */
export const countPerDay = (ranges: DayRange[], dates: Day[]): number[] => {
  const counts = dates.map(() => 0)
  for (const range of ranges) {
    const [first, after] = indexesOf(dates, range)
    for (let index = first; index < after; index += 1) {
      counts[index] = (counts[index] ?? 0) + 1
    }
  }
  return counts
}

const daysOut = ({ holds, outings = [] }: Stock, clock: Clock): Outing[] => {
  const yesterday = addDays(clock.today, -1)
  const stillOut = holds.filter((hold) => hold.pickedUpOn !== null)
    .map((hold) => ({ unitId: hold.unitId, from: laterDay(hold.from, hold.pickedUpOn ?? hold.from), to: heldStay(hold, clock).to }))
  return [...stillOut, ...outings.map((outing) => ({ ...outing, to: earlierDay(outing.to, yesterday) }))]
}

/** A blocked unit that is out with a renter still counts, or its booking would subtract it a second time. */
const countInService = (stock: Stock, dates: Day[], clock: Clock): number[] => {
  const offRoad = new Map<string, boolean[]>()
  for (const block of stock.blocks) {
    offRoad.set(block.unitId, (offRoad.get(block.unitId) ?? dates.map(() => false)).fill(true, ...indexesOf(dates, block)))
  }
  for (const outing of offRoad.size > 0 ? daysOut(stock, clock) : []) {
    offRoad.get(outing.unitId)?.fill(false, ...indexesOf(dates, outing))
  }
  const counts = dates.map(() => 0)
  for (const { id, addedOn, retiredOn } of stock.units) {
    const isOffRoad = offRoad.get(id)
    const retired = firstPassing(dates, (date) => retiredOn !== null && date >= retiredOn)
    for (let index = firstPassing(dates, (date) => date >= addedOn); index < retired; index += 1) {
      counts[index] = (counts[index] ?? 0) + (isOffRoad?.[index] ? 0 : 1)
    }
  }
  return counts
}

/** An override never counts for more than is in service: the calendar must not show a car that Accept cannot give. */
export const stockDay = (date: Day, inService: number, booked: number, override?: Omit<StockOverride, 'date'>): StockDay => {
  const open = Math.min(override?.openUnits ?? inService, inService)
  return {
    date,
    in_service: inService,
    open,
    booked,
    free: Math.max(0, open - booked),
    short: Math.max(0, booked - open),
    override: override?.openUnits ?? null,
    note: override?.note ?? null,
  }
}

/**
 * The calendar of one model. Fleet, the marketplace's search and Accept all read their numbers here.
 * A caller with many models can pass the range's `dates`, in order, so that they are listed once.
 */
export const stockDays = (stock: Stock, range: DayRange, clock: Clock, dates: Day[] = eachDay(range)): StockDay[] => {
  const inServiceCounts = countInService(stock, dates, clock)
  const bookedCounts = countPerDay(stock.holds.map((hold) => heldStay(hold, clock)), dates)
  const overrides = new Map(stock.overrides.map((override) => [override.date, override]))
  return dates.map((date, index) => stockDay(date, inServiceCounts[index] ?? 0, bookedCounts[index] ?? 0, overrides.get(date)))
}

/** The part of a range that can still be sold. Empty (`from` after `to`) when it is all past. */
export const daysAhead = ({ from, to }: DayRange, clock: Clock): DayRange => ({ from: laterDay(from, clock.today), to })

/** The days from today on that have no free unit for this stay. */
export const fullDays = (stock: Stock, stay: DayRange, clock: Clock): Day[] =>
  stockDays(stock, daysAhead(stay, clock), clock).filter((day) => day.free === 0).map((day) => day.date)
