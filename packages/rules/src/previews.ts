import { type Day, type DayRange, eachDay, earlierDay, laterDay, weekdayOf } from './days'
import { blockMeets, daysAhead, heldStay, type Hold, type Stock, type StockBlock, type StockDay, stockDay, stockDays, type StockUnit } from './stock'
import { suitableUnits } from './units'
import type { Clock } from './zones'

/** A range, narrowed to some weekdays if any are given. */
interface DaySelection extends DayRange {
  weekdays?: number[] | null
}

export const editedDays = ({ weekdays, ...range }: DaySelection): Day[] =>
  eachDay(range).filter((day) => !weekdays || weekdays.includes(weekdayOf(day)))

/** What an edit leaves on each of its days. Null lifts the limit. */
export interface DaySetting {
  openUnits: number | null
  note: string | null
}

export const settingOf = (edit: { open_units: number | 'all' | null, note?: string | null }): DaySetting => ({
  openUnits: typeof edit.open_units === 'number' ? edit.open_units : null,
  note: edit.open_units === null ? null : edit.note ?? null,
})

export interface DayChange {
  before: StockDay
  after: StockDay
}

/** The days of a calendar that an edit would change in any way, if only in their note. */
export const previewEdit = (days: StockDay[], selection: DaySelection, setting: DaySetting): DayChange[] => {
  const edited = new Set(editedDays(selection))
  return days
    .filter((day) => edited.has(day.date) && (day.override !== setting.openUnits || day.note !== setting.note))
    .map((before) => ({ before, after: stockDay(before.date, before.in_service, before.booked, setting) }))
}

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
