import { heldStay, type Hold, isLive, isOverdueHold, type Stay } from '../holds'
import { isAtRisk } from '../risk'
import type { Stock, StockBlock, StockUnit } from '../stock'
import type { Clock, Span } from '../zones'
import { isOverdueSwap, replacedHold, type Want, wantedStay } from './want'

/** A hold as the planner sees it, with the time that it takes as of now. */
export interface Rental extends Stay {
  id: string
  /** As stored. The wanted rental has the hold that it replaces, if any. */
  hold: Hold | null
  /** The unit that it has now. */
  home: Schedule | null
  /** The time that it has now, which differs only for the wanted rental. */
  present: Stay
}

/** One unit, with all that takes its time. */
export interface Schedule {
  unit: StockUnit
  /** Its place in the board's `schedules`. */
  index: number
  /** Those that have not ended. */
  blocks: StockBlock[]
  /** The accepted bookings that have not ended. They never overlap. */
  movable: Rental[]
  /** The live holds that no plan moves: a car that is out, and no-shows. */
  fixed: Rental[]
  ended: Rental[]
  /** The end of the hold that the unit is out on now, be that the wanted booking's. */
  dueAt: number | null
  /** The booking that the unit will be overdue on, once the wanted one is placed. */
  overdueId: string | null
}

/** One model's units in the fleet, and the rental that is to be placed among them. */
export interface Board {
  /** In the order added. */
  schedules: Schedule[]
  want: Want
  wanted: Rental
  /** The wanted booking is at risk, and leaves its unit. */
  isRescue: boolean
  turnaroundMinutes: number | null
  clock: Clock
}

export const byStart = (a: Span, b: Span): number => a.start - b.start

export const lengthOf = (rentals: Rental[]): number => rentals.reduce((sum, { start, end }) => sum + end - start, 0)

const rentalOf = (id: string, stay: Stay, hold: Hold | null, home: Schedule | null, present = stay): Rental =>
  ({ id, start: stay.start, end: stay.end, from: stay.from, to: stay.to, hold, home, present })

const addHold = (schedule: Schedule, hold: Hold, clock: Clock): void => {
  const rental = rentalOf(hold.id, heldStay(hold, clock), hold, schedule)
  if (!isLive(hold)) {
    schedule.ended.push(rental)
  } else if (hold.state === 'accepted' && hold.end > clock.now) {
    schedule.movable.push(rental)
  } else {
    schedule.fixed.push(rental)
  }
  if (isOverdueHold(hold, clock)) {
    schedule.overdueId = hold.id
  }
}

/** Sorts the stock by unit, as it will be once the wanted booking has left its present place. */
export const boardOf = (stock: Stock, want: Want, clock: Clock): Board => {
  const schedules = stock.units
    .filter((unit) => unit.retiredOn === null)
    .map((unit, index): Schedule =>
      ({ unit, index, blocks: [], movable: [], fixed: [], ended: [], dueAt: null, overdueId: null }))
  const byUnitId = new Map(schedules.map((schedule) => [schedule.unit.id, schedule]))
  const replaced = replacedHold(stock, want)
  for (const block of stock.blocks) {
    if (block.to === null || block.to >= clock.today) {
      byUnitId.get(block.unitId)?.blocks.push(block)
    }
  }
  for (const hold of stock.holds) {
    const schedule = byUnitId.get(hold.unitId)
    if (schedule && hold !== replaced) {
      addHold(schedule, hold, clock)
    }
    if (schedule && hold.state === 'picked_up') {
      schedule.dueAt = hold.end
    }
  }

  const home = (replaced && byUnitId.get(replaced.unitId)) ?? null
  const isSwap = replaced?.state === 'picked_up' && want.leavesUnit === true
  if (home && isSwap) {
    addHold(home, { ...replaced, state: 'ended', end: clock.now, to: clock.today }, clock)
  }
  const named = want.unitId === undefined ? undefined : byUnitId.get(want.unitId)
  const staysOverdue = isOverdueSwap(want) || (isSwap && isOverdueHold(replaced, clock))
  if (named && (staysOverdue || (want.ignoresBlocks && want.end <= clock.now))) {
    named.overdueId ??= want.id
  }

  const wanted = rentalOf(want.id, wantedStay(want, clock), replaced, home, replaced ? heldStay(replaced, clock) : want)
  const isAtRiskNow = home !== null && replaced?.state === 'accepted' && isAtRisk(replaced, home, clock)
  const isRescue = isAtRiskNow && want.leavesUnit === true
  return { schedules, want, wanted, isRescue, turnaroundMinutes: stock.turnaroundMinutes, clock }
}
