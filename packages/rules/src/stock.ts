import { type Day, type DayRange, eachDay, laterDay, rangesMeet } from './days'
import { isOverdue } from './lifecycle'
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
  openUnits: number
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

/** What a booking holds as of now: an overdue one keeps its unit to the end of today. */
export const heldStay = (hold: Hold, clock: Clock): Stay =>
  isOverdue(hold.state, hold.end, clock.now) ? { ...hold, end: clock.endOfToday, to: clock.today } : hold

export const blockMeets = (block: StockBlock, range: DayRange): boolean =>
  rangesMeet({ from: block.from, to: block.to ?? range.to }, range)

export const isBlocked = (blocks: StockBlock[], unitId: string, range: DayRange): boolean =>
  blocks.some((block) => block.unitId === unitId && blockMeets(block, range))

/** Whether the unit belongs to the fleet on every day of the range. */
export const inFleet = (unit: StockUnit, { from, to }: DayRange): boolean =>
  unit.addedOn <= from && (unit.retiredOn === null || unit.retiredOn > to)

const wasOut = (stock: Stock, unitId: string, day: DayRange, clock: Clock): boolean =>
  stock.holds.some((hold) => hold.unitId === unitId && hold.pickedUpOn !== null
    && rangesMeet({ from: laterDay(hold.from, hold.pickedUpOn), to: heldStay(hold, clock).to }, day))
  || (day.to < clock.today && (stock.outings ?? []).some((outing) => outing.unitId === unitId && rangesMeet(outing, day)))

/** A blocked unit that is out with a renter still counts, or its booking would subtract it a second time. */
const countInService = (stock: Stock, day: DayRange, clock: Clock): number =>
  stock.units.filter((unit) => inFleet(unit, day)
    && (!isBlocked(stock.blocks, unit.id, day) || wasOut(stock, unit.id, day, clock))).length

/** The calendar of one model. Fleet, the marketplace's search and Accept all read their numbers here. */
export const stockDays = (stock: Stock, range: DayRange, clock: Clock, dates: Day[] = eachDay(range)): StockDay[] => {
  const stays = stock.holds.map((hold) => heldStay(hold, clock)).filter((stay) => rangesMeet(stay, range))
  const overrides = new Map(stock.overrides.map((override) => [override.date, override]))
  return dates.map((date) => {
    const day = { from: date, to: date }
    const override = overrides.get(date)
    const inService = countInService(stock, day, clock)
    const open = Math.min(override?.openUnits ?? inService, inService)
    const booked = stays.filter((stay) => rangesMeet(stay, day)).length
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
  })
}

/** The part of a range that can still be sold. Empty (`from` after `to`) when it is all past. */
export const daysAhead = ({ from, to }: DayRange, clock: Clock): DayRange => ({ from: laterDay(from, clock.today), to })

/** The days from today on that have no free unit for this stay. */
export const fullDays = (stock: Stock, stay: DayRange, clock: Clock): Day[] =>
  stockDays(stock, daysAhead(stay, clock), clock).filter((day) => day.free === 0).map((day) => day.date)
