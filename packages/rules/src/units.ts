import { DAY_MS, rangesMeet } from './days'
import { daysAhead, fullDays, heldStay, inFleet, isBlocked, type Stay, type Stock, type StockUnit } from './stock'
import { type Clock, spansOverlap } from './zones'

/** A booking that wants a unit. Its own hold, if it has one, never stands in its way. */
export interface Candidate extends Stay {
  id: string
}

/** A side with no booking counts as a gap this long, so that empty units stay whole for long rentals. */
const OPEN_GAP_MS = 1000 * DAY_MS

/** Whether the unit is in the fleet and under no block on every day of the stay from today on. */
export const unitServes = (stock: Stock, unit: StockUnit, stay: Stay, clock: Clock): boolean => {
  const days = daysAhead(stay, clock)
  return unit.retiredOn === null && inFleet(unit, days) && !isBlocked(stock.blocks, unit.id, days)
}

const gapsAround = (stay: Stay, others: Stay[]): number => {
  const before = others.filter((other) => other.end <= stay.start).map((other) => stay.start - other.end)
  const after = others.filter((other) => other.start >= stay.end).map((other) => other.start - stay.end)
  return Math.min(OPEN_GAP_MS, ...before) + Math.min(OPEN_GAP_MS, ...after)
}

/**
 * The units that can take the stay, best first: one with no other booking on the same days, because
 * returns often run late; then the tightest fit; then the order added.
 */
export const suitableUnits = (stock: Stock, candidate: Candidate, clock: Clock): StockUnit[] => {
  const staysByUnit = new Map<string, Stay[]>(stock.units.map((unit) => [unit.id, []]))
  for (const hold of stock.holds) {
    if (hold.id !== candidate.id) {
      staysByUnit.get(hold.unitId)?.push(heldStay(hold, clock))
    }
  }
  return stock.units
    .map((unit) => ({ unit, others: staysByUnit.get(unit.id) ?? [] }))
    .filter(({ unit, others }) => unitServes(stock, unit, candidate, clock) && !others.some((other) => spansOverlap(other, candidate)))
    .map(({ unit, others }) => ({
      unit,
      sameDay: Number(others.some((other) => rangesMeet(other, candidate))),
      gaps: gapsAround(candidate, others),
    }))
    .sort((a, b) => a.sameDay - b.sameDay || a.gaps - b.gaps)
    .map(({ unit }) => unit)
}

/** The units that a plain accept may give: none unless every day from today on also has a free unit. */
export const acceptableUnits = (stock: Stock, request: Candidate, clock: Clock): StockUnit[] =>
  fullDays(stock, request, clock).length > 0 ? [] : suitableUnits(stock, request, clock)

/** Why a unit cannot be handed over now, if it cannot. */
export const handoverProblem = (stock: Stock, unitId: string, clock: Clock): 'still_out' | 'blocked' | null => {
  if (stock.holds.some((hold) => hold.unitId === unitId && hold.state === 'picked_up')) {
    return 'still_out'
  }
  return isBlocked(stock.blocks, unitId, { from: clock.today, to: clock.today }) ? 'blocked' : null
}
