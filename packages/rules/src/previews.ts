import { earlierDay, laterDay } from './days'
import { blockMeets, daysAhead, heldStay, type Hold, type Stock, type StockBlock, type StockDay, stockDays, type StockUnit } from './stock'
import { suitableUnits } from './units'
import type { Clock } from './zones'

export interface BlockOutcome {
  /** They share a unit, so they never overlap and cannot compete for a spare. */
  atRisk: { hold: Hold, spare: StockUnit | null }[]
  stillOut: Hold[]
  /** The days that would be shorter than they are now. */
  shortDays: StockDay[]
}

export const previewBlock = (stock: Stock, block: StockBlock, clock: Clock): BlockOutcome => {
  const blocked = { ...stock, blocks: [...stock.blocks, block] }
  const covered = stock.holds
    .filter((hold) => hold.unitId === block.unitId && heldStay(hold, clock).end > clock.now && blockMeets(block, daysAhead(heldStay(hold, clock), clock)))
  const lastBooked = stock.holds.reduce((last, hold) => laterDay(last, hold.to), clock.today)
  const range = { from: block.from, to: earlierDay(block.to ?? lastBooked, lastBooked) }
  const before = stockDays(stock, range, clock)
  return {
    atRisk: covered.filter((hold) => hold.state === 'accepted').map((hold) => ({ hold, spare: suitableUnits(blocked, hold, clock)[0] ?? null })),
    stillOut: covered.filter((hold) => hold.state === 'picked_up'),
    shortDays: stockDays(blocked, range, clock).filter((day, index) => day.short > (before[index]?.short ?? 0)),
  }
}
