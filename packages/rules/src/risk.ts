import { addDays, type Day } from './days'
import type { Stay } from './holds'
import { blockMeets, daysAhead, type Stock, type StockBlock } from './stock'
import type { Clock } from './zones'

/** What can keep a unit from its next renters. */
export interface UnitRisks {
  blocks: Omit<StockBlock, 'unitId'>[]
  /** The end of the hold that the unit is out on, if it is out. */
  dueAt: number | null
}

/** The last day on which a booking can start and still depend on a car that is overdue now. */
export const lastDayAtRisk = (clock: Clock): Day => addDays(clock.today, 1)

/** Whether an overdue car is a worry for this stay: it has started, or starts today or tomorrow, and has not ended. */
export const needsCarSoon = (stay: Stay, clock: Clock): boolean =>
  stay.end > clock.now && stay.from <= lastDayAtRisk(clock)

/** Whether an accepted booking may not get its unit, which is blocked or overdue. A no-show waits for nothing. */
export const isAtRisk = (stay: Stay, { blocks, dueAt }: UnitRisks, clock: Clock): boolean => {
  if (stay.end <= clock.now) {
    return false
  }
  const isOverdue = dueAt !== null && clock.now >= dueAt
  return (isOverdue && needsCarSoon(stay, clock)) || blocks.some((block) => blockMeets(block, daysAhead(stay, clock)))
}

/** The ids of a model's bookings that are at risk. */
export const atRiskIds = (stock: Pick<Stock, 'units' | 'blocks' | 'holds'>, clock: Clock): Set<string> => {
  const risks = new Map(stock.units.map((unit): [string, UnitRisks] => [unit.id, { blocks: [], dueAt: null }]))
  for (const block of stock.blocks) {
    risks.get(block.unitId)?.blocks.push(block)
  }
  for (const hold of stock.holds) {
    const unit = risks.get(hold.unitId)
    if (unit && hold.state === 'picked_up') {
      unit.dueAt = hold.end
    }
  }
  const atRisk = stock.holds.filter((hold) => {
    const unit = risks.get(hold.unitId)
    return unit && hold.state === 'accepted' && isAtRisk(hold, unit, clock)
  })
  return new Set(atRisk.map((hold) => hold.id))
}
