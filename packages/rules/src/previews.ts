import { earlierDay, laterDay } from './days'
import { heldStay, type Hold, isLive } from './holds'
import { unitOptions } from './planner'
import { blockMeets, daysAhead, type Stock, type StockBlock, type StockDay, stockDays, type StockUnit } from './stock'
import type { Clock } from './zones'

export interface BlockOutcome {
  /** In order of start. All can have their spares together. */
  atRisk: { hold: Hold, spare: StockUnit | null }[]
  stillOut: Hold[]
  /** The days that would be shorter than they are now. */
  shortDays: StockDay[]
}

/** Gives each booking in turn the best other unit on which it would not be at risk. */
const findSpares = (stock: Stock, atRisk: Hold[], clock: Clock): BlockOutcome['atRisk'] => {
  let { holds } = stock
  return atRisk.map((hold) => {
    const { id, start, end, from, to, isDirect } = hold
    const want = { id, start, end, from, to, limit: 'none', leavesUnit: true, clearOfEnded: isDirect } as const
    const spare = unitOptions({ ...stock, holds }, want, clock).find(({ caution }) => caution !== 'overdue')?.unit
    if (spare) {
      holds = holds.map((other) => (other === hold ? { ...hold, unitId: spare.id } : other))
    }
    return { hold, spare: spare ?? null }
  })
}

/** What a block would do to the bookings and the calendar: a new one, or one in place of `replaced`. */
export const previewBlock = (stock: Stock, block: StockBlock, clock: Clock, replaced?: StockBlock): BlockOutcome => {
  const gone = replaced && stock.blocks.find(({ unitId, from, to }) =>
    unitId === replaced.unitId && from === replaced.from && to === replaced.to)
  const blocked = { ...stock, blocks: [...stock.blocks.filter((other) => other !== gone), block] }
  const live = stock.holds.filter(isLive)
  const covered = live.filter((hold) => {
    const stay = heldStay(hold, clock)
    return hold.unitId === block.unitId && stay.end > clock.now && blockMeets(block, daysAhead(stay, clock))
  })
  const accepted = covered.filter((hold) => hold.state === 'accepted').sort((a, b) => a.start - b.start)
  const lastBooked = live.reduce((last, hold) => laterDay(last, hold.to), clock.today)
  const range = { from: block.from, to: earlierDay(block.to ?? lastBooked, lastBooked) }
  const before = stockDays(stock, range, clock)
  return {
    atRisk: findSpares(blocked, accepted, clock),
    stillOut: covered.filter((hold) => hold.state === 'picked_up'),
    shortDays: stockDays(blocked, range, clock).filter((day, index) => day.short > (before[index]?.short ?? 0)),
  }
}
